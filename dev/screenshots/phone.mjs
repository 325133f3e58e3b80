import path from 'node:path';

import { TEST_ACCOUNTS } from '../server/environment.js';

const ANIMATION_DURATION_MS = 700;
const ACTION_TIMEOUT_MS = 60_000;

export const DEVICES = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  compact: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
};

/** Opens the preview in a new browser context, and returns the actions that scenes use. */
export async function openPhone(browser, { url, device, outputDirectory, initScript }) {
  const { insets, ...viewport } = device;
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  // React reports an error that the error boundary caught only to the console.
  page.on('console', (message) => /^\w*Error: /.test(message.text()) && console.error(`Page error: ${message.text()}`));
  page.on('pageerror', (error) => console.error(`Page error: ${error.stack}`));
  await (await context.newCDPSession(page)).send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (initScript) {
    await page.addInitScript(initScript);
  }
  await page.goto(url);

  // Screens and sheets lower in the stack stay in the document, so the last visible match is the one on top.
  const findTopmost = (locator) => locator.filter({ visible: true }).last();

  const phone = {
    page,
    outputDirectory,
    pressControl: (role, name) => findTopmost(page.getByRole(role, { name, exact: true })).click(),
    pressButton: (name) => phone.pressControl('button', name),
    openTab: (label) => findTopmost(page.getByLabel(new RegExp(`^${label} tab`))).click(),
    // Focus during a sheet's animation would make the browser scroll the sheet.
    async fillField(label, text) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await findTopmost(page.getByLabel(label, { exact: true })).fill(text);
    },
    waitForText: (text) => findTopmost(page.getByText(text)).waitFor(),
    scrollToText: (text) =>
      findTopmost(page.getByText(text)).evaluate((element) => element.scrollIntoView({ block: 'center' })),
    setConnected: (isConnected) =>
      page.evaluate((value) => window.previewServices.network.setConnected(value), isConnected),

    /** Drags a looping stroke across the middle of the screen. */
    async drawLoops(loopCount) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      const getPoint = (angle) => [
        110 + angle * 5 + 40 * Math.cos(angle),
        viewport.height * 0.42 - 32 * Math.sin(angle),
      ];
      await page.mouse.move(...getPoint(0));
      await page.mouse.down();
      for (let angle = 0; angle < loopCount * 2 * Math.PI; angle += 0.3) {
        await page.mouse.move(...getPoint(angle));
      }
      await page.mouse.up();
    },

    async captureTabs(namePrefix) {
      for (const label of ['Trips', 'Jet Card', 'Aircraft', 'Messages']) {
        await phone.openTab(label);
        await phone.captureScreen(`${namePrefix}-${label.toLowerCase().replace(' ', '-')}`);
      }
    },

    async submitCredentials({ email }) {
      await phone.fillField('Email', email);
      await phone.fillField('Password', TEST_ACCOUNTS.password);
      await phone.pressButton('Sign in');
    },

    async signIn(account) {
      await phone.submitCredentials(account);
      await phone.pressButton('Not now');
      await phone.waitForText('Schedule a flight');
      await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
    },

    async captureScreen(name) {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });
    },
  };
  return phone;
}
