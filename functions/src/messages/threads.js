// `threads/{userId}` summarizes one channel, so that the staff inbox reads one record for each conversation.
import { buildUnreadQuery } from './unreadMessages.js';
import { runTransaction } from '../core/transaction.js';

const PREVIEW_LENGTH = 120;

export function getThreadReference(firestore, userId) {
  return firestore.collection('threads').doc(userId);
}

export function buildPreview({ body, attachment, reference }) {
  const characters = Array.from(body || attachment?.name || reference?.title || '');
  return characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…` : characters.join('');
}

/** Returns `thread`, which may be null, with `message` as its latest unless it has a later one. */
export function applyMessageToThread(thread, account, message) {
  const summary = { userId: account.id, clientName: account.name, hasUnread: false, lastMailedAt: 0, ...thread };
  if (thread?.lastMessageAt > message.sentAt) {
    return summary;
  }
  return {
    ...summary,
    preview: buildPreview(message),
    lastAuthorRole: message.authorRole,
    lastMessageAt: message.sentAt,
  };
}

export async function markClientMessagesRead({ firestore, getCurrentTime }, _caller, { userId }) {
  await runTransaction(firestore, async (transaction) => {
    const [thread, unreadMessages] = await Promise.all([
      transaction.fetchRecord(getThreadReference(firestore, userId)),
      transaction.fetchRecords(buildUnreadQuery(firestore, userId, 'client')),
    ]);
    for (const { id } of unreadMessages) {
      transaction.updateRecord(transaction.getReference(userId, 'messages', id), { readAt: getCurrentTime() });
    }
    if (thread?.hasUnread) {
      transaction.updateRecord(getThreadReference(firestore, userId), { hasUnread: false });
    }
  });
}
