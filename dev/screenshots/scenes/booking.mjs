import { TEST_ACCOUNTS } from '../../server/environment.js';

const { accounts } = TEST_ACCOUNTS;

export async function captureRequestForm(phone) {
  await phone.signIn(accounts.allRoles);
  await phone.captureScreen('home');
  await phone.pressButton('Schedule a flight');
  await phone.captureScreen('request-form-empty');
  await phone.pressButton('Request quotes');
  await phone.captureScreen('request-form-errors');

  await phone.pressControl('tab', 'Round trip');
  await phone.pressButton('Flying from');
  await phone.fillField('City, airport or code', 'new york');
  await phone.captureScreen('request-form-airport-search');
  await phone.fillField('City, airport or code', 'teb');
  await phone.pressButton(/Teterboro/);
  await phone.pressButton('Flying to');
  await phone.fillField('City, airport or code', 'aspen');
  await phone.pressButton(/KASE/);
  await phone.pressButton(/^Depart/);
  await phone.captureScreen('request-form-date');
  await phone.pressButton('Done');
  await phone.pressButton(/^Return/);
  await phone.pressButton('Done');
  await phone.fillField('Notes for operations', 'Three sets of skis, and our dog.');
  await phone.scrollToText('From ·');
  await phone.captureScreen('request-form');

  await phone.pressControl('tab', 'Multi-city');
  await phone.captureScreen('request-form-multi-city');
  await phone.pressButton('Back');
  await phone.captureScreen('request-form-discard');
}

export async function captureRequests(phone) {
  await phone.signIn(accounts.client);
  await phone.openTab('Trips');
  await phone.captureScreen('trips-flights');
  await phone.pressButton(/Cancelled/);
  await phone.captureScreen('flight-cancelled');
  await phone.pressButton('Back');
  await phone.pressControl('tab', 'Requests');
  await phone.captureScreen('trips-requests');

  const chipsByStage = {
    submitted: /Awaiting quotes/,
    accepted: /Awaiting confirmation/,
    expired: /Quotes expired/,
    declined: /Unavailable/,
  };
  for (const [stage, chipPattern] of Object.entries(chipsByStage)) {
    await phone.pressButton(chipPattern);
    await phone.captureScreen(`request-${stage}`);
    await phone.pressButton('Back');
  }

  await phone.pressButton(/Quotes ready/);
  await phone.captureScreen('request-quoted');
  await phone.pressButton('Accept Challenger 350');
  await phone.captureScreen('request-accept-sheet');
  await phone.pressButton('Not now');
  await phone.pressButton('More options');
  await phone.captureScreen('request-menu');
}

export async function captureEmptyStates(phone) {
  await phone.signIn(accounts.empty);
  await phone.captureScreen('empty-home');
  for (const label of ['Passengers', 'Documents']) {
    await phone.pressButton(label);
    await phone.captureScreen(`empty-${label.toLowerCase()}`);
    await phone.pressButton('Back');
  }
  await phone.captureTabs('empty');
}
