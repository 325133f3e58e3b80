import { convertInstantToDeviceTime } from '@aurelane/domain/dateFormat';
import { MINUTE_MS } from '@aurelane/domain/duration';
import { getLocalDate } from '@aurelane/domain/localTime';
import { buildClientMessage } from '@aurelane/domain/message';

const GROUP_GAP_MS = 5 * MINUTE_MS;

function buildQueuedMessage(userId, { id, input, status, createdAt }) {
  return {
    ...buildClientMessage(userId, input),
    id: input.messageId,
    sentAt: createdAt,
    mutationId: id,
    mutationStatus: status,
  };
}

function isGroupedWith(message, nextMessage) {
  return (
    nextMessage?.authorId === message.authorId &&
    nextMessage.sentAt - message.sentAt < GROUP_GAP_MS &&
    nextMessage.mutationStatus === message.mutationStatus &&
    Boolean(nextMessage.readAt) === Boolean(message.readAt)
  );
}

/**
 * Adds the `unreadMessages` that are newer than `messages`. The thread's listener runs only after Messages is opened, so
 * its cached result can lack a message that is about to be marked as read.
 */
export function mergeUnreadMessages(messages, unreadMessages) {
  const newerMessages = unreadMessages.filter(({ sentAt }) => sentAt > (messages[0]?.sentAt ?? 0));
  return [...newerMessages.sort((first, second) => second.sentAt - first.sentAt), ...messages];
}

/**
 * Merges stored `messages`, newest first, with queued ones. A row has `separatorDate` if it starts a day, and
 * `hasCaption` if it ends a run from one author.
 */
export function buildThreadRows(messages, mutations, userId) {
  const queuedMessages = mutations
    .filter(({ input }) => !messages.some(({ id }) => id === input.messageId))
    .map((mutation) => buildQueuedMessage(userId, mutation));
  const thread = [...queuedMessages.reverse(), ...messages];
  const dates = thread.map(({ sentAt }) => getLocalDate(convertInstantToDeviceTime(sentAt)));
  return thread.map((message, index) => ({
    message,
    separatorDate: dates[index] === dates[index + 1] ? null : dates[index],
    hasCaption: !isGroupedWith(message, thread[index - 1]),
  }));
}
