import { formatTripPrice } from '@aurelane/domain/quote';
import { formatCount, joinDetails } from '@aurelane/domain/text';

import DetailList from '../../components/DetailList';
import Panel from '../../components/Panel';
import PreferencePanel from '../aircraft/PreferencePanel';
import EmptyLegStatusChip from '../emptyLegs/EmptyLegStatusChip';

export function EmptyLegPanel({ emptyLeg }) {
  return (
    <Panel title="Empty leg" action={<EmptyLegStatusChip emptyLeg={emptyLeg} />}>
      <DetailList
        details={{
          'Listed price': formatTripPrice(emptyLeg),
          Aircraft: joinDetails(emptyLeg.aircraftType, formatCount(emptyLeg.seats, 'seat')),
        }}
      />
    </Panel>
  );
}

export function OwnAircraftPanel({ aircraft }) {
  return (
    <>
      <Panel title="Own aircraft">
        <DetailList
          details={{
            Aircraft: joinDetails(aircraft.tailNumber, aircraft.type),
            Price: 'None. Costs go on the owner’s statement.',
          }}
        />
      </Panel>
      <PreferencePanel aircraft={aircraft} />
    </>
  );
}
