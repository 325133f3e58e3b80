import { HttpsError } from 'firebase-functions/https';

const STATUS_CODES_BY_REASON = {
  unauthenticated: 'unauthenticated',
  'account-inactive': 'permission-denied',
  'role-required': 'permission-denied',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
};

/** Creates the error for a refused call. Clients map `reason` to text; `message` is for developers. */
export function createRefusal(reason, message, details = {}) {
  return new HttpsError(STATUS_CODES_BY_REASON[reason] ?? 'failed-precondition', message, { ...details, reason });
}

/** Returns the parsed `input`, or throws a refusal for the first issue that `schema` reports. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue.path.join('.');
  throw createRefusal(issue.params?.reason ?? 'invalid-input', `Input field "${field}" is invalid: ${issue.message}`, {
    field,
  });
}
