import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS } from '@aurelane/domain/duration';
import { addHours } from '@aurelane/domain/hours';
import { addLocalDays, convertInstantToLocalDate } from '@aurelane/domain/localTime';
import fc from 'fast-check';

import { createAccount, getStaff } from '../support/accountBuilders';
import {
  buildLegInput,
  buildQuoteInput,
  buildRequestInput,
  callAs,
  completeFlight,
  createAcceptedQuote,
  createFlight,
  createQuote,
  createRequest,
} from '../support/bookingBuilders';
import { createCard, createMember, fetchActiveCard } from '../support/cardBuilders';
import { expectRefusal, fetchUserRecord, fetchUserRecords, invokeAt } from '../support/server';

describe('reserving hours', () => {
  it('refuses 4.2 h after 5.6 h of 7 h are reserved', async () => {
    const member = await createMember({ balanceHours: 7 });
    await createAcceptedQuote(member, { cardHours: 5.6 });

    await expectRefusal(createAcceptedQuote(member, { cardHours: 4.2 }), 'insufficient-card-hours');
  });

  it('accepts exactly three of five simultaneous 3 h quotes against 10 h', async () => {
    const member = await createMember({ balanceHours: 10 });
    const quotes = await Promise.all(Array.from({ length: 5 }, () => createQuote(member, { cardHours: 3 })));

    const results = await Promise.allSettled(quotes.map(({ id }) => callAs(member, 'acceptQuote', { quoteId: id })));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(3);
    expect((await fetchActiveCard(member)).reservedHours).toBe(9);
  });

  it('refuses a trip after the card expires', async () => {
    const member = await createMember();
    await createCard(member, { validityMonths: 1 });
    const request = await createRequest(member, { legs: [buildLegInput('KTEB', 'KASE', 40)] });

    await expectRefusal(createAcceptedQuote(member, { request, cardHours: 3 }), 'card-expires-before-trip');
  });

  it('refuses to quote card hours to a client who is not a member', async () => {
    await expectRefusal(createQuote(await createAccount(), { cardHours: 3 }), 'not-a-member');
  });

  it('releases the hours of a cancelled request', async () => {
    const member = await createMember({ balanceHours: 10 });
    const { requestId } = await createAcceptedQuote(member, { cardHours: 3 });

    await callAs(member, 'cancelFlightRequest', { requestId });

    expect(await fetchActiveCard(member)).toMatchObject({ balanceHours: 10, reservedHours: 0 });
  });

  it('debits the quoted hours once', async () => {
    const member = await createMember({ balanceHours: 25 });
    const flight = await createFlight(member, { cardHours: 4.3 });

    await completeFlight(flight);
    await completeFlight(flight);

    expect(await fetchActiveCard(member)).toMatchObject({ balanceHours: 20.7, reservedHours: 0 });
  });
});

describe('renewal', () => {
  it('carries unexpired hours and reservations onto the new card', async () => {
    const member = await createMember({ balanceHours: 7 });
    await createAcceptedQuote(member, { cardHours: 3 });

    await createCard(member, { hours: 25 });

    expect(await fetchActiveCard(member)).toMatchObject({ totalHours: 32, balanceHours: 32, reservedHours: 3 });
  });

  it('carries only the reserved hours of an expired card', async () => {
    const member = await createMember({ balanceHours: 7 });
    await createAcceptedQuote(member, { cardHours: 3 });

    await createCard(member, { hours: 25, instant: (await fetchActiveCard(member)).expiresAt });

    expect(await fetchActiveCard(member)).toMatchObject({ totalHours: 28, balanceHours: 28, reservedHours: 3 });
  });
});

describe('a renewal whose transfer is recorded three days after the card expired', () => {
  let member;

  async function recordTransfer(dayOffsetFromExpiry) {
    member = await createMember({ balanceHours: 20 });
    const { expiresAt, expiryDate } = await fetchActiveCard(member);
    const card = await createCard(member, { hours: 25, status: 'pending_payment' });
    await callAs(member, 'payForCard', { cardId: card.id, paymentId: 'transfer', methodId: 'bank-transfer' });
    await invokeAt(expiresAt + 3 * DAY_MS, 'recordPayment', await getStaff(), {
      userId: member.userId,
      paymentId: 'transfer',
      status: 'paid',
      receivedDate: addLocalDays(expiryDate, dayOffsetFromExpiry),
    });
  }

  it.each([
    ['on the last day', 45, 0],
    ['one day late', 25, 1],
  ])('and arrived %s has %i hours', async (_, expectedHours, dayOffset) => {
    await recordTransfer(dayOffset);

    expect((await fetchActiveCard(member)).balanceHours).toBe(expectedHours);
  });

  it.each([
    ['in the future', 10],
    ['before the purchase', -1000],
  ])('cannot have arrived %s', async (_, dayOffset) => {
    await expectRefusal(recordTransfer(dayOffset), 'received-date-out-of-range');
  });
});

