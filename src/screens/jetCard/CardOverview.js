import { formatHours } from '@aurelane/domain/hours';
import { summarizeCard } from '@aurelane/domain/jetCard';
import { View } from 'react-native';

import CardFace from './CardFace';
import { getCardWarning } from './cardWarning';
import AvailabilityBar from '../../components/AvailabilityBar';
import Card from '../../components/Card';
import Figure from '../../components/Figure';
import Notice from '../../components/Notice';
import { useProfile } from '../../context/queryHooks';
import { layout } from '../../styles/tokens';
import { useCurrentTime } from '../common/useCurrentTime';

export default function CardOverview({ card }) {
  const { name } = useProfile();
  const summary = summarizeCard(card, useCurrentTime());
  const warning = getCardWarning(card, summary);
  return (
    <>
      <CardFace card={card} summary={summary} holderName={name} />
      <Card>
        <AvailabilityBar {...summary} />
        <View style={layout.wrappingSpreadRow}>
          <Figure label="Available" value={formatHours(summary.availableHours)} />
          <Figure label="Reserved" value={formatHours(card.reservedHours)} />
          <Figure label="Flown" value={formatHours(card.flownHours)} />
        </View>
      </Card>
      {warning && <Notice {...warning} />}
    </>
  );
}
