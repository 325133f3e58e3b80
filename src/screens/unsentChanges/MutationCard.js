import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMutation } from './mutationDescriptions';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ConfirmationSheet from '../../components/ConfirmationSheet';
import ListRow from '../../components/ListRow';
import TransferProgress from '../../components/TransferProgress';
import { useUploadFraction } from '../../context/mutationHooks';
import { useIsOnline } from '../../context/queryHooks';
import { useSession } from '../../context/SessionContext';
import { layout, sizes, spacing } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import MutationChip from '../common/MutationChip';
import { useToastAction } from '../common/useAction';

/** One queued or refused change, with Edit, Retry and Discard. */
export default function MutationCard({ mutation, isBlocked = false, onDiscarded }) {
  const navigation = useNavigation();
  const { mutationQueue } = useSession();
  const isOnline = useIsOnline();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { editRoute, fileId, ...rowProps } = describeMutation(mutation);
  const uploadFraction = useUploadFraction(fileId);
  const retry = useToastAction(() => mutationQueue.retryMutation(mutation.id));
  const discard = useToastAction(async () => {
    setIsConfirmingDiscard(false);
    await mutationQueue.discardMutation(mutation.id);
    onDiscarded?.();
  });

  return (
    <Card>
      <ListRow {...rowProps} badge={<MutationChip status={mutation.status} />} style={styles.row} />
      {uploadFraction !== undefined && <TransferProgress label="Uploading" fraction={uploadFraction} />}
      {mutation.refusal && <AppText tone="danger">{getErrorMessage(mutation.refusal)}</AppText>}
      {isBlocked && <AppText variant="caption">This waits for a change above that wasn’t sent.</AppText>}
      <View style={layout.chipRow}>
        {editRoute && (
          <Button
            label="Edit"
            variant="outline"
            onPress={() => navigation.navigate(...editRoute)}
            style={styles.action}
          />
        )}
        <Button
          label="Retry"
          variant="neutral"
          isDisabled={!isOnline || isBlocked}
          onPress={retry.runAction}
          style={styles.action}
        />
        <Button label="Discard" variant="danger" onPress={() => setIsConfirmingDiscard(true)} style={styles.action} />
      </View>
      {isConfirmingDiscard && (
        <ConfirmationSheet
          title="Discard this change?"
          message="It will be removed from this phone, and we will stop trying to send it."
          confirmLabel="Discard change"
          dismissLabel="Keep it"
          isDestructive
          onConfirm={discard.runAction}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 0, paddingVertical: 0 },
  action: { flexGrow: 1, minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
});
