import { formatClockTime, formatFullDate } from '@aurelane/domain/dateFormat';
import { convertInstantToLocalTime, parseAsUtc } from '@aurelane/domain/localTime';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import Button from '../components/Button';
import { colors } from '../styles/tokens';

/**
 * Edits the date or the time of a local time, by `mode`. The picker runs in UTC, so that the phone's own zone and
 * its daylight-saving gaps never alter the value.
 */
export default function NativeDateTimePicker({ mode, label, localTime, onChange }) {
  const pickerProps = {
    mode,
    value: new Date(parseAsUtc(localTime)),
    timeZoneName: 'UTC',
    onValueChange: (_event, date) => onChange(convertInstantToLocalTime(date.getTime(), 'UTC')),
  };

  // Android's picker is a dialog, so a button stands in the layout.
  if (Platform.OS === 'android') {
    const valueText = mode === 'time' ? formatClockTime(localTime) : formatFullDate(localTime);
    const openDialog = () =>
      DateTimePickerAndroid.open({ ...pickerProps, display: mode === 'date' ? 'spinner' : 'default' });
    return <Button variant="neutral" label={valueText} aria-label={`${label}, ${valueText}`} onPress={openDialog} />;
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display={mode === 'date' ? 'spinner' : 'compact'}
      themeVariant="dark"
      accentColor={colors.accentBright}
    />
  );
}
