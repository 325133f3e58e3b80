import { FlexWidget, SvgWidget } from 'react-native-android-widget';

import { colors, spacing } from '../../styles/tokens';

const BAR_HEIGHT = 8;
const STRIPE_PITCH = 6;
// The native side truncates each flex weight to an integer.
const TOTAL_WEIGHT = 1000;

/** Diagonal stripes across `width`. The reserved segment clips them to its own bounds. */
function Hatch({ width }) {
  const stripeCount = Math.ceil((width + BAR_HEIGHT) / STRIPE_PITCH);
  const path = Array.from({ length: stripeCount }, (_, index) => `M${index * STRIPE_PITCH} -1l-10 10`).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${BAR_HEIGHT}">
    <path d="${path}" stroke="${colors.accent}" stroke-width="2"/></svg>`;
  return <SvgWidget svg={svg} style={{ width, height: BAR_HEIGHT }} />;
}

export default function HoursBar({ availableFraction, reservedFraction, width }) {
  const availableWeight = Math.round(availableFraction * TOTAL_WEIGHT);
  const filledWeight = Math.round((availableFraction + reservedFraction) * TOTAL_WEIGHT);
  return (
    <FlexWidget style={styles.track}>
      <FlexWidget style={{ ...styles.segment, ...styles.available, flex: availableWeight }} />
      {filledWeight > availableWeight && (
        <FlexWidget style={{ ...styles.segment, flex: filledWeight - availableWeight }}>
          <Hatch width={width} />
        </FlexWidget>
      )}
      <FlexWidget style={{ ...styles.segment, flex: TOTAL_WEIGHT - filledWeight }} />
    </FlexWidget>
  );
}

const styles = {
  track: {
    width: 'match_parent',
    height: BAR_HEIGHT,
    marginTop: spacing.xs,
    flexDirection: 'row',
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
    backgroundColor: colors.surfaceControl,
  },
  segment: { width: 0, height: BAR_HEIGHT },
  available: { backgroundGradient: { from: colors.accent, to: colors.accentBright, orientation: 'LEFT_RIGHT' } },
};
