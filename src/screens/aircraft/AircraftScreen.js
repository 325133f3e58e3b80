import EmptyState from '../../components/EmptyState';
import AccountButton from '../common/AccountButton';
import Screen from '../common/Screen';
import { useConcierge } from '../common/useConcierge';

export default function AircraftScreen() {
  const { callConcierge } = useConcierge();
  return (
    <Screen title="Aircraft" trailing={<AccountButton />}>
      <EmptyState
        icon="speedometer-outline"
        message="Your aircraft appears here once it joins our fleet."
        actionLabel="Call your concierge"
        onAction={callConcierge}
      />
    </Screen>
  );
}
