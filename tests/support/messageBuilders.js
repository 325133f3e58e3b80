import { randomUUID } from 'node:crypto';

import { callAsStaff } from './bookingBuilders';

export function sendStaffMessage({ userId }, body, overrides = {}) {
  return callAsStaff('sendStaffMessage', { userId, messageId: randomUUID(), body, ...overrides });
}
