import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import { layout } from '../styles/tokens';

const MIN_LABEL_WIDTH = 64;

/** A label with its value at the opposite edge. */
export default function ValueRow({ label, value, tone, variant = 'label' }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={layout.wrappingSpreadRow}>
      <AppText tone="subdued" style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
        {label}
      </AppText>
      <AppText variant={variant} tone={tone} isTabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto' },
});
