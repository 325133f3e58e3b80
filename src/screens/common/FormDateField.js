import { formatFullDate } from '@aurelane/domain/dateFormat';
import { getLocalDate } from '@aurelane/domain/localTime';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import { fieldStyles } from '../../components/fieldStyles';
import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import Touchable from '../../components/Touchable';
import { useServices } from '../../context/ServicesContext';
import { layout, spacing } from '../../styles/tokens';

/** A "YYYY-MM-DD" field of a react-hook-form form. An empty field's picker starts at `initialDate`. */
export default function FormDateField({ control, name, label, initialDate }) {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({ control, name });
  const [pickerDate, setPickerDate] = useState(null);
  const errorMessage = fieldState.error?.message;

  function saveDate() {
    field.onChange(pickerDate);
    setPickerDate(null);
  }

  return (
    <View style={layout.tightStack}>
      <Touchable
        shouldScale={false}
        onPress={() => setPickerDate(field.value || initialDate)}
        style={[fieldStyles.frame, styles.frame, errorMessage && fieldStyles.invalid]}
      >
        <View style={fieldStyles.content}>
          <AppText variant="caption">{label}</AppText>
          <AppText variant={field.value ? 'label' : 'body'} tone={field.value ? 'default' : 'subdued'}>
            {field.value ? formatFullDate(field.value) : 'Choose'}
          </AppText>
        </View>
        <Icon name="calendar-outline" tone="subdued" />
      </Touchable>
      <FieldError message={errorMessage} />
      {pickerDate && (
        <Sheet title={label} onClose={() => setPickerDate(null)} isContentDraggable={false}>
          <View style={layout.centered}>
            <DateTimePicker
              mode="date"
              label={`${label} picker`}
              localTime={`${pickerDate}T12:00`}
              onChange={(localTime) => setPickerDate(getLocalDate(localTime))}
            />
          </View>
          <Button label="Done" onPress={saveDate} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: spacing.md },
});
