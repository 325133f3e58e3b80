import { HOUR_MS } from '@aurelane/domain/duration';
import { convertInstantToLocalTime } from '@aurelane/domain/localTime';
import { screen } from '@testing-library/react-native';

import testAccounts from '../../dev/testAccounts.json';
import { createAccount } from '../support/accountBuilders';
import { buildLegInput, createRequest } from '../support/bookingBuilders';
import { launchSignedIn } from '../support/renderApp';
import { fetchUserRecords } from '../support/server';
import { chooseDeparture, enterAspenRequest, expectText, pressButton, pressControl } from '../support/userActions';

const nextWeek = buildLegInput('KTEB', 'KASE', 7, '09:30').departLocalTime;
let client;

beforeEach(async () => {
  client = await createAccount();
});

describe('request form', () => {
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
