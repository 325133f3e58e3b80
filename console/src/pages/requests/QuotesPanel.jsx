import { formatCountdown } from '@aurelane/domain/duration';
import { formatHours } from '@aurelane/domain/hours';
import { getQuoteStatus, quoteWithdrawalSchema } from '@aurelane/domain/quote';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { Text } from '@mantine/core';
import { IoPricetagOutline } from 'react-icons/io5';

import Chip from '../../components/Chip';
import InstantText from '../../components/InstantText';
import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import { queryQuotes } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';
import FormDialog from '../../forms/FormDialog';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatStaffPrice } from '../trips/formatStaffPrice';

const CLOSE_REASON_LABELS = {
  declined: 'Declined by the client',
  withdrawn: 'Withdrawn',
  'other-accepted': 'Not chosen',
  'request-closed': 'Closed',
};

function QuoteStatusChip({ quote, currentTime }) {
  const status = getQuoteStatus(quote, currentTime);
  if (status === 'offered') {
    return <Chip tone="info" label={`${formatCountdown(quote.expiresAt - currentTime)} left`} />;
  }
  return status === 'accepted' ? (
    <Chip tone="success" label="Accepted" />
  ) : (
    <Chip label={CLOSE_REASON_LABELS[quote.closeReason] ?? 'Expired'} />
  );
}

function WithdrawButton({ quote, isAvailable }) {
  return (
    <DialogButton label="Withdraw" variant="default" size="xs" isAvailable={isAvailable}>
      <FormDialog
        title="Withdraw this quote?"
        description={`The client will no longer be able to accept the ${quote.aircraftType}.`}
        operation="withdrawQuote"
        schema={quoteWithdrawalSchema}
        defaultValues={{ userId: quote.userId, quoteId: quote.id }}
        submitLabel="Withdraw quote"
        successText="Quote withdrawn."
        isDestructive
      />
    </DialogButton>
  );
}

export default function QuotesPanel({ request }) {
  const currentTime = useCurrentTime();
  const columns = [
    {
      header: 'Aircraft',
      renderCell: (quote) => (
        <Summary
          title={quote.aircraftType}
          detail={joinDetails(quote.aircraftCategory, formatCount(quote.seats, 'seat'), ...quote.amenities)}
        />
      ),
    },
    {
      header: 'Price',
      isNumeric: true,
      renderCell: (quote) => (
        <Summary
          title={formatStaffPrice(quote)}
          detail={quote.cardHours && `${formatHours(quote.cardHours)} from the card`}
        />
      ),
    },
    {
      header: 'Status',
      renderCell: (quote) => (
        <>
          <QuoteStatusChip quote={quote} currentTime={currentTime} />
          {quote.renewalRequestedAt && (
            <Text size="xs" c="gold" mt={2}>
              <InstantText prefix="Asked again" instant={quote.renewalRequestedAt} />
            </Text>
          )}
        </>
      ),
    },
    {
      header: 'Actions',
      isAction: true,
      renderCell: (quote) => (
        <WithdrawButton quote={quote} isAvailable={getQuoteStatus(quote, currentTime) === 'offered'} />
      ),
    },
  ];
  return (
    <QueryTable
      title="Quotes"
      query={queryQuotes(request)}
      columns={columns}
      empty={{
        icon: IoPricetagOutline,
        title: 'No quotes',
        text: 'A request can have several, and the client accepts one.',
      }}
    />
  );
}
