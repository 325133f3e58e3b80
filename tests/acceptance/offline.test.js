import { HOUR_MS } from '@aurelane/domain/duration';
import { convertInstantToLocalTime } from '@aurelane/domain/localTime';
import { screen } from '@testing-library/react-native';

import { createAccount } from '../support/accountBuilders';
import { buildLegInput, createFlight, createQuote } from '../support/bookingBuilders';
import { createMember } from '../support/cardBuilders';
import { createPassenger } from '../support/passengerBuilders';
import { launchApp, launchSignedIn, setConnected } from '../support/renderApp';
import { fetchUserRecord, fetchUserRecords } from '../support/server';
import {
  enterAspenRequest,
  enterPassenger,
  expectNoText,
  expectText,
  fillField,
  openRequest,
  openSettings,
  pressButton,
  shiftClock,
} from '../support/userActions';

let client;

beforeEach(async () => {
  client = await createAccount();
});

async function editWeightOffline(weightText) {
  const passenger = await createPassenger(client, { weightKg: 84 });
  const app = await launchSignedIn(client);
  await pressButton('Passengers');
  await pressButton(/James Whitmore/);
  await setConnected(false);
  await fillField('Weight', weightText);
  await pressButton('Save passenger');
  await expectText('Offline. 1 change will send when you reconnect.');
  return { ...app, fetchWeightKg: async () => (await fetchUserRecord(client, 'passengers', passenger.id)).weightKg };
}

describe('a passenger edit made offline', () => {
  it('is queued with a banner, and syncs on reconnect (check 12)', async () => {
    const { fetchWeightKg } = await editWeightOffline('80');
    await expectText('Waiting to send');
    expect(await fetchWeightKg()).toBe(84);

    await setConnected(true);

    await expectNoText('Waiting to send');
    expect(await fetchWeightKg()).toBe(80);
  });

  it('survives a restart', async () => {
    const { phone, fetchWeightKg } = await editWeightOffline('79');
    await launchApp({ phone, isConnected: false });
    await pressButton(/1 change will send/);

    await setConnected(true);

    await expectText('Nothing waiting');
    expect(await fetchWeightKg()).toBe(79);
  });

  it('is discarded by sign-out only after a warning', async () => {
    const { phone } = await editWeightOffline('79');
    await pressButton('Back');
    await openSettings();

    await pressButton('Sign out');
    await expectText(/1 unsent change, which signing out will discard/);
    await pressButton('Discard and sign out');

    await expectText('Forgot password?');
    expect([...phone.asyncStorage.items.keys()].filter((name) => /\/(queue|cache)\//.test(name))).toEqual([]);
  });
});

describe('an offline restart', () => {
  it('shows the balance, flight and passengers that were last seen, with their time', async () => {
    const member = await createMember({ balanceHours: 25 });
    await createFlight(member);
    await createPassenger(member);
    const { phone } = await launchSignedIn(member);
    await expectText('25 h');
    await expectText('ASE');
    await pressButton('Passengers');
    await expectText('James Whitmore');

    await launchApp({ phone, isConnected: false });

    await expectText('25 h');
    await expectText('ASE');
    await expectText(/^Updated (today|yesterday) at/);
    await pressButton('Passengers');
    await expectText('Passport •••• 9930');
  });
});

describe('a request made offline', () => {
  it('can name a passenger who was created offline', async () => {
    await launchSignedIn(client);
    await enterAspenRequest(buildLegInput('KTEB', 'KASE', 7).departLocalTime);
    await setConnected(false);
    await pressButton('Choose passengers');
    await pressButton('New passenger');
    await enterPassenger();
    await pressButton('Save passenger');
    await pressButton('Request quotes');
    await expectText('Offline. 2 changes will send when you reconnect.');

    await setConnected(true);

    await expectText('We’re finding your aircraft');
    const [passenger] = await fetchUserRecords(client, 'passengers');
    expect(await fetchUserRecords(client, 'flightRequests')).toMatchObject([{ passengerIds: [passenger.id] }]);
  });

  it('is refused inside the two-hour limit, and keeps its draft', async () => {
    await launchSignedIn(client);
    await setConnected(false);
    const clock = shiftClock(-3 * HOUR_MS);
    await enterAspenRequest(convertInstantToLocalTime(Date.now() + 4 * HOUR_MS, 'America/New_York'));
    await fillField('Notes for operations', 'Three sets of skis');
    await pressButton('Request quotes');
    await expectText('Waiting to send');
    clock.mockRestore();

    await setConnected(true);
    await expectText(/leaves in under 2 hours/);
    await pressButton('Edit');

    expect(await screen.findByLabelText('Notes for operations')).toHaveDisplayValue('Three sets of skis');
  });
});

describe('a quote seen offline', () => {
  it('cannot be accepted, and says why', async () => {
    await createQuote(client);
    await launchSignedIn(client);
    await openRequest(/Quotes ready/);
    await expectText('Challenger 350');

    await setConnected(false);

    await expectText('Reconnect to answer this quote.');
    expect(screen.getByRole('button', { name: 'Accept Challenger 350' })).toBeDisabled();
  });
});

describe('phone storage', () => {
  it('holds no name, birth date, ID number or session in plain text, and none is logged', async () => {
    const logSpies = ['log', 'info', 'warn', 'error'].map((method) => jest.spyOn(console, method));
    const { phone } = await launchSignedIn(client);
    const writeSpy = jest.spyOn(phone.asyncStorage, 'setItem');
    await pressButton('Passengers');
    await pressButton('Add passenger');
    await enterPassenger({ fullName: 'Sofia Lindqvist', dob: '1996-02-27', idNumber: 'L44710417' });

    await pressButton('Save passenger');
    await expectText('No scan');

    const entries = [...phone.asyncStorage.items, ...writeSpy.mock.calls];
    const storedText = entries.flatMap(([name, value]) => [name, value, Buffer.from(value, 'base64').toString()]);
    expect(JSON.stringify([storedText, logSpies.map((spy) => spy.mock.calls)])).not.toMatch(
      /Lindqvist|1996-02-27|L44710417|refreshToken/,
    );
  });
});
