import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../components/AppText';
import BrandHero from '../../components/BrandHero';
import Icon from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { layout, spacing } from '../../styles/tokens';

export default function LockLayout({ title, message, children }) {
  useAnnouncement(message);
  const insets = useSafeAreaInsets();
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <BrandHero />
      <View style={styles.message}>
        <Icon name="finger-print" size={60} />
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="caption" align="center">
          {message}
        </AppText>
      </View>
      <View style={[styles.actions, { paddingBottom: insets.bottom + spacing.xs }]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  message: { ...layout.centered, flexGrow: 1, gap: spacing.xs, padding: spacing.xl },
  actions: { gap: spacing.xxs, paddingHorizontal: spacing.md },
});
