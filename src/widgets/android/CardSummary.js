import { FlexWidget, TextWidget } from 'react-native-android-widget';

import FittedText from './FittedText';
import HoursBar from './HoursBar';
import Mark from './Mark';
import { colors, spacing, typography } from '../../styles/tokens';

const DIGIT_WIDTH_EM = 0.6;
const UNIT_WIDTH = 18;

function Balance({ label, width }) {
  // The unit follows the figure, so the figure has no fixed box for Android to fit it to.
  const fontSize = Math.min(typography.display.fontSize, (width - UNIT_WIDTH) / (label.length * DIGIT_WIDTH_EM));
  return (
    <FlexWidget style={styles.balance}>
      <TextWidget text={label} maxLines={1} allowFontScaling={false} style={{ ...styles.figure, fontSize }} />
      <TextWidget text="h" allowFontScaling={false} style={styles.unit} />
    </FlexWidget>
  );
}

export default function CardSummary({ content, width }) {
  const { status, title, caption, availableFraction, reservedFraction } = content;
  const isActive = status === 'active';
  return (
    <FlexWidget style={{ width, height: 'match_parent' }}>
      <FlexWidget style={styles.header}>
        <FlexWidget style={styles.headerTitle}>
          <FittedText text="JET CARD" variant="section" tone="subdued" />
        </FlexWidget>
        <Mark size={18} />
      </FlexWidget>
      <FlexWidget style={styles.spacer} />
      {isActive ? <Balance label={title} width={width} /> : <FittedText text={title} variant="heading" />}
      <FittedText text={caption} variant="caption" tone="subdued" lineCount={isActive ? 1 : 2} />
      {isActive && <HoursBar availableFraction={availableFraction} reservedFraction={reservedFraction} width={width} />}
    </FlexWidget>
  );
}

const styles = {
  header: { width: 'match_parent', flexDirection: 'row', alignItems: 'center' },
  headerTitle: { width: 0, flex: 1 },
  spacer: { height: 0, flex: 1 },
  balance: { flexDirection: 'row', flexGap: spacing.xxs },
  figure: { color: colors.text, fontWeight: typography.display.fontWeight },
  unit: {
    color: colors.accentBright,
    fontSize: typography.heading.fontSize,
    fontWeight: typography.heading.fontWeight,
  },
};
