import { HOUR_MS } from '@aurelane/domain/duration';

import { createAccount } from '../support/accountBuilders';
import {
  buildLegInput,
  callAs,
  callAsStaff,
  createEmptyLeg,
  createQuote,
  createRequest,
} from '../support/bookingBuilders';
import { createMember } from '../support/cardBuilders';
import { expectRefusal, fetchDocument } from '../support/server';

let member;
let emptyLeg;

beforeEach(async () => {
  member = await createMember();
  emptyLeg = await createEmptyLeg({ seats: 7 });
});

const requestLeg = (account, overrides) =>
  createRequest(account, { emptyLegId: emptyLeg.id, legs: [emptyLeg], ...overrides });
const quoteLeg = async (account) => createQuote(account, { request: await requestLeg(account) });

describe('requesting an empty leg', () => {
  it('needs the member role', async () => {
    await expectRefusal(requestLeg(await createAccount()), 'role-required');
  });

  it('stays within the seat count', async () => {
    await expectRefusal(requestLeg(member, { paxCount: 8 }), 'too-few-seats');
  });

  it('cannot change the route', async () => {
    await expectRefusal(requestLeg(member, { legs: [buildLegInput('KTEB', 'EGGW', 30)] }), 'invalid-input');
  });

  it('is refused after withdrawal', async () => {
    await callAsStaff('withdrawEmptyLeg', { emptyLegId: emptyLeg.id });

    await expectRefusal(requestLeg(member), 'empty-leg-unavailable');
  });
});

describe('a quote for an empty leg', () => {
  it('expires with the listing', async () => {
    const quote = await createQuote(member, {
      request: await requestLeg(member),
      expiresAt: emptyLeg.expiresAt + HOUR_MS,
    });

    expect(quote.expiresAt).toBe(emptyLeg.expiresAt);
  });

  it('cannot be issued after withdrawal', async () => {
    const request = await requestLeg(member);
    await callAsStaff('withdrawEmptyLeg', { emptyLegId: emptyLeg.id });

    await expectRefusal(createQuote(member, { request }), 'empty-leg-unavailable');
  });

  it('cannot be asked for again after withdrawal', async () => {
    const { id: quoteId } = await quoteLeg(member);
    await callAs(member, 'declineQuote', { quoteId });
    await callAsStaff('withdrawEmptyLeg', { emptyLegId: emptyLeg.id });

    await expectRefusal(callAs(member, 'requestQuoteRenewal', { quoteId }), 'empty-leg-unavailable');
  });
});

describe('taking an empty leg', () => {
  it('goes to the first accepted quote', async () => {
    const otherMember = await createMember();
    const [firstQuote, secondQuote] = [await quoteLeg(member), await quoteLeg(otherMember)];

    await callAs(member, 'acceptQuote', { quoteId: firstQuote.id });

    await expectRefusal(callAs(otherMember, 'acceptQuote', { quoteId: secondQuote.id }), 'empty-leg-unavailable');
  });

  it('is undone by cancelling the request', async () => {
    const quote = await quoteLeg(member);
    await callAs(member, 'acceptQuote', { quoteId: quote.id });

    await callAs(member, 'cancelFlightRequest', { requestId: quote.requestId });

    expect((await fetchDocument(`emptyLegs/${emptyLeg.id}`)).status).toBe('available');
  });
});
