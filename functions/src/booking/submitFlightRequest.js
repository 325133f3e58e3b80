import { createHash } from 'node:crypto';

import { createSubmissionSchema } from '@aurelane/domain/flightRequest';

import { buildRequestLeg } from './storedLegs.js';
import { createRefusal, parseInput } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

function hashInput(input) {
  return createHash('sha256').update(JSON.stringify(input)).digest('base64url');
}

/** Builds a submitted request for `client`, `{ userId, name }`, from input that `flightRequestSchema` parsed. */
export function buildRequest(client, input, currentTime) {
  const { requestId, legs: legInputs, ...details } = input;
  const legs = legInputs.map(buildRequestLeg);
  return {
    ...details,
    id: requestId,
    userId: client.userId,
    clientName: client.name,
    legs,
    departAt: legs[0].departAt,
    status: 'submitted',
    quotesExpireAt: null,
    acceptedQuoteId: null,
    declineReason: null,
    inputHash: hashInput(input),
    staffActionRequestedAt: currentTime,
    createdAt: currentTime,
  };
}

export async function submitFlightRequest({ firestore, getCurrentTime }, caller, input) {
  await runTransaction(firestore, async (transaction) => {
    const reference = transaction.getReference(caller.userId, 'flightRequests', input.requestId);
    const existingRequest = await transaction.fetchRecord(reference);
    if (existingRequest?.inputHash === hashInput(input)) {
      return;
    }
    // A queued request can be edited after its response was lost. Reporting success would drop that edit.
    if (existingRequest) {
      throw createRefusal('request-already-submitted', `Request ${input.requestId} exists with different input`);
    }

    // The notice period is checked here, so that repeating an accepted submission succeeds at any later time.
    parseInput(createSubmissionSchema(getCurrentTime()), input);
    transaction.setRecord(reference, buildRequest(caller, input, getCurrentTime()));
  });
  return { requestId: input.requestId };
}
