import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@aurelane/domain/duration';

import { getStaff } from './accountBuilders';
import { requireNative } from './requireNative';
import { fetchDocument, fetchUserRecord, invokeAt } from './server';

export const { buildLegInput, getRelativeDate } = requireNative('./dev/server/seed/seedTrip.js');

/** Runs an operation now, without sending mail. */
export function callAs(account, name, input) {
  return invokeAt(Date.now(), name, account, input);
}

export async function callAsStaff(name, input) {
  return callAs(await getStaff(), name, input);
}

export function buildRequestInput(overrides = {}) {
  return { requestId: randomUUID(), legs: [buildLegInput('KTEB', 'KASE', 7)], paxCount: 3, ...overrides };
}

export async function createRequest(account, overrides) {
  const { requestId } = await callAs(account, 'submitFlightRequest', buildRequestInput(overrides));
  return fetchUserRecord(account, 'flightRequests', requestId);
}

export function buildQuoteInput(request, overrides = {}) {
  return {
    userId: request.userId,
    requestId: request.id,
    quoteId: randomUUID(),
    aircraftType: 'Challenger 350',
    seats: 9,
    priceCents: 4_945_000,
    currency: 'USD',
    flightMinutes: request.legs.map(() => 245),
    expiresAt: Date.now() + HOUR_MS,
    ...overrides,
  };
}

/** Issues a quote for `request`, or for a new request. */
export async function createQuote(account, { request, ...overrides } = {}) {
  const { quoteId } = await callAsStaff(
    'issueQuote',
    buildQuoteInput(request ?? (await createRequest(account)), overrides),
  );
  return fetchUserRecord(account, 'quotes', quoteId);
}

export async function createAcceptedQuote(account, overrides) {
  const quote = await createQuote(account, overrides);
  await callAs(account, 'acceptQuote', { quoteId: quote.id });
  return quote;
}

export async function createFlight(account, { confirmation, ...quoteOverrides } = {}) {
  const { userId, requestId } = await createAcceptedQuote(account, quoteOverrides);
  await callAsStaff('confirmFlight', { userId, requestId, tailNumber: 'N731AL', ...confirmation });
  return fetchUserRecord(account, 'flights', requestId);
}

/** Completes `flight` with the server's clock at its scheduled arrival. */
export async function completeFlight({ userId, id: flightId, arriveAt }, actualMinutes = [240]) {
  return invokeAt(arriveAt, 'completeFlight', await getStaff(), { userId, flightId, actualMinutes });
}

export async function createEmptyLeg(overrides = {}) {
  const { emptyLegId } = await callAsStaff('publishEmptyLeg', {
    emptyLegId: randomUUID(),
    leg: buildLegInput('KPBI', 'KTEB', 30),
    flightMinutes: 145,
    aircraftType: 'Phenom 300',
    seats: 7,
    priceCents: 890_000,
    currency: 'USD',
    expiresAt: Date.now() + DAY_MS,
    ...overrides,
  });
  return fetchDocument(`emptyLegs/${emptyLegId}`);
}
