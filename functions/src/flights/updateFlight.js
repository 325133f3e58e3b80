import { isDeepStrictEqual } from 'node:util';

import { formatTripLabel } from '@aurelane/domain/legFormat';

import { assertFlightConfirmed, requireFlight, updateFlightRecord } from './flightRecords.js';
import { bookAircraft, releaseAircraft } from '../aircraft/flightBookings.js';
import { assertEnoughSeats, assertExistingLocalTime, buildScheduledLegs } from '../booking/storedLegs.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { notifyUser } from '../notifications/notifyUser.js';

/** Applies the `changes` that are not null and differ, and keeps each replaced value in `previous`. */
function applyChanges(record, changes) {
  const updatedRecord = { ...record, previous: { ...record.previous } };
  for (const [fieldName, value] of Object.entries(changes)) {
    if (!isDeepStrictEqual(value ?? record[fieldName], record[fieldName])) {
      updatedRecord[fieldName] = value;
      updatedRecord.previous[fieldName] = record[fieldName];
    }
  }
  return updatedRecord;
}

function pickSchedule({ departLocalTime, departZoneLabel, arriveLocalTime, arriveZoneLabel }) {
  return { departLocalTime, departZoneLabel, arriveLocalTime, arriveZoneLabel };
}

function applyLegChanges(legs, legChanges) {
  if (legChanges.length > legs.length) {
    throw createRefusal(
      'leg-count-mismatch',
      `legs must have at most ${legs.length} entries, received ${legChanges.length}`,
    );
  }
  const editedLegs = legs.map((leg, legIndex) => {
    const { departLocalTime, flightMinutes, ...fbos } = legChanges[legIndex] ?? {};
    return {
      ...applyChanges(leg, fbos),
      departLocalTime: departLocalTime ?? leg.departLocalTime,
      flightMinutes: flightMinutes ?? leg.flightMinutes,
    };
  });
  editedLegs.forEach((leg) => assertExistingLocalTime(leg.departLocalTime, leg.from.timeZone));

  const flightMinutes = editedLegs.map((leg) => leg.flightMinutes);
  return buildScheduledLegs(editedLegs, flightMinutes).map((leg, legIndex) => {
    const schedule = pickSchedule(legs[legIndex]);
    return isDeepStrictEqual(schedule, pickSchedule(leg)) ? leg : { ...leg, previous: { ...leg.previous, schedule } };
  });
}

/** The confirmed request stays in the client's list, where it must not show a replaced time. */
function updateRequestSchedule(transaction, { userId, requestId, legs, departAt }) {
  transaction.updateRecord(transaction.getReference(userId, 'flightRequests', requestId), { legs, departAt });
}

/** Changes times, aircraft, FBOs or crew. The price and card hours stay as they were quoted. */
export async function updateFlight(dependencies, _caller, { userId, flightId, legs: legChanges, ...changes }) {
  const { revision, legs: savedLegs } = await runTransaction(dependencies.firestore, async (transaction) => {
    const flight = await requireFlight(transaction, userId, flightId);
    assertFlightConfirmed(flight);
    const legs = applyLegChanges(flight.legs, legChanges);
    const changedFlight = {
      ...applyChanges(flight, changes),
      legs,
      departAt: legs[0].departAt,
      arriveAt: legs.at(-1).arriveAt,
    };
    if (isDeepStrictEqual(changedFlight, flight)) {
      return flight;
    }

    assertEnoughSeats(changedFlight.seats, flight.paxCount);
    await releaseAircraft(transaction, flight);
    await bookAircraft(transaction, changedFlight);
    const revisedFlight = { ...changedFlight, revision: flight.revision + 1, changedAt: dependencies.getCurrentTime() };
    updateFlightRecord(transaction, flight, revisedFlight);
    updateRequestSchedule(transaction, revisedFlight);
    return revisedFlight;
  });

  if (revision > 0) {
    await notifyUser(dependencies, userId, {
      type: 'flightChanged',
      eventId: `${flightId}:${revision}`,
      recordId: flightId,
      body: formatTripLabel(savedLegs),
    });
  }
}
