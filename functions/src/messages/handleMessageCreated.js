import { isStaffMessage } from '@aurelane/domain/message';
import { getGivenName } from '@aurelane/domain/text';

import { applyMessageToThread, buildPreview, getThreadReference } from './threads.js';
import { buildUnreadQuery } from './unreadMessages.js';
import { getUserReference } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';
import { mailOperations } from '../notifications/mailOperations.js';
import { notifyUser } from '../notifications/notifyUser.js';

function handleStaffMessage(dependencies, message) {
  return notifyUser(dependencies, message.channelId, {
    type: 'message',
    recordId: message.id,
    body: `${getGivenName(message.authorName)}: ${buildPreview(message)}`,
  });
}

async function handleClientMessage(dependencies, message) {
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

/** Tells the other party of each new message. It runs at least once, and in any order. */
export function handleMessageCreated(dependencies, message) {
  return isStaffMessage(message)
    ? handleStaffMessage(dependencies, message)
    : handleClientMessage(dependencies, message);
}
