import { IoShieldCheckmarkOutline } from 'react-icons/io5';

import { OPERATION_LABELS } from './operationLabels';
import AccountLink from '../../components/AccountLink';
import Chip from '../../components/Chip';
import InstantText from '../../components/InstantText';
import QueryTable from '../../components/QueryTable';
import { queryAuditEvents } from '../../data/queries';
import { useRecord } from '../../data/useRecords';

/** An audit event holds no personal data, so the name comes from the account. */
function EventAccount({ userId }) {
  const { data: account } = useRecord(`users/${userId}`);
  return account && <AccountLink userId={userId} name={account.name} />;
}

const EVENT_COLUMNS = [
  { header: 'When', renderCell: (event) => <InstantText instant={event.createdAt} /> },
  { header: 'Staff member', renderCell: (event) => event.staffName },
  { header: 'Action', renderCell: (event) => OPERATION_LABELS[event.operation] ?? event.operation },
];
const ACCOUNT_COLUMN = {
  header: 'Account',
  renderCell: (event) => event.userId && <EventAccount userId={event.userId} />,
};
const RESULT_COLUMN = {
  header: 'Result',
  renderCell: (event) => (event.failureReason ? <Chip tone="danger" label="Not done" /> : <Chip label="Done" />),
};

/** Lists the events of one account, or of all accounts when `userId` is absent. */
export default function AuditTable({ userId }) {
  const columns = [...EVENT_COLUMNS, ...(userId ? [] : [ACCOUNT_COLUMN]), RESULT_COLUMN];
  return (
    <QueryTable
      query={queryAuditEvents(userId)}
      columns={columns}
      empty={{ icon: IoShieldCheckmarkOutline, text: 'Every staff action is recorded here.' }}
    />
  );
}
