import { buildIssuedKey } from '@aurelane/domain/media';

import { applyMessageToThread, getThreadReference } from './threads.js';
import { getUserReference } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';

async function fetchAttachmentFields(mediaStore, { userId, messageId, attachmentName }) {
  if (attachmentName === null) {
    return { attachmentKey: null, attachment: null };
  }
  const { key, contentType, byteCount } = await mediaStore.requireManifest(buildIssuedKey(userId, messageId));
  return { attachmentKey: key, attachment: { name: attachmentName, contentType, byteCount } };
}

export async function sendStaffMessage({ firestore, getCurrentTime, mediaStore }, caller, input) {
  const { userId, messageId, body } = input;
  const message = {
    channelId: userId,
    authorId: caller.userId,
    authorName: caller.name,
    authorRole: 'staff',
    body,
    ...(await fetchAttachmentFields(mediaStore, input)),
    reference: null,
    sentAt: getCurrentTime(),
    readAt: null,
  };

  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(userId, 'messages', messageId);
    const [existingMessage, account, thread] = await Promise.all([
      transaction.fetchRecord(reference),
      transaction.requireRecord(getUserReference(firestore, userId)),
      transaction.fetchRecord(getThreadReference(firestore, userId)),
    ]);
    if (!existingMessage) {
      transaction.setRecord(reference, message);
      transaction.setRecord(getThreadReference(firestore, userId), applyMessageToThread(thread, account, message));
    }
  });
  return { messageId };
}
