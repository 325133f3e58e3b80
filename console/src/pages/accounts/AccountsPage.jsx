import { MAX_NAME_LENGTH } from '@aurelane/domain/limits';
import { Stack, TextInput } from '@mantine/core';
import { useState } from 'react';
import { IoAdd, IoCheckmarkDoneOutline, IoSearchOutline } from 'react-icons/io5';

import { CreateAccountDialog } from './accountDialogs';
import AccountStatusChip from './AccountStatusChip';
import AuditTable from './AuditTable';
import InstantText from '../../components/InstantText';
import Page from '../../components/Page';
import QueryTable, { PagedTable } from '../../components/QueryTable';
import Summary from '../../components/Summary';
import ViewTabs from '../../components/ViewTabs';
import { queryDeletionRequests } from '../../data/queries';
import { useAccountSearch } from '../../data/useAccountSearch';
import DialogButton from '../../forms/DialogButton';
import { formatRoles } from '../../utils/labels';
import PlanTable from '../cards/PlanTable';
import TransferTable from '../cards/TransferTable';

const COLUMNS = [
  { header: 'Name', renderCell: (account) => <Summary title={account.name} detail={account.email} /> },
  { header: 'Roles', renderCell: (account) => formatRoles(account.roles) },
  { header: 'Concierge', renderCell: (account) => account.concierge?.displayName },
  { header: 'Status', renderCell: (account) => <AccountStatusChip account={account} /> },
];
const DELETION_COLUMN = {
  header: 'Asked',
  renderCell: (account) => <InstantText instant={account.deletionRequestedAt} />,
};

const getAccountPath = (account) => `/accounts/${account.id}`;

function AccountDirectory() {
  const [searchText, setSearchText] = useState('');
  return (
    <Stack>
      <TextInput
        type="search"
        aria-label="Search accounts"
        placeholder="Search by name or email"
        leftSection={<IoSearchOutline size={16} />}
        maxLength={MAX_NAME_LENGTH}
        w={360}
        value={searchText}
        onChange={(event) => setSearchText(event.target.value)}
      />
      <PagedTable
        page={useAccountSearch(searchText)}
        columns={COLUMNS}
        getRowPath={getAccountPath}
        empty={{
          icon: IoSearchOutline,
          title: 'No match here',
          text: 'Try the start of a surname or an email address.',
        }}
      />
    </Stack>
  );
}

const VIEWS = [
  { name: 'directory', label: 'Directory', content: <AccountDirectory /> },
  { name: 'transfers', label: 'Bank transfers', content: <TransferTable /> },
  {
    name: 'deletions',
    label: 'Deletion requests',
    content: (
      <QueryTable
        query={queryDeletionRequests()}
        columns={[...COLUMNS, DELETION_COLUMN]}
        getRowPath={getAccountPath}
        empty={{
          icon: IoCheckmarkDoneOutline,
          title: 'No requests',
          text: 'A client who asks in the app to be deleted appears here.',
        }}
      />
    ),
  },
  { name: 'plans', label: 'Plans', content: <PlanTable /> },
  { name: 'audit', label: 'Audit log', content: <AuditTable /> },
];

export default function AccountsPage() {
  return (
    <Page
      title="Accounts"
      subtitle="Clients, members, owners and staff."
      actions={
        <DialogButton label="New account" icon={IoAdd}>
          <CreateAccountDialog />
        </DialogButton>
      }
    >
      <ViewTabs views={VIEWS} />
    </Page>
  );
}
