import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '@aurelane/domain/duration';
import { getDepartureInstant } from '@aurelane/domain/flightRequest';

import { TEST_ACCOUNTS } from '../environment.js';
import { fetchUserRecord } from '../sampleOffers.js';
import { invokeAt } from './invokeAt.js';
import { createSampleSignature } from './sampleFiles.js';
import { buildLegInput, SEED_PLAN_TERMS } from './seedTrip.js';

const { staff } = TEST_ACCOUNTS.accounts;

export const STANDARD_PLAN_TERMS = {
  currency: 'USD',
  taxLabel: 'Federal excise tax',
  taxRateBasisPoints: 750,
  validityMonths: 24,
  ...SEED_PLAN_TERMS,
};

const PLANS = [
  ['light-25', 'Light 25', 'Phenom 300 or similar, up to 7 passengers', 25, 720_000],
  ['super-midsize-25', 'Super-midsize 25', 'Challenger 350 or similar, coast to coast', 25, 1_150_000],
  ['super-midsize-50', 'Super-midsize 50', 'Our best super-midsize rate', 50, 1_120_000],
];

const EMPTY_LEGS = [
  [['KPBI', 'KTEB', 1, '14:00'], 145, 'Phenom 300', 7, 890_000],
  [['KVNY', 'MMSD', 3, '10:15'], 130, 'Challenger 350', 9, 1_150_000],
  [['KJAC', 'KDAL', 5, '16:30'], 140, 'Citation Latitude', 8, 975_000],
  [['LSGG', 'EGLF', 12, '11:00'], 85, 'Phenom 300', 7, 640_000],
];

export async function seedMemberOffers() {
  for (const [planId, name, description, hours, hourlyRateCents] of PLANS) {
    await invokeAt(Date.now(), 'saveCardPlan', staff, {
      ...STANDARD_PLAN_TERMS,
      planId,
      name,
      description,
      hours,
      hourlyRateCents,
    });
  }
  for (const [legArguments, flightMinutes, aircraftType, seats, priceCents] of EMPTY_LEGS) {
    const leg = buildLegInput(...legArguments);
    const offer = {
      flightMinutes,
      aircraftType,
      seats,
      priceCents,
      currency: 'USD',
      expiresAt: getDepartureInstant(leg) - 3 * HOUR_MS,
    };
    await invokeAt(Date.now() - 30 * HOUR_MS, 'publishEmptyLeg', staff, { emptyLegId: randomUUID(), leg, ...offer });
  }
}

/** Takes a purchase through the real operations at `instant`, until the card has `status`. Resolves with the card. */
export async function seedCard(account, { planId, status = 'active', instant = Date.now() }) {
  const cardId = randomUUID();
  const fetchCard = () => fetchUserRecord(account.userId, 'jetCards', cardId);
  await invokeAt(instant, 'createJetCard', account, { cardId, planId });
  if (status !== 'pending_signature') {
    const { termsHash } = await fetchCard();
    await invokeAt(instant, 'signCardContract', account, { cardId, termsHash, signaturePng: createSampleSignature() });
  }
  if (status === 'active') {
    await invokeAt(instant, 'payForCard', account, { cardId, paymentId: randomUUID(), methodId: 'approved-card' });
  }
  return fetchCard();
}
