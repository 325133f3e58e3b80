import { encodeFields } from '@aurelane/domain/storedRecord';

import { calculateSha256 } from '../core/hash.js';
import { fetchRecords } from '../core/records.js';

const MAX_DEVICE_COUNT = 10;

function getTokenReference(firestore, token) {
  return firestore.collection('pushTokens').doc(calculateSha256(token));
}

export function fetchDevices(firestore, userId) {
  return fetchRecords(
    firestore
      .collection('pushTokens')
      .where('userId', '==', userId)
      .orderBy('registeredAt', 'desc')
      .limit(MAX_DEVICE_COUNT),
  );
}

/** A token has one owner, so the next user of a phone takes it over from one who signed out offline. */
export async function registerPushToken({ firestore, getCurrentTime }, { userId }, { token, platform }) {
  await getTokenReference(firestore, token).set(
    encodeFields({ userId, token, platform, registeredAt: getCurrentTime() }),
  );
}
