import { HOUR_MS } from '@aurelane/domain/duration';
import { convertInstantToLocalTime } from '@aurelane/domain/localTime';

import { createAccount } from '../support/accountBuilders';
import {
  buildRequestInput,
  callAs,
  callAsStaff,
  createAcceptedQuote,
  createFlight,
  createQuote,
  createRequest,
} from '../support/bookingBuilders';
import { createMember, fetchActiveCard } from '../support/cardBuilders';
import { createPassenger } from '../support/passengerBuilders';
import { expectRefusal, fetchUserRecord, fetchUserRecords, invokeAt } from '../support/server';

let client;

beforeEach(async () => {
  client = await createAccount();
});

describe('submitFlightRequest', () => {
  it('stores the instant and zone label of the origin airport', async () => {
    const request = await createRequest(client, {
      legs: [{ fromIdent: 'EGGW', toIdent: 'LSGG', departLocalTime: '2040-07-01T09:30' }],
    });

    expect(request.legs[0]).toMatchObject({ departAt: Date.parse('2040-07-01T08:30Z'), departZoneLabel: 'BST' });
  });

  it('refuses a departure less than two hours ahead', async () => {
    const { departAt } = await createRequest(client);

    await expectRefusal(
      invokeAt(departAt - 2 * HOUR_MS + 1, 'submitFlightRequest', client, buildRequestInput()),
      'departure-too-soon',
    );
  });

  it('returns the first result for a repeat that arrives inside two hours', async () => {
    const input = buildRequestInput();
    const { departAt } = await createRequest(client, input);

    await invokeAt(departAt - HOUR_MS, 'submitFlightRequest', client, input);

    expect(await fetchUserRecords(client, 'flightRequests')).toHaveLength(1);
  });

  it('refuses different input under an existing requestId', async () => {
    const request = await createRequest(client);

    await expectRefusal(createRequest(client, { requestId: request.id, paxCount: 9 }), 'request-already-submitted');
  });

  it('ignores a status that the caller sends', async () => {
    expect((await createRequest(client, { status: 'confirmed' })).status).toBe('submitted');
  });
});

describe('updateRequestPassengers', () => {
  it('names a passenger on an open request', async () => {
    const [request, passenger] = [await createRequest(client), await createPassenger(client)];

    await callAs(client, 'updateRequestPassengers', {
      requestId: request.id,
      paxCount: 1,
      passengerIds: [passenger.id],
    });

    expect(await fetchUserRecords(client, 'flightRequests')).toMatchObject([{ passengerIds: [passenger.id] }]);
  });

  it.each([
    ['an offered', createQuote],
    ['the accepted', createAcceptedQuote],
  ])('refuses more passengers than %s quote seats', async (_, createOffer) => {
    const { requestId } = await createOffer(client, { seats: 9 });

    await expectRefusal(callAs(client, 'updateRequestPassengers', { requestId, paxCount: 10 }), 'too-few-seats');
  });

  it('refuses after confirmation', async () => {
    const { requestId } = await createFlight(client);

    await expectRefusal(
      callAs(client, 'updateRequestPassengers', { requestId, paxCount: 4 }),
      'request-status-changed',
    );
  });
});

describe('another user’s ID', () => {
  it.each(['acceptQuote', 'declineQuote', 'requestQuoteRenewal', 'cancelFlightRequest'])(
    'is not found by %s',
    async (operationName) => {
      const quote = await createQuote(await createAccount());

      await expectRefusal(
        callAs(client, operationName, { quoteId: quote.id, requestId: quote.requestId }),
        'not-found',
      );
    },
  );
});

describe('closing a request', () => {
  it('closes the offered quotes of a cancelled request', async () => {
    const quote = await createQuote(client);

    await callAs(client, 'cancelFlightRequest', { requestId: quote.requestId });

    expect(await fetchUserRecord(client, 'quotes', quote.id)).toMatchObject({
      status: 'declined',
      closeReason: 'request-closed',
    });
  });

  it('refuses to cancel after confirmation', async () => {
    const { requestId } = await createFlight(client);

    await expectRefusal(callAs(client, 'cancelFlightRequest', { requestId }), 'request-status-changed');
  });

  it('stores the reason that staff decline with', async () => {
    const request = await createRequest(client);

    await callAsStaff('declineFlightRequest', {
      userId: client.userId,
      requestId: request.id,
      reason: 'Runway closed',
    });

    expect(await fetchUserRecord(client, 'flightRequests', request.id)).toMatchObject({
      status: 'declined',
      declineReason: 'Runway closed',
    });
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
