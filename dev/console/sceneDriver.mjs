import { createConsoleDriver } from './consoleDriver.mjs';

/** Extends the console's driver with the actions that take screenshots. */
export function createSceneDriver(phone, url) {
  const driver = createConsoleDriver(phone.page, url);
  const { page, dialog } = driver;

  async function captureState(name) {
    await page.waitForFunction(() => !document.querySelector('[aria-label="Loading"]'));
    await phone.captureScreen(`console-${name}`);
  }

  return {
    ...driver,
    captureState,

    async captureRoute(route, name) {
      await driver.openRoute(route);
      await captureState(name);
    },

    /** Opens the first row of the list at `route` that contains `rowText`. */
    async captureRecord(route, rowText, name) {
      await driver.openRoute(route);
      await driver.getRow(rowText).getByRole('link').first().click();
      await page.getByLabel('Back to the list').waitFor();
      await captureState(name);
    },

    /** Opens a dialog, captures it after `editForm`, and closes it without saving. */
    async captureDialog(buttonName, name, editForm) {
      await page.getByRole('button', { name: buttonName, exact: true }).first().click();
      await dialog.waitFor();
      await editForm?.();
      await captureState(name);
      await driver.pressButton('Close', dialog);
      if (editForm) {
        await driver.pressButton('Discard');
      }
      await dialog.waitFor({ state: 'detached' });
    },
  };
}
