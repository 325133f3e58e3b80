import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@aurelane/domain/duration';
import { convertInstantToLocalTime } from '@aurelane/domain/localTime';

import { createAccount } from '../support/accountBuilders';
import {
  buildLegInput,
  buildRequestInput,
  callAs,
  callAsStaff,
  createFlight,
  createRequest,
} from '../support/bookingBuilders';
import {
  createMember,
  createPassenger,
  createScan,
  fetchActiveCard,
  sendStaffMessage,
} from '../support/featureBuilders';
import {
  dependencies,
  expectRefusal,
  fetchDocument,
  fetchMail,
  fetchMatchingRecords,
  fetchUserRecord,
  fetchUserRecords,
  invokeAt,
  invokeOperation,
  fetchAccountData,
} from '../support/server';

let client;

beforeEach(async () => {
  client = await createAccount({ name: `Client ${randomUUID()}` });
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

describe('createStaffBooking', () => {
  const quote = {
    aircraftType: 'Challenger 350',
    seats: 9,
    priceCents: 4_945_000,
    currency: 'USD',
    flightMinutes: [245],
  };

  it('accepts a departure inside two hours', async () => {
    const legs = [
      {
        fromIdent: 'RJTT',
        toIdent: 'RJCC',
        departLocalTime: convertInstantToLocalTime(Date.now() + HOUR_MS, 'Asia/Tokyo'),
      },
    ];

    await callAsStaff('createStaffBooking', { userId: client.userId, request: buildRequestInput({ legs }), quote });

    expect(await fetchUserRecords(client, 'flightRequests')).toMatchObject([{ status: 'accepted' }]);
  });

  it('reserves card hours once when it is repeated', async () => {
    const member = await createMember({ balanceHours: 10 });
    const input = { userId: member.userId, request: buildRequestInput(), quote: { ...quote, cardHours: 4.3 } };

    await callAsStaff('createStaffBooking', input);
    await callAsStaff('createStaffBooking', input);

    expect((await fetchActiveCard(member)).reservedHours).toBe(4.3);
  });
});

describe('deleteAccount', () => {
  const deleteAccount = () => callAsStaff('deleteAccount', { userId: client.userId });

  it('refuses while a trip is open', async () => {
    await createRequest(client);

    await expectRefusal(deleteAccount(), 'account-has-open-trips');
  });

  describe('after a completed flight', () => {
    beforeEach(async () => {
      await createScan(client, (await createPassenger(client)).id);
      await sendStaffMessage(client, `Dear ${client.name}`);
      const flight = await createFlight(client);
      await callAsStaff('completeFlight', { userId: client.userId, flightId: flight.id, actualMinutes: [240] });
      await deleteAccount();
    });

    it('leaves no name or email in the account’s records', async () => {
      const records = await Promise.all([fetchAccountData(client), fetchDocument(`threads/${client.userId}`)]);

      expect(JSON.stringify(records)).not.toMatch(new RegExp(`${client.name}|${client.email}|Whitmore`));
    });

    it('keeps the invoice as the only file', async () => {
      const [invoice] = await fetchUserRecords(client, 'documents');

      expect(await fetchMatchingRecords('media', 'userId', client.userId)).toMatchObject([{ key: invoice.fileKey }]);
    });

    it('deletes the ID numbers', async () => {
      expect(await fetchMatchingRecords('passengerSecrets', 'userId', client.userId)).toEqual([]);
    });

    it('deletes the Auth user', async () => {
      await expect(dependencies.auth.getUser(client.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    });

    it('can be repeated', async () => {
      await expect(deleteAccount()).resolves.toBeUndefined();
    });
  });
});
