/**
 * Creates an error with a `reason` code that `getErrorMessage` knows. An error without one is transient: the request
 * may or may not have reached the server, and is safe to repeat.
 */
export function createReasonError(reason, message, details = {}) {
  return Object.assign(new Error(message), { reason, details });
}
