import SummaryFallback from './SummaryFallback';
import { useOpenTab } from '../common/useOpenTab';

export default function JetCardSummary() {
  const openTab = useOpenTab();
  return (
    <SummaryFallback
      result={{ status: 'ready' }}
      title="Jet card"
      message="Your hours will appear here."
      actionLabel="Open Jet Card"
      onAction={() => openTab('JetCard')}
    />
  );
}
