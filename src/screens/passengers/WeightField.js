import { useController } from 'react-hook-form';

import { changeWeightUnit } from './passengerForm';
import ChoiceGroup from '../../components/ChoiceGroup';
import TextField from '../../components/TextField';

const UNIT_LABELS = { kg: 'kg', lb: 'lb' };

export default function WeightField({ control, savedWeightKg }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'weight' });
  return (
    <TextField
      label="Weight"
      placeholder="For the load sheet"
      inputMode="decimal"
      value={value.text}
      onChangeText={(text) => onChange({ ...value, text })}
      errorMessage={fieldState.error?.message}
      trailing={
        <ChoiceGroup
          label="Weight unit"
          labelsByValue={UNIT_LABELS}
          value={value.unit}
          onChange={(unit) => onChange(changeWeightUnit(value, unit, savedWeightKg))}
        />
      }
    />
  );
}
