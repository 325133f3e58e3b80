import { createAccount } from '../support/accountBuilders';
import { createOwnerWithAircraft } from '../support/aircraftBuilders';
import { callAs, createFlight, createRequest } from '../support/bookingBuilders';
import { createMember } from '../support/cardBuilders';
import { setUpConsole } from '../support/consoleBrowser';
import { fetchUserRecords } from '../support/server';

const { openAsStaff } = setUpConsole();

async function openFilledQuoteForm(client) {
  const request = await createRequest(client);
  const driver = await openAsStaff(`/requests/${client.userId}/${request.id}`);
  await driver.pressButton('Issue quote');
  await driver.fillFields({ 'Aircraft type': 'Challenger 350', Seats: '9', Price: '49450' });
  return { driver, request };
}

/** Presses a submit button, and drops the response once the server has run `operationName`. */
async function submitWithLostResponse(driver, buttonName, operationName) {
  await driver.page.route(`**/${operationName}`, (route) => route.fetch({ timeout: 0 }).then(() => route.abort()), {
    times: 1,
  });
  await driver.pressButton(buttonName);
  await driver.waitForText('That didn’t go through');
}

async function expectFieldErrors({ dialog }, expectedMessages) {
  const errors = dialog.locator('.mantine-InputWrapper-error');
  await errors.nth(expectedMessages.length - 1).waitFor();
  expect(await errors.allInnerTexts()).toEqual(expectedMessages);
}

