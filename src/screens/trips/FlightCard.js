import { formatShortDate } from '@aurelane/domain/dateFormat';
import { getTripType } from '@aurelane/domain/leg';
import { formatCount, joinDetails } from '@aurelane/domain/text';

import AppText from '../../components/AppText';
import FlightStatusChip from '../../components/FlightStatusChip';
import LegCard from '../../components/LegCard';

function describeRestOfTrip({ legs, paxCount }) {
  switch (getTripType(legs)) {
    case 'roundTrip':
      return `Return ${formatShortDate(legs[1].departLocalTime)}`;
    case 'multiCity':
      return formatCount(legs.length - 1, 'more flight');
    default:
      return formatCount(paxCount, 'passenger');
  }
}

export default function FlightCard({ flight, currentTime, onPress }) {
  return (
    <LegCard
      leg={flight.legs[0]}
      currentTime={currentTime}
      chip={<FlightStatusChip status={flight.status} />}
      onPress={onPress}
    >
      <AppText variant="caption">{joinDetails(flight.aircraftType, flight.tailNumber)}</AppText>
      <AppText variant="caption">{describeRestOfTrip(flight)}</AppText>
    </LegCard>
  );
}
