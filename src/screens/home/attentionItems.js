import { DAY_MS, formatCountdown } from '@aurelane/domain/duration';
import { formatRoute, formatTripLabel } from '@aurelane/domain/legFormat';
import { findReadinessIssue } from '@aurelane/domain/passengerReadiness';
import { formatCount, getGivenName } from '@aurelane/domain/text';

function listQuoteItems(quotes, currentTime) {
  return quotes
    .filter(({ expiresAt }) => expiresAt > currentTime && expiresAt - currentTime <= DAY_MS)
    .map(({ requestId, legs, expiresAt }) => ({
      id: requestId,
      icon: 'time-outline',
      title: `Quote for ${formatRoute(legs)}`,
      subtitle: `Expires in ${formatCountdown(expiresAt - currentTime)}`,
      route: ['RequestDetail', { requestId }],
    }));
}

function listPassengerItems(flights, passengers, currentTime) {
  return flights.flatMap((flight) => {
    const legs = flight.legs.filter((leg) => leg.departAt > currentTime);
    return passengers
      .filter(
        (passenger) =>
          flight.passengerIds.includes(passenger.id) && findReadinessIssue(passenger, legs)?.isAdvice === false,
      )
      .map((passenger) => ({
        id: passenger.id,
        icon: 'id-card-outline',
        tone: 'danger',
        title: `Update ${getGivenName(passenger.fullName)}’s ID`,
        subtitle: `For ${formatTripLabel(legs)}`,
        route: ['PassengerEditor', { passengerId: passenger.id }],
      }));
  });
}

/** Returns `{ id, icon, tone, title, subtitle, route }` for each thing that the user should act on, once. */
export function listAttentionItems({ quotes, purchasePrompt, flights, passengers, refusedCount }, currentTime) {
  const items = [
    ...listQuoteItems(quotes, currentTime),
    purchasePrompt?.needsAction && { id: 'purchase', ...purchasePrompt.rowProps, route: ['CardPurchase'] },
    ...listPassengerItems(flights, passengers, currentTime),
    refusedCount > 0 && {
      id: 'refused',
      icon: 'alert-circle-outline',
      tone: 'danger',
      title: `Review ${formatCount(refusedCount, 'unsent change')}`,
      route: ['UnsentChanges'],
    },
  ].filter(Boolean);
  return items.filter((item) => item === items.find(({ id }) => id === item.id));
}
