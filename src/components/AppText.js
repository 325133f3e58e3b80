import { StyleSheet, Text } from 'react-native';

import { toneColors, typography } from '../styles/tokens';

// Large variants scale less than body text, as they do in iOS Dynamic Type. A chip shares its row with a title.
const MAX_FONT_SCALES = { display: 1.3, title: 1.5, heading: 1.7, chip: 1.5 };

export default function AppText({
  variant = 'body',
  tone = ['caption', 'section'].includes(variant) ? 'subdued' : 'default',
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[typography[variant], { color: toneColors[tone], textAlign: align }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
