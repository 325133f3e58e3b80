import { formatTripDate } from '@aurelane/domain/dateFormat';
import { Fragment } from 'react';

import FlightActions from './FlightActions';
import FlightBooking from './FlightBooking';
import FlightLegCard from './FlightLegCard';
import FlightPassengers from './FlightPassengers';
import TravelDay from './TravelDay';
import FlightStatusChip from '../../components/FlightStatusChip';
import Notice from '../../components/Notice';
import { useRecord } from '../../context/queryHooks';
import FallbackScreen from '../common/FallbackScreen';
import Screen from '../common/Screen';
import { useCurrentTime } from '../common/useCurrentTime';
import PermissionNotice from '../notifications/PermissionNotice';

export default function FlightDetailScreen({ route }) {
  const currentTime = useCurrentTime();
  const result = useRecord('flights', route.params.flightId);
  const flight = result.record;

  if (!flight) {
    return <FallbackScreen title="Flight" result={result} />;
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
      {flight.legs.map((leg, legIndex) => (
        <Fragment key={legIndex}>
          <FlightLegCard flight={flight} leg={leg} currentTime={currentTime} />
          {legIndex === 0 && <FlightActions flight={flight} />}
          {flight.status === 'confirmed' && <TravelDay flight={flight} leg={leg} />}
        </Fragment>
      ))}
      <FlightPassengers flight={flight} currentTime={currentTime} />
      {flight.status === 'confirmed' && (
        <PermissionNotice message="We can tell you the moment a time, terminal or crew changes." />
      )}
      <FlightBooking flight={flight} />
    </Screen>
  );
}
