import {
  aircraftSchema,
  blockReferenceSchema,
  dateBlockSchema,
  maintenanceReferenceSchema,
  maintenanceWindowSchema,
} from '@aurelane/domain/aircraft';
import { preferenceSheetSchema } from '@aurelane/domain/preferenceSheet';
import { OWNER_ROLES, STAFF_ROLES } from '@aurelane/domain/roles';
import { newStatementSchema } from '@aurelane/domain/statement';

import { blockAircraftDates, releaseAircraftDates } from './dateBlocks.js';
import { deleteMaintenanceWindow, saveMaintenanceWindow } from './maintenanceWindows.js';
import { postStatement } from './postStatement.js';
import { saveAircraft } from './saveAircraft.js';
import { savePreferenceSheet } from './savePreferenceSheet.js';

export const AIRCRAFT_OPERATIONS = {
  blockAircraftDates: { roles: OWNER_ROLES, schema: dateBlockSchema, handler: blockAircraftDates },
  releaseAircraftDates: { roles: OWNER_ROLES, schema: blockReferenceSchema, handler: releaseAircraftDates },
  savePreferenceSheet: { roles: OWNER_ROLES, schema: preferenceSheetSchema, handler: savePreferenceSheet },
  saveAircraft: { roles: STAFF_ROLES, schema: aircraftSchema, handler: saveAircraft },
  saveMaintenanceWindow: { roles: STAFF_ROLES, schema: maintenanceWindowSchema, handler: saveMaintenanceWindow },
  deleteMaintenanceWindow: { roles: STAFF_ROLES, schema: maintenanceReferenceSchema, handler: deleteMaintenanceWindow },
  postStatement: { roles: STAFF_ROLES, schema: newStatementSchema, handler: postStatement },
};
