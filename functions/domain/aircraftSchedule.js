// An event is a booking (`kind` "owner", "charter" or "block") or a maintenance window (`kind` "maintenance").
import { DAY_MS } from './duration.js';
import {
  addLocalDays,
  convertInstantToLocalDate,
  convertLocalTimeToInstant,
  isExistingLocalTime,
} from './localTime.js';

const KIND_PRIORITY = ['maintenance', 'owner', 'charter', 'block'];

/** Returns an event's instants, with the first and last dates that it touches in `timeZone`. `end` is exclusive. */
export function buildEventPeriod(start, end, timeZone) {
  return {
    start,
    end,
    startDate: convertInstantToLocalDate(start, timeZone),
    endDate: convertInstantToLocalDate(end - 1, timeZone),
  };
}

/** An aircraft waits for a `nextLeg` that leaves the same airport within a day, and cannot fly for anyone else meanwhile. */
export function buildLegPeriod(leg, nextLeg, timeZone) {
  const isWaiting = nextLeg?.fromIdent === leg.toIdent && nextLeg.departAt - leg.arriveAt <= DAY_MS;
  return buildEventPeriod(leg.departAt, isWaiting ? nextLeg.departAt : leg.arriveAt, timeZone);
}

function getStartOfDay(localDate, timeZone) {
  // Some zones start daylight saving at midnight, and that day begins at 01:00.
  const timeOfDay = isExistingLocalTime(`${localDate}T00:00`, timeZone) ? '00:00' : '01:00';
  return convertLocalTimeToInstant(`${localDate}T${timeOfDay}`, timeZone);
}

export function buildWholeDayPeriod(startDate, endDate, timeZone) {
  return buildEventPeriod(
    getStartOfDay(startDate, timeZone),
    getStartOfDay(addLocalDays(endDate, 1), timeZone),
    timeZone,
  );
}

export function listEventsOnDate(events, localDate) {
  return events
    .filter((event) => event.startDate <= localDate && localDate <= event.endDate)
    .sort((first, second) => first.start - second.start);
}

/** Returns the most significant kind among `events`, or "available". */
export function getDominantKind(events) {
  return KIND_PRIORITY.find((kind) => events.some((event) => event.kind === kind)) ?? 'available';
}

export function getAircraftStatus(events, currentTime) {
  return getDominantKind(events.filter((event) => event.start <= currentTime && currentTime < event.end));
}
