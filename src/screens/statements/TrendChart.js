import { formatMonthAndYear, formatMonthInitial } from '@aurelane/domain/dateFormat';
import { formatAmount } from '@aurelane/domain/money';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import { colors, layout, spacing } from '../../styles/tokens';

const CHART_HEIGHT = 76;
const MIN_BAR_HEIGHT = 2;

/** Twelve monthly totals. A credit hangs below the zero line. */
export default function TrendChart({ trend, currency }) {
  const totals = trend.map(({ totalCents }) => totalCents ?? 0);
  const lowestCents = Math.min(0, ...totals);
  const scale = CHART_HEIGHT / (Math.max(0, ...totals) - lowestCents || 1);

  return (
    <View style={styles.chart}>
      {trend.map(({ month, totalCents }, index) => {
        const size = {
          height: Math.max(MIN_BAR_HEIGHT, Math.abs(totals[index]) * scale),
          marginBottom: (Math.min(0, totals[index]) - lowestCents) * scale,
        };
        const amount = totalCents === null ? 'no statement' : formatAmount(totalCents, currency);
        return (
          <View
            key={month}
            accessible
            aria-label={`${formatMonthAndYear(`${month}-01`)}, ${amount}`}
            style={[layout.fill, layout.tightStack]}
          >
            <View style={styles.column}>
              <View
                style={[
                  styles.bar,
                  size,
                  totalCents < 0 && styles.credit,
                  index === trend.length - 1 && styles.current,
                ]}
              />
            </View>
            <AppText variant="chip" tone="subdued" align="center" allowFontScaling={false}>
              {formatMonthInitial(`${month}-01`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6, marginTop: spacing.xxs },
  column: { height: CHART_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 5, backgroundColor: colors.outline },
  credit: { backgroundColor: colors.success },
  current: { backgroundColor: colors.accentBright },
});
