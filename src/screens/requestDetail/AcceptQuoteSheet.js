import { formatTripDate } from '@aurelane/domain/dateFormat';
import { formatHours } from '@aurelane/domain/hours';
import { formatRoute } from '@aurelane/domain/legFormat';
import { formatTripPrice } from '@aurelane/domain/quote';

import RenewPromptSheet from './RenewPromptSheet';
import { useCardCoverage } from './useCardCoverage';
import Card from '../../components/Card';
import ValueRow from '../../components/ValueRow';
import OperationSheet from '../common/OperationSheet';

export default function AcceptQuoteSheet({ quote, currentTime, onClose }) {
  const shortfall = useCardCoverage(quote, currentTime)?.shortfall;
  if (shortfall) {
    return <RenewPromptSheet quote={quote} shortfall={shortfall} onClose={onClose} />;
  }
  return (
    <OperationSheet
      title="Accept this quote?"
      message="Any other quotes will close. Your flight is confirmed once operations secures the aircraft and crew."
      confirmLabel="Accept quote"
      functionName="acceptQuote"
      input={{ quoteId: quote.id }}
      onClose={onClose}
    >
      <Card>
        <ValueRow label={formatRoute(quote.legs)} value={formatTripDate(quote.legs[0].departLocalTime, currentTime)} />
        <ValueRow label="Aircraft" value={quote.aircraftType} />
        {quote.cardHours === null ? (
          <ValueRow label="Price" value={formatTripPrice(quote)} tone="accent" />
        ) : (
          <ValueRow label="From your card" value={formatHours(quote.cardHours)} tone="accent" />
        )}
      </Card>
    </OperationSheet>
  );
}
