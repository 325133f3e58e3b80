import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

import { countDaysBetween, parseAsUtc } from './localTime.js';

// Local values are formatted as UTC, so the device's zone never shifts them. Construction is deferred to the first
// call because each Intl.DateTimeFormat costs several milliseconds at launch.
function createLocalFormatter(options) {
  let dateTimeFormat;
  return (localValue) => {
    dateTimeFormat ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return dateTimeFormat.format(parseAsUtc(localValue));
  };
}

/** "Fri, Jan 15" */
export const formatWeekdayDate = createLocalFormatter({ weekday: 'short', month: 'short', day: 'numeric' });

/** "Jan 15" */
export const formatShortDate = createLocalFormatter({ month: 'short', day: 'numeric' });

/** "Jan 15, 2027" */
export const formatFullDate = createLocalFormatter({ month: 'short', day: 'numeric', year: 'numeric' });

/** "January 2027" */
export const formatMonthAndYear = createLocalFormatter({ month: 'long', year: 'numeric' });

/** "January" */
export const formatMonthName = createLocalFormatter({ month: 'long' });

/** "J" */
export const formatMonthInitial = createLocalFormatter({ month: 'narrow' });

/** "9:30 AM" */
export const formatClockTime = createLocalFormatter({ hour: 'numeric', minute: '2-digit' });

/** Returns the local time on this device. Flight times use the airport's zone instead. */
export function convertInstantToDeviceTime(instant) {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

/** Formats a trip's date with its weekday in the current year, and with its year otherwise. */
export function formatTripDate(localValue, currentTime) {
  const isCurrentYear = localValue.startsWith(lightFormat(currentTime, 'yyyy'));
  return isCurrentYear ? formatWeekdayDate(localValue) : formatFullDate(localValue);
}

/** Formats a past instant in the device's zone: "today at 9:39 AM" or "Jan 3, 2027 at 4:10 PM". */
export function formatPastInstant(instant, currentTime) {
  const deviceTime = convertInstantToDeviceTime(instant);
  const dayLabel = ['today', 'yesterday'][differenceInCalendarDays(currentTime, instant)];
  return `${dayLabel ?? formatFullDate(deviceTime)} at ${formatClockTime(deviceTime)}`;
}

/** "Today", "Tomorrow" or "In 6 days". `dayCount` must not be negative. */
export function formatDaysAhead(dayCount) {
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${dayCount} days`;
}

/** "Today", "Yesterday" or "Jan 3, 2027". */
export function formatRecentDate(localDate, today) {
  return ['Today', 'Yesterday'][countDaysBetween(localDate, today)] ?? formatFullDate(localDate);
}
