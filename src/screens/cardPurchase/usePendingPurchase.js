import { useHasRole, useQuery, useRecord } from '../../context/queryHooks';
import { PENDING_CARD_QUERY } from '../../stores/queries';

const PROMPTS_BY_STAGE = {
  unsigned: { icon: 'create-outline', title: 'Sign your agreement' },
  unpaid: { icon: 'card-outline', title: 'Complete your payment' },
  failed: { icon: 'card-outline', tone: 'danger', title: 'Retry your payment' },
  awaitingTransfer: { icon: 'hourglass-outline', tone: 'info', title: 'Waiting for your transfer' },
};

export function getPurchaseStage(card, payment) {
  if (card.status === 'pending_signature') {
    return 'unsigned';
  }
  if (payment?.status === 'failed') {
    return 'failed';
  }
  return payment?.instructions.length > 0 ? 'awaitingTransfer' : 'unpaid';
}

/** Returns the member's unfinished purchase, if any: its `stage`, and the `prompt` that resumes it. */
export function usePendingPurchase() {
  const [card] = useQuery(useHasRole('member') ? PENDING_CARD_QUERY : null).records;
  const payment = useRecord('payments', card?.paymentId).record;
  if (!card) {
    return {};
  }
  const stage = getPurchaseStage(card, payment);
  return {
    stage,
    prompt: {
      needsAction: stage !== 'awaitingTransfer',
      rowProps: { ...PROMPTS_BY_STAGE[stage], subtitle: card.planName },
    },
  };
}