describe('a console form', () => {
  it('shows the reason for a refusal beside the values entered', async () => {
    const client = await createAccount();
    const { driver, request } = await openFilledQuoteForm(client);
    await callAs(client, 'cancelFlightRequest', { requestId: request.id });

    await driver.pressButton('Send quote');

    expect(await driver.dialog.getByRole('alert').innerText()).toContain(
      'This request has changed since you opened it',
    );
    expect(await driver.getField('Aircraft type').inputValue()).toBe('Challenger 350');
  });

  it('creates one record when it is sent again after a lost response', async () => {
    const client = await createAccount();
    const { driver } = await openFilledQuoteForm(client);

    await submitWithLostResponse(driver, 'Send quote', 'issueQuote');
    await driver.submitDialog('Send quote');

    expect(await fetchUserRecords(client, 'quotes')).toHaveLength(1);
  });

  it('warns when it is edited and sent again after a lost response', async () => {
    const { driver } = await openFilledQuoteForm(await createAccount());
    await submitWithLostResponse(driver, 'Send quote', 'issueQuote');

    await driver.fillFields({ Seats: '8' });
    await driver.submitDialog('Send quote');

    expect(await driver.page.getByRole('alert').innerText()).toContain('Your earlier attempt may have been saved');
  });

  it('delivers a reply that is edited after a lost response', async () => {
    const client = await createAccount();
    const driver = await openAsStaff(`/inbox/${client.userId}`);
    await driver.fillFields({ Reply: 'Departure is at 9.' });
    await submitWithLostResponse(driver, 'Send', 'sendStaffMessage');

    await driver.fillFields({ Reply: 'Departure is at 10.' });
    await driver.pressButton('Send');

    expect(await driver.page.getByRole('log').getByText('Departure is').nth(1).innerText()).toBe('Departure is at 10.');
  });

  it('keeps card hours that staff typed when the flight time changes', async () => {
    const member = await createMember({ balanceHours: 50 });
    const { driver } = await openFilledQuoteForm(member);
    await driver.waitForText('Proposed:');

    await driver.getField('Card hours').clear();
    await driver.getField('Card hours').pressSequentially('4.05');
    await driver.fillFields({ 'Minutes, TEB → ASE': '300' });
    await driver.submitDialog('Send quote');

    expect(await fetchUserRecords(member, 'quotes')).toMatchObject([{ cardHours: 4.05 }]);
  });

  it('does not choose an account from the results of an earlier search text', async () => {
    const client = await createAccount();
    const driver = await openAsStaff('/requests');
    await driver.pressButton('Phone booking');
    await driver.fillFields({ Client: client.email });
    await driver.page.getByRole('option', { name: client.email }).waitFor();

    await driver.fillFields({ Client: 'unknown@example.org' });
    await driver.page.keyboard.press('Enter');

    expect(await driver.getField('Client').inputValue()).toBe('unknown@example.org');
  });

  it('shows the domain’s error for a missing concierge', async () => {
    const driver = await openAsStaff('/accounts');

    await driver.pressButton('New account');
    await driver.fillFields({ 'Full name': 'Amara Sethi', Email: 'amara@example.com' });
    await driver.pressButton('Create account');

    expect(await driver.dialog.getByRole('alert').innerText()).toBe('Assign a concierge.');
  });

  it('shows an error for a cleared concierge', async () => {
    const driver = await openAsStaff(`/accounts/${(await createAccount()).userId}`);

    await driver.pressButton('Edit');
    await driver.fillFields({ 'Concierge name': '', 'Concierge phone': '' });
    await driver.pressButton('Save changes');

    await expectFieldErrors(driver, ['Enter the concierge’s name.', 'Enter a phone number, such as +1 212 555 0140.']);
  });

  it('shows an error for each cleared number of a flight', async () => {
    const flight = await createFlight(await createAccount());
    const driver = await openAsStaff(`/flights/${flight.userId}/${flight.id}`);

    await driver.pressButton('Update');
    await driver.fillFields({ Seats: '', 'Flight minutes': '' });
    await driver.pressButton('Save changes');

    await expectFieldErrors(driver, ['Enter the number of seats.', 'Enter the minutes.']);
  });

  it('shows the error of one item in a list of amenities', async () => {
    const { driver } = await openFilledQuoteForm(await createAccount());

    await driver.fillFields({ Amenities: 'x'.repeat(201) });
    await driver.page.keyboard.press('Enter');
    await driver.pressButton('Send quote');

    await expectFieldErrors(driver, ['Use at most 200 characters.']);
  });

  it('refuses a CSV file with a list of its errors by row', async () => {
    const { owner, aircraft } = await createOwnerWithAircraft();
    const csvText = 'category,description,amount\nFuel,Uplift,see invoice\nCrew,Hotels,250.00\nHangar,Rent,unknown';
    const driver = await openAsStaff(`/aircraft/${owner.userId}/${aircraft.id}`);

    await driver.pressButton('Post statement');
    await driver.chooseFile({ name: 'ledger.csv', mimeType: 'text/csv', buffer: Buffer.from(csvText) });
    await driver.waitForText('Correct 2 rows');
    await driver.pressButton('Sign and post');

    expect(await driver.dialog.getByRole('cell').allInnerTexts()).toEqual([
      '2',
      expect.stringContaining('see invoice'),
      '4',
      expect.stringContaining('unknown'),
    ]);
    expect(await fetchUserRecords(owner, 'statements')).toEqual([]);
  });

  it('chooses the first matching airport on Enter', async () => {
    const driver = await openAsStaff('/empty-legs');
    await driver.pressButton('Publish empty leg');

    await driver.fillFields({ From: 'teb' });
    await driver.page.getByRole('option', { name: 'Teterboro', selected: true }).waitFor();
    await driver.page.keyboard.press('Enter');

    expect(await driver.getField('From').inputValue()).toBe('TEB · Teterboro');
  });

  it('returns the focus to its button when its input is discarded by keyboard', async () => {
    const driver = await openAsStaff('/accounts');
    const { page } = driver;

    await page.getByRole('button', { name: 'New account' }).press('Enter');
    await driver.getField('Full name').and(page.locator(':focus')).pressSequentially('Amara');
    await page.keyboard.press('Escape');
    await driver.waitForText('Discard what you entered?');
    await page.keyboard.press('Tab');
    await page.keyboard.press('Enter');

    await driver.dialog.waitFor({ state: 'detached' });
    expect(await page.locator(':focus').innerText()).toBe('New account');
  });
});
