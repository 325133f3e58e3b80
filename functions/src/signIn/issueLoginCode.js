import { randomInt } from 'node:crypto';

import { applyIssuedCode, getIssueRefusalReason } from '@aurelane/domain/loginCodePolicy';
import { LOGIN_CODE_LENGTH, LOGIN_CODE_LIFETIME_MINUTES } from '@aurelane/domain/signIn';

import { fetchEligibleUser, fetchLoginCodeState, getLoginCodeReference, hashLoginCode } from './loginCodeRecords.js';
import { createRefusal } from '../core/errors.js';
import { runTransaction } from '../core/transaction.js';

function buildLoginCodeMail(email, code) {
  return {
    to: email,
    subject: 'Your Aurelane sign-in code',
    text: [
      `Your Aurelane sign-in code is ${code}.`,
      `It works once, for ${LOGIN_CODE_LIFETIME_MINUTES} minutes. We will never ask you to read it to us.`,
      'If you did not ask for it, you can ignore this email.',
    ].join('\n\n'),
  };
}

export async function issueLoginCode(dependencies, _caller, { email }) {
  const { firestore, getCurrentTime, mailer, settings } = dependencies;
  const user = await fetchEligibleUser(dependencies, email);
  const reference = getLoginCodeReference(dependencies, email);
  const code = String(randomInt(10 ** LOGIN_CODE_LENGTH)).padStart(LOGIN_CODE_LENGTH, '0');

  await runTransaction(firestore, async (transaction) => {
    const state = await fetchLoginCodeState(transaction, reference, user);
    const refusalReason = getIssueRefusalReason(state, getCurrentTime());
    if (refusalReason) {
      throw createRefusal(refusalReason, `A login code cannot be issued: ${refusalReason}`);
    }
    transaction.setRecord(reference, applyIssuedCode(state, hashLoginCode(settings, email, code), getCurrentTime()));
  });

  if (user) {
    await mailer.sendMail(buildLoginCodeMail(email, code));
  } else {
    // An unknown address also opens an SMTP connection, so that a mail outage gives both kinds the same answer.
    await mailer.verifyConnection();
  }
}
