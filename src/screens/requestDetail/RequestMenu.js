import { isRequestOpen } from '@aurelane/domain/requestStatus';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Sheet from '../../components/Sheet';
import { useIsOnline } from '../../context/queryHooks';
import OperationSheet from '../common/OperationSheet';
import { useConcierge } from '../common/useConcierge';
import { buildTripReference, useAskAbout } from '../messages/recordReferences';
import { buildRepeatDraft } from '../requestFlight/requestDrafts';

export default function RequestMenu({ request }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { callConcierge } = useConcierge();
  const askAbout = useAskAbout();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const closeAndRun = (action) => () => {
    closeSheet();
    action();
  };

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More options"
        variant="plain"
        onPress={() => setOpenSheetName('menu')}
      />
      {openSheetName === 'menu' && (
        <Sheet title="This request" onClose={closeSheet}>
          <RowGroup>
            <ListRow
              icon="chatbubble-outline"
              title="Ask about this"
              onPress={closeAndRun(() => askAbout(buildTripReference('request', request)))}
            />
            <ListRow icon="call-outline" title="Call your concierge" onPress={closeAndRun(callConcierge)} />
            <ListRow
              icon="repeat"
              title="Request other dates"
              onPress={closeAndRun(() => navigation.navigate('RequestFlight', { draft: buildRepeatDraft(request) }))}
            />
            {isRequestOpen(request) && (
              <ListRow
                icon="close-circle-outline"
                tone="danger"
                title="Cancel request"
                subtitle={!isOnline && 'Reconnect to cancel.'}
                disabled={!isOnline}
                onPress={() => setOpenSheetName('cancel')}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
      {openSheetName === 'cancel' && (
        <OperationSheet
          title="Cancel this request?"
          message="Its quotes will close, and we will stop holding an aircraft for you."
          confirmLabel="Yes, cancel it"
          dismissLabel="Keep request"
          isDestructive
          functionName="cancelFlightRequest"
          input={{ requestId: request.id }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
