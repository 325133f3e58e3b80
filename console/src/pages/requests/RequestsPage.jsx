import { formatCountdown, MINUTE_MS } from '@aurelane/domain/duration';
import { IoCallOutline, IoCheckmarkDoneOutline } from 'react-icons/io5';

import PhoneBookingDialog from './PhoneBookingDialog';
import { getRequestPath, REQUEST_KIND_COLUMN, REQUEST_STATUS_COLUMN } from './requestColumns';
import InstantText from '../../components/InstantText';
import Page from '../../components/Page';
import QueryTable from '../../components/QueryTable';
import Summary from '../../components/Summary';
import ViewTabs from '../../components/ViewTabs';
import { queryAllRequests, queryRequestQueue, queryRequestsWithClient } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';
import { useCurrentTime, useMountTime } from '../../hooks/useCurrentTime';
import { CLIENT_COLUMN, DEPARTURE_COLUMN, PASSENGERS_COLUMN, ROUTE_COLUMN } from '../trips/tripColumns';

function WaitingTime({ startTime }) {
  const elapsedMs = useCurrentTime() - startTime;
  return <Summary title={elapsedMs < MINUTE_MS ? 'Just in' : formatCountdown(elapsedMs)} />;
}

const COLUMNS = [
  ROUTE_COLUMN,
  DEPARTURE_COLUMN,
  CLIENT_COLUMN,
  PASSENGERS_COLUMN,
  REQUEST_KIND_COLUMN,
  REQUEST_STATUS_COLUMN,
];
const WAITING_COLUMN = {
  header: 'Waiting',
  isNumeric: true,
  renderCell: (request) => <WaitingTime startTime={request.staffActionRequestedAt} />,
};
const EXPIRY_COLUMN = {
  header: 'Quotes valid until',
  renderCell: ({ quotesExpireAt }) => quotesExpireAt && <InstantText instant={quotesExpireAt} />,
};
const RECEIVED_COLUMN = { header: 'Received', renderCell: (request) => <InstantText instant={request.createdAt} /> };

function RequestTable({ timeColumn, ...tableProps }) {
  return <QueryTable columns={[...COLUMNS, timeColumn]} getRowPath={getRequestPath} {...tableProps} />;
}

export default function RequestsPage() {
  const mountTime = useMountTime();
  const views = [
    {
      name: 'queue',
      label: 'Needs action',
      content: (
        <RequestTable
          query={queryRequestQueue()}
          timeColumn={WAITING_COLUMN}
          empty={{
            icon: IoCheckmarkDoneOutline,
            title: 'The queue is clear',
            text: 'New requests and accepted quotes appear here as they arrive.',
          }}
        />
      ),
    },
    {
      name: 'waiting',
      label: 'Waiting on the client',
      content: (
        <RequestTable
          query={queryRequestsWithClient(mountTime)}
          timeColumn={EXPIRY_COLUMN}
          empty={{ text: 'A request moves here once you quote it.' }}
        />
      ),
    },
    {
      name: 'all',
      label: 'All',
      content: (
        <RequestTable
          query={queryAllRequests()}
          timeColumn={RECEIVED_COLUMN}
          empty={{ text: 'Clients request flights in the app, or you can enter a phone booking.' }}
        />
      ),
    },
  ];
  return (
    <Page
      title="Requests"
      subtitle="The queue is live, with the soonest departure first."
      actions={
        <DialogButton label="Phone booking" icon={IoCallOutline}>
          <PhoneBookingDialog />
        </DialogButton>
      }
    >
      <ViewTabs views={views} />
    </Page>
  );
}
