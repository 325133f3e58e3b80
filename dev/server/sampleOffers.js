// Builds the staff input that the seed data and the operations stand-in answer requests with.
import { randomUUID } from 'node:crypto';

import { estimateFlightMinutes } from '@aurelane/domain/distance';
import { HOUR_MS } from '@aurelane/domain/duration';

import { getDevDependencies } from './devDependencies.js';
import { fetchRecord, getUserCollection } from '../../functions/src/core/records.js';

const QUOTE_COUNT = 2;
const QUOTE_LIFETIME_MS = 6 * HOUR_MS;
const PRICE_STEP_CENTS = 5000;

const FLEET = [
  ['Phenom 300', 'Light jet', 7, 1300, 1.08, 620_000, 'N318AL'],
  ['Citation Latitude', 'Midsize', 8, 2500, 1.08, 1_005_000, 'N560AL'],
  ['Challenger 350', 'Super-midsize', 9, 3100, 1.02, 1_210_000, 'N731AL'],
  ['Gulfstream G650', 'Ultra long range', 14, Infinity, 0.92, 1_650_000, 'N650AL'],
  ['Global 7500', 'Ultra long range', 19, Infinity, 0.92, 1_890_000, 'N750AL'],
].map(([aircraftType, aircraftCategory, seats, rangeNm, timeFactor, hourlyRateCents, tailNumber]) => ({
  aircraftType,
  aircraftCategory,
  seats,
  rangeNm,
  timeFactor,
  hourlyRateCents,
  tailNumber,
}));

export function fetchUserRecord(userId, collectionName, recordId) {
  return fetchRecord(getUserCollection(getDevDependencies().firestore, userId, collectionName).doc(recordId));
}

function buildQuoteInput(request, { aircraftType, aircraftCategory, seats, timeFactor, hourlyRateCents }, currentTime) {
  const flightMinutes = request.legs.map(
    (leg) => Math.round((estimateFlightMinutes(leg.distanceNm) * timeFactor) / 5) * 5,
  );
  const billedHours = Math.max(1.5, flightMinutes.reduce((sum, minutes) => sum + minutes, 0) / 60);
  return {
    userId: request.userId,
    requestId: request.id,
    quoteId: randomUUID(),
    aircraftType,
    aircraftCategory,
    seats,
    amenities: ['Wi-Fi'],
    priceCents: Math.round((billedHours * hourlyRateCents) / PRICE_STEP_CENTS) * PRICE_STEP_CENTS,
    currency: 'USD',
    flightMinutes,
    expiresAt: Math.min(currentTime + QUOTE_LIFETIME_MS, request.departAt),
  };
}

export async function buildQuoteInputs(request, currentTime) {
  const longestLegNm = Math.max(...request.legs.map((leg) => leg.distanceNm));
  return FLEET.filter(({ seats, rangeNm }) => seats >= request.paxCount && rangeNm >= longestLegNm)
    .slice(0, QUOTE_COUNT)
    .map((aircraft) => buildQuoteInput(request, aircraft, currentTime));
}

export async function buildConfirmationInput({ id, userId, acceptedQuoteId }) {
  const quote = await fetchUserRecord(userId, 'quotes', acceptedQuoteId);
  const { tailNumber } = FLEET.find(({ aircraftType }) => aircraftType === quote.aircraftType) ?? FLEET[0];
  return { userId, requestId: id, tailNumber };
}
