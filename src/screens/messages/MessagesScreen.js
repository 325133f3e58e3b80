import EmptyState from '../../components/EmptyState';
import Screen from '../common/Screen';
import { useConcierge } from '../common/useConcierge';

export default function MessagesScreen() {
  const { callConcierge } = useConcierge();
  return (
    <Screen title="Messages">
      <EmptyState
        icon="chatbubble-outline"
        message="Messages from operations appear here."
        actionLabel="Call your concierge"
        onAction={callConcierge}
      />
    </Screen>
  );
}
