import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { gradients, layout, radii, spacing } from '../../styles/tokens';

export default function ScheduleFlightCard({ onPress }) {
  return (
    <Touchable aria-label="Schedule a flight" onPress={onPress}>
      <LinearGradient {...gradients.accent} style={styles.card}>
        <Icon name="add-circle" tone="onAccent" size={28} />
        <View style={layout.fill}>
          <AppText variant="label" tone="onAccent" style={styles.title}>
            Schedule a flight
          </AppText>
          <AppText variant="caption" tone="onAccent">
            Quotes within hours
          </AppText>
        </View>
        <Icon name="arrow-forward" tone="onAccent" />
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { ...layout.row, paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.card },
  title: { fontWeight: '700' },
});
