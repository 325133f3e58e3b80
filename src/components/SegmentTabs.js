import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import { colors, layout, sizes, spacing } from '../styles/tokens';

/** `options` is an array of `{ value, label }`. */
export default function SegmentTabs({ options, value, onChange }) {
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            shouldScale={false}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="captionStrong"
              tone={isSelected ? 'accent' : 'subdued'}
              align="center"
              maxFontSizeMultiplier={1.5}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginBottom: spacing.sm, borderBottomWidth: 1, borderColor: colors.divider },
  tab: { ...layout.centered, flex: 1, minHeight: sizes.touchTarget, borderBottomWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.accent },
  label: { fontSize: 14 },
});
