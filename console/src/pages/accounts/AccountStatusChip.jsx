import Chip from '../../components/Chip';

const STATUSES = {
  active: { label: 'Active', tone: 'success' },
  disabled: { label: 'Disabled', tone: 'danger' },
  deleted: { label: 'Deleted' },
};

export default function AccountStatusChip({ account }) {
  return account.deletionRequestedAt ? (
    <Chip label="Asked to be deleted" tone="accent" />
  ) : (
    <Chip {...STATUSES[account.status]} />
  );
}
