import { MINUTE_MS } from '@aurelane/domain/duration';
import { screen } from '@testing-library/react-native';

import { createAccount, getStaff } from '../support/accountBuilders';
import { buildLegInput, callAsStaff, createAcceptedQuote, createFlight, createQuote } from '../support/bookingBuilders';
import { launchApp, launchSignedIn } from '../support/renderApp';
import { fetchUserRecords, invokeAt, writeDocument } from '../support/server';
import {
  chooseAirport,
  enterAspenRequest,
  expectText,
  openRequest,
  openTab,
  pressButton,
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

  it('shows an error and sends nothing when both airports are the same (check 2)', async () => {
    const { services } = await launchSignedIn(client);
    const callFunction = jest.spyOn(services.functions, 'callFunction');

    await enterAspenRequest(nextWeek);
    await chooseAirport('Flying to', 'teterboro', /KTEB/);
    await pressButton('Request quotes');

    await expectText('Choose a different airport from the one you leave.');
    expect(callFunction).not.toHaveBeenCalledWith('submitFlightRequest', expect.anything());
  });
});

describe('quote expiry', () => {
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
