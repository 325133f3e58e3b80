import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useIsContentVisible } from '../../context/lockHooks';
import { useSession } from '../../context/SessionContext';
import { logFailure } from '../../utils/logFailure';

/** Marks `unreadIds` as read, but only while this screen is focused and the app is active and unlocked. */
export function useReadReceipts(collectionName, unreadIds) {
  const { mutationQueue } = useSession();
  const isFocused = useIsFocused();
  const isVisible = useIsContentVisible();
  const [markedIds] = useState(() => new Set());

  useEffect(() => {
    const recordIds = unreadIds.filter((id) => !markedIds.has(id));
    if (isFocused && isVisible && recordIds.length > 0) {
      recordIds.forEach((id) => markedIds.add(id));
      mutationQueue.enqueueMutation('markRead', { collectionName, recordIds }).catch(logFailure('Read receipt'));
    }
  }, [collectionName, isFocused, isVisible, markedIds, mutationQueue, unreadIds]);
}
