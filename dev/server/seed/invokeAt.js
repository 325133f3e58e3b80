import { invokeOperation } from '../invokeOperation.js';

/** Seeded history sends no mail. */
export const SILENT_ADAPTERS = { mailer: { sendMail: async () => {} } };

/** Runs a real operation with the server's clock set to `instant`, so that seeded history obeys every rule. */
export function invokeAt(instant, name, account, input) {
  return invokeOperation(name, account, input, { ...SILENT_ADAPTERS, getCurrentTime: () => instant });
}
