import { formatHours } from '@aurelane/domain/hours';
import { formatTripPrice } from '@aurelane/domain/quote';
import { useNavigation } from '@react-navigation/native';

import CardHourRows from '../../components/CardHourRows';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionTitle from '../../components/SectionTitle';
import { buildTripReference, useAskAbout } from '../messages/recordReferences';
import { buildReturnDraft } from '../requestFlight/requestDrafts';

const CARD_HOUR_STATES = {
  confirmed: 'reserved on your card',
  completed: 'deducted from your card',
  cancelled: 'released to your card',
};

export default function FlightBooking({ flight }) {
  const { legs, status, cardHours, invoiceId } = flight;
  const navigation = useNavigation();
  const askAbout = useAskAbout();
  const reference = buildTripReference('flight', flight);
  const canBookReturn = status !== 'cancelled' && legs.at(-1).toIdent !== legs[0].fromIdent;

  return (
    <>
      <SectionTitle title="Booking" />
      <RowGroup>
        {cardHours === null ? (
          <ListRow
            icon="receipt-outline"
            title={formatTripPrice(flight)}
            subtitle={invoiceId && 'View the invoice'}
            onPress={invoiceId && (() => navigation.navigate('DocumentViewer', { documentId: invoiceId }))}
          />
        ) : (
          <ListRow
            icon="card-outline"
            title={`${formatHours(cardHours)} ${CARD_HOUR_STATES[status]}`}
            footer={<CardHourRows rows={flight.cardHourRows} />}
          />
        )}
        {Boolean(flight.notes) && <ListRow icon="create-outline" title="Your notes" subtitle={flight.notes} />}
        {canBookReturn && (
          <ListRow
            icon="return-down-back"
            title="Book the return"
            onPress={() => navigation.navigate('RequestFlight', { draft: buildReturnDraft(flight) })}
          />
        )}
        {status === 'confirmed' && (
          <ListRow
            icon="swap-horizontal"
            title="Change or cancel"
            onPress={() => askAbout(reference, 'I’d like to change this flight: ')}
          />
        )}
        <ListRow icon="chatbubble-outline" title="Ask about this" onPress={() => askAbout(reference)} />
      </RowGroup>
    </>
  );
}
