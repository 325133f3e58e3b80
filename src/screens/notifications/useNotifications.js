import { useUnreadIds } from '../../context/mutationHooks';
import { useQuery } from '../../context/queryHooks';
import { useSession } from '../../context/SessionContext';
import { NOTIFICATIONS_QUERY } from '../../stores/queries';
import { logFailure } from '../../utils/logFailure';
import { useOpenRecord } from '../common/useOpenRecord';

const PRESENTATIONS_BY_TYPE = {
  quote: { icon: 'pricetag-outline', recordType: 'request' },
  requestDeclined: { icon: 'close-circle-outline', recordType: 'request' },
  flightConfirmed: { icon: 'airplane', recordType: 'flight' },
  flightChanged: { icon: 'time-outline', recordType: 'flight' },
  flightCancelled: { icon: 'close-circle-outline', recordType: 'flight' },
  statement: { icon: 'receipt-outline', recordType: 'statement' },
  paymentReceived: { icon: 'card-outline', recordType: 'jetCard' },
  paymentFailed: { icon: 'card-outline', recordType: 'jetCard' },
  emptyLeg: { icon: 'airplane-outline', recordType: 'emptyLeg' },
  message: { icon: 'chatbubble-outline', recordType: 'message' },
};

/** A newer server may send a type that this version does not know. */
export function getNotificationIcon(type) {
  return PRESENTATIONS_BY_TYPE[type]?.icon ?? 'notifications-outline';
}

export function useNotifications() {
  const result = useQuery(NOTIFICATIONS_QUERY);
  return { ...result, unreadIds: useUnreadIds('notifications', result.records) };
}

/** Returns a function that marks `{ id, type, recordId }` as read and opens its record. */
export function useOpenNotification() {
  const { mutationQueue } = useSession();
  const openRecord = useOpenRecord();
  return function openNotification({ id, type, recordId, readAt }) {
    if (!readAt) {
      mutationQueue
        .enqueueMutation('markRead', { collectionName: 'notifications', recordIds: [id] })
        .catch(logFailure('Read receipt'));
    }
    openRecord(PRESENTATIONS_BY_TYPE[type]?.recordType, recordId);
  };
}
