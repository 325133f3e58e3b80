import { addMonthsToDate, getLocalDate } from './localTime.js';
import { hasCurrentScan } from './passenger.js';

const ADVISED_PASSPORT_MONTH_COUNT = 6;

/** In order of severity. An issue with `isAdvice` is worth checking, but may not stop anyone from flying. */
const READINESS_ISSUES = [
  {
    code: 'id-expires',
    label: 'ID expires before flight',
    appliesTo: (passenger, leg) => passenger.idExpiry < getLastTravelDate(leg),
  },
  {
    code: 'passport-needed',
    label: 'Passport needed',
    appliesTo: (passenger, leg) => isInternational(leg) && passenger.idType !== 'passport',
  },
  {
    code: 'passport-validity',
    label: 'Check the 6-month rule',
    isAdvice: true,
    appliesTo: (passenger, leg) =>
      isInternational(leg) &&
      passenger.idExpiry < addMonthsToDate(getLastTravelDate(leg), ADVISED_PASSPORT_MONTH_COUNT),
  },
  { code: 'no-scan', label: 'No scan', isAdvice: true, appliesTo: (passenger) => !hasCurrentScan(passenger) },
];

function isInternational(leg) {
  return leg.from.country !== leg.to.country;
}

function getLastTravelDate({ departLocalTime, arriveLocalTime = departLocalTime }) {
  return getLocalDate(arriveLocalTime > departLocalTime ? arriveLocalTime : departLocalTime);
}

/** Returns the most severe `{ code, label, isAdvice }` for `passenger` on expanded `legs`, or null if they are ready. */
export function findReadinessIssue(passenger, legs) {
  const issue = READINESS_ISSUES.find(({ appliesTo }) => legs.some((leg) => appliesTo(passenger, leg)));
  return issue ? { code: issue.code, label: issue.label, isAdvice: issue.isAdvice ?? false } : null;
}

export function countMissingNames({ paxCount, passengerIds }) {
  return Math.max(0, paxCount - passengerIds.length);
}
