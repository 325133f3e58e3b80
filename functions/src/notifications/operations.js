import { pushRegistrationSchema } from '@aurelane/domain/notification';
import { CUSTOMER_ROLES } from '@aurelane/domain/roles';

import { registerPushToken } from './pushTokens.js';

export const NOTIFICATION_OPERATIONS = {
  registerPushToken: { roles: CUSTOMER_ROLES, schema: pushRegistrationSchema, handler: registerPushToken },
};
