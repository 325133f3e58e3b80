import { createStore } from 'zustand/vanilla';

import { logFailure } from '../utils/logFailure';

export const MAX_UNLOCK_FAILURE_COUNT = 3;

const SETTINGS_NAME = 'settings';
const DEFAULT_SETTINGS = { isEnabled: false, hasSeenSetup: false, failureCount: 0 };

/**
 * The biometric lock of one user on this phone. It starts locked until the stored setting has been read.
 * `onSignOutRequired(reason)` is called when only an account sign-in can let the user in.
 */
export function createLockStore({ services, storage, isFreshSignIn, onSignOutRequired }) {
  const { appState, biometrics, screenPrivacy } = services;
  const store = createStore(() => ({
    ...DEFAULT_SETTINGS,
    isRestored: false,
    isLocked: true,
    enrolledLevel: 'none',
    appStatus: appState.getStatus(),
  }));
  let isPrompting = false;
  let hasPromptedForLock = false;
  let hasLeftDuringPrompt = false;
  let isStopped = false;

  async function saveSettings(changes) {
    const { isEnabled, hasSeenSetup, failureCount } = { ...store.getState(), ...changes };
    await storage.setItem(SETTINGS_NAME, { isEnabled, hasSeenSetup, failureCount });
    store.setState(changes);
  }

  async function refreshEnrolledLevel() {
    const enrolledLevel = await biometrics.getEnrolledLevel();
    store.setState({ enrolledLevel });
    return enrolledLevel;
  }

  /** Resolves with "success", "failed", "cancelled", or "unavailable" if the phone has no biometrics or passcode. */
  async function showPrompt() {
    isPrompting = true;
    hasLeftDuringPrompt = false;
    try {
      return (await refreshEnrolledLevel()) === 'none' ? 'unavailable' : await biometrics.authenticateUser();
    } finally {
      isPrompting = false;
    }
  }

  async function unlockApp() {
    if (isPrompting) {
      return;
    }
    hasPromptedForLock = true;
    const outcome = await showPrompt();
    if (outcome === 'unavailable') {
      onSignOutRequired('device-lock-removed');
    } else if (outcome === 'success') {
      store.setState({ isLocked: false });
      await saveSettings({ failureCount: 0 });
    } else if (outcome === 'failed') {
      await saveSettings({ failureCount: store.getState().failureCount + 1 });
      enforceLock();
    }
  }

  function enforceLock() {
    const { isRestored, isLocked, appStatus, failureCount } = store.getState();
    if (!isRestored || !isLocked || isStopped) {
      return;
    }
    if (failureCount >= MAX_UNLOCK_FAILURE_COUNT) {
      onSignOutRequired('unlock-failed');
    } else if (appStatus === 'active' && !hasPromptedForLock) {
      unlockApp().catch(logFailure('Unlock'));
    }
  }

  function handleAppStatus(appStatus) {
    // Face ID reports "inactive", and Android's passcode prompt reports "background". Locking on either would loop.
    if (appStatus === 'background' && isPrompting) {
      hasLeftDuringPrompt = true;
    } else if (appStatus === 'background' && store.getState().isEnabled) {
      hasPromptedForLock = false;
      store.setState({ isLocked: true });
    } else if (appStatus === 'active') {
      refreshEnrolledLevel().catch(logFailure('Enrolment check'));
    }
    store.setState({ appStatus });
    enforceLock();
  }

  async function restoreSettings() {
    const [storedSettings] = await Promise.all([
      storage.getItem(SETTINGS_NAME),
      refreshEnrolledLevel().catch(logFailure('Enrolment check')),
    ]);
    store.setState({ ...storedSettings });
    if (isFreshSignIn && store.getState().failureCount > 0) {
      await saveSettings({ failureCount: 0 });
    }
    store.setState({ isRestored: true, isLocked: store.getState().isEnabled && !isFreshSignIn });
    enforceLock();
  }

  const unsubscribeFromAppState = appState.subscribe(handleAppStatus);
  const unsubscribeFromSettings = store.subscribe(({ isEnabled }, previousState) => {
    if (isEnabled !== previousState.isEnabled) {
      screenPrivacy.setProtected(isEnabled).catch(logFailure('Screen protection'));
    }
  });
  restoreSettings().catch(() => onSignOutRequired('lock-unreadable'));

  return {
    ...store,
    unlockApp,
    skipSetup: () => saveSettings({ hasSeenSetup: true }),

    /** Changes the setting if the user passes the prompt, and resolves with whether they did. */
    async setLockEnabled(isEnabled) {
      const isConfirmed = (await showPrompt()) === 'success';
      if (isConfirmed) {
        await saveSettings({ isEnabled, hasSeenSetup: true, failureCount: 0 });
      } else if (hasLeftDuringPrompt && store.getState().isEnabled) {
        store.setState({ isLocked: true });
      }
      return isConfirmed;
    },

    stopLock() {
      isStopped = true;
      unsubscribeFromAppState();
      unsubscribeFromSettings();
      screenPrivacy.setProtected(false).catch(logFailure('Screen protection'));
    },
  };
}

export function isSetupPending({ hasSeenSetup, enrolledLevel }) {
  return !hasSeenSetup && enrolledLevel === 'biometric';
}

/** The user can see the app's content. */
export function isContentVisible(state) {
  return !state.isLocked && !isSetupPending(state) && state.appStatus === 'active';
}
