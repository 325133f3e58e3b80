// A local time is a "YYYY-MM-DDTHH:mm" string, and a local date is "YYYY-MM-DD". This module uses only UTC
// arithmetic, because Date's local methods are an hour off near the device's own daylight-saving change.
import { tzOffset } from '@date-fns/tz';

import { DAY_MS, MINUTE_MS } from './duration.js';

// Hermes knows only the zones that the phone's OS lists. Each of these has an older name with the same current rules.
const OLDER_ZONE_NAMES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

/** Reads a local time or local date as if it were in UTC, and returns epoch milliseconds. */
export function parseAsUtc(localValue) {
  return Date.parse(localValue.includes('T') ? `${localValue}:00Z` : `${localValue}T00:00:00Z`);
}

export function getOffsetMinutes(instant, timeZone) {
  const offsetMinutes = tzOffset(timeZone, new Date(instant));
  const olderName = OLDER_ZONE_NAMES[timeZone];
  return Number.isNaN(offsetMinutes) && olderName ? tzOffset(olderName, new Date(instant)) : offsetMinutes;
}

/** Returns the instants at which clocks in `timeZone` show `localTime`: none in a gap, two in an overlap. */
function listMatchingInstants(localTime, timeZone) {
  const utcValue = parseAsUtc(localTime);
  return [utcValue - DAY_MS, utcValue + DAY_MS]
    .map((nearbyInstant) => utcValue - getOffsetMinutes(nearbyInstant, timeZone) * MINUTE_MS)
    .filter((instant) => instant + getOffsetMinutes(instant, timeZone) * MINUTE_MS === utcValue);
}

export function isExistingLocalTime(localTime, timeZone) {
  return listMatchingInstants(localTime, timeZone).length > 0;
}

/** Returns epoch milliseconds. A repeated local time takes the earlier instant, and a nonexistent one throws. */
export function convertLocalTimeToInstant(localTime, timeZone) {
  const instants = listMatchingInstants(localTime, timeZone);
  if (instants.length === 0) {
    throw new RangeError(`localTime ${localTime} does not exist in timeZone ${timeZone}`);
  }
  return Math.min(...instants);
}

export function convertInstantToLocalTime(instant, timeZone) {
  return new Date(instant + getOffsetMinutes(instant, timeZone) * MINUTE_MS).toISOString().slice(0, 16);
}

export function convertInstantToLocalDate(instant, timeZone) {
  return getLocalDate(convertInstantToLocalTime(instant, timeZone));
}

export function getLocalDate(localTime) {
  return localTime.slice(0, 10);
}

/** Returns the "HH:mm" part of `localTime`. */
export function getTimeOfDay(localTime) {
  return localTime.slice(11);
}

export function addLocalDays(localDate, dayCount) {
  return getLocalDate(new Date(parseAsUtc(localDate) + dayCount * DAY_MS).toISOString());
}

/** Counts the calendar days from one local date or local time to another. */
export function countDaysBetween(startLocalValue, endLocalValue) {
  return (parseAsUtc(getLocalDate(endLocalValue)) - parseAsUtc(getLocalDate(startLocalValue))) / DAY_MS;
}

/** Returns the "YYYY-MM" part of a local date or local time. */
export function getLocalMonth(localValue) {
  return localValue.slice(0, 7);
}

export function addLocalMonths(localMonth, monthCount) {
  const [year, month] = localMonth.split('-').map(Number);
  return getLocalMonth(new Date(Date.UTC(year, month - 1 + monthCount)).toISOString());
}

/** The day is clamped to the end of a shorter month. */
export function addMonthsToDate(localDate, monthCount) {
  const month = addLocalMonths(getLocalMonth(localDate), monthCount);
  const sameDay = month + localDate.slice(7);
  const lastDay = addLocalDays(`${addLocalMonths(month, 1)}-01`, -1);
  return sameDay < lastDay ? sameDay : lastDay;
}
