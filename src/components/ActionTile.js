import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import { layout, radii, spacing } from '../styles/tokens';

/** One of a row of equal shortcuts. */
export default function ActionTile({ icon, label, onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Icon name={icon} size={22} />
      <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...layout.centered,
    ...layout.tightStack,
    flex: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.field,
  },
});
