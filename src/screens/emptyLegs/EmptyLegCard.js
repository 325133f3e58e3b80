import { formatDaysAhead } from '@aurelane/domain/dateFormat';
import { formatPrice } from '@aurelane/domain/money';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { countDaysToDeparture } from '@aurelane/domain/tripPhase';

import AppText from '../../components/AppText';
import LegCard from '../../components/LegCard';
import StatusChip from '../../components/StatusChip';

export default function EmptyLegCard({ emptyLeg, currentTime, onPress }) {
  const dayCount = countDaysToDeparture(emptyLeg, currentTime);
  const isImminent = dayCount === 0 || dayCount === 1;
  return (
    <LegCard
      leg={emptyLeg}
      currentTime={currentTime}
      chip={isImminent && <StatusChip label={formatDaysAhead(dayCount)} tone="accent" />}
      onPress={onPress}
    >
      <AppText variant="caption">{joinDetails(emptyLeg.aircraftType, formatCount(emptyLeg.seats, 'seat'))}</AppText>
      <AppText variant="label" tone="accent">
        {formatPrice(emptyLeg.priceCents, emptyLeg.currency)}
      </AppText>
    </LegCard>
  );
}
