import { convertInstantToLocalDate } from '@aurelane/domain/localTime';

import AircraftHours from './AircraftHours';
import AircraftLinks from './AircraftLinks';
import AircraftStatusChip from './AircraftStatusChip';
import AvailabilityCalendar from './AvailabilityCalendar';
import ChoiceGroup from '../../components/ChoiceGroup';
import EmptyState from '../../components/EmptyState';
import { useQuery } from '../../context/queryHooks';
import { AIRCRAFT_QUERY } from '../../stores/queries';
import AccountButton from '../common/AccountButton';
import QueryFallback from '../common/QueryFallback';
import Screen from '../common/Screen';
import { useConcierge } from '../common/useConcierge';
import { useCurrentTime } from '../common/useCurrentTime';

export default function AircraftScreen({ navigation, route }) {
  const result = useQuery(AIRCRAFT_QUERY);
  const currentTime = useCurrentTime();
  const { messageConcierge } = useConcierge();
  const fleet = result.records;
  const aircraft = fleet.find(({ id }) => id === route.params?.aircraftId) ?? fleet[0];

  if (!aircraft) {
    return (
      <Screen title="Aircraft" trailing={<AccountButton />}>
        {result.status === 'ready' ? (
          <EmptyState
            icon="speedometer-outline"
            message="Hours, maintenance and statements appear here once your aircraft joins our fleet."
            actionLabel="Message your concierge"
            onAction={messageConcierge}
          />
        ) : (
          <QueryFallback result={result} />
        )}
      </Screen>
    );
  }

  const today = convertInstantToLocalDate(currentTime, aircraft.timeZone);
  return (
    <Screen
      title={aircraft.tailNumber}
      subtitle={aircraft.type}
      trailing={
        <>
          <AircraftStatusChip aircraftId={aircraft.id} currentTime={currentTime} />
          <AccountButton />
        </>
      }
    >
      {fleet.length > 1 && (
        <ChoiceGroup
          label="Aircraft"
          labelsByValue={Object.fromEntries(fleet.map(({ id, tailNumber }) => [id, tailNumber]))}
          value={aircraft.id}
          onChange={(aircraftId) => navigation.setParams({ aircraftId })}
        />
      )}
      <AircraftHours aircraft={aircraft} currentTime={currentTime} />
      <AvailabilityCalendar key={aircraft.id} aircraft={aircraft} today={today} />
      <AircraftLinks aircraft={aircraft} today={today} currentTime={currentTime} />
    </Screen>
  );
}
