import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import { colors, getToneTint, layout, radii, sizes, spacing } from '../styles/tokens';

/** A pill that toggles a filter or a choice. `role` is "checkbox", "radio" or "button". */
export default function ChoiceChip({ label, isSelected, onPress, role = 'checkbox', ...touchableProps }) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
      {...touchableProps}
    >
      <AppText variant="captionStrong" tone={isSelected ? 'accent' : 'default'} numberOfLines={1}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...layout.centered,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { borderColor: colors.accentOutline, backgroundColor: getToneTint('accent') },
});
