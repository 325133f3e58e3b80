import {
  newPassengerSchema,
  passengerReferenceSchema,
  passengerRevealSchema,
  passengerUpdateSchema,
} from '@aurelane/domain/passenger';
import { CUSTOMER_ROLES, STAFF_ROLES } from '@aurelane/domain/roles';

import { deletePassenger } from './deletePassenger.js';
import { revealPassengerId } from './passengerSecrets.js';
import { createPassenger, updatePassenger } from './savePassenger.js';

export const PASSENGER_OPERATIONS = {
  createPassenger: { roles: CUSTOMER_ROLES, schema: newPassengerSchema, handler: createPassenger },
  updatePassenger: { roles: CUSTOMER_ROLES, schema: passengerUpdateSchema, handler: updatePassenger },
  deletePassenger: { roles: CUSTOMER_ROLES, schema: passengerReferenceSchema, handler: deletePassenger },
  revealPassengerId: { roles: STAFF_ROLES, schema: passengerRevealSchema, handler: revealPassengerId },
};
