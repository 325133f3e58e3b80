import { PET_POLICY_LABELS, preferenceFieldsSchema } from '@aurelane/domain/preferenceSheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { Controller, useForm } from 'react-hook-form';

import PreferredFboFields from './PreferredFboFields';
import TemperatureField from './TemperatureField';
import Button from '../../components/Button';
import ChoiceGroup from '../../components/ChoiceGroup';
import FieldError from '../../components/FieldError';
import FormTextField from '../../components/FormTextField';
import SectionTitle from '../../components/SectionTitle';
import Screen from '../common/Screen';
import { useFormAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';

export default function PreferenceForm({ savedFields, onSave, children }) {
  const navigation = useNavigation();
  // A version that arrives after the cached one replaces only the fields that the user has not edited.
  const form = useForm({
    resolver: zodResolver(preferenceFieldsSchema),
    values: savedFields,
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const { submitForm, isPending, errorMessage } = useFormAction(form, async (fields) => {
    await onSave(fields);
    allowLeaving();
    navigation.goBack();
  });

  return (
    <Screen
      title="Preference Sheet"
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label="Save new version" isPending={isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="catering"
        label="Catering"
        placeholder="Favourite food and drinks, and allergies"
        multiline
      />
      <TemperatureField control={control} />
      <SectionTitle title="Pets" />
      <Controller
        control={control}
        name="petPolicy"
        render={({ field }) => (
          <ChoiceGroup
            label="Pet policy"
            labelsByValue={PET_POLICY_LABELS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <PreferredFboFields control={control} />
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="Anything else the crew should know"
        multiline
      />
      {children}
      {discardSheet}
    </Screen>
  );
}
