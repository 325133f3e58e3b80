import { screen } from '@testing-library/react-native';

import { createAccount } from '../support/accountBuilders';
import { createRequest, getRelativeDate } from '../support/bookingBuilders';
import { createPassenger } from '../support/passengerBuilders';
import { launchSignedIn } from '../support/renderApp';
import {
  enterPassenger,
  expectRecords,
  expectText,
  fillField,
  pressButton,
  pressControl,
} from '../support/userActions';

let client;

beforeEach(async () => {
  client = await createAccount();
});

async function openPassengers() {
  await launchSignedIn(client);
  await pressButton('Passengers');
}

describe('passenger editor', () => {
  it.each([
    ['185', 'lb', 84],
    ['72,5', 'kg', 73],
  ])('stores %s %s as %i kg', async (weight, unit, expectedWeightKg) => {
    await openPassengers();
    await pressButton('Add passenger');
    await enterPassenger({ weight });
    await pressControl('radio', unit);

    await pressButton('Save passenger');

    await expectRecords(client, 'passengers', [{ weightKg: expectedWeightKg }]);
  });

  it('says what to do for a child under 20 kg', async () => {
    await openPassengers();
    await pressButton('Add passenger');
    await enterPassenger({ weight: '12' });

    await pressButton('Save passenger');

    await expectText(/Count a lighter child in your request, and mention them in the notes/);
  });

  it('deletes a passenger after confirmation', async () => {
    await createPassenger(client);
    await openPassengers();
    await pressButton(/James Whitmore/);

    await pressButton('Delete passenger');
    await pressButton('Delete');

    await expectRecords(client, 'passengers', []);
  });

  it('names the trip that stops a deletion', async () => {
    await createRequest(client, { passengerIds: [(await createPassenger(client)).id] });
    await openPassengers();
    await pressButton(/James Whitmore/);

    await pressButton('Delete passenger');

    await expectText(/This passenger is on TEB → ASE/);
  });
});

describe('passenger list', () => {
  it('finds a name without its accents', async () => {
    await createPassenger(client, { fullName: 'Łukasz Zieliński' });
    await createPassenger(client, { fullName: 'James Whitmore' });
    await openPassengers();

    await fillField('Search passengers', 'zielinski luk');

    await expectText('Łukasz Zieliński');
    expect(screen.queryByText('James Whitmore')).toBeNull();
  });

  it.each([
    [-2, 'ID expired'],
    [30, /^Expires /],
  ])('flags an ID that expires in %i days', async (dayOffset, expectedLabel) => {
    await createPassenger(client, { idExpiry: getRelativeDate(dayOffset) });

    await openPassengers();

    await expectText(expectedLabel);
  });
});
