import { formatPastInstant } from '@aurelane/domain/dateFormat';
import { buildDocumentId } from '@aurelane/domain/document';
import { formatAmount } from '@aurelane/domain/money';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import PaymentMethodList from './PaymentMethodList';
import PriceCard from './PriceCard';
import PurchaseStep from './PurchaseStep';
import TransferInstructions from './TransferInstructions';
import { usePaymentMethods } from './usePaymentMethods';
import { getPurchaseStage } from './usePendingPurchase';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import StatusChip from '../../components/StatusChip';
import { useRecord } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';
import OnlineButton from '../common/OnlineButton';
import { useAction } from '../common/useAction';
import { useCurrentTime } from '../common/useCurrentTime';
import { useAskAbout } from '../messages/recordReferences';

const FAILURE_TITLES = { card: 'Your bank declined the payment', bankTransfer: 'Your transfer did not arrive' };
const ACTION_LABELS_BY_STATUS = { failed: 'Retry', pending: 'Finish payment' };

function getActionLabel({ price }, payment, method) {
  const firstAttemptLabel =
    method?.type === 'bankTransfer' ? 'Pay by bank transfer' : `Pay ${formatAmount(price.totalCents, price.currency)}`;
  return payment && method?.id === payment.method.id
    ? (ACTION_LABELS_BY_STATUS[payment.status] ?? firstAttemptLabel)
    : firstAttemptLabel;
}

export default function PaymentStep({ card }) {
  const navigation = useNavigation();
  const { createId, functions } = useServices();
  const askAbout = useAskAbout();
  const currentTime = useCurrentTime();
  const payment = useRecord('payments', card.paymentId).record;
  const methodsResult = usePaymentMethods();
  const [chosenMethod, setChosenMethod] = useState(null);
  const stage = getPurchaseStage(card, payment);
  // The server always continues a pending payment, so its method cannot change.
  const isMethodFixed = payment?.status === 'pending';
  const method = isMethodFixed ? payment.method : (chosenMethod ?? payment?.method ?? methodsResult.records[0]);
  const { runAction, isPending, errorMessage } = useAction(
    () => functions.callFunction('payForCard', { cardId: card.id, paymentId: createId(), methodId: method.id }),
    { hasSuccessFeedback: false },
  );

  const paymentFooter = (
    <>
      <FieldError message={errorMessage} />
      <OnlineButton
        label={isPending ? 'One moment' : getActionLabel(card, payment, method)}
        offlineMessage="Reconnect to pay."
        isDisabled={!method}
        isPending={isPending}
        onPress={runAction}
      />
    </>
  );

  return (
    <PurchaseStep
      stepLabel="Pay"
      title="Payment"
      unpaidCardId={!isMethodFixed && card.id}
      footer={stage === 'awaitingTransfer' ? <Button label="Done" onPress={navigation.goBack} /> : paymentFooter}
    >
      <PriceCard card={card} chip={<StatusChip label="Payment pending" tone="accent" />} />
      {stage === 'failed' && (
        <Notice
          tone="danger"
          title={FAILURE_TITLES[payment.method.type]}
          message="Nothing was charged, and your signed contract is saved."
        />
      )}
      {stage === 'awaitingTransfer' && <TransferInstructions instructions={payment.instructions} />}
      {stage === 'unpaid' && isMethodFixed && !isPending && (
        <Notice title="Your payment was interrupted" message="Finish it below. You will not be charged twice." />
      )}
      {!isMethodFixed && (
        <PaymentMethodList result={methodsResult} selectedId={method?.id} onSelect={setChosenMethod} />
      )}
      <RowGroup>
        <ListRow
          icon="create-outline"
          title={card.terms.title}
          subtitle={`Signed ${formatPastInstant(card.signedAt, currentTime)}`}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: buildDocumentId('contract', card.id) })}
        />
        {stage === 'awaitingTransfer' && (
          <ListRow
            icon="swap-horizontal"
            title="Change or cancel"
            subtitle="Your concierge checks that no money is on its way."
            onPress={() => askAbout(null, `I’d like to change my ${card.planName} purchase: `)}
          />
        )}
      </RowGroup>
    </PurchaseStep>
  );
}
