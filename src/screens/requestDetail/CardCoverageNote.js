import { formatHours } from '@aurelane/domain/hours';

import { describeShortfall } from './RenewPromptSheet';
import { useCardCoverage } from './useCardCoverage';
import AppText from '../../components/AppText';

export default function CardCoverageNote({ quote, currentTime }) {
  const coverage = useCardCoverage(quote, currentTime);
  if (!coverage) {
    return null;
  }
  const { shortfall, remainingHours } = coverage;
  if (!shortfall) {
    return (
      <AppText
        variant="caption"
        tone="success"
      >{`Covered by your card. Leaves ${formatHours(remainingHours)} available.`}</AppText>
    );
  }
  return (
    <AppText variant="caption" tone="accent">
      {shortfall.isAwaitingTransfer
        ? 'You can accept once your bank transfer arrives.'
        : `${describeShortfall(shortfall)}.`}
    </AppText>
  );
}
