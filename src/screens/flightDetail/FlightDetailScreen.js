import { formatTripDate } from '@aurelane/domain/dateFormat';
import { formatTimeDifference } from '@aurelane/domain/legFormat';
import { formatPrice } from '@aurelane/domain/money';
import { joinDetails } from '@aurelane/domain/text';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FlightStatusChip from '../../components/FlightStatusChip';
import Notice from '../../components/Notice';
import RouteSummary from '../../components/RouteSummary';
import ValueRow from '../../components/ValueRow';
import { useRecord } from '../../context/queryHooks';
import { layout } from '../../styles/tokens';
import ConciergeCard from '../common/ConciergeCard';
import QueryFallback from '../common/QueryFallback';
import Screen from '../common/Screen';
import { useCurrentTime } from '../common/useCurrentTime';

export default function FlightDetailScreen({ route }) {
  const currentTime = useCurrentTime();
  const result = useRecord('flights', route.params.flightId);
  const flight = result.record;

  if (!flight) {
    return (
      <Screen title="Flight">
        <QueryFallback result={result} />
      </Screen>
    );
  }
  return (
    <Screen
      title={formatTripDate(flight.legs[0].departLocalTime, currentTime)}
      trailing={<FlightStatusChip status={flight.status} />}
      updatedAt={result.updatedAt}
      hasGlow
    >
      {flight.status === 'cancelled' && (
        <Notice tone="danger" title="This flight was cancelled" message={flight.cancelReason} />
      )}
      {flight.legs.map((leg) => (
        <Card key={leg.departAt} isHighlighted={flight.status === 'confirmed'}>
          {flight.legs.length > 1 && (
            <AppText variant="section">{formatTripDate(leg.departLocalTime, currentTime)}</AppText>
          )}
          <RouteSummary leg={leg} />
          <Divider bold />
          <View style={layout.wrappingSpreadRow}>
            <AppText variant="caption">{joinDetails(flight.aircraftType, flight.tailNumber)}</AppText>
            <AppText variant="caption">{formatTimeDifference(leg)}</AppText>
          </View>
        </Card>
      ))}
      <Card>
        <ValueRow label="Passengers" value={flight.paxCount} />
        <ValueRow label="Price" value={formatPrice(flight.priceCents, flight.currency)} />
      </Card>
      <ConciergeCard />
    </Screen>
  );
}
