import { z } from 'zod';

import { idSchema, nameSchema, textSchema } from './fieldSchemas.js';
import { buildUploadKey } from './media.js';

export const messageDraftSchema = z.object({ body: textSchema });

/** With `attachmentName`, the file must already be stored under the account's issued key for `messageId`. */
export const staffMessageSchema = messageDraftSchema
  .extend({ userId: idSchema, messageId: idSchema, attachmentName: nameSchema.min(1).nullable().default(null) })
  .refine((message) => message.body !== '' || message.attachmentName !== null, {
    path: ['body'],
    error: 'Write a message or attach a file.',
  });

export function isStaffMessage(message) {
  return message.authorRole === 'staff';
}

/** Builds the record that a client writes, without `sentAt`, which must be the server's time. */
export function buildClientMessage(userId, { messageId, body, attachment = null, reference = null }) {
  const attachmentKey = attachment && buildUploadKey(userId, messageId);
  return {
    channelId: userId,
    authorId: userId,
    authorRole: 'client',
    body,
    attachmentKey,
    attachment,
    reference,
    readAt: null,
  };
}
