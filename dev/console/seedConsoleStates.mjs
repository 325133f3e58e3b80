import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@aurelane/domain/duration';
import { buildClientMessage } from '@aurelane/domain/message';

import { fetchRecords } from '../../functions/src/core/records.js';
import { getDevDependencies } from '../server/devDependencies.js';
import { invokeAt } from '../server/seed/invokeAt.js';
import { seedAccount } from '../server/seed/seedAccount.js';
import { seedAircraft } from '../server/seed/seedAircraft.js';
import { seedCard } from '../server/seed/seedMembership.js';
import { buildLegInput, seedTrip } from '../server/seed/seedTrip.js';

const ACCOUNT = {
  userId: 'henrik',
  name: 'Henrik Aldous-Berg',
  email: 'h.aldous-berg@example.com',
  roles: ['client', 'member', 'owner'],
};

/** Adds the states that only staff see, on an account of their own so that the phone's scenes are unaffected. */
export async function seedConsoleStates() {
  const { firestore } = getDevDependencies();
  const getCollection = (name) => firestore.collection(`users/${ACCOUNT.userId}/${name}`);
  const callAsClient = (name, input) => invokeAt(Date.now() - 12 * MINUTE_MS, name, ACCOUNT, input);
  await seedAccount(ACCOUNT);

  const aircraftId = await seedAircraft(ACCOUNT, { tailNumber: 'N650HB', type: 'Gulfstream G280', openingHours: 912 });
  await seedTrip(ACCOUNT, { stage: 'submitted', aircraftId, legs: [buildLegInput('KTEB', 'KACK', 2)], ageHours: 2 });

  const [emptyLeg] = await fetchRecords(firestore.collection('emptyLegs').where('fromIdent', '==', 'KJAC'));
  await seedTrip(ACCOUNT, { stage: 'submitted', emptyLegId: emptyLeg.id, legs: [emptyLeg], notes: 'Two golf bags.' });

  const requestId = await seedTrip(ACCOUNT, {
    stage: 'quoted',
    legs: [buildLegInput('KBED', 'KPBI', 8)],
    ageHours: 60,
  });
  const [quote] = await fetchRecords(getCollection('quotes').where('requestId', '==', requestId));
  await callAsClient('requestQuoteRenewal', { quoteId: quote.id });

  const flightId = await seedTrip(ACCOUNT, {
    stage: 'confirmed',
    aircraftId,
    legs: [buildLegInput('KTEB', 'KMVY', 4)],
  });
  await callAsClient('updateFlightPassengers', { flightId, paxCount: 4 });

  const card = await seedCard(ACCOUNT, { planId: 'light-25', status: 'pending_payment' });
  await callAsClient('payForCard', { cardId: card.id, paymentId: randomUUID(), methodId: 'bank-transfer' });
  await callAsClient('requestAccountDeletion', {});

  const reference = { type: 'flight', recordId: flightId, title: 'TEB → MVY', subtitle: 'Confirmed' };
  const message = buildClientMessage(ACCOUNT.userId, {
    body: 'We are four now. Could we leave an hour later?',
    reference,
  });
  await getCollection('messages').add({ ...message, sentAt: new Date() });
}
