import { ScrollView, StyleSheet } from 'react-native';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';

const STATE_PROPS = {
  damaged: {
    icon: 'warning-outline',
    title: 'This PDF is damaged',
    message: 'We can’t show it here. You can still share it, or ask your concierge for a new copy.',
  },
  'password-protected': {
    icon: 'lock-closed-outline',
    title: 'This PDF needs a password',
    message: 'Share it to an app that can unlock it, such as Files.',
  },
  'renderer-failed': {
    icon: 'warning-outline',
    title: 'We couldn’t show this PDF',
    message: 'Your phone may be low on memory. Try again, or share it to another app.',
  },
};

export default function OpenFailure({ reason, onRetry, onShare }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...STATE_PROPS[reason]} actionLabel="Share" onAction={onShare}>
        {reason === 'renderer-failed' && <Button label="Retry" variant="neutral" onPress={onRetry} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
