import { randomUUID } from 'node:crypto';

import { createAccount } from './accountBuilders';
import { callAsStaff } from './bookingBuilders';
import { requireNative } from './requireNative';
import { fetchUserRecords } from './server';

const { seedCard, STANDARD_PLAN_TERMS } = requireNative('./dev/server/seed/seedMembership.js');

export async function savePlan(overrides = {}) {
  const plan = {
    ...STANDARD_PLAN_TERMS,
    planId: randomUUID(),
    name: 'Super-midsize 50',
    hours: 50,
    hourlyRateCents: 1_150_000,
    ...overrides,
  };
  await callAsStaff('saveCardPlan', plan);
  return plan;
}

/** Buys a card from a plan of its own, which is then withdrawn so that other tests do not list it. */
export async function createCard(account, { status, instant, ...planOverrides } = {}) {
  const plan = await savePlan(planOverrides);
  const card = await seedCard(account, { planId: plan.planId, status, instant });
  await savePlan({ ...plan, isAvailable: false });
  return card;
}

/** Creates a member, with `balanceHours` left on a 50-hour card if that is given. */
export async function createMember({ balanceHours, ...accountOverrides } = {}) {
  const member = await createAccount({ roles: ['client', 'member'], ...accountOverrides });
  if (balanceHours !== undefined) {
    await createCard(member);
  }
  if (balanceHours < 50) {
    await callAsStaff('adjustCardHours', {
      userId: member.userId,
      entryId: randomUUID(),
      hours: balanceHours - 50,
      reason: 'Flown before the app',
    });
  }
  return member;
}

export async function fetchActiveCard(member) {
  return (await fetchUserRecords(member, 'jetCards')).find((card) => card.status === 'active');
}
