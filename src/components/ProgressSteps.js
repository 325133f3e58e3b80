import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { colors, radii, spacing } from '../styles/tokens';

export default function ProgressSteps({ labels, currentIndex }) {
  const description = `Step ${currentIndex + 1} of ${labels.length}: ${labels[currentIndex]}`;
  return (
    <View accessible role="progressbar" aria-label={description} style={styles.steps}>
      {labels.map((label, stepIndex) => (
        <View key={label} style={styles.step}>
          <View style={[styles.bar, stepIndex <= currentIndex && styles.reached]} />
          <AppText
            variant="caption"
            tone={stepIndex === currentIndex ? 'accent' : 'subdued'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.25}
            style={styles.label}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  step: { flex: 1, gap: spacing.xxs },
  bar: { height: 4, borderRadius: radii.round, backgroundColor: colors.surfaceControl },
  reached: { backgroundColor: colors.accent },
  label: { fontSize: 12 },
});
