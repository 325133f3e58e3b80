import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';
import { layout, spacing } from '../styles/tokens';

const MIN_TEXT_WIDTH = 116;

/**
 * A title and subtitle between optional leading and trailing elements. `badge` moves below the text when the row is
 * too narrow for both. A pressable row with no `badge` or `trailing` shows a chevron.
 */
export default function ListRow({
  title,
  titleVariant = 'label',
  subtitle,
  footer,
  icon,
  tone,
  leading,
  badge,
  trailing,
  onPress,
  style,
  ...props
}) {
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;
  const pressProps = onPress && { onPress: () => onPress(), shouldScale: false };
  const hasChevron = onPress && !badge && trailing === undefined;
  return (
    <Container style={[styles.row, style]} {...pressProps} {...props}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant={titleVariant} numberOfLines={3}>
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
          {footer}
        </View>
        {badge}
      </View>
      {hasChevron ? <Icon name="chevron-forward" tone="subdued" size={18} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: 56, paddingVertical: spacing.sm },
  content: { ...layout.wrappingSpreadRow, flex: 1, columnGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
});
