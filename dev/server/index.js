import { getDevDependencies } from './devDependencies.js';
import { createFunctions } from '../../functions/src/createFunctions.js';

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
} = createFunctions(getDevDependencies);
