import { convertInstantToDeviceTime } from '@aurelane/domain/dateFormat';
import {
  addLocalDays,
  convertInstantToLocalTime,
  getLocalDate,
  getLocalMonth,
  getTimeOfDay,
} from '@aurelane/domain/localTime';
import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { DEFAULT_TIME_OF_DAY } from './requestDrafts';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import MonthCalendar from '../../components/MonthCalendar';
import Sheet from '../../components/Sheet';
import { useServices } from '../../context/ServicesContext';
import { colors, layout } from '../../styles/tokens';

export default function DepartureSheet({
  title,
  initialLocalTime,
  previousLocalTime,
  timeZone,
  zoneName,
  currentTime,
  onSave,
  onClose,
}) {
  const { DateTimePicker } = useServices();
  const today = getLocalDate(
    timeZone ? convertInstantToLocalTime(currentTime, timeZone) : convertInstantToDeviceTime(currentTime),
  );
  const defaultDate = addLocalDays(getLocalDate(previousLocalTime || today), 1);
  const [localTime, setLocalTime] = useState(initialLocalTime || `${defaultDate}T${DEFAULT_TIME_OF_DAY}`);
  const [month, setMonth] = useState(getLocalMonth(localTime));

  function getDayAppearance(localDate) {
    return localDate === getLocalDate(localTime)
      ? { isSelected: true, tone: 'onAccent', backgroundColor: colors.accent }
      : { isDisabled: localDate < today };
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        month={month}
        onChangeMonth={setMonth}
        today={today}
        getDayAppearance={getDayAppearance}
        onSelectDate={(localDate) => setLocalTime(`${localDate}T${getTimeOfDay(localTime)}`)}
      />
      <Divider bold />
      <View style={layout.spreadRow}>
        <View style={layout.shrink}>
          <AppText variant="label">Departure time</AppText>
          <AppText variant="caption">In {zoneName}</AppText>
        </View>
        <DateTimePicker mode="time" label="Departure time" localTime={localTime} onChange={setLocalTime} />
      </View>
      <Button label="Done" onPress={() => onSave(localTime)} />
    </Sheet>
  );
}
