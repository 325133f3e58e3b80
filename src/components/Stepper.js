import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import { layout, spacing } from '../styles/tokens';

export default function Stepper({ value, displayValue = value, min, max, onChange, decreaseLabel, increaseLabel }) {
  return (
    <View style={styles.stepper}>
      <IconButton icon="remove" label={decreaseLabel} isDisabled={value <= min} onPress={() => onChange(value - 1)} />
      <AppText accessibilityLiveRegion="polite" variant="heading" align="center" isTabular style={styles.value}>
        {displayValue}
      </AppText>
      <IconButton icon="add" label={increaseLabel} isDisabled={value >= max} onPress={() => onChange(value + 1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { ...layout.row, gap: spacing.xxs },
  value: { minWidth: 32, paddingHorizontal: spacing.xxs },
});
