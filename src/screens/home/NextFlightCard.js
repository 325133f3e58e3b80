import { formatTripDate } from '@aurelane/domain/dateFormat';
import { listRemainingLegs } from '@aurelane/domain/tripPhase';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import SummaryFallback from './SummaryFallback';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import RouteSummary from '../../components/RouteSummary';
import { useQuery } from '../../context/queryHooks';
import { createJustCompletedQuery, createUpcomingFlightsQuery } from '../../stores/queries';
import { layout } from '../../styles/tokens';
import { useOpenTab } from '../common/useOpenTab';
import { PhaseChip, PhaseLine } from '../flightDetail/LegPhase';

export default function NextFlightCard({ currentTime }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const result = useQuery(createUpcomingFlightsQuery(currentTime));
  const [completedFlight] = useQuery(createJustCompletedQuery(currentTime)).records;
  const { flight, leg } = listRemainingLegs(result.records, currentTime)[0] ?? {
    flight: completedFlight,
    leg: completedFlight?.legs.at(-1),
  };

  if (!flight) {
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
  return (
    <Card isHighlighted onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}>
      <View style={layout.wrappingSpreadRow}>
        <AppText variant="section">{`${flight === completedFlight ? 'Last' : 'Next'} flight · ${formatTripDate(leg.departLocalTime, currentTime)}`}</AppText>
        <PhaseChip flight={flight} leg={leg} currentTime={currentTime} />
      </View>
      <RouteSummary leg={leg} />
      <PhaseLine flight={flight} leg={leg} currentTime={currentTime} />
    </Card>
  );
}
