import { createAccount, getStaff } from '../support/accountBuilders';
import {
  buildLegInput,
  callAs,
  callAsStaff,
  completeFlight,
  createAcceptedQuote,
  createFlight,
  createQuote,
  createRequest,
} from '../support/bookingBuilders';
import { createMember } from '../support/cardBuilders';
import {
  dependencies,
  expectRefusal,
  fetchMail,
  fetchUserRecord,
  fetchUserRecords,
  invokeAt,
  invokeOperation,
} from '../support/server';

let client;

beforeEach(async () => {
  client = await createAccount({ name: 'Daniel Okafor' });
});

describe('confirmFlight', () => {
  it('refuses to confirm a request that has no accepted quote', async () => {
    const { userId, requestId } = await createQuote(client);

    await expectRefusal(
      callAsStaff('confirmFlight', { userId, requestId, tailNumber: 'N731AL' }),
      'request-status-changed',
    );
  });

  it('creates one portal-confirmed flight when confirmFlight is repeated', async () => {
    const { userId, requestId } = await createFlight(client);

    await callAsStaff('confirmFlight', { userId, requestId, tailNumber: 'N731AL' });

    expect(await fetchUserRecords(client, 'flights')).toMatchObject([{ status: 'confirmed', portalConfirmed: true }]);
  });

  it('takes the passengers that the request has when the flight is saved', async () => {
    const { userId, requestId } = await createAcceptedQuote(client);
    async function changePassengersAndPut(...putArguments) {
      await callAs(client, 'updateRequestPassengers', { requestId, paxCount: 5 });
      return dependencies.mediaStore.put(...putArguments);
    }

    await invokeOperation(
      'confirmFlight',
      await getStaff(),
      { userId, requestId, tailNumber: 'N731AL' },
      { mediaStore: { put: changePassengersAndPut } },
    );

    expect(await fetchUserRecords(client, 'flights')).toMatchObject([{ paxCount: 5 }]);
  });
});

describe('completeFlight', () => {
  async function completeAfterOutbound(actualMinutes) {
    const legs = [buildLegInput('KTEB', 'KASE', 7), buildLegInput('KASE', 'KTEB', 10)];
    const flight = await createFlight(client, { request: await createRequest(client, { legs }) });
    return completeFlight({ ...flight, arriveAt: flight.legs[0].arriveAt }, actualMinutes);
  }

  it('refuses before the last flown leg has departed', async () => {
    await expectRefusal(completeAfterOutbound([240, 240]), 'flight-not-departed');
  });

  it('accepts a trip whose return is not flown', async () => {
    await completeAfterOutbound([240, 0]);

    expect(await fetchUserRecords(client, 'flights')).toMatchObject([{ status: 'completed' }]);
  });

  it('refuses a trip with no flown leg', async () => {
    await expectRefusal(completeAfterOutbound([0, 0]), 'invalid-input');
  });

  it('stores the actual minutes of a completed flight', async () => {
    const flight = await createFlight(client);

    await completeFlight(flight, [238]);

    expect(await fetchUserRecord(client, 'flights', flight.id)).toMatchObject({
      status: 'completed',
      legs: [{ actualMinutes: 238 }],
    });
  });

  it('refuses to complete a cancelled flight', async () => {
    const { userId, id: flightId } = await createFlight(client);
    await callAsStaff('cancelFlight', { userId, flightId, reason: 'Weather' });

    await expectRefusal(callAsStaff('completeFlight', { userId, flightId, actualMinutes: [238] }), 'flight-closed');
  });
});

describe('invoices', () => {
  it('are created for a flight that has a price', async () => {
    await createFlight(client);

    expect(await fetchUserRecords(client, 'documents')).toMatchObject([
      { kind: 'invoice', title: 'Invoice, Teterboro to Aspen' },
    ]);
  });

  it('are not created for a flight that is paid in hours', async () => {
    expect((await createFlight(await createMember({ balanceHours: 50 }), { cardHours: 4.3 })).invoiceId).toBeNull();
  });
});

describe('updateFlight', () => {
  let flight;
  const delayFlight = () =>
    callAsStaff('updateFlight', {
      userId: client.userId,
      flightId: flight.id,
      legs: [buildLegInput('KTEB', 'KASE', 7, '11:00')],
    });

  beforeEach(async () => {
    flight = await createFlight(client);
  });

  it('keeps the replaced time when it is repeated', async () => {
    await delayFlight();
    await delayFlight();

    const [leg] = (await fetchUserRecord(client, 'flights', flight.id)).legs;
    expect(leg.previous.schedule.departLocalTime).toBe(flight.legs[0].departLocalTime);
  });

  it('moves the time on the confirmed request too', async () => {
    await delayFlight();

    const [request] = await fetchUserRecords(client, 'flightRequests');
    expect(request.legs).toMatchObject([buildLegInput('KTEB', 'KASE', 7, '11:00')]);
  });

  it('notifies once when it is repeated', async () => {
    await delayFlight();
    await delayFlight();

    expect(
      (await fetchUserRecords(client, 'notifications')).filter(({ type }) => type === 'flightChanged'),
    ).toHaveLength(1);
  });
});

describe('updateFlightPassengers', () => {
  it('tells operations', async () => {
    const flight = await createFlight(client);

    await invokeOperation('updateFlightPassengers', client, { flightId: flight.id, paxCount: 4 });

    expect(await fetchMail('operations@example.com')).toContainEqual(
      expect.objectContaining({ subject: expect.stringContaining(`${client.name} changed the passengers`) }),
    );
  });

  it('refuses at departure', async () => {
    const flight = await createFlight(client);

    await expectRefusal(
      invokeAt(flight.departAt, 'updateFlightPassengers', client, { flightId: flight.id, paxCount: 4 }),
      'flight-closed',
    );
  });

  it('refuses more passengers than seats', async () => {
    const flight = await createFlight(client, { seats: 9 });

    await expectRefusal(
      callAs(client, 'updateFlightPassengers', { flightId: flight.id, paxCount: 10 }),
      'too-few-seats',
    );
  });
});
