import { randomUUID } from 'node:crypto';

import { DAY_MS } from '@aurelane/domain/duration';

import { TEST_ACCOUNTS } from '../../server/environment.js';
import { invokeAt } from '../../server/seed/invokeAt.js';
import { seedAccount } from '../../server/seed/seedAccount.js';
import { seedCard } from '../../server/seed/seedMembership.js';

const { accounts } = TEST_ACCOUNTS;

export async function captureCardAndEmptyLegs(phone) {
  await phone.signIn(accounts.allRoles);
  await phone.openTab('Jet Card');
  await phone.waitForText('25 h left');
  await phone.captureScreen('card');
  await phone.pressButton(/PBI → TEB/);
  await phone.captureScreen('card-usage-entry');
  await phone.pressButton('View flight');
  await phone.waitForText('used from your card');
  await phone.captureScreen('flight-completed');
  await phone.pressButton('Back');

  await phone.openTab('Trips');
  await phone.pressControl('tab', 'Empty legs');
  await phone.waitForText('$8,900');
  await phone.captureScreen('trips-empty-legs');
  await phone.pressButton(/\$8,900/);
  await phone.captureScreen('trips-empty-leg-request');
}

export async function captureRenewal(phone) {
  await phone.signIn(accounts.member);
  await phone.pressButton(/^Quote for/);
  await phone.waitForText('Covered by your card');
  await phone.captureScreen('request-card-quotes');
  await invokeAt(Date.now(), 'adjustCardHours', accounts.staff, {
    userId: accounts.member.userId,
    entryId: randomUUID(),
    hours: -21.7,
    reason: 'Correction',
  });
  await phone.pressButton('Accept Challenger 350');
  await phone.captureScreen('purchase-0-prompt');

  await phone.pressButton('Renew');
  await phone.pressControl('radio', /Super-midsize 25/);
  await phone.captureScreen('purchase-1-plan');
  await phone.pressButton('Review agreement');
  await phone.waitForText('Your new card');
  await phone.captureScreen('purchase-2-contract');
  await phone.pressButton('Continue to sign');
  await phone.drawLoops(4);
  await phone.captureScreen('purchase-3-signature');
  await phone.pressButton('Sign agreement');

  await phone.pressControl('radio', /0002/);
  await phone.pressButton(/^Pay \$/);
  await phone.pressButton('Dismiss');
  await phone.captureScreen('purchase-4-declined');
  await phone.pressControl('radio', 'Bank transfer');
  await phone.pressButton('Pay by bank transfer');
  await phone.waitForText('Include the reference');
  await phone.captureScreen('purchase-5-transfer');

  const [{ id: paymentId }] = await phone.page.evaluate(
    (path) =>
      window.previewServices.database.fetchRecords({ path, filters: [['status', '==', 'pending']], pageSize: 1 }),
    `users/${accounts.member.userId}/payments`,
  );
  await invokeAt(Date.now(), 'recordPayment', accounts.staff, {
    userId: accounts.member.userId,
    paymentId,
    status: 'paid',
  });
  await phone.pressButton('Dismiss');
  await phone.captureScreen('purchase-6-receipt');
}

export async function captureExpiredCard(phone) {
  const member = await seedAccount({ ...accounts.member, userId: 'expiredCard', email: 'expired@example.com' });
  await seedCard(member, { planId: 'light-25', instant: Date.now() - 800 * DAY_MS });
  await phone.signIn(member);
  await phone.openTab('Jet Card');
  await phone.waitForText('purchased');
  await phone.captureScreen('card-expired');
}
