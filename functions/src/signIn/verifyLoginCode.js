import { timingSafeEqual } from 'node:crypto';

import { applyFailedAttempt, applySuccessfulAttempt, getAttemptRefusalReason } from '@aurelane/domain/loginCodePolicy';

import { fetchEligibleUser, fetchLoginCodeState, getLoginCodeReference, hashLoginCode } from './loginCodeRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

export async function verifyLoginCode(dependencies, _caller, { email, code }) {
  const { auth, firestore, getCurrentTime, settings } = dependencies;
  const user = await fetchEligibleUser(dependencies, email);
  const reference = getLoginCodeReference(dependencies, email);
  const receivedHash = Buffer.from(hashLoginCode(settings, email, code));

  // The reason is returned and thrown after the commit, because a throw would roll back the attempt counter.
  const refusalReason = await runTransaction(firestore, async (transaction) => {
    const state = await fetchLoginCodeState(transaction, reference, user);
    const attemptRefusalReason = getAttemptRefusalReason(state, getCurrentTime());
    if (attemptRefusalReason) {
      return attemptRefusalReason;
    }
    if (!user || !timingSafeEqual(receivedHash, Buffer.from(state.codeHash))) {
      transaction.setRecord(reference, applyFailedAttempt(state, getCurrentTime()));
      return 'login-code-incorrect';
    }
    transaction.setRecord(reference, applySuccessfulAttempt(state));
    return null;
  });

  if (refusalReason) {
    throw createRefusal(refusalReason, `The login code was rejected: ${refusalReason}`);
  }
  return { token: await auth.createCustomToken(user.userId) };
}
