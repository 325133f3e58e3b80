import { formatDaysAhead, formatTripDate } from '@aurelane/domain/dateFormat';
import { findNextLeg } from '@aurelane/domain/flight';
import { convertInstantToLocalDate, countDaysBetween } from '@aurelane/domain/localTime';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import SummaryFallback from './SummaryFallback';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import RouteSummary from '../../components/RouteSummary';
import StatusChip from '../../components/StatusChip';
import { useQuery } from '../../context/queryHooks';
import { createUpcomingFlightsQuery } from '../../stores/queries';
import { layout } from '../../styles/tokens';
import { useOpenTab } from '../common/useOpenTab';

export default function NextFlightCard({ currentTime }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const result = useQuery(createUpcomingFlightsQuery(currentTime));
  const next = findNextLeg(result.records, currentTime);

  if (!next) {
    return (
      <SummaryFallback
        result={result}
        title="Next flight"
        message="Your next confirmed flight will appear here."
        actionLabel="See your trips"
        onAction={() => openTab('Trips')}
      />
    );
  }
  const { flight, leg } = next;
  const dayCount = countDaysBetween(convertInstantToLocalDate(currentTime, leg.from.timeZone), leg.departLocalTime);
  return (
    <Card isHighlighted onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}>
      <View style={layout.wrappingSpreadRow}>
        <AppText variant="section">Next flight · {formatTripDate(leg.departLocalTime, currentTime)}</AppText>
        <StatusChip tone="success" label={formatDaysAhead(Math.max(0, dayCount))} />
      </View>
      <RouteSummary leg={leg} />
    </Card>
  );
}
