import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { colors, radii, spacing } from '../../styles/tokens';

const HINT_DURATION_MS = 3000;

/** Shows `text` over the page for a few seconds after it mounts. */
export default function ToolHint({ text }) {
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    const timerId = setTimeout(() => setIsVisible(false), HINT_DURATION_MS);
    return () => clearTimeout(timerId);
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <View aria-live="polite" style={styles.hint}>
      <AppText variant="captionStrong" align="center">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    bottom: spacing.xs,
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceControl,
    pointerEvents: 'none',
  },
});
