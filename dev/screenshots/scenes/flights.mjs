import { HOUR_MS } from '@aurelane/domain/duration';

import { TEST_ACCOUNTS } from '../../server/environment.js';
import { fetchUserRecord } from '../../server/sampleOffers.js';
import { invokeAt } from '../../server/seed/invokeAt.js';
import { buildLegInput, seedTrip } from '../../server/seed/seedTrip.js';

const { accounts } = TEST_ACCOUNTS;

export async function captureFlightDetail(phone) {
  await phone.signIn(accounts.allRoles);
  await phone.pressButton(/^Next flight ·/);
  await phone.captureScreen('flight');
  await phone.scrollToText('Ask about this');
  await phone.captureScreen('flight-lower');
  await phone.pressButton('Edit');
  await phone.captureScreen('flight-passengers');
  await phone.pressButton('Choose passengers');
  await phone.captureScreen('flight-passenger-picker');
}

export async function captureTravelDay(phone) {
  const { userId } = accounts.owner;
  const flightId = await seedTrip(accounts.owner, {
    stage: 'confirmed',
    legs: [buildLegInput('KTEB', 'EGGW', 2, '19:00')],
  });
  await phone.signIn(accounts.owner);
  await phone.pressButton(/^Next flight ·/);
  await invokeAt(Date.now(), 'updateFlight', accounts.staff, {
    userId,
    flightId,
    tailNumber: 'N651AL',
    legs: [buildLegInput('KTEB', 'EGGW', 2, '20:15')],
  });
  await phone.waitForText('Flight updated');
  await phone.captureScreen('flight-changed');
  await phone.pressButton('Dismiss');

  await phone.pressButton('Back');
  await phone.setConnected(false);
  await phone.page.clock.setSystemTime((await fetchUserRecord(userId, 'flights', flightId)).departAt - 3 * HOUR_MS);
  await phone.page.evaluate(() => window.previewServices.appState.setStatus('active'));
  await phone.captureScreen('home-travel-day-offline');
}
