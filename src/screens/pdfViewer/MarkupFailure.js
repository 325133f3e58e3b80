import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import TextButton from '../../components/TextButton';
import { getToneTint, layout, radii, spacing } from '../../styles/tokens';

const TEXTS = {
  load: { message: 'We couldn’t load your markup.', retryLabel: 'Retry loading markup' },
  save: { message: 'Your latest markup isn’t saved.', retryLabel: 'Retry saving markup' },
};

/** A one-line banner for a failed `action`, which leaves room for the page on a small phone. */
export default function MarkupFailure({ action, onRetry }) {
  const { message, retryLabel } = TEXTS[action];
  return (
    <View style={styles.banner}>
      <Icon name="alert-circle-outline" tone="danger" />
      <AppText role="alert" accessibilityLiveRegion="polite" variant="captionStrong" tone="danger" style={layout.fill}>
        {message}
      </AppText>
      <TextButton label="Retry" aria-label={retryLabel} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...layout.row,
    gap: spacing.xs,
    marginHorizontal: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: getToneTint('danger'),
  },
});
