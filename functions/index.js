import { createBankTransferProvider } from './src/adapters/bankTransferProvider.js';
import { createMailer } from './src/adapters/mailer.js';
import { createPushSender } from './src/adapters/pushSender.js';
import { createDependencies } from './src/createDependencies.js';
import { createFunctions } from './src/createFunctions.js';
import { readSettings, SECRET_PARAMETERS } from './src/settings.js';

function createProductionDependencies() {
  const settings = readSettings();
  return createDependencies({
    settings,
    mailer: createMailer(settings),
    paymentProvider: createBankTransferProvider(settings),
    pushSender: createPushSender(settings),
  });
}

export const {
  abandonJetCard,
  acceptQuote,
  adjustCardHours,
  blockAircraftDates,
  cancelFlight,
  cancelFlightRequest,
  completeFlight,
  confirmFlight,
  countUnreadMessages,
  createAccount,
  createJetCard,
  createPassenger,
  createScanDocument,
  createStaffBooking,
  declineFlightRequest,
  declineQuote,
  deleteAccount,
  deleteMaintenanceWindow,
  deletePassenger,
  deleteScanDocument,
  handleEmptyLegCreated,
  handleMessageCreated,
  issueLoginCode,
  issueQuote,
  listPaymentMethods,
  markClientMessagesRead,
  payForCard,
  postStatement,
  publishEmptyLeg,
  recordPayment,
  registerPushToken,
  releaseAircraftDates,
  requestAccountDeletion,
  requestQuoteRenewal,
  revealPassengerId,
  saveAircraft,
  saveCardPlan,
  saveMaintenanceWindow,
  savePreferenceSheet,
  sendStaffMessage,
  signCardContract,
  submitFlightRequest,
  transferMedia,
  updateAccount,
  updateFlight,
  updateFlightPassengers,
  updatePassenger,
  updateRequestPassengers,
  uploadClientDocument,
  verifyLoginCode,
  withdrawEmptyLeg,
  withdrawQuote,
} = createFunctions(createProductionDependencies, { secrets: SECRET_PARAMETERS });
