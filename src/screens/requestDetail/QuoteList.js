import { sortQuotes } from '@aurelane/domain/quote';
import { formatCount } from '@aurelane/domain/text';
import { useState } from 'react';

import AcceptQuoteSheet from './AcceptQuoteSheet';
import QuoteActions from './QuoteActions';
import QuoteCard from './QuoteCard';
import SectionTitle from '../../components/SectionTitle';
import { useQuery } from '../../context/queryHooks';
import { createQuotesQuery } from '../../stores/queries';
import OperationSheet from '../common/OperationSheet';
import QueryFallback from '../common/QueryFallback';

export default function QuoteList({ request, currentTime }) {
  const result = useQuery(createQuotesQuery(request.id));
  const [quoteToAccept, setQuoteToAccept] = useState(null);
  const [quoteToDecline, setQuoteToDecline] = useState(null);
  const isChoosing = ['submitted', 'quoted'].includes(request.status);

  if (result.records.length === 0) {
    return result.status === 'ready' || request.status === 'submitted' ? null : <QueryFallback result={result} />;
  }
  return (
    <>
      <SectionTitle
        title={formatCount(result.records.length, 'quote')}
        actionLabel="Show earlier"
        onAction={result.hasMore && result.loadNextPage}
      />
      {sortQuotes(result.records, currentTime).map((quote) => (
        <QuoteCard key={quote.id} quote={quote} request={request} currentTime={currentTime}>
          {isChoosing && (
            <QuoteActions
              quote={quote}
              currentTime={currentTime}
              onAccept={() => setQuoteToAccept(quote)}
              onDecline={() => setQuoteToDecline(quote)}
            />
          )}
        </QuoteCard>
      ))}
      {quoteToAccept && isChoosing && (
        <AcceptQuoteSheet quote={quoteToAccept} currentTime={currentTime} onClose={() => setQuoteToAccept(null)} />
      )}
      {quoteToDecline && (
        <OperationSheet
          title="Decline this quote?"
          message={`We will release the ${quoteToDecline.aircraftType}. Your request stays open.`}
          confirmLabel="Decline quote"
          dismissLabel="Keep it"
          isDestructive
          functionName="declineQuote"
          input={{ quoteId: quoteToDecline.id }}
          onClose={() => setQuoteToDecline(null)}
        />
      )}
    </>
  );
}
