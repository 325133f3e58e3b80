import { createEmitter } from './emitter';

/**
 * Stand-ins for `appState` and `biometrics`. A prompt takes the next of `biometrics.outcomes`, or succeeds, and moves
 * the app to `promptAppStatus` meanwhile: "inactive" as Face ID does, or "background" as Android's passcode does.
 */
export function createFakeLockHardware({ enrolledLevel, promptAppStatus = 'inactive' }) {
  const statusChanges = createEmitter();
  let status = 'active';

  const appState = {
    getStatus: () => status,
    subscribe: statusChanges.subscribe,
    setStatus(nextStatus) {
      status = nextStatus;
      statusChanges.emit(status);
    },
  };

  const biometrics = {
    enrolledLevel,
    outcomes: [],
    promptCount: 0,
    getEnrolledLevel: async () => biometrics.enrolledLevel,
    async authenticateUser() {
      biometrics.promptCount += 1;
      appState.setStatus(promptAppStatus);
      const outcome = await (biometrics.outcomes.shift() ?? 'success');
      appState.setStatus('active');
      return outcome;
    },
  };

  return { appState, biometrics };
}
