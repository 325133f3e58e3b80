import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { layout } from '../styles/tokens';

/** A label with its value at the opposite edge. */
export default function ValueRow({ label, value, tone, variant = 'label' }) {
  return (
    <View accessible style={layout.wrappingSpreadRow}>
      <AppText tone="subdued" style={styles.label}>
        {label}
      </AppText>
      <AppText variant={variant} tone={tone} isTabular style={layout.shrink}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: 64 },
});
