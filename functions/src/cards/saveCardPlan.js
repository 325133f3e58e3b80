import { calculatePlanPrice } from '@aurelane/domain/cardPlan';

/** A card copies its plan when the purchase starts, so a change here affects only later purchases. */
export async function saveCardPlan({ firestore }, _caller, { planId, ...plan }) {
  await firestore
    .collection('cardPlans')
    .doc(planId)
    .set({ ...plan, price: calculatePlanPrice(plan) });
}
