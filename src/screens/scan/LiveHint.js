import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { getPrimaryDefect, SCAN_DEFECTS } from './scanDefects';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import StatusChip from '../../components/StatusChip';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colors, layout, radii, spacing, toneColors } from '../../styles/tokens';

export default function LiveHint({ evaluation: { defects, corners, width, height } }) {
  const defect = getPrimaryDefect(defects);
  const advice = defect?.advice ?? 'Looks good. Take the photo.';
  useAnnouncement(advice);
  const tone = defect ? 'accent' : 'success';
  return (
    <>
      {corners && (
        // "slice" crops the still in the same way as the camera's preview.
        <Svg
          aria-hidden
          width="100%"
          height="100%"
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="xMidYMid slice"
          style={StyleSheet.absoluteFill}
        >
          <Polygon
            points={corners.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={toneColors[tone]}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      )}
      <View style={styles.hint}>
        <View style={styles.advice}>
          <Icon name={defect?.icon ?? 'checkmark-circle'} tone={tone} />
          <AppText variant="label" maxFontSizeMultiplier={1.3} style={layout.shrink}>
            {advice}
          </AppText>
        </View>
        <View style={styles.checks}>
          {Object.entries(SCAN_DEFECTS).map(([name, { passLabel, failLabel }]) => (
            <View key={name} style={styles.check}>
              {defects.includes(name) ? (
                <StatusChip icon="alert" tone="accent" label={failLabel} />
              ) : (
                <StatusChip icon="checkmark" tone="success" label={passLabel} />
              )}
            </View>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  advice: {
    ...layout.row,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.scrim,
  },
  checks: { ...layout.chipRow, justifyContent: 'center', gap: spacing.xxs },
  check: { borderRadius: radii.chip, backgroundColor: colors.scrim },
});
