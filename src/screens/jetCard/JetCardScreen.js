import EmptyState from '../../components/EmptyState';
import AccountButton from '../common/AccountButton';
import Screen from '../common/Screen';
import { useConcierge } from '../common/useConcierge';

export default function JetCardScreen() {
  const { callConcierge } = useConcierge();
  return (
    <Screen title="Jet Card" trailing={<AccountButton />}>
      <EmptyState
        icon="card-outline"
        message="Your hours appear here once you have a card."
        actionLabel="Call your concierge"
        onAction={callConcierge}
      />
    </Screen>
  );
}
