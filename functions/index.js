import { createMailer } from './src/adapters/mailer.js';
import { createDependencies } from './src/createDependencies.js';
import { createFunctions } from './src/createFunctions.js';
import { readSettings, SECRET_PARAMETERS } from './src/settings.js';

function createProductionDependencies() {
  const settings = readSettings();
  return createDependencies({ settings, mailer: createMailer(settings) });
}

export const {
  acceptQuote,
  cancelFlight,
  cancelFlightRequest,
  completeFlight,
  confirmFlight,
  createAccount,
  declineFlightRequest,
  declineQuote,
  issueLoginCode,
  issueQuote,
  requestQuoteRenewal,
  submitFlightRequest,
  updateAccount,
  verifyLoginCode,
  withdrawQuote,
} = createFunctions(createProductionDependencies, { secrets: SECRET_PARAMETERS });
