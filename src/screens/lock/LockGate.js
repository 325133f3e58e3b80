import { useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import LockScreen from './LockScreen';
import LockSetupScreen from './LockSetupScreen';
import BrandHero from '../../components/BrandHero';
import { useLock } from '../../context/lockHooks';
import { isSetupPending } from '../../stores/lockStore';
import { colors, layout } from '../../styles/tokens';

function getOverlay(lock) {
  const { isRestored, isLocked, isEnabled, appStatus } = lock;
  if (!isRestored) {
    return <View />;
  }
  if (isLocked) {
    return <LockScreen />;
  }
  if (isSetupPending(lock)) {
    return <LockSetupScreen />;
  }
  return isEnabled && appStatus !== 'active' ? <BrandHero /> : null;
}

/** Covers `children` while the app is locked. They stay mounted, so a half-filled form survives. */
export default function LockGate({ children }) {
  const lock = useLock();
  const overlay = getOverlay(lock);

  useEffect(() => {
    if (!lock.isLocked) {
      return undefined;
    }
    Keyboard.dismiss();
    // Android's back button would otherwise close the screens and sheets under the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [lock.isLocked]);

  return (
    <View style={layout.fill}>
      <View aria-hidden={overlay !== null} collapsable={false} style={[layout.fill, overlay && styles.covered]}>
        {children}
      </View>
      {overlay && <View style={[StyleSheet.absoluteFill, styles.overlay]}>{overlay}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { opacity: 0, pointerEvents: 'none' },
  overlay: { backgroundColor: colors.background },
});
