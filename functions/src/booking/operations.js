import {
  flightRequestSchema,
  requestDeclineSchema,
  requestPassengersSchema,
  requestReferenceSchema,
} from '@aurelane/domain/flightRequest';
import {
  newQuoteSchema,
  quoteReferenceSchema,
  quoteWithdrawalSchema,
  staffBookingSchema,
} from '@aurelane/domain/quote';
import { CUSTOMER_ROLES, STAFF_ROLES } from '@aurelane/domain/roles';

import { acceptQuote } from './acceptQuote.js';
import { cancelFlightRequest, declineFlightRequest } from './closeFlightRequest.js';
import { declineQuote, withdrawQuote } from './closeQuote.js';
import { createStaffBooking } from './createStaffBooking.js';
import { issueQuote } from './issueQuote.js';
import { requestQuoteRenewal } from './requestQuoteRenewal.js';
import { submitFlightRequest } from './submitFlightRequest.js';
import { updateRequestPassengers } from './updateRequestPassengers.js';

export const BOOKING_OPERATIONS = {
  submitFlightRequest: { roles: CUSTOMER_ROLES, schema: flightRequestSchema, handler: submitFlightRequest },
  cancelFlightRequest: { roles: CUSTOMER_ROLES, schema: requestReferenceSchema, handler: cancelFlightRequest },
  acceptQuote: { roles: CUSTOMER_ROLES, schema: quoteReferenceSchema, handler: acceptQuote },
  declineQuote: { roles: CUSTOMER_ROLES, schema: quoteReferenceSchema, handler: declineQuote },
  requestQuoteRenewal: { roles: CUSTOMER_ROLES, schema: quoteReferenceSchema, handler: requestQuoteRenewal },
  updateRequestPassengers: { roles: CUSTOMER_ROLES, schema: requestPassengersSchema, handler: updateRequestPassengers },
  issueQuote: { roles: STAFF_ROLES, schema: newQuoteSchema, handler: issueQuote },
  withdrawQuote: { roles: STAFF_ROLES, schema: quoteWithdrawalSchema, handler: withdrawQuote },
  declineFlightRequest: { roles: STAFF_ROLES, schema: requestDeclineSchema, handler: declineFlightRequest },
  createStaffBooking: { roles: STAFF_ROLES, schema: staffBookingSchema, handler: createStaffBooking },
};
