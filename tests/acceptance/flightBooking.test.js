import { HOUR_MS, MINUTE_MS } from '@aurelane/domain/duration';
import { convertInstantToLocalTime } from '@aurelane/domain/localTime';
import { screen } from '@testing-library/react-native';

import testAccounts from '../../dev/testAccounts.json';
import { createAccount, getStaff } from '../support/accountBuilders';
import {
  buildLegInput,
  callAsStaff,
  createAcceptedQuote,
  createFlight,
  createQuote,
  createRequest,
} from '../support/bookingBuilders';
import { createPassenger } from '../support/passengerBuilders';
import { launchApp, launchSignedIn } from '../support/renderApp';
import { fetchUserRecords, invokeAt, writeDocument } from '../support/server';
import {
  chooseAirport,
  chooseDeparture,
  enterAspenRequest,
  expectRecords,
  expectText,
  openRequest,
  openTab,
  pressButton,
  pressControl,
  shiftClock,
  signInWithPassword,
} from '../support/userActions';

const nextWeek = buildLegInput('KTEB', 'KASE', 7, '09:30').departLocalTime;
let client;

beforeEach(async () => {
  client = await createAccount();
});

async function createQuoteExpiringIn(durationMs) {
  const quote = await createQuote(client);
  const expiresAt = Date.now() + durationMs;
  await writeDocument(`users/${client.userId}/quotes/${quote.id}`, { expiresAt });
  await writeDocument(`users/${client.userId}/flightRequests/${quote.requestId}`, { quotesExpireAt: expiresAt });
}

describe('booking a flight', () => {
  it('takes a client from sign-in to a confirmed flight in the log', async () => {
    await launchApp();
    await signInWithPassword(client.email);

    await enterAspenRequest(nextWeek);
    await pressButton('Request quotes');
    await expectText('We’re finding your aircraft');

    const [request] = await fetchUserRecords(client, 'flightRequests');
    await createQuote(client, { request, aircraftType: 'Challenger 350', flightMinutes: [245] });
    await createQuote(client, { request, aircraftType: 'Citation Latitude' });
    await pressButton('Accept Challenger 350');
    await pressButton('Accept quote');
    await expectText('Accepted, but not confirmed yet');
    await expectText('Not chosen');

    await callAsStaff('confirmFlight', { userId: client.userId, requestId: request.id, tailNumber: 'N731AL' });
    await expectText('It is now in your flight log.');
    await pressButton('Back');
    await openTab('Trips');
    await pressButton(/Challenger 350 · N731AL/);
    await expectText(/^11:35 AM M[SD]T$/);
  });
});

describe('request form', () => {
  it('shows an error and sends nothing when both airports are the same (check 2)', async () => {
    const { services } = await launchSignedIn(client);
    const callFunction = jest.spyOn(services.functions, 'callFunction');

    await enterAspenRequest(nextWeek);
    await chooseAirport('Flying to', 'teterboro', /KTEB/);
    await pressButton('Request quotes');

    await expectText('Choose a different airport from the one you leave.');
    expect(callFunction).not.toHaveBeenCalledWith('submitFlightRequest', expect.anything());
  });

  it('keeps the draft and offers a call when departure is within two hours', async () => {
    const { phone } = await launchSignedIn(client);
    await enterAspenRequest(convertInstantToLocalTime(Date.now() + HOUR_MS, 'America/New_York'));

    await pressButton('Request quotes');
    await expectText('Choose a time at least 2 hours from now.');
    await pressButton('Call Marcus');

    expect(phone.actions).toContainEqual({ type: 'callPhone', value: testAccounts.concierge.phone });
    expect(screen.getByRole('button', { name: 'Flying from Teterboro' })).toBeOnTheScreen();
  });

  it('explains a time that daylight saving skips', async () => {
    await launchSignedIn(client);
    await enterAspenRequest('2038-03-14T02:30');

    await pressButton('Request quotes');

    await expectText(/The clocks go forward that night/);
  });

  it('submits a round trip as two mirrored legs', async () => {
    await launchSignedIn(client);
    await enterAspenRequest(nextWeek);
    await pressControl('tab', 'Round trip');
    const returnLeg = buildLegInput('KASE', 'KTEB', 10, '15:00');
    await chooseDeparture('Return', returnLeg.departLocalTime);

    await pressButton('Request quotes');
    await expectText('We’re finding your aircraft');

    const [request] = await fetchUserRecords(client, 'flightRequests');
    expect(request.legs).toMatchObject([{ fromIdent: 'KTEB', toIdent: 'KASE' }, returnLeg]);
  });

  it('asks before discarding an edited form', async () => {
    await launchSignedIn(client);
    await enterAspenRequest(nextWeek);

    await pressButton('Back');

    await expectText('Discard your changes?');
  });

  it('lists recent airports for an empty query', async () => {
    await createRequest(client, { legs: [buildLegInput('KVNY', 'KJAC', 7)] });
    await launchSignedIn(client);

    await pressButton('Schedule a flight');
    await pressButton('Flying from');

    expect(await screen.findByRole('button', { name: /KVNY/ })).toHaveTextContent(/Recent/);
  });
});

describe('quotes', () => {
  it('shows Expired and disables Accept one minute after expiry (check 3)', async () => {
    await createQuoteExpiringIn(-MINUTE_MS);
    await launchSignedIn(client);

    await openRequest(/Quotes expired/);

    await expectText('Expired');
    expect(screen.getByRole('button', { name: 'Accept Challenger 350' })).toBeDisabled();
  });

  it('expires a quote while its countdown is on screen', async () => {
    await createQuoteExpiringIn(30 * MINUTE_MS);
    await launchSignedIn(client);
    await openRequest(/Quotes ready/);
    await expectText(/^2\d min left$/);

    shiftClock(30 * MINUTE_MS);

    await expectText('Expired');
  });

  it('asks operations again after expiry', async () => {
    await createQuoteExpiringIn(-MINUTE_MS);
    await launchSignedIn(client);
    await openRequest(/Quotes expired/);

    await pressButton('Ask again');

    await expectText('We’re finding your aircraft');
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

describe('a submitted request', () => {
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
});

describe('flight log', () => {
  it('lists a confirmed request and not an accepted one (check 10)', async () => {
    await createAcceptedQuote(client, { aircraftType: 'Phenom 300' });
    await createFlight(client, { aircraftType: 'Challenger 350' });
    await launchSignedIn(client);

    await openTab('Trips');

    await expectText('Challenger 350 · N731AL');
    expect(screen.queryByText(/Phenom 300/)).toBeNull();
  });

  it('omits a flight that was not confirmed in the portal', async () => {
    await createFlight(client, { aircraftType: 'Challenger 350' });
    const flight = await createFlight(client, { aircraftType: 'Phenom 300' });
    await writeDocument(`users/${client.userId}/flights/${flight.id}`, { portalConfirmed: false });
    await launchSignedIn(client);

    await openTab('Trips');

    await expectText('Challenger 350 · N731AL');
    expect(screen.queryByText(/Phenom 300/)).toBeNull();
  });

  it.each([
    ['completeFlight', { actualMinutes: [240] }, 'Completed'],
    ['cancelFlight', { reason: 'Weather' }, 'Cancelled'],
  ])('labels a flight after %s', async (operationName, input, expectedLabel) => {
    const flight = await createFlight(client);
    await launchSignedIn(client);
    await openTab('Trips');

    await invokeAt(flight.arriveAt, operationName, await getStaff(), {
      userId: client.userId,
      flightId: flight.id,
      ...input,
    });

    await expectText(expectedLabel);
  });
});
