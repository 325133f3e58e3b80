// Rate limits for one-time codes. Each function takes the stored state of one email address.
import { HOUR_MS, MINUTE_MS } from './duration.js';
import { LOGIN_CODE_LIFETIME_MINUTES, LOGIN_CODE_RESEND_INTERVAL_MS } from './signIn.js';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_CODES_PER_HOUR = 5;
const FAILURES_PER_TEMPORARY_BLOCK = 10;
const MAX_CONSECUTIVE_FAILURES = 100;

export const INITIAL_LOGIN_CODE_STATE = {
  codeHash: null,
  expiresAt: 0,
  attemptCount: 0,
  recentlyIssuedAt: [],
  consecutiveFailureCount: 0,
  lastFailedAt: 0,
};

function getBlockReason({ consecutiveFailureCount, lastFailedAt }, currentTime) {
  if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURES) {
    return 'login-codes-disabled';
  }
  const isAtThreshold = consecutiveFailureCount > 0 && consecutiveFailureCount % FAILURES_PER_TEMPORARY_BLOCK === 0;
  return isAtThreshold && currentTime < lastFailedAt + HOUR_MS ? 'login-codes-blocked' : null;
}

function listIssueTimesSince(state, startTime) {
  return state.recentlyIssuedAt.filter((issuedAt) => issuedAt > startTime);
}

/** Returns the reason that no code may be issued now, or null. */
export function getIssueRefusalReason(state, currentTime) {
  const blockReason = getBlockReason(state, currentTime);
  if (blockReason) {
    return blockReason;
  }
  if (listIssueTimesSince(state, currentTime - LOGIN_CODE_RESEND_INTERVAL_MS).length > 0) {
    return 'login-code-resend-too-soon';
  }
  const hourlyIssueCount = listIssueTimesSince(state, currentTime - HOUR_MS).length;
  return hourlyIssueCount >= MAX_CODES_PER_HOUR ? 'login-code-hourly-limit' : null;
}

/** Returns the reason that no code may be tried now, or null. */
export function getAttemptRefusalReason(state, currentTime) {
  const blockReason = getBlockReason(state, currentTime);
  if (blockReason) {
    return blockReason;
  }
  if (state.codeHash === null || currentTime >= state.expiresAt) {
    return 'login-code-expired';
  }
  return state.attemptCount >= MAX_ATTEMPTS_PER_CODE ? 'login-code-attempt-limit' : null;
}

export function applyIssuedCode(state, codeHash, currentTime) {
  return {
    ...state,
    codeHash,
    expiresAt: currentTime + LOGIN_CODE_LIFETIME_MINUTES * MINUTE_MS,
    attemptCount: 0,
    recentlyIssuedAt: [...listIssueTimesSince(state, currentTime - HOUR_MS), currentTime],
  };
}

export function applyFailedAttempt(state, currentTime) {
  return {
    ...state,
    attemptCount: state.attemptCount + 1,
    consecutiveFailureCount: state.consecutiveFailureCount + 1,
    lastFailedAt: currentTime,
  };
}

export function applySuccessfulAttempt(state) {
  return { ...state, codeHash: null, consecutiveFailureCount: 0 };
}

/** A sign-in after the last failure ends the run of failures. While codes are blocked, it needs the password. */
export function applyLastSignIn(state, lastSignInAt) {
  return lastSignInAt > state.lastFailedAt ? { ...state, consecutiveFailureCount: 0 } : state;
}
