import { getCurrentMonthHours } from '@aurelane/domain/aircraft';
import { formatHours } from '@aurelane/domain/hours';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { layout } from '../../styles/tokens';

function HoursCard({ title, hours, breakdown }) {
  return (
    <Card accessible style={styles.card}>
      <AppText variant="section">{title}</AppText>
      <AppText variant="title">{formatHours(hours)}</AppText>
      <AppText variant="caption">{`Yours ${formatHours(breakdown.ownerHours)}\nCharter ${formatHours(breakdown.charterHours)}`}</AppText>
    </Card>
  );
}

export default function AircraftHours({ aircraft, currentTime }) {
  const month = getCurrentMonthHours(aircraft, currentTime);
  return (
    <View style={styles.cards}>
      <HoursCard title="This month" hours={month.monthHours} breakdown={month} />
      <HoursCard title="Total time" hours={aircraft.totalHours} breakdown={aircraft} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { ...layout.columns, flexWrap: 'wrap' },
  card: { flexGrow: 1, minWidth: '45%', gap: 2 },
});
