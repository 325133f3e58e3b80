import { getCurrentMonthHours } from '@aurelane/domain/aircraft';
import { formatHours } from '@aurelane/domain/hours';
import { joinDetails } from '@aurelane/domain/text';

import SummaryFallback from './SummaryFallback';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { useQuery } from '../../context/queryHooks';
import { AIRCRAFT_QUERY } from '../../stores/queries';
import AircraftStatusChip from '../aircraft/AircraftStatusChip';
import { useOpenTab } from '../common/useOpenTab';

export default function AircraftStrip({ currentTime }) {
  const openTab = useOpenTab();
  const result = useQuery(AIRCRAFT_QUERY);
  if (result.records.length === 0) {
    return (
      <SummaryFallback
        result={result}
        title="Aircraft"
        message="Your aircraft appears here once it joins our fleet."
        actionLabel="Ask your concierge"
        onAction={() => openTab('Messages')}
      />
    );
  }
  return (
    <RowGroup>
      {result.records.map((aircraft) => (
        <ListRow
          key={aircraft.id}
          icon="speedometer-outline"
          title={joinDetails(aircraft.tailNumber, aircraft.type)}
          subtitle={`${formatHours(getCurrentMonthHours(aircraft, currentTime).monthHours)} this month`}
          badge={<AircraftStatusChip aircraftId={aircraft.id} currentTime={currentTime} />}
          onPress={() => openTab('Aircraft', { aircraftId: aircraft.id })}
        />
      ))}
    </RowGroup>
  );
}
