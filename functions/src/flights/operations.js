import { flightCancellationSchema, flightCompletionSchema, flightConfirmationSchema } from '@aurelane/domain/flight';
import { STAFF_ROLES } from '@aurelane/domain/roles';

import { cancelFlight } from './cancelFlight.js';
import { completeFlight } from './completeFlight.js';
import { confirmFlight } from './confirmFlight.js';

export const FLIGHT_OPERATIONS = {
  confirmFlight: { roles: STAFF_ROLES, schema: flightConfirmationSchema, handler: confirmFlight },
  completeFlight: { roles: STAFF_ROLES, schema: flightCompletionSchema, handler: completeFlight },
  cancelFlight: { roles: STAFF_ROLES, schema: flightCancellationSchema, handler: cancelFlight },
};
