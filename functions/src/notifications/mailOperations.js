import { deliverSafely } from './deliverSafely.js';

/** Tells the operations address that the console has something new. It never rejects. */
export function mailOperations({ logger, mailer, settings }, subject) {
  const mail = {
    to: settings.operationsEmail,
    subject,
    text: `${subject}.\n\nOpen the operations console for the details.`,
  };
  return deliverSafely(logger, 'operations mail', () => mailer.sendMail(mail));
}
