import { formatClockTime, formatShortDate } from './dateFormat.js';
import { formatMinutes } from './duration.js';
import { getTripType } from './leg.js';
import { countDaysBetween } from './localTime.js';
import { getTerminalLocalTime } from './tripPhase.js';

/** "9:30 AM EST". A leg that has not reached the server has no zone label, and reads "9:30 AM Teterboro time". */
export function formatDepartureTime(leg) {
  return `${formatClockTime(leg.departLocalTime)} ${leg.departZoneLabel ?? `${leg.from.city} time`}`;
}

/** "11:35 AM MST", or "5:40 AM +1 GMT" on another calendar day. After the zone, "+1" would read as a UTC offset. */
export function formatArrivalTime(leg) {
  const dayOffset = countDaysBetween(leg.departLocalTime, leg.arriveLocalTime);
  const dayLabel = dayOffset === 0 ? '' : ` ${dayOffset > 0 ? '+' : '−'}${Math.abs(dayOffset)}`;
  return `${formatClockTime(leg.arriveLocalTime)}${dayLabel} ${leg.arriveZoneLabel}`;
}

/** "9:10 AM EST", or "11:50 PM EST on Jan 15" for a departure just after midnight. */
export function formatTerminalTime(leg) {
  const localTime = getTerminalLocalTime(leg);
  const dateSuffix = countDaysBetween(localTime, leg.departLocalTime) === 0 ? '' : ` on ${formatShortDate(localTime)}`;
  return `${formatClockTime(localTime)} ${leg.departZoneLabel}${dateSuffix}`;
}

/** Returns the `departure` and `arrival` that staff last replaced, each only if it differs from the current one. */
export function formatReplacedTimes(leg) {
  const schedule = leg.previous?.schedule;
  if (!schedule) {
    return {};
  }
  const isOtherDay = countDaysBetween(schedule.departLocalTime, leg.departLocalTime) !== 0;
  const datePrefix = isOtherDay ? `${formatShortDate(schedule.departLocalTime)}, ` : '';
  return {
    departure: schedule.departLocalTime !== leg.departLocalTime && datePrefix + formatDepartureTime(schedule),
    arrival: schedule.arriveLocalTime !== leg.arriveLocalTime && formatArrivalTime(schedule),
  };
}

/** The actual duration of a completed leg, and otherwise the scheduled one. */
export function formatLegDuration({ actualMinutes, flightMinutes }) {
  return actualMinutes === 0 ? 'Not flown' : formatMinutes(actualMinutes ?? flightMinutes);
}

export function formatTimeDifference({ to, timeDifferenceMinutes }) {
  if (timeDifferenceMinutes === 0) {
    return 'No time change';
  }
  const direction = timeDifferenceMinutes > 0 ? 'ahead' : 'behind';
  return `${to.city} is ${formatMinutes(Math.abs(timeDifferenceMinutes))} ${direction}`;
}

/** "TEB → ASE", "TEB ⇄ ASE" or "TEB → ASE → VNY". A comma marks a leg that starts at another airport. */
export function formatRoute(legs) {
  if (getTripType(legs) === 'roundTrip') {
    return `${legs[0].from.code} ⇄ ${legs[0].to.code}`;
  }
  const segments = legs.map((leg, legIndex) => {
    const isConnected = legIndex === 0 || legs[legIndex - 1].toIdent === leg.fromIdent;
    return `${isConnected ? '' : `, ${leg.from.code}`} → ${leg.to.code}`;
  });
  return legs[0].from.code + segments.join('');
}

/** Names a trip by the cities that it visits, without the return to its origin. */
export function formatDestinations(legs) {
  const cities = legs.filter((leg) => leg.toIdent !== legs[0].fromIdent).map((leg) => leg.to.city);
  return [...new Set(cities)].join(', ');
}

/** "TEB → ASE on Jan 15" */
export function formatTripLabel(legs) {
  return `${formatRoute(legs)} on ${formatShortDate(legs[0].departLocalTime)}`;
}
