import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import RouteArc from './RouteArc';
import { colors, getToneTint, layout, radii, spacing } from '../styles/tokens';

/** Fills a screen that has no content, with one line and an action. Without `icon` it draws the route arc. */
export default function EmptyState({ icon, title = 'Nothing yet', message, actionLabel, onAction, children }) {
  return (
    <View style={styles.container}>
      {icon ? (
        <View style={styles.iconFrame}>
          <Icon name={icon} size={32} />
        </View>
      ) : (
        <RouteArc style={styles.arc} />
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText tone="subdued" align="center">
        {message}
      </AppText>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.xl, paddingBottom: 56 },
  iconFrame: {
    ...layout.centered,
    alignSelf: 'center',
    width: 76,
    height: 76,
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.accentOutline,
    backgroundColor: getToneTint('accent'),
  },
  arc: { alignSelf: 'center', width: 156, marginBottom: spacing.lg, transform: [{ scale: 1.4 }] },
  action: { marginTop: spacing.md },
});
