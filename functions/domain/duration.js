export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Formats a duration: "45 min", "4 h" or "4 h 05 min". */
export function formatMinutes(totalMinutes) {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')} min`;
}

/** Formats the time before a deadline, with more precision as it approaches. */
export function formatCountdown(remainingMs) {
  if (remainingMs >= 2 * DAY_MS) {
    return `${Math.floor(remainingMs / DAY_MS)} days`;
  }
  if (remainingMs >= MINUTE_MS) {
    return formatMinutes(Math.floor(remainingMs / MINUTE_MS));
  }
  return `${Math.max(0, Math.ceil(remainingMs / SECOND_MS))} s`;
}
