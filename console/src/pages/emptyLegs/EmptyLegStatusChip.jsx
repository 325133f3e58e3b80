import { isEmptyLegAvailable } from '@aurelane/domain/emptyLeg';

import Chip from '../../components/Chip';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const UNLISTED_STATUSES = {
  available: { label: 'Expired' },
  taken: { label: 'Booked', tone: 'info' },
  withdrawn: { label: 'Withdrawn' },
};

export default function EmptyLegStatusChip({ emptyLeg }) {
  const isListed = isEmptyLegAvailable(emptyLeg, useCurrentTime());
  return isListed ? <Chip label="Listed" tone="success" /> : <Chip {...UNLISTED_STATUSES[emptyLeg.status]} />;
}
