import { getDominantKind, listEventsOnDate } from '@aurelane/domain/aircraftSchedule';
import { getLocalMonth } from '@aurelane/domain/localTime';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import DaySheet from './DaySheet';
import { EVENT_KINDS } from './eventKinds';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Footnote from '../../components/Footnote';
import MonthCalendar from '../../components/MonthCalendar';
import { useQuery } from '../../context/queryHooks';
import { createMonthEventsQuery } from '../../stores/queries';
import { layout, spacing } from '../../styles/tokens';

const STATUS_MESSAGES = {
  loading: 'Loading this month…',
  offline: 'Reconnect to see this month.',
  error: 'We couldn’t load this month, and will keep trying.',
};

function Legend() {
  return (
    <View style={styles.legend}>
      {Object.values(EVENT_KINDS).map(({ label, day }) => (
        <View key={label} style={styles.legendItem}>
          <View style={[styles.swatch, { backgroundColor: day.backgroundColor }]}>{day.pattern}</View>
          <AppText variant="caption" style={styles.legendLabel}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export default function AvailabilityCalendar({ aircraft, today }) {
  const [month, setMonth] = useState(getLocalMonth(today));
  const [openDate, setOpenDate] = useState(null);
  const results = [
    useQuery(createMonthEventsQuery('aircraftBookings', aircraft.id, month)),
    useQuery(createMonthEventsQuery('maintenanceWindows', aircraft.id, month)),
  ];
  const events = results.flatMap((result) => result.records);
  const pendingResult = results.find((result) => result.status !== 'ready');

  // A month that has not loaded must not look free.
  function getDayAppearance(localDate) {
    const kind = EVENT_KINDS[getDominantKind(listEventsOnDate(events, localDate))];
    return pendingResult ? { isDisabled: true } : { ...kind?.day, description: kind?.label ?? 'Available' };
  }

  return (
    <Card style={styles.card}>
      <MonthCalendar
        month={month}
        onChangeMonth={setMonth}
        today={today}
        getDayAppearance={getDayAppearance}
        onSelectDate={setOpenDate}
      />
      {pendingResult ? <Footnote>{STATUS_MESSAGES[pendingResult.status]}</Footnote> : <Legend />}
      {openDate && (
        <DaySheet
          aircraft={aircraft}
          date={openDate}
          isPast={openDate < today}
          events={listEventsOnDate(events, openDate)}
          onClose={() => setOpenDate(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs, paddingTop: spacing.xxs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  legendItem: { ...layout.row, gap: spacing.xxs },
  legendLabel: { fontSize: 12 },
  swatch: { width: 12, height: 12, borderRadius: 4, overflow: 'hidden' },
});
