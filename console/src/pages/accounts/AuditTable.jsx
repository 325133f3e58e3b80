import { IoShieldCheckmarkOutline } from 'react-icons/io5';

import AccountLink from '../../components/AccountLink';
import Chip from '../../components/Chip';
import InstantText from '../../components/InstantText';
import QueryTable from '../../components/QueryTable';
import { queryAuditEvents } from '../../data/queries';
import { useRecord } from '../../data/useRecords';

const OPERATION_LABELS = {
  adjustCardHours: 'Adjust card hours',
  cancelFlight: 'Cancel a flight',
  completeFlight: 'Complete a flight',
  confirmFlight: 'Confirm a flight',
  createAccount: 'Create an account',
  createStaffBooking: 'Enter a phone booking',
  declineFlightRequest: 'Decline a request',
  deleteAccount: 'Delete an account',
  deleteMaintenanceWindow: 'Remove maintenance',
  issueQuote: 'Issue a quote',
  markClientMessagesRead: 'Read messages',
  openFile: 'Open a file',
  postStatement: 'Post a statement',
  publishEmptyLeg: 'Publish an empty leg',
  recordPayment: 'Settle a transfer',
  revealPassengerId: 'Reveal an ID number',
  saveAircraft: 'Save an aircraft',
  saveCardPlan: 'Save a plan',
  saveMaintenanceWindow: 'Schedule maintenance',
  sendStaffMessage: 'Send a message',
  updateAccount: 'Update an account',
  uploadClientDocument: 'Add a document',
  uploadFile: 'Upload a file',
  withdrawEmptyLeg: 'Withdraw an empty leg',
  withdrawQuote: 'Withdraw a quote',
};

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
