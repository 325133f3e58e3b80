import { encodeFields } from '@aurelane/domain/storedRecord';

import { fetchRecords, getUserCollection, getUserReference } from '../core/records.js';
import { getThreadReference } from '../messages/threads.js';
import { getLoginCodeReference } from '../signIn/loginCodeRecords.js';

const DELETED_NAME = 'Deleted account';
const ERASED_COLLECTIONS = ['passengers', 'messages', 'notifications', 'preferenceSheets', 'flightRequests'];

/** Financial records stay, without the fields that describe people. */
const ANONYMIZED_FIELDS_BY_COLLECTION = {
  flights: { clientName: DELETED_NAME, notes: '', passengerIds: [], cancelReason: '' },
  payments: { clientName: DELETED_NAME },
  aircraft: { clientName: DELETED_NAME },
};

async function writeEach(query, write) {
  const { docs } = await query.select().get();
  await Promise.all(docs.map(({ ref }) => write(ref)));
}

async function eraseFiles({ firestore, mediaStore }, userId) {
  const documents = getUserCollection(firestore, userId, 'documents');
  await writeEach(documents.where('kind', '==', 'id_scan'), (reference) => reference.delete());
  const retainedKeys = new Set((await fetchRecords(documents)).map((document) => document.fileKey));
  const manifests = await fetchRecords(firestore.collection('media').where('userId', '==', userId));
  await Promise.all(manifests.filter(({ key }) => !retainedKeys.has(key)).map(({ key }) => mediaStore.remove(key)));
}

/** The user document loses its name and deletion request last, so staff can find and repeat an interrupted call. */
export async function erasePersonalData(dependencies, { id: userId, email, createdAt }) {
  const { auth, firestore, getCurrentTime } = dependencies;
  await Promise.all([
    auth.deleteUsers([userId]),
    eraseFiles(dependencies, userId),
    getThreadReference(firestore, userId).delete(),
    getLoginCodeReference(dependencies, email).delete(),
    ...ERASED_COLLECTIONS.map((name) =>
      writeEach(getUserCollection(firestore, userId, name), (reference) => reference.delete()),
    ),
    ...['passengerSecrets', 'pushTokens'].map((name) =>
      writeEach(firestore.collection(name).where('userId', '==', userId), (reference) => reference.delete()),
    ),
    ...Object.entries(ANONYMIZED_FIELDS_BY_COLLECTION).map(([name, fields]) =>
      writeEach(getUserCollection(firestore, userId, name), (reference) => reference.update(fields)),
    ),
  ]);
  await getUserReference(firestore, userId).set(
    encodeFields({
      name: DELETED_NAME,
      lowercaseName: DELETED_NAME.toLowerCase(),
      searchTerms: [],
      email: '',
      roles: [],
      status: 'deleted',
      concierge: null,
      deletionRequestedAt: null,
      createdAt,
      deletedAt: getCurrentTime(),
    }),
  );
}
