import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@aurelane/domain/duration';
import { buildIssuedKey } from '@aurelane/domain/media';
import { buildClientMessage } from '@aurelane/domain/message';
import { encodeFields } from '@aurelane/domain/storedRecord';

import { fetchRecords, getUserCollection } from '../../../functions/src/core/records.js';
import { getDevDependencies } from '../devDependencies.js';
import { TEST_ACCOUNTS } from '../environment.js';
import { invokeAt } from './invokeAt.js';
import { createSamplePdf } from './sampleFiles.js';

const { staff } = TEST_ACCOUNTS.accounts;

/** A conversation that ends with two unread staff messages. */
export async function seedConversation({ userId }) {
  const { firestore, mediaStore } = getDevDependencies();
  const getInstant = (ageHours) => Date.now() - ageHours * HOUR_MS;
  const sendStaffMessage = (ageHours, input) =>
    invokeAt(getInstant(ageHours), 'sendStaffMessage', staff, { userId, messageId: randomUUID(), ...input });

  const question = buildClientMessage(userId, { body: 'Could we bring our dog to Aspen?' });
  await getUserCollection(firestore, userId, 'messages').add(
    encodeFields({ ...question, sentAt: getInstant(27), readAt: getInstant(26.9) }),
  );
  await sendStaffMessage(26.8, { body: 'Of course. The crew will have a bed and a water bowl on board.' });
  await sendStaffMessage(1, {
    body: 'You are confirmed for Aspen. Here is the catering menu, or call me on +1 212 555 0140.',
  });

  const messageId = randomUUID();
  await mediaStore.put(
    buildIssuedKey(userId, messageId),
    await createSamplePdf('Winter menu', [
      'Smoked salmon and scrambled eggs',
      'Wild mushroom risotto',
      'Pear and almond tart',
    ]),
  );
  await sendStaffMessage(0.99, { messageId, body: '', attachmentName: 'Winter menu.pdf' });
}

/** Marks the messages and notifications that are over a day old as read. */
export async function markHistoryRead({ userId }) {
  for (const collectionName of ['messages', 'notifications']) {
    const collection = getUserCollection(getDevDependencies().firestore, userId, collectionName);
    const records = (await fetchRecords(collection)).filter(
      ({ sentAt, createdAt, readAt }) => !readAt && (sentAt ?? createdAt) < Date.now() - DAY_MS,
    );
    await Promise.all(records.map(({ id }) => collection.doc(id).update({ readAt: new Date() })));
  }
}
