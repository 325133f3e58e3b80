import { NOTIFICATION_TYPES } from '@aurelane/domain/notification';
import { encodeFields } from '@aurelane/domain/storedRecord';
import { GrpcStatus } from 'firebase-admin/firestore';

import { deliverSafely } from './deliverSafely.js';
import { fetchDevices } from './pushTokens.js';
import { fetchRecord, fetchRecords, getUserCollection, getUserReference } from '../core/records.js';
import { countUnreadStaffMessages } from '../messages/unreadMessages.js';

const MEMBER_PAGE_SIZE = 100;

/** Returns false if the event already has its notification. */
async function createOnce(reference, notification) {
  try {
    await reference.create(encodeFields(notification));
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}

async function pushNotification({ firestore, pushSender }, userId, reference, { type, recordId }) {
  const devices = await fetchDevices(firestore, userId);
  if (devices.length === 0) {
    return;
  }
  const { title, pushText } = NOTIFICATION_TYPES[type];
  const badge = await countUnreadStaffMessages(firestore, userId);
  // Android delivers data values only as strings.
  const data = { userId, notificationId: reference.id, type, recordId, unreadCount: String(badge) };
  if (await pushSender.sendPush({ devices, title, message: pushText, badge, data })) {
    await reference.update({ isPushed: true });
  }
}

async function notifyAccount(dependencies, account, { type, recordId, eventId = recordId, body }) {
  const { firestore, getCurrentTime, logger, mailer } = dependencies;
  const { category, isMailed, title } = NOTIFICATION_TYPES[type];
  if (account?.status !== 'active' || (category && !account.notifPrefs[category])) {
    return;
  }
  const reference = getUserCollection(firestore, account.id, 'notifications').doc(`${type}:${eventId}`);
  const notification = { type, recordId, title, body, isPushed: false, readAt: null, createdAt: getCurrentTime() };
  if (await createOnce(reference, notification)) {
    const mail = {
      to: account.email,
      subject: `Aurelane: ${title}`,
      text: `${title}: ${body}\n\nOpen the Aurelane app for the details.`,
    };
    await Promise.all([
      deliverSafely(logger, `push ${reference.path}`, () =>
        pushNotification(dependencies, account.id, reference, notification),
      ),
      isMailed && deliverSafely(logger, `mail ${reference.path}`, () => mailer.sendMail(mail)),
    ]);
  }
}

/**
 * Records, pushes and mails one notification for `event`, `{ type, recordId, eventId, body }`. An event is identified
 * by `type` and `eventId`, which defaults to `recordId`, so a repeated operation notifies once. It never rejects.
 */
export function notifyUser(dependencies, userId, event) {
  return deliverSafely(dependencies.logger, `${event.type} notification`, async () =>
    notifyAccount(dependencies, await fetchRecord(getUserReference(dependencies.firestore, userId)), event),
  );
}

/** `notifyUser` for every member whose account existed at `occurredAt`. */
export function notifyMembers(dependencies, event, occurredAt) {
  const { firestore, logger } = dependencies;
  const description = `${event.type} notification`;
  const membersQuery = firestore
    .collection('users')
    .where('roles', 'array-contains', 'member')
    .orderBy('__name__')
    .limit(MEMBER_PAGE_SIZE);

  return deliverSafely(logger, description, async () => {
    let members = await fetchRecords(membersQuery);
    while (members.length > 0) {
      await Promise.all(
        members
          .filter((member) => member.createdAt <= occurredAt)
          .map((member) => deliverSafely(logger, description, () => notifyAccount(dependencies, member, event))),
      );
      members = members.length < MEMBER_PAGE_SIZE ? [] : await fetchRecords(membersQuery.startAfter(members.at(-1).id));
    }
  });
}
