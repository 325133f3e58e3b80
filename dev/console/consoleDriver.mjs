import { TEST_ACCOUNTS } from '../server/environment.js';

/** Returns the actions with which tests and screenshot scenes drive the console at `url` in a Playwright `page`. */
export function createConsoleDriver(page, url) {
  const dialog = page.getByRole('dialog');
  const getField = (label, scope = page) =>
    scope.getByLabel(label, { exact: true }).and(page.locator('input, textarea, select'));
  const getRow = (text) => page.getByRole('row').filter({ hasText: text });
  const pressButton = (name, scope = page) => scope.getByRole('button', { name, exact: true }).click();

  async function fillFields(valuesByLabel, scope) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      await getField(label, scope).fill(value);
    }
  }

  /** Resolves once the server has accepted the form. */
  async function submitDialog(buttonName) {
    await pressButton(buttonName, dialog);
    await dialog.waitFor({ state: 'detached' });
  }

  return {
    page,
    dialog,
    getField,
    pressButton,
    fillFields,
    getRow,
    submitDialog,
    openRoute: (route) => page.goto(`${url}#${route}`),
    waitForText: (text) => page.getByText(text).first().waitFor(),
    chooseFile: (file) => page.locator('input[type=file]').setInputFiles(file),

    async signIn({ email }, password = TEST_ACCOUNTS.password) {
      await fillFields({ Email: email, Password: password });
      await pressButton('Sign in');
    },

    /** Types `searchText` into a search field, and chooses the first option that contains it. */
    async chooseOption(label, searchText, scope) {
      await getField(label, scope).fill(searchText);
      await page.getByRole('listbox').getByRole('option', { name: searchText }).first().click();
    },

    async completeDialog(openButtonName, valuesByLabel, submitButtonName) {
      await pressButton(openButtonName);
      await fillFields(valuesByLabel);
      await submitDialog(submitButtonName);
    },

    /** Pages through the list until a row contains `text`, and returns that row. */
    async findRow(text) {
      const nextButton = page.getByRole('button', { name: 'Next', disabled: false });
      const waitForPage = () => getRow(text).or(nextButton).first().waitFor();
      await waitForPage();
      while ((await getRow(text).count()) === 0) {
        await nextButton.click();
        await waitForPage();
      }
      return getRow(text);
    },
  };
}
