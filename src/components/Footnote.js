import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import { layout, spacing } from '../styles/tokens';

export default function Footnote({ icon, children }) {
  return (
    <View style={styles.footnote}>
      {icon && <Icon name={icon} tone="subdued" size={13} />}
      <AppText variant="caption" align="center" style={layout.shrink}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { ...layout.row, justifyContent: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
});
