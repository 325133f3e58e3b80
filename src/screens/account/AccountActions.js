import { formatCount } from '@aurelane/domain/text';
import { useState } from 'react';

import ConfirmationSheet from '../../components/ConfirmationSheet';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useUnsentMutations } from '../../context/mutationHooks';
import { useProfile } from '../../context/queryHooks';
import { useSessionState } from '../../context/SessionContext';
import OperationSheet from '../common/OperationSheet';

export default function AccountActions() {
  const { deletionRequestedAt } = useProfile();
  const { signOut } = useSessionState();
  const unsentCount = useUnsentMutations().length;
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const hasUnsent = unsentCount > 0;

  return (
    <>
      <RowGroup>
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setOpenSheetName('signOut')} />
        {deletionRequestedAt ? (
          <ListRow
            icon="trash-outline"
            tone="subdued"
            title="Deletion requested"
            subtitle="Your concierge will confirm it with you."
          />
        ) : (
          <ListRow
            icon="trash-outline"
            tone="danger"
            title="Delete my account"
            onPress={() => setOpenSheetName('deletion')}
          />
        )}
      </RowGroup>
      {openSheetName === 'signOut' && (
        <ConfirmationSheet
          title="Sign out?"
          message={
            hasUnsent
              ? `You have ${formatCount(unsentCount, 'unsent change')}, which signing out will discard.`
              : 'Your trips and documents will be removed from this phone until you sign in again.'
          }
          confirmLabel={hasUnsent ? 'Discard and sign out' : 'Yes, sign out'}
          isDestructive
          onConfirm={() => signOut({ shouldDiscardUnsent: hasUnsent })}
          onClose={closeSheet}
        />
      )}
      {openSheetName === 'deletion' && (
        <OperationSheet
          title="Delete your account?"
          message="Your concierge will confirm with you first. We then erase your passengers, ID scans and messages, and keep only financial records."
          confirmLabel="Request deletion"
          isDestructive
          functionName="requestAccountDeletion"
          input={{}}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
