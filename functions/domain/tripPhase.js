import { MINUTE_MS } from './duration.js';
import { convertInstantToLocalDate, convertInstantToLocalTime, countDaysBetween } from './localTime.js';

const TERMINAL_LEAD_TIME_MS = 20 * MINUTE_MS;

/** Returns the local time at which passengers should be at the departure FBO. */
export function getTerminalLocalTime(leg) {
  return convertInstantToLocalTime(leg.departAt - TERMINAL_LEAD_TIME_MS, leg.from.timeZone);
}

export function countDaysToDeparture(leg, currentTime) {
  return countDaysBetween(convertInstantToLocalDate(currentTime, leg.from.timeZone), leg.departLocalTime);
}

/** Returns "upcoming", "today", "inAir" or "landed" for a confirmed leg. The last two follow the schedule only. */
export function getLegPhase(leg, currentTime) {
  if (currentTime >= leg.arriveAt) {
    return 'landed';
  }
  if (currentTime >= leg.departAt) {
    return 'inAir';
  }
  // A departure just after midnight needs its passengers at the terminal on the day before.
  const today = convertInstantToLocalDate(currentTime, leg.from.timeZone);
  return countDaysBetween(today, getTerminalLocalTime(leg)) <= 0 ? 'today' : 'upcoming';
}

/** Returns `{ flight, leg }` for each confirmed leg that has not landed by `currentTime`, earliest first. */
export function listRemainingLegs(flights, currentTime) {
  return flights
    .filter((flight) => flight.status === 'confirmed')
    .flatMap((flight) => flight.legs.map((leg) => ({ flight, leg })))
    .filter(({ leg }) => leg.arriveAt > currentTime)
    .sort((first, second) => first.leg.departAt - second.leg.departAt);
}
