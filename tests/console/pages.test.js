import { randomUUID } from 'node:crypto';

import { PAGE_SIZE } from '../../console/src/data/queries';
import { createAccount } from '../support/accountBuilders';
import { buildLegInput, createRequest } from '../support/bookingBuilders';
import { createClientMessage, setUpConsole } from '../support/consoleBrowser';

const { openAsStaff } = setUpConsole();

describe('a console page', () => {
  it('renders a client’s markup as text', async () => {
    const markup = '<img src="x" alt="injected"><b>Bold</b>';
    const client = await createAccount();
    const request = await createRequest(client, { notes: markup });
    await createClientMessage(client, markup);

    const { page } = await openAsStaff(`/requests/${client.userId}/${request.id}`);
    expect(await page.getByRole('region', { name: 'Client' }).innerText()).toContain(markup);
    await page.getByRole('link', { name: 'Message' }).click();

    expect(await page.getByRole('log').getByText('Bold').innerText()).toBe(markup);
  });

  it('adds a new request to the open queue, with its waiting time', async () => {
    const client = await createAccount({ name: `Client ${randomUUID()}` });
    const driver = await openAsStaff('/requests');
    await driver.waitForText(/^(Waiting|The queue is clear)$/);

    await createRequest(client, { legs: [buildLegInput('KTEB', 'KBOS', 1)] });

    expect(await driver.getRow(client.name).innerText()).toMatch(/TEB → BOS.*Needs a quote.*Just in/s);
  });

  it('shows a connection error in place of a list until it is online again', async () => {
    const driver = await openAsStaff(`/accounts/${(await createAccount()).userId}`);
    const { page } = driver;
    await driver.waitForText('Nothing yet');

    // Without the browser's connectivity events, Firestore retries with a random backoff of up to a minute.
    await page.route('**/*', (route) => route.abort());
    await page.evaluate('dispatchEvent(new Event("offline"))');
    await page.getByRole('tab', { name: 'Documents' }).click();
    expect(await page.getByRole('tabpanel').getByRole('alert').innerText()).toContain('can’t be reached');

    await page.unroute('**/*');
    await page.evaluate('dispatchEvent(new Event("online"))');
    await driver.waitForText('Upload a contract');
  });

  it('pages the accounts that match a search', async () => {
    const surname = randomUUID().replaceAll('-', '');
    const names = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `Guest${100 + index} ${surname}`);
    for (const name of names) {
      await createAccount({ name });
    }
    const driver = await openAsStaff('/accounts');

    await driver.fillFields({ 'Search accounts': surname.toUpperCase() });
    await driver
      .getRow(surname)
      .nth(PAGE_SIZE - 1)
      .waitFor();
    await driver.pressButton('Next');
    await driver.waitForText(names.at(-1));

    expect(await driver.getRow(surname).count()).toBe(1);
  });
});
