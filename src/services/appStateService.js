import { AppState } from 'react-native';

export const appStateService = {
  /** Returns "active", "inactive" or "background". */
  getStatus: () => AppState.currentState,

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
