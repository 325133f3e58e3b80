import { formatFullDate, formatMonthAndYear } from '@aurelane/domain/dateFormat';
import { addLocalMonths } from '@aurelane/domain/localTime';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';
import { colors, layout, radii, sizes } from '../styles/tokens';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// Calendar memoizes its days, so their appearance travels by context.
const DayContext = createContext(null);

function Day({ date: { dateString, day } }) {
  const { today, getDayAppearance, onSelectDate } = use(DayContext);
  const {
    tone = 'default',
    backgroundColor,
    pattern,
    description,
    isSelected,
    isDisabled,
  } = getDayAppearance(dateString);
  return (
    <Touchable
      aria-label={[formatFullDate(dateString), description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onSelectDate(dateString)}
      style={[styles.day, isDisabled && styles.disabled]}
    >
      <View style={[styles.dayFace, { backgroundColor }, dateString === today && styles.today]}>
        {pattern}
        <AppText variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.4} style={styles.dayNumber}>
          {day}
        </AppText>
      </View>
    </Touchable>
  );
}

function WeekdayRow() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INITIALS.map((initial, dayIndex) => (
        <AppText key={dayIndex} variant="caption" align="center" maxFontSizeMultiplier={1.4} style={layout.fill}>
          {initial}
        </AppText>
      ))}
    </View>
  );
}

/**
 * One `month` ("YYYY-MM"). `getDayAppearance(localDate)` returns any of
 * `{ tone, backgroundColor, pattern, description, isSelected, isDisabled }`.
 */
export default function MonthCalendar({ month, onChangeMonth, today, getDayAppearance, onSelectDate }) {
  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" variant="label" style={layout.fill}>
          {formatMonthAndYear(`${month}-01`)}
        </AppText>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          variant="plain"
          onPress={() => onChangeMonth(addLocalMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          variant="plain"
          onPress={() => onChangeMonth(addLocalMonths(month, 1))}
        />
      </View>
      <DayContext value={{ today, getDayAppearance, onSelectDate }}>
        <Calendar
          key={month}
          current={`${month}-01`}
          hideExtraDays
          customHeader={WeekdayRow}
          dayComponent={Day}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </DayContext>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -12 },
  weekdays: { flexDirection: 'row' },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: 'stretch', height: sizes.touchTarget, paddingHorizontal: 2, paddingVertical: 5 },
  dayFace: { ...layout.centered, flex: 1, borderRadius: radii.tile, overflow: 'hidden' },
  dayNumber: { fontSize: 14 },
  today: { borderWidth: 1, borderColor: colors.text },
  disabled: { opacity: 0.3 },
});