describe('adjustCardHours', () => {
  async function creditFiveHours(member, instant) {
    const input = { userId: member.userId, entryId: randomUUID(), hours: 5, reason: 'Refund' };
    return invokeAt(instant, 'adjustCardHours', await getStaff(), input);
  }

  it('raises the total of a full card with a credit', async () => {
    const member = await createMember({ balanceHours: 50 });

    await creditFiveHours(member, Date.now());

    expect(await fetchActiveCard(member)).toMatchObject({ balanceHours: 55, totalHours: 55 });
  });

  it('refuses a card that has expired', async () => {
    const member = await createMember({ balanceHours: 20 });

    await expectRefusal(creditFiveHours(member, (await fetchActiveCard(member)).expiresAt), 'card-expired');
  });
});

describe('any sequence of card operations', () => {
  const createHoursArbitrary = (min, max) => fc.integer({ min, max }).map((tenths) => tenths / 10);
  const stepArbitrary = fc.oneof(
    { weight: 4, arbitrary: fc.tuple(fc.constant('acceptTrip'), createHoursArbitrary(5, 60)) },
    { weight: 2, arbitrary: fc.tuple(fc.constant('adjustHours'), createHoursArbitrary(-80, 40)) },
    { weight: 4, arbitrary: fc.tuple(fc.constantFrom('completeTrip', 'completeTrip', 'cancelTrip', 'cancelRequest')) },
    { weight: 2, arbitrary: fc.tuple(fc.constantFrom('renewCard', 'expireCard')) },
  );

  function createSteps(member, staff, openTrips) {
    const { userId } = member;
    let currentTime = Date.now();
    const invokeStep = (name, caller, input) => invokeAt(currentTime, name, caller, input);

    async function closeFlight(name, input) {
      const { requestId } = openTrips.shift() ?? { requestId: 'none' };
      await invokeStep('confirmFlight', staff, { userId, requestId, tailNumber: 'N731AL' });
      if (name === 'completeFlight') {
        currentTime = Math.max(currentTime, (await fetchUserRecord(member, 'flights', requestId)).arriveAt);
      }
      await invokeStep(name, staff, { userId, flightId: requestId, ...input });
    }

    return {
      async acceptTrip(cardHours) {
        const departLocalTime = `${convertInstantToLocalDate(currentTime + 3 * DAY_MS, 'UTC')}T12:00`;
        const { requestId, legs, paxCount } = buildRequestInput({
          legs: [{ fromIdent: 'KTEB', toIdent: 'KASE', departLocalTime }],
        });
        await invokeStep('submitFlightRequest', member, { requestId, legs, paxCount });
        const { quoteId } = await invokeStep(
          'issueQuote',
          staff,
          buildQuoteInput({ userId, id: requestId, legs }, { cardHours, expiresAt: currentTime + HOUR_MS }),
        );
        await invokeStep('acceptQuote', member, { quoteId });
        openTrips.push({ requestId, cardHours });
      },
      cancelRequest: () => invokeStep('cancelFlightRequest', member, openTrips.pop() ?? { requestId: 'none' }),
      cancelTrip: () => closeFlight('cancelFlight', { reason: 'Weather' }),
      completeTrip: () => closeFlight('completeFlight', { actualMinutes: [100] }),
      adjustHours: (hours) =>
        invokeStep('adjustCardHours', staff, { userId, entryId: randomUUID(), hours, reason: 'Correction' }),
      renewCard: () => createCard(member, { hours: 10, instant: currentTime }),
      async expireCard() {
        currentTime = Math.max(currentTime, (await fetchActiveCard(member)).expiresAt);
      },
    };
  }

  async function expectInvariants(member, openTrips) {
    const [cards, entries] = await Promise.all([
      fetchUserRecords(member, 'jetCards'),
      fetchUserRecords(member, 'cardUsage'),
    ]);
    const expectedReservedHours = addHours(...openTrips.map((trip) => trip.cardHours));
    expect(cards.filter((card) => card.status === 'active')).toMatchObject([{ reservedHours: expectedReservedHours }]);
    for (const card of cards) {
      expect(card.reservedHours).toBeGreaterThanOrEqual(0);
      expect(card.reservedHours).toBeLessThanOrEqual(card.balanceHours);
      expect(card.balanceHours).toBeLessThanOrEqual(card.totalHours);
      expect(addHours(...entries.filter((entry) => entry.cardId === card.id).map((entry) => entry.hours))).toBe(
        card.balanceHours,
      );
    }
  }

  function ignoreRefusal(error) {
    if (!error.details?.reason) {
      throw error;
    }
  }

  it('keeps 0 ≤ reserved ≤ balance ≤ total, and the balance equal to the sum of its entries', async () => {
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 12, maxLength: 20 }), async (stepList) => {
      const member = await createMember();
      const openTrips = [];
      const steps = createSteps(member, await getStaff(), openTrips);
      await steps.renewCard();
      for (const [stepName, hours] of stepList) {
        await steps[stepName](hours).catch(ignoreRefusal);
        await expectInvariants(member, openTrips);
      }
    });
    await fc.assert(property, { seed: 20270109, numRuns: 10, endOnFailure: true });
  }, 300_000);
});
