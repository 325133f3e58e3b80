import { recordAuditEvent } from './audit.js';
import { authorizeCaller } from './authorizeCaller.js';
import { parseInput } from './errors.js';

// The event is written first, so that no staff action can take effect without one.
async function runAuditedHandler(dependencies, operation, caller, input) {
  const eventReference = await recordAuditEvent(dependencies, caller, operation.name, input);
  try {
    return await operation.handler(dependencies, caller, input);
  } catch (error) {
    await eventReference.update({ failureReason: error.details?.reason ?? 'internal' });
    throw error;
  }
}

/** Checks the caller, parses the input and runs the handler of one callable request. */
export async function runOperation(dependencies, operation, { auth, data }) {
  if (operation.isPublic) {
    return operation.handler(dependencies, null, parseInput(operation.schema, data));
  }
  const caller = await authorizeCaller(dependencies, auth, operation.roles);
  const input = parseInput(operation.schema, data);
  return operation.roles.includes('staff')
    ? runAuditedHandler(dependencies, operation, caller, input)
    : operation.handler(dependencies, caller, input);
}
