import { formatHours } from '@aurelane/domain/hours';
import { formatPrice } from '@aurelane/domain/money';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import PurchaseStep from './PurchaseStep';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import FieldError from '../../components/FieldError';
import Figure from '../../components/Figure';
import SelectionMark from '../../components/SelectionMark';
import { useQuery } from '../../context/queryHooks';
import { useServices } from '../../context/ServicesContext';
import { CARD_PLANS_QUERY } from '../../stores/queries';
import { layout } from '../../styles/tokens';
import OnlineButton from '../common/OnlineButton';
import RecordList from '../common/RecordList';
import { useAction } from '../common/useAction';
import { useConcierge } from '../common/useConcierge';

function PlanCard({ plan, isSelected, onPress }) {
  return (
    <Card role="radio" aria-checked={isSelected} isHighlighted={isSelected} onPress={onPress}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="heading">{plan.name}</AppText>
          <AppText variant="caption">
            {joinDetails(plan.description, `Valid ${formatCount(plan.validityMonths, 'month')}`)}
          </AppText>
        </View>
        <SelectionMark isSelected={isSelected} />
      </View>
      <Divider bold />
      <View style={layout.wrappingSpreadRow}>
        <Figure
          label={`At ${formatPrice(plan.hourlyRateCents, plan.currency)} an hour`}
          value={formatHours(plan.hours)}
          tone="accent"
        />
        <Figure label="Total with tax" value={formatPrice(plan.price.totalCents, plan.currency)} align="right" />
      </View>
    </Card>
  );
}

export default function PlanStep({ onCardCreated }) {
  const { createId, functions } = useServices();
  const { messageConcierge } = useConcierge();
  const result = useQuery(CARD_PLANS_QUERY);
  const [planId, setPlanId] = useState(null);
  const { runAction, isPending, errorMessage } = useAction(async () => {
    const { cardId } = await functions.callFunction('createJetCard', { cardId: createId(), planId });
    onCardCreated(cardId);
  });

  return (
    <PurchaseStep
      stepLabel="Plan"
      title="Choose a plan"
      isScrollable={false}
      footer={
        result.records.length > 0 && (
          <>
            <FieldError message={errorMessage} />
            <OnlineButton
              label="Review agreement"
              offlineMessage="Reconnect to continue."
              isDisabled={!planId}
              isPending={isPending}
              onPress={runAction}
            />
          </>
        )
      }
    >
      <RecordList
        result={result}
        renderItem={(plan) => (
          <PlanCard plan={plan} isSelected={plan.id === planId} onPress={() => setPlanId(plan.id)} />
        )}
        empty={
          <EmptyState
            icon="card-outline"
            message="No plans are on offer right now."
            actionLabel="Message your concierge"
            onAction={messageConcierge}
          />
        }
      />
    </PurchaseStep>
  );
}
