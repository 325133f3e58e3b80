import path from 'node:path';

import { serveConsoleBuild } from '../../console/consoleServer.mjs';
import { createSceneDriver } from '../../console/sceneDriver.mjs';
import { seedConsoleStates } from '../../console/seedConsoleStates.mjs';
import { ROOT_DIRECTORY, TEST_ACCOUNTS } from '../../server/environment.js';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };
const PDF_VIEWER_START_MS = 4000;
const CSV_DIRECTORY = path.join(ROOT_DIRECTORY, 'tests/fixtures/statementCsv');

async function captureSignIn(driver) {
  await driver.captureRoute('/', 'sign-in');
  await driver.signIn(TEST_ACCOUNTS.accounts.client);
  await driver.waitForText('for Aurelane staff');
  await driver.captureState('sign-in-client');
  await driver.pressButton('Forgot password?');
  await driver.fillFields({ Email: TEST_ACCOUNTS.accounts.staff.email });
  await driver.pressButton('Send reset link');
  await driver.waitForText('Check your email');
  await driver.captureState('sign-in-reset');
  await driver.pressButton('Back to sign in');
  await driver.signIn(TEST_ACCOUNTS.accounts.staff);
  await driver.waitForText('Needs action');
}

async function captureRequests(driver) {
  await driver.captureRoute('/requests?view=waiting', 'requests-waiting');
  await driver.captureRoute('/requests?view=all', 'requests-all');
  await driver.captureRoute('/requests', 'requests');
  await driver.captureDialog('Phone booking', 'request-phone-booking', async () => {
    await driver.chooseOption('Client', 'Eleanor');
    await driver.chooseOption('From', 'TEB');
    await driver.fillFields({ To: 'london' });
  });
  await driver.captureRecord('/requests', 'Own aircraft', 'request-own-aircraft');
  await driver.captureRecord('/requests', 'Empty leg', 'request-empty-leg');
  await driver.captureRecord('/requests', 'BED → PBI', 'request-renewal');
  await driver.captureDialog('Decline', 'request-decline');
  await driver.captureRecord('/requests?view=waiting', 'Priya', 'request-quoted');
  await driver.captureDialog('Withdraw', 'request-withdraw-quote');
  await driver.captureDialog('Issue quote', 'request-quote-refused', async () => {
    await driver.fillFields({ 'Aircraft type': 'Challenger 350', Seats: '2', Price: '49450' });
    await driver.pressButton('Send quote');
    await driver.waitForText('too small for');
  });
  await driver.captureRecord('/requests', 'Ready to confirm', 'request-accepted');
  await driver.captureDialog('Confirm flight', 'request-confirm', () => driver.pressButton('Add crew member'));
}

async function captureFlights(driver) {
  await driver.captureRoute('/flights', 'flights');
  await driver.captureRecord('/flights?view=cancelled', 'Daniel', 'flight-cancelled');
  await driver.captureRecord('/flights?view=completed', 'Daniel', 'flight-completed');
  await driver.captureRecord('/flights', 'Changed by the client', 'flight-owner');
  await driver.captureRecord('/flights', /ASE.*Eleanor/, 'flight');
  await driver.pressButton('Open Passport, Eleanor Whitmore');
  await driver.dialog.waitFor();
  await driver.page.waitForTimeout(PDF_VIEWER_START_MS);
  await driver.captureState('flight-scan');
  await driver.pressButton('Close');
  await driver.captureDialog('Update', 'flight-update');
  await driver.captureDialog('Complete', 'flight-complete');
  await driver.captureDialog('Cancel flight', 'flight-cancel');
}

async function captureInbox(driver) {
  await driver.captureRoute('/inbox', 'inbox');
  await driver.captureRoute('/inbox/eleanor', 'inbox-conversation');
  await driver.captureRoute('/inbox/henrik', 'inbox-reference');
}

async function captureAccounts(driver) {
  await driver.captureRoute('/accounts', 'accounts');
  await driver.captureDialog('New account', 'accounts-new-errors', async () => {
    await driver.fillFields({ 'Full name': 'Amara Sethi', Email: 'amara' });
    await driver.pressButton('Create account');
  });
  await driver.captureRoute('/accounts?view=transfers', 'accounts-transfers');
  await driver.captureDialog('Received', 'accounts-transfer-received');
  await driver.captureRoute('/accounts?view=deletions', 'accounts-deletions');
  await driver.captureRoute('/accounts?view=plans', 'accounts-plans');
  await driver.captureDialog('Edit', 'accounts-plan-edit');
  await driver.captureRoute('/accounts?view=audit', 'accounts-audit');
  await driver.captureRoute('/accounts/eleanor?view=usage', 'account-usage');
  await driver.captureDialog('Adjust hours', 'account-adjust');
  await driver.captureDialog('Edit', 'account-edit');
  await driver.captureDialog('Disable', 'account-disable');
  await driver.captureRoute('/accounts/eleanor?view=documents', 'account-documents');
  await driver.captureDialog('Upload document', 'account-upload');
  await driver.captureRoute('/accounts/nora', 'account-empty');
  await driver.captureRoute('/accounts/henrik', 'account-deletion-requested');
  await driver.captureDialog('Delete account', 'account-delete');
}

async function captureFleet(driver) {
  await driver.captureRoute('/empty-legs', 'empty-legs');
  await driver.captureDialog('Publish empty leg', 'empty-leg-publish');
  await driver.captureDialog('Withdraw', 'empty-leg-withdraw');
  await driver.captureRoute('/aircraft', 'aircraft-list');
  await driver.captureDialog('Add aircraft', 'aircraft-add');
  await driver.captureRecord('/aircraft', 'N482AL', 'aircraft');
  await driver.captureDialog('Edit', 'aircraft-maintenance');
  await driver.captureDialog('Post statement', 'statement-preview', async () => {
    await driver.captureState('statement-empty');
    await driver.chooseFile(path.join(CSV_DIRECTORY, 'invalid-amount.csv'));
    await driver.captureState('statement-errors');
    await driver.chooseFile(path.join(CSV_DIRECTORY, 'clean.csv'));
  });
}

async function captureFailures(driver, phone) {
  await driver.captureRoute('/accounts/unknown', 'state-not-found');
  const heldRoutes = [];
  await driver.page.route('**/*', (route) => heldRoutes.push(route));
  await driver.openRoute('/flights');
  await phone.captureScreen('console-state-loading');
  await driver.page.route('**/*', (route) => route.abort());
  await Promise.all(heldRoutes.map((route) => route.abort()));
  await driver.waitForText('This didn’t load');
  await driver.captureState('state-error');
}

async function captureBuild(phone, root, captureSteps) {
  const { url, stopServer } = await serveConsoleBuild(root);
  try {
    await phone.page.setViewportSize(DESKTOP_VIEWPORT);
    for (const captureStep of captureSteps) {
      await captureStep(createSceneDriver(phone, url), phone);
    }
  } finally {
    await stopServer();
  }
}

export async function captureConsole(phone) {
  await seedConsoleStates();
  await captureBuild(phone, path.join(ROOT_DIRECTORY, 'console'), [
    (driver) => driver.captureRoute('/', 'state-not-set-up'),
  ]);
  await captureBuild(phone, path.join(ROOT_DIRECTORY, 'dev/console'), [
    captureSignIn,
    captureRequests,
    captureFlights,
    captureInbox,
    captureAccounts,
    captureFleet,
    captureFailures,
  ]);
}
