import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

// Android never reports a single failure, only the lockout that follows several.
const FAILURE_CODES = ['authentication_failed', 'lockout'];

export const biometricsService = {
  /** Resolves with "biometric", "passcode" or "none". */
  async getEnrolledLevel() {
    const level = await getEnrolledLevelAsync();
    return { [SecurityLevel.NONE]: 'none', [SecurityLevel.SECRET]: 'passcode' }[level] ?? 'biometric';
  },

  /** Resolves with "success", "failed" or "cancelled". The system prompt falls back to the passcode. */
  async authenticateUser() {
    const { success, error } = await authenticateAsync({
      promptMessage: 'Unlock Aurelane',
      disableDeviceFallback: false,
    });
    if (success) {
      return 'success';
    }
    return FAILURE_CODES.includes(error) ? 'failed' : 'cancelled';
  },
};
