import { DAY_MS, HOUR_MS } from '@aurelane/domain/duration';
import { parseAsUtc } from '@aurelane/domain/localTime';
import { screen, waitFor } from '@testing-library/react-native';

import { createAccount, getStaff } from '../support/accountBuilders';
import { buildLegInput, buildRequestInput, callAsStaff } from '../support/bookingBuilders';
import { createPassenger } from '../support/passengerBuilders';
import { launchSignedIn, setAppStatus, setConnected } from '../support/renderApp';
import { fetchUserRecord, invokeAt } from '../support/server';
import { getLastAction } from '../support/testPhone';
import {
  expectNoText,
  expectRecords,
  expectText,
  fillField,
  openTab,
  pressButton,
  pressControl,
  shiftClock,
} from '../support/userActions';

const FBO = { name: 'North Terminal', address: '100 Aviation Way, Teterboro', phone: '+1 201 555 0110' };
const LUTON_LEG = buildLegInput('KTEB', 'EGGW', 7, '19:00');
let client;

beforeEach(async () => {
  client = await createAccount();
});

/** Books `leg` with the server's clock set before it, so that a fixed date works in any year. */
async function openFlight(leg, { flightMinutes = 400, passengerIds = [] } = {}) {
  const { userId } = client;
  const request = buildRequestInput({ legs: [leg], passengerIds, paxCount: 2 });
  const quote = {
    aircraftType: 'Challenger 350',
    seats: 9,
    priceCents: 9_876_500,
    currency: 'USD',
    flightMinutes: [flightMinutes],
  };
  await invokeAt(parseAsUtc(leg.departLocalTime) - 30 * DAY_MS, 'createStaffBooking', await getStaff(), {
    userId,
    request,
    quote,
  });
  await callAsStaff('confirmFlight', {
    userId,
    requestId: request.requestId,
    tailNumber: 'N731AL',
    legs: [{ departureFbo: FBO }],
  });

  const app = await launchSignedIn(client);
  await openTab('Trips');
  await pressButton(/N731AL/);
  await expectText('Day of travel');
  return { ...app, flight: await fetchUserRecord(client, 'flights', request.requestId) };
}

describe('times', () => {
  it.each([
    ['KTEB', '2027-03-15T19:00', 400, 'EGGW', '5:40 AM +1 GMT'],
    ['RJTT', '2027-03-25T10:00', 420, 'PHNL', '10:00 PM −1 HST'],
  ])(
    'from %s at %s with %i minutes to %s read %s',
    async (fromIdent, departLocalTime, flightMinutes, toIdent, expectedArrival) => {
      await openFlight({ fromIdent, toIdent, departLocalTime }, { flightMinutes });

      await expectText(expectedArrival);
    },
  );

  it('follow a staff delay on the open screen, with the old time struck through', async () => {
    const { flight } = await openFlight(LUTON_LEG);

    await callAsStaff('updateFlight', {
      userId: client.userId,
      flightId: flight.id,
      legs: [buildLegInput('KTEB', 'EGGW', 7, '20:15')],
    });

    await expectText(/^8:15 PM E[SD]T$/);
    expect(screen.getByText(/^7:00 PM E[SD]T$/)).toHaveStyle({ textDecorationLine: 'line-through' });
  });

  it.each([
    [-3, /^Be at the terminal by 6:40 PM E[SD]T$/],
    [1, /estimated from the schedule$/],
  ])('show the trip’s phase %i hours from departure, offline', async (hourOffset, expectedText) => {
    const { flight } = await openFlight(LUTON_LEG);
    await setConnected(false);

    shiftClock(flight.departAt + hourOffset * HOUR_MS - Date.now());
    await setAppStatus('active');

    await expectText(expectedText);
  });
});

describe('passenger readiness', () => {
  it('flags a licence on the Luton trip until a passport is saved', async () => {
    const passenger = await createPassenger(client, { idType: 'licence' });
    await openFlight(LUTON_LEG, { passengerIds: [passenger.id] });

    await pressButton('Passport needed');
    await pressControl('radio', 'Passport');
    await fillField('ID number', '561904821');
    await pressButton('Save passenger');

    await expectText('Day of travel');
    await expectNoText('Passport needed');
  });

  it('puts an ID to update on Home', async () => {
    const passenger = await createPassenger(client, { idExpiry: '2020-01-01' });
    await openFlight(LUTON_LEG, { passengerIds: [passenger.id] });

    await pressButton('Back');
    await openTab('Home');

    await expectText('Update James’s ID');
  });

  it('lets the client add a missing name', async () => {
    const passenger = await createPassenger(client);
    await openFlight(LUTON_LEG);

    await pressButton('2 names still to add');
    await pressButton('Choose passengers');
    await pressControl('checkbox', 'James Whitmore');
    await pressButton('Done');
    await pressButton('Save passengers');

    await expectRecords(client, 'flights', [{ passengerIds: [passenger.id] }]);
  });
});

describe('actions', () => {
  async function printTripSheet(passengerFields) {
    const passenger = await createPassenger(client, passengerFields);
    const { services } = await openFlight(LUTON_LEG, { passengerIds: [passenger.id] });
    await pressButton('Trip sheet');
    await pressButton('Share');
    return services.printer.printedHtml[0];
  }

  it('shares a trip sheet with no price, birth date or ID number', async () => {
    const html = await printTripSheet({ dob: '1971-11-03', idNumber: 'X548229930' });

    expect(html).toContain('James Whitmore');
    expect(html).not.toMatch(/98,?765|1971|9930/);
  });

  it('prints a name as text', async () => {
    expect(await printTripSheet({ fullName: '<img src=x>' })).toContain('&lt;img src=x&gt;');
  });

  it('adds the flight to the calendar', async () => {
    const { phone, flight } = await openFlight(LUTON_LEG);

    await pressButton('Calendar');

    expect(getLastAction(phone, 'presentNewEvent')).toMatchObject({ startAt: flight.departAt, endAt: flight.arriveAt });
  });

  it('opens directions to the FBO', async () => {
    const { phone } = await openFlight(LUTON_LEG);

    await pressButton('Directions to North Terminal');

    expect(getLastAction(phone, 'openDirections')).toContain(FBO.address);
  });

  it.each([
    ['Fly again', /^Flying from Teterboro/],
    ['Book the return', /^Flying from .*Luton/],
  ])('%s starts a filled-in request', async (label, expectedOrigin) => {
    await openFlight(LUTON_LEG);

    await pressButton(label);

    expect(await screen.findByLabelText(expectedOrigin)).toBeOnTheScreen();
  });

  it('starts a message that carries the flight from Change or cancel', async () => {
    await openFlight(LUTON_LEG);

    await pressButton('Change or cancel');

    await waitFor(() => expect(screen.getByLabelText('Remove TEB → LTN')).toBeOnTheScreen());
  });
});
