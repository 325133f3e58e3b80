import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import HatchFill from './HatchFill';
import { colors, gradients, radii } from '../styles/tokens';

/** The balance as a share of the card's total. Its reserved part is hatched. */
export default function AvailabilityBar({ availableFraction, reservedFraction }) {
  const balancePercent = Math.round((availableFraction + reservedFraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Hours remaining"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={balancePercent}
      style={styles.track}
    >
      <LinearGradient {...gradients.accent} style={{ width: `${availableFraction * 100}%` }} />
      {reservedFraction > 0 && (
        <View style={{ width: `${reservedFraction * 100}%` }}>
          <HatchFill color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceControl,
    overflow: 'hidden',
  },
});
