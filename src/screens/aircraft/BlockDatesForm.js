import { dateBlockSchema, MAX_BLOCK_DAY_COUNT } from '@aurelane/domain/aircraft';
import { addLocalDays, countDaysBetween } from '@aurelane/domain/localTime';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { formatEventDates } from './eventKinds';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import Stepper from '../../components/Stepper';
import { useServices } from '../../context/ServicesContext';
import { layout } from '../../styles/tokens';
import OnlineButton from '../common/OnlineButton';
import { useFormAction } from '../common/useAction';

export default function BlockDatesForm({ aircraftId, startDate, onSaved }) {
  const { createId, functions } = useServices();
  const [bookingId] = useState(createId);
  const form = useForm({
    resolver: zodResolver(dateBlockSchema),
    defaultValues: { bookingId, aircraftId, startDate, endDate: startDate },
  });
  const {
    field: { value: endDate, onChange },
    fieldState,
  } = useController({ control: form.control, name: 'endDate' });
  const { submitForm, isPending, errorMessage } = useFormAction(form, (values) =>
    functions.callFunction('blockAircraftDates', values).then(onSaved),
  );

  return (
    <Card>
      <View style={layout.wrappingSpreadRow}>
        <View>
          <AppText variant="label">Days to block</AppText>
          <AppText variant="caption">We will not charter it.</AppText>
        </View>
        <Stepper
          value={countDaysBetween(startDate, endDate) + 1}
          min={1}
          max={MAX_BLOCK_DAY_COUNT}
          decreaseLabel="Fewer days"
          increaseLabel="More days"
          onChange={(dayCount) => onChange(addLocalDays(startDate, dayCount - 1))}
        />
      </View>
      <FieldError message={fieldState.error?.message ?? errorMessage} />
      <OnlineButton
        label={`Block ${formatEventDates({ startDate, endDate })}`}
        variant="outline"
        offlineMessage="Reconnect to block dates."
        isPending={isPending}
        onPress={submitForm}
      />
    </Card>
  );
}
