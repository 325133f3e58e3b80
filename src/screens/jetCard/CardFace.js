import { OPERATOR_NAME } from '@aurelane/domain/brand';
import { formatFullDate } from '@aurelane/domain/dateFormat';
import { formatCount, formatNumber } from '@aurelane/domain/text';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import AppText from '../../components/AppText';
import { colors, gradients, layout, radii, spacing } from '../../styles/tokens';

const CONTRAIL_PATH = Array.from(
  { length: 7 },
  (_, index) => `M${90 + index * 24} 214Q${260 + index * 14} ${150 + index * 8} 360 ${24 + index * 22}`,
).join('');

export default function CardFace({ card, summary, holderName }) {
  return (
    <LinearGradient accessible {...gradients.jetCard} style={styles.face}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 358 214" preserveAspectRatio="none">
          <Path d={CONTRAIL_PATH} fill="none" stroke={colors.text} strokeOpacity={0.25} />
        </Svg>
      </View>
      <View style={layout.wrappingSpreadRow}>
        <AppText variant="section" tone="onAccent" style={styles.brand}>
          {OPERATOR_NAME}
        </AppText>
        <AppText variant="captionStrong" tone="onAccent">
          {card.planName}
        </AppText>
      </View>
      <View style={styles.balanceRow}>
        <AppText variant="display" tone="onAccent" style={styles.balance}>
          {formatNumber(summary.balanceHours)}
        </AppText>
        <AppText variant="label" tone="onAccent">{`of ${formatCount(card.totalHours, 'hour')}`}</AppText>
      </View>
      <View style={layout.wrappingSpreadRow}>
        <AppText variant="label" tone="onAccent" numberOfLines={2}>
          {holderName}
        </AppText>
        <AppText
          variant="captionStrong"
          tone="onAccent"
        >{`${summary.isExpired ? 'Expired' : 'Expires'} ${formatFullDate(card.expiryDate)}`}</AppText>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  face: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: 214,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  brand: { fontSize: 14, letterSpacing: 5 },
  balanceRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  balance: { fontSize: 60, lineHeight: 68, letterSpacing: -2.5 },
});
