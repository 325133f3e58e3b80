import { formatHours } from '@aurelane/domain/hours';
import { summarizeCard } from '@aurelane/domain/jetCard';
import { StyleSheet, View } from 'react-native';

import SummaryFallback from './SummaryFallback';
import AppText from '../../components/AppText';
import AvailabilityBar from '../../components/AvailabilityBar';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import StatusChip from '../../components/StatusChip';
import { useQuery } from '../../context/queryHooks';
import { ACTIVE_CARD_QUERY } from '../../stores/queries';
import { layout, spacing } from '../../styles/tokens';
import { useOpenTab } from '../common/useOpenTab';
import { getCardWarning } from '../jetCard/cardWarning';

export default function JetCardSummary({ currentTime }) {
  const openTab = useOpenTab();
  const result = useQuery(ACTIVE_CARD_QUERY);
  const [card] = result.records;
  if (!card) {
    return (
      <SummaryFallback
        result={result}
        title="Jet card"
        message="Fixed hourly rates, with every hour accounted for."
        actionLabel="See the plans"
        onAction={() => openTab('JetCard')}
      />
    );
  }

  const summary = summarizeCard(card, currentTime);
  const warning = getCardWarning(card, summary);
  return (
    <Card onPress={() => openTab('JetCard')} style={styles.card}>
      <View style={layout.spreadRow}>
        <AppText variant="section">Jet card</AppText>
        {warning ? (
          <StatusChip label={warning.title} tone={warning.tone} />
        ) : (
          <Icon name="chevron-forward" tone="subdued" size={18} />
        )}
      </View>
      <View style={styles.figures}>
        <AppText variant="title">{formatHours(summary.balanceHours)}</AppText>
        <AppText variant="caption" style={styles.total}>{`of ${formatHours(card.totalHours)}`}</AppText>
        {card.reservedHours > 0 && <AppText variant="caption">{`${formatHours(card.reservedHours)} reserved`}</AppText>}
      </View>
      <AvailabilityBar {...summary} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xxs },
  total: { flexGrow: 1 },
});
