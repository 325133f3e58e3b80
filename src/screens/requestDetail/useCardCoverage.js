import { subtractHours } from '@aurelane/domain/hours';
import { findCardShortfall, summarizeCard } from '@aurelane/domain/jetCard';

import { useQuery } from '../../context/queryHooks';
import { ACTIVE_CARD_QUERY } from '../../stores/queries';
import { usePendingPurchase } from '../cardPurchase/usePendingPurchase';

/** Returns `{ remainingHours }` if the card covers `quote`, `{ shortfall }` if not, and null if that does not apply. */
export function useCardCoverage(quote, currentTime) {
  const result = useQuery(quote.cardHours === null ? null : ACTIVE_CARD_QUERY);
  const isAwaitingTransfer = usePendingPurchase().stage === 'awaitingTransfer';
  if (result.status !== 'ready') {
    return null;
  }
  const [card] = result.records;
  const shortfall = findCardShortfall(card, quote, currentTime);
  return shortfall
    ? {
        shortfall: {
          ...shortfall,
          isAwaitingTransfer,
          missingHours: subtractHours(quote.cardHours, shortfall.availableHours),
        },
      }
    : { remainingHours: subtractHours(summarizeCard(card, currentTime).availableHours, quote.cardHours) };
}
