import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import SyncBanner from './SyncBanner';
import CornerGlow from '../../components/CornerGlow';
import TitleBar from '../../components/TitleBar';
import { useSession } from '../../context/SessionContext';
import { colors, layout, spacing } from '../../styles/tokens';

const KEYBOARD_CLEARANCE = 56;

/**
 * The frame of a screen: safe areas, title bar, sync banner, content and a pinned `footer`. Content scrolls clear of
 * the keyboard, unless `isScrollable` is false because it is a list that scrolls itself.
 */
export default function Screen({
  subheader,
  footer,
  hasGlow = false,
  hasSyncBanner = true,
  isScrollable = true,
  updatedAt,
  children,
  ...titleBarProps
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isSignedIn = useSession() !== null;
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}>
      {hasGlow && <CornerGlow />}
      <TitleBar onBack={isTab ? undefined : navigation.goBack} {...titleBarProps} />
      {subheader}
      {isSignedIn && hasSyncBanner && <SyncBanner updatedAt={updatedAt} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          style={layout.fill}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(0, spacing.sm - insets.bottom) }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
