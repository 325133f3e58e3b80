import { randomUUID } from 'node:crypto';

import { callAs, callAsStaff } from '../support/bookingBuilders';
import { createCard, createMember } from '../support/cardBuilders';
import { extractPdfText } from '../support/pdfInspection';
import { createSampleSignature } from '../support/sampleFiles';
import { dependencies, expectRefusal, fetchUserRecord, fetchUserRecords, invokeOperation } from '../support/server';

let member;
let chargedReferences;

beforeEach(async () => {
  member = await createMember({ name: 'Ольга Łukaszewicz' });
  chargedReferences = new Set();
});

function payForCard(card, { methodId = 'approved-card', paymentId = randomUUID(), shouldCrash = false } = {}) {
  async function charge(request) {
    chargedReferences.add(request.reference);
    const result = await dependencies.paymentProvider.charge(request);
    if (shouldCrash) {
      throw new Error('The process ended after the charge');
    }
    return result;
  }
  return invokeOperation(
    'payForCard',
    member,
    { cardId: card.id, paymentId, methodId },
    { paymentProvider: { ...dependencies.paymentProvider, charge } },
  );
}

const fetchStatus = async (card) => (await fetchUserRecord(member, 'jetCards', card.id)).status;

describe('signCardContract', () => {
  it('puts the signer and the hash of the terms in the contract', async () => {
    const card = await createCard(member, { status: 'pending_payment' });

    const [contract] = await fetchUserRecords(member, 'documents');
    const text = (await extractPdfText(await dependencies.mediaStore.get(contract.fileKey))).replace(/\s/g, '');

    expect(text).toContain('ОльгаŁukaszewicz');
    expect(text).toContain(card.termsHash);
  });

  it.each([
    ['terms-changed', { termsHash: '0'.repeat(64) }],
    ['signature-invalid', { signaturePng: 'AAAA' }],
  ])('refuses with %s', async (expectedReason, overrides) => {
    const { id: cardId, termsHash } = await createCard(member, { status: 'pending_signature' });

    await expectRefusal(
      callAs(member, 'signCardContract', { cardId, termsHash, signaturePng: createSampleSignature(), ...overrides }),
      expectedReason,
    );
  });
});

describe('payForCard', () => {
  it('refuses before the contract is signed', async () => {
    await expectRefusal(payForCard(await createCard(member, { status: 'pending_signature' })), 'contract-not-signed');
  });

  it('charges the plan’s price with tax', async () => {
    await createCard(member, { hours: 25, hourlyRateCents: 1_150_000, taxRateBasisPoints: 750 });

    expect(await fetchUserRecords(member, 'payments')).toMatchObject([{ status: 'paid', amountCents: 30_906_250 }]);
  });

  it('leaves the card pending_payment after a decline', async () => {
    const card = await createCard(member, { status: 'pending_payment' });

    await payForCard(card, { methodId: 'declined-card' });

    expect(await fetchStatus(card)).toBe('pending_payment');
  });

  it('makes one charge for five simultaneous payments', async () => {
    const card = await createCard(member, { status: 'pending_payment' });

    await Promise.allSettled(Array.from({ length: 5 }, () => payForCard(card)));

    expect(chargedReferences.size).toBe(1);
    expect(await fetchUserRecords(member, 'jetCards')).toMatchObject([{ status: 'active', balanceHours: 50 }]);
  });

  it('resumes the same charge after a crash', async () => {
    const card = await createCard(member, { status: 'pending_payment' });
    await expect(payForCard(card, { shouldCrash: true })).rejects.toThrow('The process ended');

    await payForCard(card);

    expect([chargedReferences.size, await fetchStatus(card)]).toEqual([1, 'active']);
  });
});

describe('bank transfer', () => {
  let card;
  let paymentId;
  const recordPayment = (status) => callAsStaff('recordPayment', { userId: member.userId, paymentId, status });

  beforeEach(async () => {
    card = await createCard(member, { status: 'pending_payment' });
    paymentId = randomUUID();
    await payForCard(card, { methodId: 'bank-transfer', paymentId });
  });

  it.each([
    ['paid', 'active'],
    ['failed', 'pending_payment'],
  ])('recorded as %s makes the card %s', async (status, expectedCardStatus) => {
    await recordPayment(status);

    expect(await fetchStatus(card)).toBe(expectedCardStatus);
  });

  it('issues one receipt when it is recorded twice', async () => {
    await recordPayment('paid');
    await recordPayment('paid');

    expect((await fetchUserRecords(member, 'documents')).map(({ kind }) => kind).sort()).toEqual([
      'contract',
      'invoice',
    ]);
  });

  it('cannot fail after it was paid', async () => {
    await recordPayment('paid');

    await expectRefusal(recordPayment('failed'), 'payment-already-settled');
  });

  it('stops the purchase from being abandoned while it is pending', async () => {
    await expectRefusal(callAs(member, 'abandonJetCard', { cardId: card.id }), 'payment-in-progress');
  });
});

describe('abandonJetCard', () => {
  it('deletes an unpaid card and its contract', async () => {
    const card = await createCard(member, { status: 'pending_payment' });

    await callAs(member, 'abandonJetCard', { cardId: card.id });

    expect([...(await fetchUserRecords(member, 'jetCards')), ...(await fetchUserRecords(member, 'documents'))]).toEqual(
      [],
    );
  });

  it('refuses a paid card', async () => {
    await expectRefusal(
      callAs(member, 'abandonJetCard', { cardId: (await createCard(member)).id }),
      'card-already-paid',
    );
  });
});
