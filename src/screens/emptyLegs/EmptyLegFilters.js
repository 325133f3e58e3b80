import { formatShortDate } from '@aurelane/domain/dateFormat';
import { REGION_LABELS } from '@aurelane/domain/emptyLeg';
import { getLocalDate, getLocalMonth } from '@aurelane/domain/localTime';
import { useState } from 'react';

import ChipScroller from '../../components/ChipScroller';
import ChoiceChip from '../../components/ChoiceChip';
import MonthCalendar from '../../components/MonthCalendar';
import Sheet from '../../components/Sheet';
import { getToneTint } from '../../styles/tokens';
import { useToday } from '../common/useToday';

const WEEK_DAY_COUNT = 7;

export default function EmptyLegFilters({ emptyLegs, filters: { maxDayCount, date, region }, onChange }) {
  const today = useToday();
  const [calendarMonth, setCalendarMonth] = useState(null);
  const regions = Object.keys(REGION_LABELS).filter(
    (code) => code === region || emptyLegs.some((emptyLeg) => emptyLeg.regions.includes(code)),
  );

  function getDayAppearance(localDate) {
    const hasLeg = emptyLegs.some((emptyLeg) => getLocalDate(emptyLeg.departLocalTime) === localDate);
    return hasLeg ? { tone: 'accent', backgroundColor: getToneTint('accent') } : { isDisabled: true };
  }

  function selectDate(localDate) {
    onChange({ date: localDate, maxDayCount: null });
    setCalendarMonth(null);
  }

  return (
    <>
      <ChipScroller>
        <ChoiceChip
          label="Next 7 days"
          isSelected={maxDayCount !== null}
          onPress={() => onChange({ maxDayCount: maxDayCount ? null : WEEK_DAY_COUNT, date: null })}
        />
        <ChoiceChip
          label={date ? formatShortDate(date) : 'Date'}
          isSelected={date !== null}
          onPress={() => (date ? onChange({ date: null }) : setCalendarMonth(getLocalMonth(today)))}
        />
        {regions.map((code) => (
          <ChoiceChip
            key={code}
            label={REGION_LABELS[code]}
            isSelected={code === region}
            onPress={() => onChange({ region: code === region ? null : code })}
          />
        ))}
      </ChipScroller>
      {calendarMonth && (
        <Sheet
          title="Choose a date"
          message="Highlighted days have an empty leg."
          onClose={() => setCalendarMonth(null)}
        >
          <MonthCalendar
            month={calendarMonth}
            onChangeMonth={setCalendarMonth}
            today={today}
            getDayAppearance={getDayAppearance}
            onSelectDate={selectDate}
          />
        </Sheet>
      )}
    </>
  );
}
