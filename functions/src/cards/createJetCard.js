import { PENDING_CARD_STATUSES } from '@aurelane/domain/jetCard';

import { buildContractTerms, serializeTerms } from './contractTerms.js';
import { createRefusal } from '../core/errors.js';
import { calculateSha256 } from '../core/hash.js';
import { runTransaction } from '../core/transaction.js';

function buildPendingCard(member, plan, terms, currentTime) {
  const { taxiMinutes, dailyMinimumMinutes, validityMonths } = plan;
  return {
    userId: member.userId,
    planId: plan.id,
    planName: plan.name,
    planHours: plan.hours,
    planTerms: { taxiMinutes, dailyMinimumMinutes, validityMonths },
    price: plan.price,
    terms,
    termsHash: calculateSha256(serializeTerms(terms)),
    status: 'pending_signature',
    totalHours: plan.hours,
    balanceHours: 0,
    reservedHours: 0,
    flownHours: 0,
    signedAt: null,
    paymentId: null,
    expiresAt: null,
    createdAt: currentTime,
  };
}

/** Starts a purchase. It replaces one that is not signed yet. */
export async function createJetCard({ firestore, getCurrentTime, settings }, caller, { cardId, planId }) {
  await runTransaction(firestore, async (transaction) => {
    const cards = transaction.getCollection(caller.userId, 'jetCards');
    const [existingCard, plan, [pendingCard]] = await Promise.all([
      transaction.fetchRecord(cards.doc(cardId)),
      transaction.fetchRecord(firestore.collection('cardPlans').doc(planId)),
      transaction.fetchRecords(cards.where('status', 'in', PENDING_CARD_STATUSES).limit(1)),
    ]);
    if (existingCard) {
      return;
    }
    if (!plan?.isAvailable) {
      throw createRefusal('plan-unavailable', `Plan ${planId} is not available`);
    }
    if (pendingCard?.status === 'pending_payment') {
      throw createRefusal('purchase-in-progress', `Card ${pendingCard.id} has status pending_payment`);
    }
    if (pendingCard) {
      transaction.deleteRecord(cards.doc(pendingCard.id));
    }
    const terms = buildContractTerms(plan, caller.name, settings.operatorLegalName);
    transaction.setRecord(cards.doc(cardId), buildPendingCard(caller, plan, terms, getCurrentTime()));
  });
  return { cardId };
}
