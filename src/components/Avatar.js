import { formatMonogram } from '@aurelane/domain/text';
import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import { colors, layout, radii, sizes } from '../styles/tokens';

export default function Avatar({ name, size = sizes.touchTarget }) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <AppText variant={size > sizes.touchTarget ? 'heading' : 'label'} tone="accent" allowFontScaling={false}>
        {formatMonogram(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { ...layout.centered, borderRadius: radii.round, backgroundColor: colors.surfaceControl },
});
