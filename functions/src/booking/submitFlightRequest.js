import { createSubmissionSchema } from '@aurelane/domain/flightRequest';
import { formatTripLabel } from '@aurelane/domain/legFormat';

import { assertRepeatedInput, buildRequest } from './buildRequest.js';
import { parseInput } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';
import { mailOperations } from '../notifications/mailOperations.js';

export async function submitFlightRequest(dependencies, caller, input) {
  const { firestore, getCurrentTime } = dependencies;
  const newRequest = await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(caller.userId, 'flightRequests', input.requestId);
    const existingRequest = await transaction.fetchRecord(reference);
    if (existingRequest) {
      assertRepeatedInput(existingRequest, input);
      return null;
    }

    // The notice period is checked here, so that repeating an accepted submission succeeds at any later time.
    parseInput(createSubmissionSchema(getCurrentTime()), input);
    const request = await buildRequest(transaction, caller, input, getCurrentTime());
    transaction.setRecord(reference, request);
    return request;
  });
  if (newRequest) {
    await mailOperations(dependencies, `New request from ${caller.name}: ${formatTripLabel(newRequest.legs)}`);
  }
  return { requestId: input.requestId };
}
