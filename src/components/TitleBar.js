import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import IconButton from './IconButton';
import { layout, spacing } from '../styles/tokens';

const MAX_LARGE_TITLE_LENGTH = 18;

export default function TitleBar({
  title,
  titleVariant = title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title',
  overline,
  subtitle,
  onBack,
  leading,
  trailing,
}) {
  return (
    <View style={styles.bar}>
      {onBack && <IconButton icon="arrow-back" label="Back" variant="plain" onPress={onBack} style={styles.back} />}
      {leading}
      <View style={layout.fill}>
        {Boolean(overline) && <AppText variant="caption">{overline}</AppText>}
        <AppText role="heading" variant={titleVariant} numberOfLines={titleVariant === 'label' ? 1 : 2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...layout.row, minHeight: 68, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  back: { marginHorizontal: -10 },
});
