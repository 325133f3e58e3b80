import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import IconButton from './IconButton';
import TextButton from './TextButton';
import { useIsShortWindow } from './useIsShortWindow';
import { colors, layout, radii, spacing } from '../styles/tokens';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const TOP_GAP = 56;

function Backdrop(backdropProps) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.75}
    />
  );
}

/**
 * A bottom sheet that is open while it is mounted. It fits its content unless `isFullHeight` is set, in which case
 * `pinnedContent` and the title stay above the scrolling `children`. Turn `isContentDraggable` off for content that
 * has vertical gestures of its own. `closeLabel` replaces the close icon where closing keeps the user's choices.
 */
export default function Sheet({
  title,
  message,
  onOpened,
  onClose,
  closeLabel,
  isFullHeight = false,
  isContentDraggable = true,
  pinnedContent,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const navigation = use(NavigationContext);

  // A sheet is drawn above every screen, so it closes when a link or notification covers its own.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  // A keyboard that a field under the sheet opened would cover a short sheet.
  useEffect(() => {
    if (!isFullHeight) {
      Keyboard.dismiss();
    }
  }, [isFullHeight]);

  const heading = (
    <View>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="title" numberOfLines={3} style={layout.fill}>
          {title}
        </AppText>
        {closeLabel ? (
          <TextButton label={closeLabel} onPress={onClose} />
        ) : (
          <IconButton
            icon="close"
            label="Close"
            variant="plain"
            tone="subdued"
            onPress={onClose}
            style={styles.close}
          />
        )}
      </View>
      {Boolean(message) && <AppText tone="subdued">{message}</AppText>}
    </View>
  );

  return (
    <Portal>
      <Animated.View
        aria-modal
        role="dialog"
        aria-label={title}
        exiting={FadeOut.duration(150)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          enableContentPanningGesture={isContentDraggable}
          enableDynamicSizing={!isFullHeight}
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
          keyboardBlurBehavior="restore"
          topInset={insets.top + (isShortWindow ? 0 : TOP_GAP)}
          onChange={(snapIndex) => snapIndex === 0 && onOpened?.()}
          onClose={onClose}
          backdropComponent={Backdrop}
          backgroundStyle={styles.background}
          handleIndicatorStyle={styles.handle}
        >
          {isFullHeight && (
            <View style={[styles.content, styles.pinned]}>
              {heading}
              {pinnedContent}
            </View>
          )}
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
              {!isFullHeight && heading}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  handle: { width: 36, backgroundColor: colors.outline },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  pinned: { paddingBottom: spacing.xs },
  close: { marginRight: -10 },
});
