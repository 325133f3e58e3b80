import nodemailer from 'nodemailer';

/** Mail is plain text, so no user's input is interpreted as markup. */
export function createMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(smtpUrl);
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to, subject, text });
    },
    async verifyConnection() {
      await transport.verify();
    },
  };
}
