// A widget is outside the lock, so a snapshot holds no name or route.
import { formatWeekdayDate } from '@aurelane/domain/dateFormat';
import { formatHours } from '@aurelane/domain/hours';
import { summarizeCard } from '@aurelane/domain/jetCard';
import { formatDepartureTime } from '@aurelane/domain/legFormat';
import { formatNumber, joinDetails } from '@aurelane/domain/text';
import { listRemainingLegs } from '@aurelane/domain/tripPhase';

function buildSnapshot({ card, flights }, instant) {
  const nextLeg = listRemainingLegs(flights, instant)[0]?.leg;
  const nextFlightLabel = nextLeg
    ? joinDetails(formatWeekdayDate(nextLeg.departLocalTime), formatDepartureTime(nextLeg))
    : '';
  const summary = card && summarizeCard(card, instant);
  if (!summary || (summary.isExpired && summary.balanceHours === 0)) {
    return { status: 'noCard', nextFlightLabel };
  }
  const { balanceHours, availableFraction, reservedFraction } = summary;
  return {
    status: 'active',
    balanceLabel: formatNumber(balanceHours),
    totalLabel: formatHours(card.totalHours),
    availableFraction,
    reservedFraction,
    nextFlightLabel,
  };
}

/** Returns `{ startsAt, snapshot }` for now, and for each later instant at which the widget changes by itself. */
export function buildWidgetTimeline(account, currentTime) {
  const arrivalTimes = listRemainingLegs(account.flights, currentTime).map(({ leg }) => leg.arriveAt);
  const laterTimes = [...arrivalTimes, account.card?.expiresAt].filter((instant) => instant > currentTime);
  return [currentTime, ...new Set(laterTimes.sort((first, second) => first - second))].map((startsAt) => ({
    startsAt,
    snapshot: buildSnapshot(account, startsAt),
  }));
}

export function buildSignedOutTimeline(currentTime) {
  return [{ startsAt: currentTime, snapshot: { status: 'signedOut' } }];
}
