import { useNavigation } from '@react-navigation/native';

import FlightCard from './FlightCard';
import EmptyState from '../../components/EmptyState';
import { useQuery } from '../../context/queryHooks';
import { FLIGHT_LOG_QUERY } from '../../stores/queries';
import RecordList from '../common/RecordList';
import { useCurrentTime } from '../common/useCurrentTime';

export default function FlightLog() {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  return (
    <RecordList
      result={useQuery(FLIGHT_LOG_QUERY)}
      renderItem={(flight) => (
        <FlightCard
          flight={flight}
          currentTime={currentTime}
          onPress={() => navigation.navigate('FlightDetail', { flightId: flight.id })}
        />
      )}
      empty={
        <EmptyState
          message="Your flights appear here once operations confirms them."
          actionLabel="Request a flight"
          onAction={() => navigation.navigate('RequestFlight')}
        />
      }
    />
  );
}
