// Every member can read an empty leg, so it records that it is taken, and never by whom.
import { isEmptyLegAvailable } from '@aurelane/domain/emptyLeg';

import { assertEnoughSeats } from '../booking/storedLegs.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

const LEG_FIELD_NAMES = ['fromIdent', 'toIdent', 'departLocalTime'];

export function getEmptyLegReference(firestore, emptyLegId) {
  return firestore.collection('emptyLegs').doc(emptyLegId);
}

export async function requireAvailableLeg(transaction, emptyLegId, currentTime) {
  const emptyLeg = await transaction.requireRecord(getEmptyLegReference(transaction.firestore, emptyLegId));
  if (!isEmptyLegAvailable(emptyLeg, currentTime)) {
    throw createRefusal(
      'empty-leg-unavailable',
      `Empty leg ${emptyLegId} has status ${emptyLeg.status} and expiresAt ${emptyLeg.expiresAt}`,
    );
  }
  return emptyLeg;
}

export async function assertRequestFitsEmptyLeg(transaction, { emptyLegId, legs, paxCount }, currentTime) {
  const emptyLeg = await requireAvailableLeg(transaction, emptyLegId, currentTime);
  if (legs.length !== 1 || LEG_FIELD_NAMES.some((name) => legs[0][name] !== emptyLeg[name])) {
    throw createRefusal('invalid-input', `legs must be the one leg of empty leg ${emptyLegId}`);
  }
  assertEnoughSeats(emptyLeg.seats, paxCount);
}

export async function takeEmptyLeg(transaction, { emptyLegId }, currentTime) {
  if (emptyLegId !== null) {
    await requireAvailableLeg(transaction, emptyLegId, currentTime);
    transaction.updateRecord(getEmptyLegReference(transaction.firestore, emptyLegId), { status: 'taken' });
  }
}

export async function releaseEmptyLeg(transaction, { emptyLegId }) {
  if (emptyLegId === null) {
    return;
  }
  const reference = getEmptyLegReference(transaction.firestore, emptyLegId);
  if ((await transaction.requireRecord(reference)).status === 'taken') {
    transaction.updateRecord(reference, { status: 'available' });
  }
}

export async function withdrawEmptyLeg({ firestore }, _caller, { emptyLegId }) {
  await runTransaction(firestore, async (transaction) => {
    const reference = getEmptyLegReference(firestore, emptyLegId);
    await transaction.requireRecord(reference);
    transaction.updateRecord(reference, { status: 'withdrawn' });
  });
}
