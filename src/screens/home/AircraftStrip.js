import SummaryFallback from './SummaryFallback';
import { useOpenTab } from '../common/useOpenTab';

export default function AircraftStrip() {
  const openTab = useOpenTab();
  return (
    <SummaryFallback
      result={{ status: 'ready' }}
      title="Aircraft"
      message="Your aircraft will appear here."
      actionLabel="Open Aircraft"
      onAction={() => openTab('Aircraft')}
    />
  );
}
