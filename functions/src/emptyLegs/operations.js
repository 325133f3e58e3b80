import { emptyLegReferenceSchema, newEmptyLegSchema } from '@aurelane/domain/emptyLeg';
import { STAFF_ROLES } from '@aurelane/domain/roles';

import { withdrawEmptyLeg } from './emptyLegAvailability.js';
import { publishEmptyLeg } from './publishEmptyLeg.js';

export const EMPTY_LEG_OPERATIONS = {
  publishEmptyLeg: { roles: STAFF_ROLES, schema: newEmptyLegSchema, handler: publishEmptyLeg },
  withdrawEmptyLeg: { roles: STAFF_ROLES, schema: emptyLegReferenceSchema, handler: withdrawEmptyLeg },
};
