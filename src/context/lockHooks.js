import { useStore } from 'zustand';

import { useSession } from './SessionContext';
import { isContentVisible } from '../stores/lockStore';

/** The app is active and unlocked. */
export function useIsContentVisible() {
  return useStore(useSession().lockStore, isContentVisible);
}

export function useLock() {
  const { lockStore, mutationQueue } = useSession();

  /** The phone's own setting decides. The account's `biometricLock` only records the latest choice. */
  async function setLockEnabled(isEnabled) {
    if (await lockStore.setLockEnabled(isEnabled)) {
      await mutationQueue.enqueueMutation('updateSettings', { biometricLock: isEnabled });
    }
  }

  return { ...useStore(lockStore), unlockApp: lockStore.unlockApp, skipSetup: lockStore.skipSetup, setLockEnabled };
}
