import { formatMinutes } from './duration.js';
import { addHours, formatHours, subtractHours } from './hours.js';
import { getLocalDate } from './localTime.js';

const MINUTES_PER_TENTH_HOUR = 6;

function roundUpToTenthHour(minutes) {
  return Math.ceil(minutes / MINUTES_PER_TENTH_HOUR) / 10;
}

/**
 * Proposes the card hours for `legs`, each `{ departLocalDate, flightMinutes }`. Taxi time is added to each leg, the
 * sum is rounded up to a tenth of an hour, and then the minimum applies to each day.
 */
export function calculateCardHours(legs, { taxiMinutes, dailyMinimumMinutes }) {
  const minimumHours = roundUpToTenthHour(dailyMinimumMinutes);
  const billedLegs = legs.map(({ departLocalDate, flightMinutes }) => ({
    departLocalDate,
    flightMinutes,
    hours: roundUpToTenthHour(flightMinutes + taxiMinutes),
  }));
  const days = [...new Set(legs.map((leg) => leg.departLocalDate))].map((date) => {
    const legHours = addHours(...billedLegs.filter((leg) => leg.departLocalDate === date).map((leg) => leg.hours));
    return { date, legHours, hours: Math.max(legHours, minimumHours) };
  });
  return { totalHours: addHours(...days.map((day) => day.hours)), taxiMinutes, minimumHours, legs: billedLegs, days };
}

/** `calculateCardHours` for a request's `legs`, with one entry of `flightMinutes` for each. */
export function calculateTripCardHours(legs, flightMinutes, planTerms) {
  const datedLegs = legs.map((leg, legIndex) => ({
    departLocalDate: getLocalDate(leg.departLocalTime),
    flightMinutes: flightMinutes[legIndex],
  }));
  return calculateCardHours(datedLegs, planTerms);
}

/** Returns `{ label, hours }` rows that add up to `quotedHours`, which staff may set apart from the proposal. */
export function listCardHourRows({ legs, days, taxiMinutes, minimumHours, totalHours }, quotedHours) {
  const minimumTopUpHours = addHours(...days.map((day) => subtractHours(day.hours, day.legHours)));
  return [
    ...legs.map(({ flightMinutes, hours }) => ({
      label: `${formatMinutes(flightMinutes)} flight + ${taxiMinutes} min taxi`,
      hours,
    })),
    { label: `To the ${formatHours(minimumHours)} daily minimum`, hours: minimumTopUpHours },
    { label: 'Adjusted by operations', hours: subtractHours(quotedHours, totalHours) },
  ].filter((row) => row.hours !== 0);
}
