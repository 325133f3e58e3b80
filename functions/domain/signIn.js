import { z } from 'zod';

import { MINUTE_MS } from './duration.js';
import { emailSchema } from './fieldSchemas.js';

export const LOGIN_CODE_LENGTH = 6;
export const LOGIN_CODE_LIFETIME_MINUTES = 10;
export const LOGIN_CODE_RESEND_INTERVAL_MS = MINUTE_MS;

export const emailOnlySchema = z.object({ email: emailSchema });

export const passwordSignInSchema = emailOnlySchema.extend({ password: z.string().min(1, 'Enter your password.') });

export const loginCodeSchema = emailOnlySchema.extend({
  code: z.string().regex(new RegExp(`^\\d{${LOGIN_CODE_LENGTH}}$`), 'Enter the six-digit code.'),
});
