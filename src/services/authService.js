import { areRolesEqual } from '@aurelane/domain/roles';
import {
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import { createReasonError } from '../utils/reasonError';

const REASONS_BY_AUTH_CODE = {
  'auth/invalid-credential': 'credentials-incorrect',
  'auth/invalid-email': 'credentials-incorrect',
  'auth/user-not-found': 'credentials-incorrect',
  'auth/wrong-password': 'credentials-incorrect',
  'auth/user-disabled': 'account-inactive',
  'auth/too-many-requests': 'sign-in-rate-limited',
};

function rethrowWithReason(error) {
  const reason = REASONS_BY_AUTH_CODE[error.code];
  throw reason ? createReasonError(reason, `Firebase Auth returned ${error.code}`) : error;
}

export function createAuthService({ auth }) {
  return {
    subscribeToUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),

    async loadUserId() {
      await auth.authStateReady();
      return auth.currentUser?.uid ?? null;
    },

    signInWithPassword: (email, password) => signInWithEmailAndPassword(auth, email, password).catch(rethrowWithReason),
    signInWithToken: (token) => signInWithCustomToken(auth, token).catch(rethrowWithReason),
    signOut: () => signOut(auth),

    /** Resolves for an unknown address too, so that the screen does not reveal which accounts exist. */
    sendPasswordReset: (email) =>
      sendPasswordResetEmail(auth, email).catch((error) => {
        if (error.code !== 'auth/user-not-found') {
          rethrowWithReason(error);
        }
      }),

    /** Refreshes the ID token if its `roles` claim differs from `expectedRoles`, and resolves with whether they match. */
    async refreshRolesClaim(expectedRoles) {
      await auth.authStateReady();
      const hasExpectedRoles = async (shouldForceRefresh) => {
        const { claims } = await auth.currentUser.getIdTokenResult(shouldForceRefresh);
        return areRolesEqual(claims.roles ?? [], expectedRoles);
      };
      return (await hasExpectedRoles(false)) || hasExpectedRoles(true);
    },
  };
}
