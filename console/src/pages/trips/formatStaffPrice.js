import { formatPrice } from '@aurelane/domain/money';

/** The price of a quote or flight. The domain's `formatTripPrice` addresses the owner instead. */
export function formatStaffPrice({ priceCents, currency }) {
  return priceCents === null ? 'On the owner’s statement' : formatPrice(priceCents, currency);
}
