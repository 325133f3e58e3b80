import { formatShortDate } from '@aurelane/domain/dateFormat';
import { getIdStatus, hasCurrentScan } from '@aurelane/domain/passenger';

import StatusChip from '../../components/StatusChip';
import MutationChip from '../common/MutationChip';

/** Returns what most needs saying about a passenger: "unsent", "expired", "expiring", "noScan" or null. */
export function getPassengerStatus(passenger, today) {
  if (passenger.unsentStatus) {
    return 'unsent';
  }
  const idStatus = getIdStatus(passenger, today);
  if (idStatus !== 'valid') {
    return idStatus;
  }
  return hasCurrentScan(passenger) ? null : 'noScan';
}

export default function PassengerStatusChip({ passenger, today }) {
  switch (getPassengerStatus(passenger, today)) {
    case 'unsent':
      return <MutationChip status={passenger.unsentStatus} />;
    case 'expired':
      return <StatusChip label="ID expired" tone="danger" />;
    case 'expiring':
      return <StatusChip label={`Expires ${formatShortDate(passenger.idExpiry)}`} tone="danger" />;
    case 'noScan':
      return <StatusChip label="No scan" />;
    default:
      return null;
  }
}
