import { screen } from '@testing-library/react-native';

import { createAccount } from '../support/accountBuilders';
import { callAsStaff, createQuote, createRequest } from '../support/bookingBuilders';
import { createPassenger } from '../support/passengerBuilders';
import { launchSignedIn } from '../support/renderApp';
import { expectRecords, expectText, openRequest, pressButton, pressControl } from '../support/userActions';

let client;

beforeEach(async () => {
  client = await createAccount();
});

describe('request detail', () => {
  it('takes a passenger’s name before it is confirmed', async () => {
    const passenger = await createPassenger(client);
    await createRequest(client);
    await launchSignedIn(client);
    await openRequest(/Awaiting quotes/);

    await pressButton('3 names still to add');
    await pressButton('Choose passengers');
    await pressControl('checkbox', 'James Whitmore');
    await pressButton('Done');
    await pressButton('Save passengers');

    await expectRecords(client, 'flightRequests', [{ passengerIds: [passenger.id] }]);
  });

  it('offers other dates after operations declines it', async () => {
    const request = await createRequest(client);
    await callAsStaff('declineFlightRequest', {
      userId: client.userId,
      requestId: request.id,
      reason: 'Runway closed',
    });
    await launchSignedIn(client);
    await openRequest(/Unavailable/);

    await pressButton('Request other dates');

    expect(await screen.findByLabelText('Flying from Teterboro')).toBeOnTheScreen();
  });

  it('closes a declined quote', async () => {
    await createQuote(client);
    await launchSignedIn(client);
    await openRequest(/Quotes ready/);

    await pressButton('Decline Challenger 350');
    await pressButton('Decline quote');

    await expectText('Declined');
  });

  it('cancels a request after confirmation in a sheet', async () => {
    await createQuote(client);
    await launchSignedIn(client);
    await openRequest(/Quotes ready/);

    await pressButton('More options');
    await pressButton('Cancel request');
    await pressButton('Yes, cancel it');

    await expectText('This request was cancelled');
  });
});
