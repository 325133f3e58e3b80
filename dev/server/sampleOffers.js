// Builds the staff input that the seed data and the operations stand-in answer requests with.
import { randomUUID } from 'node:crypto';

import { calculateTripCardHours } from '@aurelane/domain/cardHours';
import { estimateFlightMinutes } from '@aurelane/domain/distance';
import { HOUR_MS } from '@aurelane/domain/duration';

import { getDevDependencies } from './devDependencies.js';
import { fetchRecord, fetchRecords, getUserCollection } from '../../functions/src/core/records.js';
import { getEmptyLegReference } from '../../functions/src/emptyLegs/emptyLegAvailability.js';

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

const CREW = [
  { role: 'captain', name: 'Ana Ruiz' },
  { role: 'firstOfficer', name: 'Tom Becker' },
];

export function fetchUserRecord(userId, collectionName, recordId) {
  return fetchRecord(getUserCollection(getDevDependencies().firestore, userId, collectionName).doc(recordId));
}

function listFlightMinutes(request, timeFactor) {
  return request.legs.map((leg) => Math.round((estimateFlightMinutes(leg.distanceNm) * timeFactor) / 5) * 5);
}

function buildCharterTerms(request, { aircraftType, aircraftCategory, seats, timeFactor, hourlyRateCents }, card) {
  const flightMinutes = listFlightMinutes(request, timeFactor);
  const billedHours = Math.max(1.5, flightMinutes.reduce((sum, minutes) => sum + minutes, 0) / 60);
  return {
    aircraftType,
    aircraftCategory,
    seats,
    amenities: ['Wi-Fi'],
    priceCents: Math.round((billedHours * hourlyRateCents) / PRICE_STEP_CENTS) * PRICE_STEP_CENTS,
    cardHours: card ? calculateTripCardHours(request.legs, flightMinutes, card.planTerms).totalHours : null,
    flightMinutes,
  };
}

async function listQuoteTerms(request) {
  const { firestore } = getDevDependencies();
  if (request.emptyLegId) {
    const { aircraftType, seats, priceCents, currency, flightMinutes } = await fetchRecord(
      getEmptyLegReference(firestore, request.emptyLegId),
    );
    return [{ aircraftType, seats, priceCents, currency, flightMinutes: [flightMinutes] }];
  }
  if (request.aircraftId) {
    const { type } = await fetchUserRecord(request.userId, 'aircraft', request.aircraftId);
    return [
      {
        aircraftType: type,
        aircraftCategory: 'Your aircraft',
        seats: Math.max(9, request.paxCount),
        priceCents: null,
        flightMinutes: listFlightMinutes(request, 1),
      },
    ];
  }
  const [card] = await fetchRecords(
    getUserCollection(firestore, request.userId, 'jetCards').where('status', '==', 'active'),
  );
  const longestLegNm = Math.max(...request.legs.map((leg) => leg.distanceNm));
  return FLEET.filter(({ seats, rangeNm }) => seats >= request.paxCount && rangeNm >= longestLegNm)
    .slice(0, QUOTE_COUNT)
    .map((aircraft) => buildCharterTerms(request, aircraft, card));
}

export async function buildQuoteInputs(request, currentTime) {
  const expiresAt = Math.min(currentTime + QUOTE_LIFETIME_MS, request.departAt);
  return (await listQuoteTerms(request)).map((terms) => ({
    userId: request.userId,
    requestId: request.id,
    quoteId: randomUUID(),
    currency: 'USD',
    expiresAt,
    ...terms,
  }));
}

function buildFbo({ city }, phone) {
  return { name: `${city} Jet Center`, address: `100 Aviation Way, ${city}`, phone };
}

export async function buildConfirmationInput({ id, userId, legs, aircraftId, acceptedQuoteId }) {
  const quote = await fetchUserRecord(userId, 'quotes', acceptedQuoteId);
  const { tailNumber } = aircraftId
    ? await fetchUserRecord(userId, 'aircraft', aircraftId)
    : (FLEET.find(({ aircraftType }) => aircraftType === quote.aircraftType) ?? FLEET[0]);
  const legFbos = legs.map((leg) => ({
    departureFbo: buildFbo(leg.from, '+1 201 555 0110'),
    arrivalFbo: buildFbo(leg.to, '+1 970 555 0188'),
  }));
  return { userId, requestId: id, tailNumber, crew: CREW, legs: legFbos };
}
