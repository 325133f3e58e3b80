import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { getToneTint, layout, radii, sizes, spacing } from '../styles/tokens';

/** A tinted square that holds an icon, or a short `text` such as an airport code. */
export default function IconTile({ icon, text, tone = 'accent', isWide = Boolean(text) }) {
  return (
    <View style={[styles.tile, isWide && styles.wide, { backgroundColor: getToneTint(tone) }]}>
      {text ? (
        <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.3}>
          {text}
        </AppText>
      ) : (
        <Icon name={icon} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...layout.centered, minWidth: sizes.tile, height: sizes.tile, borderRadius: radii.tile },
  wide: { minWidth: 48, paddingHorizontal: spacing.xxs },
});
