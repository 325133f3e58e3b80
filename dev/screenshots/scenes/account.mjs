import { TEST_ACCOUNTS } from '../../server/environment.js';

const { accounts } = TEST_ACCOUNTS;

export async function captureAccount(phone) {
  await phone.submitCredentials(accounts.allRoles);
  await phone.waitForText('Keep your trips private');
  await phone.captureScreen('lock-setup');
  await phone.pressButton('Turn on the lock');

  await phone.pressButton('Account');
  await phone.captureScreen('account');
  await phone.pressButton(/^Notifications/);
  await phone.captureScreen('account-notifications');
  await phone.pressButton('Back');
  await phone.pressButton('Profile Settings');
  await phone.captureScreen('account-settings');
  await phone.pressButton('Delete my account');
  await phone.captureScreen('account-deletion');

  await phone.page.evaluate(() => {
    const { appState, biometrics } = window.previewServices;
    biometrics.outcomes.push('failed');
    ['background', 'active'].forEach(appState.setStatus);
  });
  await phone.waitForText('Not recognised');
  await phone.captureScreen('lock');
}

export async function capturePassengers(phone) {
  await phone.signIn(accounts.allRoles);
  await phone.pressButton('Passengers');
  await phone.pressButton('Add passenger');
  await phone.fillField('Weight', '12');
  await phone.pressButton('Save passenger');
  await phone.captureScreen('passenger-errors');
  await phone.pressButton('Back');
  await phone.pressButton('Discard');

  await phone.pressButton(/James Whitmore/);
  await phone.waitForText('1 page');
  await phone.captureScreen('passenger-editor');
  await phone.setConnected(false);
  await phone.fillField('Weight', '83');
  await phone.pressButton('Save passenger');
  await phone.captureScreen('passengers-offline');
  await phone.pressButton(/^Offline/);
  await phone.captureScreen('unsent-changes');

  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await phone.pressButton('Documents');
  await phone.captureScreen('offline-not-saved');
}

export async function captureLoadingAndError(phone) {
  await phone.signIn(accounts.client);
  await phone.page.evaluate(() => {
    window.previewServices.database.subscribeToQuery = (_query, { onError }) => {
      window.failListener = () => onError({ code: 'unavailable' });
      return () => {};
    };
  });
  await phone.openTab('Trips');
  await phone.captureScreen('state-loading');
  await phone.page.evaluate(() => window.failListener());
  await phone.captureScreen('state-error');
}
