import { getCurrentMonthHours } from '@aurelane/domain/aircraft';
import { getAirport } from '@aurelane/domain/airports';
import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatHours } from '@aurelane/domain/hours';
import { IoCalendarOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import AircraftDialog from './AircraftDialog';
import MaintenanceTable from './MaintenanceTable';
import PostStatementDialog from './PostStatementDialog';
import PreferencePanel from './PreferencePanel';
import StatementTable from './StatementTable';
import AccountLink from '../../components/AccountLink';
import Chip from '../../components/Chip';
import Columns from '../../components/Columns';
import DetailList from '../../components/DetailList';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import QueryTable from '../../components/QueryTable';
import RecordPage from '../../components/RecordPage';
import { queryUpcomingBookings } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';
import { useMountTime } from '../../hooks/useCurrentTime';
import { SCHEDULE_KINDS } from '../../utils/labels';

const BOOKING_COLUMNS = [
  {
    header: 'Dates',
    renderCell: ({ startDate, endDate }) => [...new Set([startDate, endDate])].map(formatFullDate).join(' to '),
  },
  { header: 'Use', renderCell: (booking) => <Chip {...SCHEDULE_KINDS[booking.kind]} /> },
  { header: 'Route', renderCell: (booking) => booking.description },
];

function AircraftDetail({ aircraft }) {
  const mountTime = useMountTime();
  const details = {
    Owner: <AccountLink userId={aircraft.ownerId} name={aircraft.clientName} />,
    'Home airport': getAirport(aircraft.homeIdent).name,
    Hours: `${formatHours(getCurrentMonthHours(aircraft, mountTime).monthHours)} this month · ${formatHours(aircraft.totalHours)} in total`,
  };
  const aside = (
    <>
      <Panel
        title="Aircraft"
        action={
          <DialogButton label="Edit aircraft" variant="default" size="xs">
            <AircraftDialog aircraft={aircraft} />
          </DialogButton>
        }
      >
        <DetailList details={details} />
      </Panel>
      <PreferencePanel aircraft={aircraft} />
    </>
  );
  return (
    <Page
      title={aircraft.tailNumber}
      subtitle={aircraft.type}
      parentPath="/aircraft"
      actions={
        <DialogButton label="Post statement">
          <PostStatementDialog aircraft={aircraft} />
        </DialogButton>
      }
    >
      <Columns aside={aside}>
        <MaintenanceTable aircraft={aircraft} />
        <QueryTable
          title="Coming up"
          query={queryUpcomingBookings(aircraft, mountTime)}
          columns={BOOKING_COLUMNS}
          empty={{ icon: IoCalendarOutline, text: 'Confirmed flights and dates that the owner holds appear here.' }}
        />
        <StatementTable aircraft={aircraft} />
      </Columns>
    </Page>
  );
}

export default function AircraftPage() {
  const { userId, aircraftId } = useParams();
  return (
    <RecordPage path={`users/${userId}/aircraft/${aircraftId}`}>
      {(aircraft) => <AircraftDetail aircraft={aircraft} />}
    </RecordPage>
  );
}
