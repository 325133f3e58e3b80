import { OPEN_REQUEST_STATUSES } from '@aurelane/domain/requestStatus';

import { erasePersonalData } from './erasePersonalData.js';
import { createRefusal } from '../core/errors.js';
import { getUserReference } from '../core/records.js';
import { runTransaction } from '../core/transaction.js';
import { mailOperations } from '../notifications/mailOperations.js';

export async function requestAccountDeletion(dependencies, caller) {
  const { firestore, getCurrentTime } = dependencies;
  const isNewRequest = await runTransaction(firestore, async (transaction) => {
    const reference = getUserReference(firestore, caller.userId);
    const { deletionRequestedAt } = await transaction.requireRecord(reference);
    if (!deletionRequestedAt) {
      transaction.updateRecord(reference, { deletionRequestedAt: getCurrentTime() });
    }
    return !deletionRequestedAt;
  });
  if (isNewRequest) {
    await mailOperations(dependencies, `${caller.name} asked to delete their account`);
  }
}

/** Closes the account first, so that its user cannot add data while the rest is erased. */
export async function deleteAccount(dependencies, caller, { userId }) {
  if (userId === caller.userId) {
    throw createRefusal('own-staff-access', `Caller ${userId} cannot delete their own account`);
  }
  const account = await runTransaction(dependencies.firestore, async (transaction) => {
    const reference = getUserReference(dependencies.firestore, userId);
    const countOpen = (collectionName, statuses) =>
      transaction.countRecords(reference.collection(collectionName).where('status', 'in', statuses));
    const [storedAccount, requestCount, flightCount] = await Promise.all([
      transaction.requireRecord(reference),
      countOpen('flightRequests', OPEN_REQUEST_STATUSES),
      countOpen('flights', ['confirmed']),
    ]);
    if (requestCount + flightCount > 0) {
      throw createRefusal(
        'account-has-open-trips',
        `User ${userId} has ${requestCount} open requests and ${flightCount} confirmed flights`,
      );
    }
    transaction.updateRecord(reference, { status: 'deleted', roles: [] });
    return storedAccount;
  });
  await erasePersonalData(dependencies, account);
}
