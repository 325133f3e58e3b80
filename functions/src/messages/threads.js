// `threads/{userId}` summarizes one channel, so that the staff inbox reads one record for each conversation.
import { isStaffMessage } from '@aurelane/domain/message';

import { buildUnreadQuery } from './unreadMessages.js';
import { getUserReference } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';
import { mailOperations } from '../notifications/mailOperations.js';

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

/** Runs for each new message, at least once and in any order. */
export async function handleMessageCreated(dependencies, message) {
  if (isStaffMessage(message)) {
    return;
  }
  const { firestore } = dependencies;
  const userId = message.channelId;
  const senderName = await runTransaction(firestore, async (transaction) => {
    const [account, storedThread, unreadMessages] = await Promise.all([
      transaction.fetchRecord(getUserReference(firestore, userId)),
      transaction.fetchRecord(getThreadReference(firestore, userId)),
      transaction.fetchRecords(buildUnreadQuery(firestore, userId, 'client').limit(1)),
    ]);
    if (!account || account.status === 'deleted') {
      return null;
    }
    const thread = applyMessageToThread(storedThread, account, message);
    const lastMailedAt = Math.max(thread.lastMailedAt, message.sentAt);
    transaction.setRecord(getThreadReference(firestore, userId), {
      ...thread,
      hasUnread: unreadMessages.length > 0,
      lastMailedAt,
    });
    return lastMailedAt > thread.lastMailedAt ? account.name : null;
  });
  if (senderName) {
    await mailOperations(dependencies, `New message from ${senderName}`);
  }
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
