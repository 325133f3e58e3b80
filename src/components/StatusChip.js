import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { getToneTint, layout, radii, spacing } from '../styles/tokens';

export default function StatusChip({ label, tone = 'subdued', icon }) {
  return (
    <View style={[styles.chip, { backgroundColor: getToneTint(tone) }]}>
      {icon && <Icon name={icon} tone={tone} size={13} />}
      <AppText variant="chip" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.row,
    gap: spacing.xxs,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.chip,
  },
});
