import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import TextButton from './TextButton';
import { layout, spacing } from '../styles/tokens';

export default function SectionTitle({ title, actionLabel, onAction }) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={layout.shrink}>
        {title}
      </AppText>
      {onAction && <TextButton label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layout.spreadRow,
    minHeight: 44,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.xxs,
  },
  action: { alignItems: 'flex-end' },
});
