import { buildRequestLeg } from './storedLegs.js';
import { requireAircraft } from '../aircraft/aircraftRecords.js';
import { createRefusal } from '../core/errors.js';
import { calculateSha256 } from '../core/hash.js';
import { assertRequestFitsEmptyLeg } from '../emptyLegs/emptyLegAvailability.js';
import { assertPassengersExist } from '../passengers/assertPassengersExist.js';

function hashInput(input) {
  return calculateSha256(JSON.stringify(input));
}

/** A request can be edited after its response was lost, and reporting success for other input would drop the edit. */
export function assertRepeatedInput(existingRequest, input) {
  if (existingRequest.inputHash !== hashInput(input)) {
    throw createRefusal('request-already-submitted', `Request ${input.requestId} exists with different input`);
  }
}

function assertRole(client, role, fieldName) {
  if (!client.roles.includes(role)) {
    throw createRefusal('role-required', `${fieldName} requires the ${role} role`);
  }
}

/** Builds a submitted request for `client`, `{ userId, name, roles }`, after checking the records that `input` names. */
export async function buildRequest(transaction, client, input, currentTime) {
  const { requestId, legs: legInputs, ...details } = input;
  await assertPassengersExist(transaction, client.userId, input.passengerIds);
  if (input.emptyLegId !== null) {
    assertRole(client, 'member', 'emptyLegId');
    await assertRequestFitsEmptyLeg(transaction, input, currentTime);
  }
  if (input.aircraftId !== null) {
    assertRole(client, 'owner', 'aircraftId');
    await requireAircraft(transaction, client.userId, input.aircraftId);
  }

  const legs = legInputs.map(buildRequestLeg);
  return {
    ...details,
    id: requestId,
    userId: client.userId,
    clientName: client.name,
    legs,
    departAt: legs[0].departAt,
    status: 'submitted',
    offeredQuoteIds: [],
    quotesExpireAt: null,
    acceptedQuoteId: null,
    declineReason: null,
    inputHash: hashInput(input),
    staffActionRequestedAt: currentTime,
    needsStaffAction: true,
    createdAt: currentTime,
  };
}
