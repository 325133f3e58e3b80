import { userReferenceSchema } from '@aurelane/domain/account';
import { emptyInputSchema } from '@aurelane/domain/fieldSchemas';
import { staffMessageSchema } from '@aurelane/domain/message';
import { CUSTOMER_ROLES, STAFF_ROLES } from '@aurelane/domain/roles';

import { sendStaffMessage } from './sendStaffMessage.js';
import { markClientMessagesRead } from './threads.js';
import { countUnreadMessages } from './unreadMessages.js';

export const MESSAGE_OPERATIONS = {
  countUnreadMessages: { roles: CUSTOMER_ROLES, schema: emptyInputSchema, handler: countUnreadMessages },
  sendStaffMessage: { roles: STAFF_ROLES, schema: staffMessageSchema, handler: sendStaffMessage },
  markClientMessagesRead: { roles: STAFF_ROLES, schema: userReferenceSchema, handler: markClientMessagesRead },
};
