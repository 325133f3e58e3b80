import { z } from 'zod';

/**
 * `category` is the toggle in `notifPrefs` that controls a type; a type without one always notifies. `title` and
 * `pushText` can appear on a locked phone, so they hold no personal data.
 */
export const NOTIFICATION_TYPES = {
  quote: { category: 'flight', isMailed: true, title: 'New quote', pushText: 'A quote is ready for you to review.' },
  requestDeclined: {
    category: 'flight',
    isMailed: true,
    title: 'About your request',
    pushText: 'There is an update to your request.',
  },
  flightConfirmed: {
    category: 'flight',
    isMailed: true,
    title: 'Flight confirmed',
    pushText: 'Your trip sheet is ready.',
  },
  flightChanged: {
    category: 'flight',
    isMailed: true,
    title: 'Flight updated',
    pushText: 'Please look at what has changed.',
  },
  flightCancelled: {
    category: 'flight',
    isMailed: true,
    title: 'Flight cancelled',
    pushText: 'Open Aurelane for the details.',
  },
  statement: { category: 'statement', isMailed: true, title: 'New statement', pushText: 'Your statement is ready.' },
  paymentReceived: { category: 'statement', title: 'Payment received', pushText: 'Your jet card is active.' },
  paymentFailed: { category: 'statement', title: 'Payment not completed', pushText: 'Open Aurelane to try again.' },
  emptyLeg: { category: 'offer', title: 'New empty leg', pushText: 'An empty leg is open to members.' },
  message: { title: 'New message', pushText: 'Operations sent you a message.' },
};

export const pushRegistrationSchema = z.object({
  token: z.string().min(1).max(4096),
  platform: z.enum(['ios', 'android']),
});
