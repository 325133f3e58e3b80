import { calculateRenewal } from '@aurelane/domain/cardLedger';
import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatHours } from '@aurelane/domain/hours';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import PriceCard from './PriceCard';
import PurchaseStep from './PurchaseStep';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import SectionTitle from '../../components/SectionTitle';
import TextButton from '../../components/TextButton';
import ValueRow from '../../components/ValueRow';
import { useQuery } from '../../context/queryHooks';
import { ACTIVE_CARD_QUERY } from '../../stores/queries';
import { layout } from '../../styles/tokens';
import { useCurrentTime } from '../common/useCurrentTime';

function RenewalPreview({ currentCard, planHours }) {
  const { carriedHours, reservedHours, totalHours } = calculateRenewal(currentCard, planHours, useCurrentTime());
  return (
    <Card isHighlighted>
      <ValueRow label="New hours" value={formatHours(planHours)} />
      <ValueRow
        label={reservedHours > 0 ? `Carried over (${formatHours(reservedHours)} reserved)` : 'Carried over'}
        value={formatHours(carriedHours)}
      />
      <Divider bold />
      <ValueRow label="Your new card" value={formatHours(totalHours)} variant="heading" tone="accent" />
      {carriedHours > reservedHours && (
        <AppText variant="caption">{`Hours carry over if this card is paid by ${formatFullDate(currentCard.expiryDate)}.`}</AppText>
      )}
    </Card>
  );
}

export default function ContractStep({ card, onContinue, onChangePlan }) {
  const [currentCard] = useQuery(ACTIVE_CARD_QUERY).records;
  return (
    <PurchaseStep
      stepLabel="Contract"
      title="Agreement"
      unpaidCardId={card.id}
      footer={<Button label="Continue to sign" onPress={onContinue} />}
    >
      <PriceCard card={card} chip={<TextButton label="Change plan" onPress={onChangePlan} />} />
      {currentCard && <RenewalPreview currentCard={currentCard} planHours={card.planHours} />}
      <SectionTitle title={card.terms.title} />
      <Card>
        {card.terms.sections.map(({ heading, body }, sectionIndex) => (
          <View key={heading} style={layout.tightStack}>
            <AppText role="heading" variant="label">{`${sectionIndex + 1}. ${heading}`}</AppText>
            <AppText tone="subdued">{body}</AppText>
          </View>
        ))}
      </Card>
    </PurchaseStep>
  );
}
