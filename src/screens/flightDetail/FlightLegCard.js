import { formatTripDate } from '@aurelane/domain/dateFormat';
import { formatTimeDifference } from '@aurelane/domain/legFormat';
import { joinDetails } from '@aurelane/domain/text';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { PhaseChip, PhaseLine } from './LegPhase';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import PreviousValue from '../../components/PreviousValue';
import RouteSummary from '../../components/RouteSummary';
import { layout } from '../../styles/tokens';

export default function FlightLegCard({ flight, leg, currentTime }) {
  const isConfirmed = flight.status === 'confirmed';
  return (
    <Card isHighlighted={isConfirmed}>
      <View style={layout.wrappingSpreadRow}>
        <AppText variant="section">
          {flight.legs.length > 1 ? formatTripDate(leg.departLocalTime, currentTime) : 'One way'}
        </AppText>
        {isConfirmed && <PhaseChip flight={flight} leg={leg} currentTime={currentTime} />}
      </View>
      <RouteSummary leg={leg} />
      <PhaseLine flight={flight} leg={leg} currentTime={currentTime} />
      <Divider bold />
      <View style={layout.wrappingSpreadRow}>
        <View style={layout.shrink}>
          <AppText variant="caption">{joinDetails(flight.aircraftType, flight.tailNumber)}</AppText>
          <PreviousValue text={joinDetails(flight.previous.aircraftType, flight.previous.tailNumber)} />
        </View>
        <AppText variant="caption">{formatTimeDifference(leg)}</AppText>
      </View>
    </Card>
  );
}
