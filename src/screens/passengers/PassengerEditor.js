import { addMonthsToDate } from '@aurelane/domain/localTime';
import { ID_TYPE_LABELS } from '@aurelane/domain/passenger';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import DeletePassengerButton from './DeletePassengerButton';
import { buildFormValues, createFormSchema } from './passengerForm';
import PassengerScans from './PassengerScans';
import PassengerStatusChip from './PassengerStatusChip';
import { useSavePassenger } from './useSavePassenger';
import { useScanAction } from './useScanAction';
import WeightField from './WeightField';
import Button from '../../components/Button';
import ChoiceGroup from '../../components/ChoiceGroup';
import FieldError from '../../components/FieldError';
import FormTextField from '../../components/FormTextField';
import SectionTitle from '../../components/SectionTitle';
import { useServices } from '../../context/ServicesContext';
import FormDateField from '../common/FormDateField';
import Screen from '../common/Screen';
import { useFormAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useToday } from '../common/useToday';

const TYPICAL_AGE_MONTHS = 40 * 12;
const TYPICAL_VALIDITY_MONTHS = 5 * 12;

export default function PassengerEditor({ passenger, newPassengerId }) {
  const navigation = useNavigation();
  const { createId, deviceInfo } = useServices();
  const [passengerId] = useState(() => passenger?.id ?? newPassengerId ?? createId());
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createFormSchema(passenger, today)),
    defaultValues: buildFormValues(passenger, deviceInfo.usesUsUnits ? 'lb' : 'kg'),
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const { discardSheet, allowLeaving } = useDiscardGuard(isDirty);
  const savePassenger = useSavePassenger(passengerId, passenger);
  const scanAction = useScanAction({
    form,
    passengerId,
    hasChanges: isDirty || !passenger,
    savePassenger,
    allowLeaving,
  });

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  const { submitForm, isPending, errorMessage } = useFormAction(form, (fields) =>
    savePassenger(fields).then(closeEditor),
  );

  return (
    <Screen
      title={passenger ? 'Passenger' : 'New passenger'}
      trailing={passenger && <PassengerStatusChip passenger={passenger} today={today} />}
      footer={
        <>
          <FieldError message={errorMessage ?? scanAction.errorMessage} />
          <Button label="Save passenger" isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="fullName"
        label="Full name"
        placeholder="As it appears on the ID"
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <FormDateField
        control={control}
        name="dob"
        label="Date of birth"
        initialDate={addMonthsToDate(today, -TYPICAL_AGE_MONTHS)}
      />
      <WeightField control={control} savedWeightKg={passenger?.weightKg} />

      <SectionTitle title="Identification" />
      <Controller
        control={control}
        name="idType"
        render={({ field }) => (
          <ChoiceGroup label="ID type" labelsByValue={ID_TYPE_LABELS} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="idNumber"
        label="ID number"
        placeholder={passenger ? `•••• ${passenger.idNumberLast4}` : undefined}
        hint={
          passenger
            ? 'Leave this empty to keep the saved number.'
            : 'Stored encrypted. You will see only its last four characters.'
        }
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormDateField
        control={control}
        name="idExpiry"
        label="Expiry date"
        initialDate={addMonthsToDate(today, TYPICAL_VALIDITY_MONTHS)}
      />

      <PassengerScans passengerId={passengerId} scanAction={scanAction} />
      {passenger && <DeletePassengerButton passenger={passenger} onDeleted={closeEditor} />}
      {discardSheet}
    </Screen>
  );
}
