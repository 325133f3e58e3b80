import { randomUUID } from 'node:crypto';

import { calculateTripCardHours } from '@aurelane/domain/cardHours';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@aurelane/domain/duration';
import { getDepartureInstant } from '@aurelane/domain/flightRequest';
import { addLocalDays, convertInstantToLocalDate } from '@aurelane/domain/localTime';

import { TEST_ACCOUNTS } from '../environment.js';
import { buildConfirmationInput, buildQuoteInputs, fetchUserRecord } from '../sampleOffers.js';
import { invokeAt } from './invokeAt.js';

const STEP_INTERVAL_MS = 20 * MINUTE_MS;
const { staff } = TEST_ACCOUNTS.accounts;

export const SEED_PLAN_TERMS = { taxiMinutes: 12, dailyMinimumMinutes: 90 };

// Read once, so that dates stay consistent in a process that runs across midnight.
const START_DATE = convertInstantToLocalDate(Date.now(), 'America/New_York');

export function getRelativeDate(dayOffset) {
  return addLocalDays(START_DATE, dayOffset);
}

/** Builds a leg input that departs `dayOffset` days from today, at `timeOfDay` at its origin. */
export function buildLegInput(fromIdent, toIdent, dayOffset, timeOfDay = '09:30') {
  return { fromIdent, toIdent, departLocalTime: `${getRelativeDate(dayOffset)}T${timeOfDay}` };
}

/**
 * Takes a new request through the booking operations until it reaches `stage`: "submitted", "declined", "quoted",
 * "accepted", "confirmed", "completed" or "cancelled". Resolves with the request's ID.
 */
export async function seedTrip(account, { stage, ageHours = 3, aircraft, cardFlightMinutes, ...requestInput }) {
  const { userId } = account;
  const requestId = randomUUID();
  const fetchRequest = () => fetchUserRecord(userId, 'flightRequests', requestId);
  let stepTime = Math.min(Date.now() - ageHours * HOUR_MS, getDepartureInstant(requestInput.legs[0]) - 2 * DAY_MS);
  const runStep = (name, caller, input) => invokeAt((stepTime += STEP_INTERVAL_MS), name, caller, input);

  await runStep('submitFlightRequest', account, { requestId, paxCount: 2, ...requestInput });
  if (stage === 'declined') {
    await runStep('declineFlightRequest', staff, {
      userId,
      requestId,
      reason: 'The runway there is too short for our jets. We can fly you to St. Maarten and arrange the connection.',
    });
  }
  if (stage === 'submitted' || stage === 'declined') {
    return requestId;
  }

  const cardTerms = cardFlightMinutes && {
    flightMinutes: cardFlightMinutes,
    cardHours: calculateTripCardHours(requestInput.legs, cardFlightMinutes, SEED_PLAN_TERMS).totalHours,
  };
  const quoteInputs = (await buildQuoteInputs(await fetchRequest(), stepTime)).map((input) => ({
    ...input,
    ...cardTerms,
    ...aircraft,
  }));
  for (const quoteInput of quoteInputs) {
    await runStep('issueQuote', staff, quoteInput);
  }
  if (stage === 'quoted') {
    return requestId;
  }

  const { quoteId, flightMinutes } = quoteInputs.at(-1);
  await runStep('acceptQuote', account, { quoteId });
  if (stage === 'accepted') {
    return requestId;
  }

  await runStep('confirmFlight', staff, { ...(await buildConfirmationInput(await fetchRequest())), ...aircraft });
  if (stage === 'cancelled') {
    await runStep('cancelFlight', staff, {
      userId,
      flightId: requestId,
      reason: 'Cancelled at your request, with no fee.',
    });
  }
  if (stage === 'completed') {
    const { arriveAt } = await fetchUserRecord(userId, 'flights', requestId);
    await invokeAt(arriveAt, 'completeFlight', staff, {
      userId,
      flightId: requestId,
      actualMinutes: flightMinutes.map((minutes) => minutes - (minutes % 6)),
    });
  }
  return requestId;
}
