import { applyLastSignIn, INITIAL_LOGIN_CODE_STATE } from '@aurelane/domain/loginCodePolicy';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import { fetchAuthUser } from '../accounts/authUsers.js';
import { fetchRecord, getUserReference } from '../core/records.js';

// An unkeyed hash of a six-digit code can be reversed in seconds.
function calculateHmac({ loginCodeSecret }, text) {
  return bytesToHex(hmac(sha256, utf8ToBytes(loginCodeSecret), utf8ToBytes(text)));
}

export function hashLoginCode(settings, email, code) {
  return calculateHmac(settings, `code:${email}:${code}`);
}

/** Unknown addresses have a record too, so that their rate limits do not reveal which accounts exist. */
export function getLoginCodeReference({ firestore, settings }, email) {
  return firestore.collection('loginCodes').doc(calculateHmac(settings, `email:${email}`));
}

/** Returns `{ userId, lastSignInAt }` if `email` belongs to an active account that is not staff, or null. */
export async function fetchEligibleUser({ auth, firestore }, email) {
  const authUser = await fetchAuthUser(auth, { email });
  const account = authUser && (await fetchRecord(getUserReference(firestore, authUser.uid)));
  if (account?.status !== 'active' || account.roles.includes('staff')) {
    return null;
  }
  const { lastSignInTime } = authUser.metadata;
  return { userId: account.id, lastSignInAt: lastSignInTime ? Date.parse(lastSignInTime) : 0 };
}

export async function fetchLoginCodeState(transaction, reference, user) {
  const storedState = (await transaction.fetchRecord(reference)) ?? INITIAL_LOGIN_CODE_STATE;
  return user ? applyLastSignIn(storedState, user.lastSignInAt) : storedState;
}
