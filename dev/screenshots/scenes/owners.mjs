import { TEST_ACCOUNTS } from '../../server/environment.js';

export async function captureOwnerScreens(phone) {
  await phone.signIn(TEST_ACCOUNTS.accounts.allRoles);
  await phone.openTab('Aircraft');
  await phone.waitForText('Blocked');
  await phone.captureScreen('aircraft');
  await phone.pressButton('Next month');
  await phone.pressButton(/, Available$/);
  await phone.captureScreen('aircraft-day');
  await phone.pressButton('Close');

  await phone.pressButton(/^Preference Sheet/);
  await phone.waitForText('Cabin temperature');
  await phone.captureScreen('preferences');
  await phone.pressButton(/^Version 1/);
  await phone.captureScreen('preferences-version');
  await phone.pressButton('Close');
  await phone.pressButton('Back');

  await phone.pressButton(/^Statements/);
  await phone.waitForText('14 lines');
  await phone.captureScreen('statements');
  await phone.page
    .getByRole('button', { name: /14 lines/ })
    .first()
    .click();
  await phone.waitForText(/ than /);
  await phone.captureScreen('statement');
  await phone.pressButton('Search');
  await phone.fillField('Search lines', 'uplift');
  await phone.captureScreen('statement-search');
  await phone.pressButton(/^Teterboro uplift/);
  await phone.captureScreen('statement-line');
}
