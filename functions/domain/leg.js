// Builds the stored form of a leg, which carries everything that a screen shows.
import { getAirport } from './airports.js';
import { calculateDistanceNm } from './distance.js';
import { MINUTE_MS } from './duration.js';
import { convertInstantToLocalTime, convertLocalTimeToInstant, getOffsetMinutes } from './localTime.js';

function summarizeAirport({ code, name, municipality, country, timeZone }) {
  return { code, name, city: municipality || name, country, timeZone };
}

/** Expands a valid leg input with its airports, instant and distance. The server adds the zone label. */
export function expandLeg({ fromIdent, toIdent, departLocalTime }) {
  const origin = getAirport(fromIdent);
  const destination = getAirport(toIdent);
  return {
    fromIdent,
    toIdent,
    from: summarizeAirport(origin),
    to: summarizeAirport(destination),
    distanceNm: calculateDistanceNm(origin, destination),
    departLocalTime,
    departAt: convertLocalTimeToInstant(departLocalTime, origin.timeZone),
  };
}

/** Adds the arrival to an expanded leg. `departAt` is derived again because the local time is the authority. */
export function scheduleLeg(leg, flightMinutes) {
  const departAt = convertLocalTimeToInstant(leg.departLocalTime, leg.from.timeZone);
  const arriveAt = departAt + flightMinutes * MINUTE_MS;
  return {
    ...leg,
    departAt,
    flightMinutes,
    arriveAt,
    arriveLocalTime: convertInstantToLocalTime(arriveAt, leg.to.timeZone),
    timeDifferenceMinutes: getOffsetMinutes(arriveAt, leg.to.timeZone) - getOffsetMinutes(arriveAt, leg.from.timeZone),
  };
}

/** Returns "oneWay", "roundTrip" or "multiCity". */
export function getTripType(legs) {
  if (legs.length === 1) {
    return 'oneWay';
  }
  const [outbound, inbound] = legs;
  const isReturn =
    legs.length === 2 && outbound.fromIdent === inbound.toIdent && outbound.toIdent === inbound.fromIdent;
  return isReturn ? 'roundTrip' : 'multiCity';
}
