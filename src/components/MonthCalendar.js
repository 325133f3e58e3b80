import { formatMonthAndYear } from '@aurelane/domain/dateFormat';
import { addLocalMonths } from '@aurelane/domain/localTime';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import AppText from './AppText';
import CalendarDay from './CalendarDay';
import IconButton from './IconButton';
import { layout } from '../styles/tokens';

const WEEKDAY_INITIALS = ['S', 'M', 'T', 'W', 'T', 'F', 'S'];
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// Calendar memoizes its days, so their appearance travels by context.
const DayContext = createContext(null);

function Day({ date: { dateString, day } }) {
  const { today, getDayAppearance, onSelectDate } = use(DayContext);
  return (
    <CalendarDay
      {...getDayAppearance(dateString)}
      localDate={dateString}
      dayNumber={day}
      isToday={dateString === today}
      onSelect={onSelectDate}
    />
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
});
