import { expandLeg, scheduleLeg } from '@aurelane/domain/leg';
import { isExistingLocalTime } from '@aurelane/domain/localTime';

import { getZoneLabel } from './zoneLabel.js';
import { createRefusal } from '../core/errors.js';

export function buildRequestLeg(legInput) {
  const leg = expandLeg(legInput);
  return { ...leg, departZoneLabel: getZoneLabel(leg.departAt, leg.from.timeZone) };
}

export function assertEnoughSeats(seats, paxCount) {
  if (seats < paxCount) {
    throw createRefusal('too-few-seats', `paxCount ${paxCount} exceeds seats ${seats}`, { seats });
  }
}

export function assertExistingLocalTime(localTime, timeZone) {
  if (!isExistingLocalTime(localTime, timeZone)) {
    throw createRefusal('nonexistent-local-time', `localTime ${localTime} does not exist in timeZone ${timeZone}`);
  }
}

export function assertMinutesPerLeg(legs, minuteValues) {
  if (minuteValues.length !== legs.length) {
    throw createRefusal('leg-count-mismatch', `Expected ${legs.length} durations, received ${minuteValues.length}`);
  }
}

/** Adds arrival times to request legs. `flightMinutes` has one duration for each leg. */
export function buildScheduledLegs(requestLegs, flightMinutes) {
  assertMinutesPerLeg(requestLegs, flightMinutes);
  const legs = requestLegs.map((leg, legIndex) => scheduleLeg(leg, flightMinutes[legIndex]));
  const overlapIndex = legs.findIndex((leg, legIndex) => legIndex > 0 && leg.departAt < legs[legIndex - 1].arriveAt);
  if (overlapIndex !== -1) {
    throw createRefusal('legs-overlap', `The leg at index ${overlapIndex} departs before the previous leg arrives`);
  }
  return legs.map((leg) => ({
    ...leg,
    departZoneLabel: getZoneLabel(leg.departAt, leg.from.timeZone),
    arriveZoneLabel: getZoneLabel(leg.arriveAt, leg.to.timeZone),
  }));
}
