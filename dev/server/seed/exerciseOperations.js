// Calls every operation once, in a valid order, for the repeat test and the function benchmark.
import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@aurelane/domain/duration';
import { buildIssuedKey, buildUploadKey } from '@aurelane/domain/media';
import { DEFAULT_PREFERENCE_FIELDS } from '@aurelane/domain/preferenceSheet';

import { createSamplePdf, createSampleSignature } from './sampleFiles.js';
import { STANDARD_PLAN_TERMS } from './seedMembership.js';
import { buildLegInput, getRelativeDate } from './seedTrip.js';
import { getDevDependencies } from '../devDependencies.js';
import { TEST_ACCOUNTS } from '../environment.js';
import { fetchUserRecord } from '../sampleOffers.js';

const QUOTE_TERMS = {
  aircraftType: 'Challenger 350',
  seats: 9,
  priceCents: 4_945_000,
  currency: 'USD',
  cardHours: 1,
  flightMinutes: [245],
};
const buildRequest = () => ({ requestId: randomUUID(), legs: [buildLegInput('KTEB', 'KASE', 7)], paxCount: 2 });

async function exerciseCards({ callAsCustomer, callAsStaff, userId }) {
  const plan = {
    ...STANDARD_PLAN_TERMS,
    planId: randomUUID(),
    name: 'Midsize 25',
    hours: 25,
    hourlyRateCents: 900_000,
  };
  const [abandonedCardId, cardId, paymentId] = [randomUUID(), randomUUID(), randomUUID()];
  await callAsStaff('saveCardPlan', plan);
  await callAsCustomer('createJetCard', { cardId: abandonedCardId, planId: plan.planId });
  await callAsCustomer('abandonJetCard', { cardId: abandonedCardId });
  await callAsCustomer('createJetCard', { cardId, planId: plan.planId });
  const { termsHash } = await fetchUserRecord(userId, 'jetCards', cardId);
  await callAsCustomer('signCardContract', { cardId, termsHash, signaturePng: createSampleSignature() });
  await callAsCustomer('listPaymentMethods', {});
  await callAsCustomer('payForCard', { cardId, paymentId, methodId: 'bank-transfer' });
  await callAsStaff('recordPayment', { userId, paymentId, status: 'paid' });
  await callAsStaff('adjustCardHours', { userId, entryId: randomUUID(), hours: -1, reason: 'Correction' });
  await callAsStaff('saveCardPlan', { ...plan, isAvailable: false });
}

async function exerciseRequests({ callAsCustomer, callAsStaff, userId }) {
  const { requestId } = await callAsCustomer('submitFlightRequest', buildRequest());
  const issueQuote = () =>
    callAsStaff('issueQuote', {
      ...QUOTE_TERMS,
      userId,
      requestId,
      quoteId: randomUUID(),
      expiresAt: Date.now() + HOUR_MS,
    });
  const declinedQuote = await issueQuote();
  await callAsCustomer('updateRequestPassengers', { requestId, paxCount: 3 });
  await callAsCustomer('declineQuote', declinedQuote);
  await callAsCustomer('requestQuoteRenewal', declinedQuote);
  await callAsStaff('withdrawQuote', { userId, ...(await issueQuote()) });
  await callAsCustomer('acceptQuote', await issueQuote());
  await callAsCustomer('cancelFlightRequest', { requestId });
  await callAsStaff('declineFlightRequest', {
    userId,
    reason: 'No aircraft',
    ...(await callAsCustomer('submitFlightRequest', buildRequest())),
  });
}

async function exerciseFlights({ callAsCustomer, callAsStaff, userId }) {
  async function bookFlight() {
    const { requestId } = await callAsStaff('createStaffBooking', {
      userId,
      request: buildRequest(),
      quote: QUOTE_TERMS,
    });
    return { userId, ...(await callAsStaff('confirmFlight', { userId, requestId, tailNumber: 'N731AL' })) };
  }
  const flight = await bookFlight();
  await callAsCustomer('updateFlightPassengers', { ...flight, paxCount: 3 });
  await callAsStaff('updateFlight', { ...flight, legs: [buildLegInput('KTEB', 'KASE', -1)] });
  await callAsStaff('completeFlight', { ...flight, actualMinutes: [240] });
  await callAsStaff('cancelFlight', { ...(await bookFlight()), reason: 'Weather' });

  const emptyLeg = {
    ...QUOTE_TERMS,
    emptyLegId: randomUUID(),
    leg: buildLegInput('KPBI', 'KTEB', 30),
    flightMinutes: 145,
    expiresAt: Date.now() + HOUR_MS,
  };
  await callAsStaff('withdrawEmptyLeg', await callAsStaff('publishEmptyLeg', emptyLeg));
}

