import { useState } from 'react';

import ContractStep from './ContractStep';
import PaymentStep from './PaymentStep';
import PlanStep from './PlanStep';
import ReceiptStep from './ReceiptStep';
import SignatureStep from './SignatureStep';
import { useQuery, useRecord } from '../../context/queryHooks';
import { PENDING_CARD_QUERY } from '../../stores/queries';
import FallbackScreen from '../common/FallbackScreen';

/** The step follows the card's status on the server, so a purchase resumes after a restart or on another phone. */
function PurchaseFlow({ initialCardId }) {
  const [cardId, setCardId] = useState(initialCardId);
  const [isSigning, setIsSigning] = useState(false);
  const result = useRecord('jetCards', cardId);
  const card = result.record;

  if (!cardId || result.status === 'missing') {
    return <PlanStep onCardCreated={setCardId} />;
  }
  if (!card) {
    return <FallbackScreen title="Agreement" result={result} />;
  }
  if (card.status === 'pending_signature') {
    return isSigning ? (
      <SignatureStep card={card} onBack={() => setIsSigning(false)} />
    ) : (
      <ContractStep card={card} onContinue={() => setIsSigning(true)} onChangePlan={() => setCardId(null)} />
    );
  }
  return card.status === 'pending_payment' ? <PaymentStep card={card} /> : <ReceiptStep card={card} />;
}

export default function CardPurchaseScreen() {
  const result = useQuery(PENDING_CARD_QUERY);
  if (result.status !== 'ready') {
    return <FallbackScreen title="Jet Card" result={result} />;
  }
  return <PurchaseFlow initialCardId={result.records[0]?.id} />;
}
