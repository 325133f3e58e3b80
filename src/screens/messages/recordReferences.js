// A reference is a message's card for one record: `{ type, recordId, title, subtitle }`.
import { formatWeekdayDate } from '@aurelane/domain/dateFormat';
import { formatRoute } from '@aurelane/domain/legFormat';
import { joinDetails } from '@aurelane/domain/text';

import { useOpenTab } from '../common/useOpenTab';

export const REFERENCE_ICONS = {
  request: 'paper-plane-outline',
  flight: 'airplane',
  cardUsage: 'card-outline',
  statement: 'receipt-outline',
};

/** `type` is "request" or "flight". */
export function buildTripReference(type, { id, legs }) {
  return {
    type,
    recordId: id,
    title: formatRoute(legs),
    subtitle: joinDetails(formatWeekdayDate(legs[0].departLocalTime), type === 'flight' ? 'Flight' : 'Request'),
  };
}

/** Returns `askAbout(reference, suggestedBody)`, which opens Messages with a draft. `reference` may be null. */
export function useAskAbout() {
  const openTab = useOpenTab();
  return (reference, suggestedBody = '') => openTab('Messages', { question: { reference, suggestedBody } });
}