async function exercisePassengers({ callAsCustomer, callAsStaff, userId }) {
  const [passengerId, documentId] = [randomUUID(), randomUUID()];
  const fields = {
    fullName: 'James Whitmore',
    dob: '1971-11-03',
    weightKg: 84,
    idType: 'passport',
    idNumber: '548229930',
    idExpiry: '2099-01-01',
  };
  for (const buildKey of [buildUploadKey, buildIssuedKey]) {
    await getDevDependencies().mediaStore.put(buildKey(userId, documentId), await createSamplePdf('Sample'));
  }
  await callAsCustomer('createPassenger', { passengerId, fields });
  await callAsCustomer('updatePassenger', { passengerId, fields: { weightKg: 80 } });
  await callAsStaff('revealPassengerId', { userId, passengerId });
  await callAsCustomer('createScanDocument', { documentId, passengerId, pages: 1 });
  await callAsCustomer('deleteScanDocument', { documentId });
  await callAsCustomer('deletePassenger', { passengerId });
  await callAsStaff('uploadClientDocument', { userId, documentId, kind: 'contract', title: 'Agreement' });
}

async function exerciseAircraft({ callAsCustomer, callAsStaff, userId }) {
  const aircraft = { userId, aircraftId: randomUUID() };
  const [date, windowId, bookingId] = [getRelativeDate(10), randomUUID(), randomUUID()];
  await callAsStaff('saveAircraft', {
    ...aircraft,
    tailNumber: `N${randomUUID().slice(0, 8)}`,
    type: 'Praetor 600',
    homeIdent: 'KTEB',
    openingHours: 0,
  });
  await callAsStaff('saveMaintenanceWindow', {
    ...aircraft,
    windowId,
    startLocalTime: `${date}T08:00`,
    endLocalTime: `${date}T18:00`,
    description: 'Inspection',
  });
  await callAsStaff('deleteMaintenanceWindow', { userId, windowId });
  await callAsCustomer('blockAircraftDates', { ...aircraft, bookingId, startDate: date, endDate: date });
  await callAsCustomer('releaseAircraftDates', { bookingId });
  await callAsCustomer('savePreferenceSheet', {
    ...aircraft,
    sheetId: randomUUID(),
    fields: DEFAULT_PREFERENCE_FIELDS,
  });
  await callAsStaff('postStatement', {
    ...aircraft,
    statementId: randomUUID(),
    month: '2026-12',
    currency: 'USD',
    lines: [{ category: 'Fuel', description: 'Uplift', amountCents: 100 }],
  });
}

async function exerciseAccounts({ callAsCustomer, callAsStaff, userId }) {
  await callAsCustomer('registerPushToken', { token: userId, platform: 'ios' });
  await callAsStaff('sendStaffMessage', { userId, messageId: randomUUID(), body: 'Hello' });
  await callAsStaff('markClientMessagesRead', { userId });
  await callAsCustomer('countUnreadMessages', {});
  await callAsCustomer('requestAccountDeletion', {});

  const account = await callAsStaff('createAccount', {
    userId: randomUUID(),
    email: `${randomUUID()}@example.com`,
    name: 'Ana Ruiz',
    roles: ['client'],
    concierge: TEST_ACCOUNTS.concierge,
  });
  await callAsStaff('updateAccount', { ...account, roles: ['client', 'owner'] });
  await callAsStaff('deleteAccount', account);
}

/** `context` is `{ userId, callAsCustomer, callAsStaff }`, and the user needs every customer role. */
export async function exerciseOperations(context) {
  for (const exerciseArea of [
    exerciseCards,
    exerciseRequests,
    exerciseFlights,
    exercisePassengers,
    exerciseAircraft,
    exerciseAccounts,
  ]) {
    await exerciseArea(context);
  }
}
