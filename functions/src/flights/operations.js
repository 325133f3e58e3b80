import {
  flightCancellationSchema,
  flightCompletionSchema,
  flightConfirmationSchema,
  flightPassengersSchema,
  flightUpdateSchema,
} from '@aurelane/domain/flight';
import { CUSTOMER_ROLES, STAFF_ROLES } from '@aurelane/domain/roles';

import { cancelFlight } from './cancelFlight.js';
import { completeFlight } from './completeFlight.js';
import { confirmFlight } from './confirmFlight.js';
import { updateFlight } from './updateFlight.js';
import { updateFlightPassengers } from './updateFlightPassengers.js';

export const FLIGHT_OPERATIONS = {
  confirmFlight: { roles: STAFF_ROLES, schema: flightConfirmationSchema, handler: confirmFlight },
  completeFlight: { roles: STAFF_ROLES, schema: flightCompletionSchema, handler: completeFlight },
  cancelFlight: { roles: STAFF_ROLES, schema: flightCancellationSchema, handler: cancelFlight },
  updateFlight: { roles: STAFF_ROLES, schema: flightUpdateSchema, handler: updateFlight },
  updateFlightPassengers: { roles: CUSTOMER_ROLES, schema: flightPassengersSchema, handler: updateFlightPassengers },
};
