import { ACCOUNT_OPERATIONS } from './accounts/operations.js';
import { AIRCRAFT_OPERATIONS } from './aircraft/operations.js';
import { BOOKING_OPERATIONS } from './booking/operations.js';
import { CARD_OPERATIONS } from './cards/operations.js';
import { DOCUMENT_OPERATIONS } from './documents/operations.js';
import { EMPTY_LEG_OPERATIONS } from './emptyLegs/operations.js';
import { FLIGHT_OPERATIONS } from './flights/operations.js';
import { MESSAGE_OPERATIONS } from './messages/operations.js';
import { NOTIFICATION_OPERATIONS } from './notifications/operations.js';
import { PASSENGER_OPERATIONS } from './passengers/operations.js';
import { SIGN_IN_OPERATIONS } from './signIn/operations.js';

/**
 * Every callable by name: `{ roles | isPublic, schema, handler }`. Each function loads all of these at a cold start,
 * so handlers import the PDF modules on demand.
 */
export const OPERATIONS = {
  ...ACCOUNT_OPERATIONS,
  ...AIRCRAFT_OPERATIONS,
  ...BOOKING_OPERATIONS,
  ...CARD_OPERATIONS,
  ...DOCUMENT_OPERATIONS,
  ...EMPTY_LEG_OPERATIONS,
  ...FLIGHT_OPERATIONS,
  ...MESSAGE_OPERATIONS,
  ...NOTIFICATION_OPERATIONS,
  ...PASSENGER_OPERATIONS,
  ...SIGN_IN_OPERATIONS,
};
