import { defineSecret, defineString } from 'firebase-functions/params';

const secretParameters = {
  loginCodeSecret: defineSecret('LOGIN_CODE_SECRET'),
  smtpUrl: defineSecret('SMTP_URL'),
};

const plainParameters = {
  mailFrom: defineString('MAIL_FROM', { description: 'From header of every mail' }),
};

export const SECRET_PARAMETERS = Object.values(secretParameters);

/** Parameter values exist only while a function runs, not while the CLI loads the module to deploy it. */
export function readSettings() {
  const parameters = Object.entries({ ...secretParameters, ...plainParameters });
  return Object.fromEntries(parameters.map(([name, parameter]) => [name, parameter.value()]));
}
