import { listAccountSearchTerms } from '@aurelane/domain/account';
import { encodeFields } from '@aurelane/domain/storedRecord';

import { fetchAuthUser } from './authUsers.js';
import { buildConcierge } from './concierge.js';
import { createRefusal } from '../core/errors.js';
import { getUserReference } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';

function createAccountRecord({ firestore, getCurrentTime }, { userId, email, name, roles, concierge }) {
  return runTransaction(firestore, async (transaction) => {
    const reference = getUserReference(firestore, userId);
    const existingAccount = await transaction.fetchRecord(reference);
    if (existingAccount?.email === email) {
      return existingAccount;
    }
    const accountsWithEmail = await transaction.fetchRecords(reference.parent.where('email', '==', email).limit(1));
    if (existingAccount || accountsWithEmail.length > 0) {
      throw createRefusal('account-exists', `Another account has userId ${userId} or the same email`);
    }

    const account = {
      email,
      name,
      lowercaseName: name.toLowerCase(),
      searchTerms: listAccountSearchTerms({ name, email }),
      roles,
      status: 'active',
      concierge: concierge ? buildConcierge(userId, concierge) : null,
      biometricLock: false,
      notifPrefs: { flight: true, statement: true, offer: true },
      invitedAt: null,
      deletionRequestedAt: null,
      createdAt: getCurrentTime(),
    };
    transaction.setRecord(reference, account);
    return { ...account, id: userId };
  });
}

async function createAuthUser(auth, account) {
  const existingUser = await fetchAuthUser(auth, { email: account.email });
  if (existingUser?.uid !== account.id) {
    // Anyone could have self-registered this address, so that user and its password are not adopted.
    if (existingUser) {
      await auth.deleteUser(existingUser.uid);
    }
    await auth.createUser({ uid: account.id, email: account.email, displayName: account.name });
  }
  await auth.setCustomUserClaims(account.id, { roles: account.roles });
}

async function sendInvitation({ auth, mailer }, { email, name, concierge }) {
  const paragraphs = [
    `Dear ${name},`,
    `Your Aurelane account is ready. Choose your password here:\n${await auth.generatePasswordResetLink(email)}`,
    'If the link has expired, choose “Forgot password?” when you sign in.',
    concierge && `Your concierge is ${concierge.displayName}, on ${concierge.phone}.`,
  ];
  await mailer.sendMail({ to: email, subject: 'Welcome to Aurelane', text: paragraphs.filter(Boolean).join('\n\n') });
}

/** A repeated call completes the steps that an earlier one did not reach. */
export async function createAccount(dependencies, _caller, input) {
  const { auth, firestore, getCurrentTime } = dependencies;
  const account = await createAccountRecord(dependencies, input);
  if (account.invitedAt === null) {
    await createAuthUser(auth, account);
    await sendInvitation(dependencies, account);
    await getUserReference(firestore, account.id).update(encodeFields({ invitedAt: getCurrentTime() }));
  }
  return { userId: account.id };
}
