import { ACCOUNT_OPERATIONS } from './accounts/operations.js';
import { BOOKING_OPERATIONS } from './booking/operations.js';
import { FLIGHT_OPERATIONS } from './flights/operations.js';
import { SIGN_IN_OPERATIONS } from './signIn/operations.js';

/** Every callable by name: `{ roles | isPublic, schema, handler }`. */
export const OPERATIONS = {
  ...ACCOUNT_OPERATIONS,
  ...BOOKING_OPERATIONS,
  ...FLIGHT_OPERATIONS,
  ...SIGN_IN_OPERATIONS,
};
