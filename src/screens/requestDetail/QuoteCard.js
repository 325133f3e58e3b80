import { formatCountdown, formatMinutes } from '@aurelane/domain/duration';
import { formatHours } from '@aurelane/domain/hours';
import { formatArrivalTime } from '@aurelane/domain/legFormat';
import { formatTripPrice, getQuoteStatus } from '@aurelane/domain/quote';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CardHourRows from '../../components/CardHourRows';
import Figure from '../../components/Figure';
import StatusChip from '../../components/StatusChip';
import { layout } from '../../styles/tokens';

const CLOSE_REASON_LABELS = {
  declined: 'Declined',
  withdrawn: 'Withdrawn',
  'other-accepted': 'Not chosen',
  'request-closed': 'Closed',
};

function getChipProps(quote, request, currentTime) {
  const status = getQuoteStatus(quote, currentTime);
  if (status === 'offered') {
    return { tone: 'accent', icon: 'time-outline', label: `${formatCountdown(quote.expiresAt - currentTime)} left` };
  }
  if (status === 'accepted') {
    const isReleased = ['cancelled', 'declined'].includes(request.status);
    return isReleased ? { label: 'Released' } : { tone: 'success', icon: 'checkmark', label: 'Your choice' };
  }
  return { label: CLOSE_REASON_LABELS[quote.closeReason] ?? 'Expired' };
}

export default function QuoteCard({ quote, request, currentTime, children }) {
  const chipProps = getChipProps(quote, request, currentTime);
  return (
    <Card isHighlighted={Boolean(chipProps.tone)}>
      <View>
        <View style={layout.wrappingSpreadRow}>
          <AppText variant="heading">{quote.aircraftType}</AppText>
          <StatusChip {...chipProps} />
        </View>
        <AppText variant="caption">
          {joinDetails(quote.aircraftCategory, formatCount(quote.seats, 'seat'), ...quote.amenities)}
        </AppText>
      </View>
      <Divider bold />
      <View style={layout.wrappingSpreadRow}>
        <Figure label="Price" value={formatTripPrice(quote)} />
        {quote.cardHours !== null && (
          <Figure label="From your card" value={formatHours(quote.cardHours)} tone="accent" align="right" />
        )}
      </View>
      <View>
        {quote.legs.map((leg) => (
          <AppText key={leg.departAt} variant="caption">
            {`${formatMinutes(leg.flightMinutes)} to ${leg.to.code}, landing ${formatArrivalTime(leg)}`}
          </AppText>
        ))}
        <CardHourRows rows={quote.cardHourRows} />
      </View>
      {children}
    </Card>
  );
}
