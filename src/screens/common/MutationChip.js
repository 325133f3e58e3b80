import StatusChip from '../../components/StatusChip';

/** Labels a record whose change is still in the queue. `status` is "queued" or "refused". */
export default function MutationChip({ status }) {
  return status === 'refused' ? (
    <StatusChip label="Not sent" tone="danger" />
  ) : (
    <StatusChip label="Waiting to send" tone="info" />
  );
}
