import { CUSTOMER_ROLES, hasAnyRole } from '@aurelane/domain/roles';
import { Button, Group } from '@mantine/core';
import { IoAirplaneOutline } from 'react-icons/io5';
import { Link, useParams } from 'react-router';

import { AccountAccessDialog, DeleteAccountDialog, EditAccountDialog } from './accountDialogs';
import AccountStatusChip from './AccountStatusChip';
import AuditTable from './AuditTable';
import DocumentTable from './DocumentTable';
import Columns from '../../components/Columns';
import DetailList from '../../components/DetailList';
import InstantText from '../../components/InstantText';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import Panel from '../../components/Panel';
import QueryTable from '../../components/QueryTable';
import RecordPage from '../../components/RecordPage';
import ViewTabs from '../../components/ViewTabs';
import { queryAccountRequests } from '../../data/queries';
import DialogButton from '../../forms/DialogButton';
import { formatRoles } from '../../utils/labels';
import AccountCard from '../cards/AccountCard';
import CardUsageTable from '../cards/CardUsageTable';
import { getRequestPath, REQUEST_KIND_COLUMN, REQUEST_STATUS_COLUMN } from '../requests/requestColumns';
import { DEPARTURE_COLUMN, ROUTE_COLUMN } from '../trips/tripColumns';

const REQUEST_COLUMNS = [ROUTE_COLUMN, DEPARTURE_COLUMN, REQUEST_KIND_COLUMN, REQUEST_STATUS_COLUMN];

function ProfilePanel({ account }) {
  const { concierge, status } = account;
  const details = {
    Roles: formatRoles(account.roles),
    Concierge: concierge && `${concierge.displayName}\n${concierge.phone}`,
    Created: <InstantText instant={account.createdAt} />,
    Deleted: account.deletedAt && <InstantText instant={account.deletedAt} />,
  };
  return (
    <Panel
      title="Profile"
      action={
        <DialogButton label="Edit" variant="default" size="xs" isAvailable={status !== 'deleted'}>
          <EditAccountDialog account={account} />
        </DialogButton>
      }
    >
      <DetailList details={details} />
      {/* An interrupted deletion has no deletedAt yet, and can be repeated. */}
      {!account.deletedAt && (
        <Group gap="xs" px="md" pb="md">
          <DialogButton
            label={status === 'active' ? 'Disable' : 'Enable'}
            variant="default"
            size="xs"
            isAvailable={status !== 'deleted'}
          >
            <AccountAccessDialog account={account} />
          </DialogButton>
          <DialogButton label="Delete account" variant="danger" size="xs">
            <DeleteAccountDialog account={account} />
          </DialogButton>
        </Group>
      )}
    </Panel>
  );
}

function AccountDetail({ account }) {
  const userId = account.id;
  const views = [
    {
      name: 'requests',
      label: 'Requests',
      content: (
        <QueryTable
          query={queryAccountRequests(userId)}
          columns={REQUEST_COLUMNS}
          getRowPath={getRequestPath}
          empty={{ icon: IoAirplaneOutline, text: 'Requests from the app and phone bookings appear here.' }}
        />
      ),
    },
    { name: 'usage', label: 'Card usage', content: <CardUsageTable userId={userId} /> },
    { name: 'documents', label: 'Documents', content: <DocumentTable account={account} /> },
    { name: 'audit', label: 'Audit log', content: <AuditTable userId={userId} /> },
  ];
  return (
    <Page
      title={account.name}
      subtitle={account.email}
      status={<AccountStatusChip account={account} />}
      parentPath="/accounts"
      actions={
        hasAnyRole(account.roles, CUSTOMER_ROLES) && (
          <Button component={Link} to={`/inbox/${userId}`}>
            Message
          </Button>
        )
      }
    >
      {account.deletionRequestedAt && (
        <Notice tone="accent">
          <InstantText prefix="Deletion was requested" instant={account.deletionRequestedAt} />. Close any open trips,
          then choose Delete account.
        </Notice>
      )}
      <Columns
        aside={
          <>
            <ProfilePanel account={account} />
            <AccountCard userId={userId} />
          </>
        }
      >
        <ViewTabs views={views} />
      </Columns>
    </Page>
  );
}

export default function AccountPage() {
  const { userId } = useParams();
  return <RecordPage path={`users/${userId}`}>{(account) => <AccountDetail account={account} />}</RecordPage>;
}
