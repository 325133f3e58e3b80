import { getCurrentMonthHours } from '@aurelane/domain/aircraft';
import { getAirport } from '@aurelane/domain/airports';
import { formatHours } from '@aurelane/domain/hours';
import { IoAdd, IoSpeedometerOutline } from 'react-icons/io5';

import AircraftDialog from './AircraftDialog';
import Page from '../../components/Page';
import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import { queryFleet } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';
import { useCurrentTime } from '../../hooks/useCurrentTime';

export default function FleetPage() {
  const currentTime = useCurrentTime();
  const columns = [
    { header: 'Aircraft', renderCell: (aircraft) => <Summary title={aircraft.tailNumber} detail={aircraft.type} /> },
    { header: 'Owner', renderCell: (aircraft) => aircraft.clientName },
    { header: 'Home airport', renderCell: (aircraft) => getAirport(aircraft.homeIdent).name },
    {
      header: 'This month',
      isNumeric: true,
      renderCell: (aircraft) => formatHours(getCurrentMonthHours(aircraft, currentTime).monthHours),
    },
    { header: 'Total time', isNumeric: true, renderCell: (aircraft) => formatHours(aircraft.totalHours) },
  ];
  return (
    <Page
      title="Aircraft"
      subtitle="The managed fleet, with its maintenance and statements."
      actions={
        <DialogButton label="Add aircraft" icon={IoAdd}>
          <AircraftDialog />
        </DialogButton>
      }
    >
      <QueryTable
        query={queryFleet()}
        columns={columns}
        getRowPath={({ ownerId, id }) => `/aircraft/${ownerId}/${id}`}
        empty={{ icon: IoSpeedometerOutline, text: 'Add an aircraft to an account that has the Owner role.' }}
      />
    </Page>
  );
}
