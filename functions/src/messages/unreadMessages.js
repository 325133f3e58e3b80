import { getUserCollection } from '../core/records.js';

/** `authorRole` is "staff" or "client". */
export function buildUnreadQuery(firestore, userId, authorRole) {
  return getUserCollection(firestore, userId, 'messages')
    .where('authorRole', '==', authorRole)
    .where('readAt', '==', null);
}

export async function countUnreadStaffMessages(firestore, userId) {
  return (await buildUnreadQuery(firestore, userId, 'staff').count().get()).data().count;
}

export async function countUnreadMessages({ firestore }, { userId }) {
  return { unreadCount: await countUnreadStaffMessages(firestore, userId) };
}
