import { getRequestStage } from '@aurelane/domain/requestStatus';

import Chip from '../../components/Chip';
import { useCurrentTime } from '../../hooks/useCurrentTime';

const STAGES = {
  submitted: { label: 'Needs a quote', tone: 'accent' },
  quoted: { label: 'Quoted', tone: 'info' },
  quotesExpired: { label: 'Quotes expired' },
  quotesClosed: { label: 'No open quote' },
  accepted: { label: 'Ready to confirm', tone: 'success' },
  confirmed: { label: 'Confirmed', tone: 'success' },
  cancelled: { label: 'Cancelled' },
  declined: { label: 'Declined', tone: 'danger' },
};

export default function RequestStatusChip({ request }) {
  const stage = getRequestStage(request, useCurrentTime());
  return stage === 'quoted' && request.needsStaffAction ? (
    <Chip label="Asked for a new quote" tone="accent" />
  ) : (
    <Chip {...STAGES[stage]} />
  );
}
