import { cardPlanSchema } from '@aurelane/domain/cardPlan';
import { Checkbox } from '@mantine/core';

import { CurrencyField, FieldRow, HundredthsField, MultilineField, NumberField, TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { useField } from '../../forms/useField';
import { useNewId } from '../../hooks/useNewId';
import { DEFAULT_CURRENCY } from '../../utils/formValues';

const BLANK_PLAN = {
  name: '',
  description: '',
  hours: null,
  hourlyRateCents: null,
  currency: DEFAULT_CURRENCY,
  taxLabel: '',
  taxRateBasisPoints: null,
  validityMonths: null,
  taxiMinutes: null,
  dailyMinimumMinutes: null,
  additionalTerms: '',
  isAvailable: true,
};

function AvailabilityField() {
  const { value, ...field } = useField('isAvailable');
  return <Checkbox {...field} checked={value} label="On sale to members" />;
}

export default function PlanDialog({ plan }) {
  const newId = useNewId();
  return (
    <FormDialog
      title={plan ? 'Edit plan' : 'New plan'}
      description="Cards that are already bought keep their terms."
      size={680}
      operation="saveCardPlan"
      schema={cardPlanSchema}
      defaultValues={{ ...BLANK_PLAN, ...plan, planId: plan?.id ?? newId }}
      submitLabel="Save plan"
      successText="Plan saved."
    >
      <FieldRow>
        <TextField name="name" label="Name" data-autofocus />
        <TextField name="description" label="Description" placeholder="Optional" />
      </FieldRow>
      <FieldRow>
        <NumberField name="hours" label="Hours" decimalScale={2} />
        <HundredthsField name="hourlyRateCents" label="Hourly rate" />
        <CurrencyField name="currency" />
      </FieldRow>
      <FieldRow>
        <TextField name="taxLabel" label="Tax name" />
        <HundredthsField name="taxRateBasisPoints" label="Tax rate, %" />
      </FieldRow>
      <FieldRow>
        <NumberField name="validityMonths" label="Months valid" />
        <NumberField name="taxiMinutes" label="Taxi minutes per leg" />
        <NumberField name="dailyMinimumMinutes" label="Daily minimum, minutes" />
      </FieldRow>
      <MultilineField name="additionalTerms" label="Additional contract terms" placeholder="Optional" />
      <AvailabilityField />
    </FormDialog>
  );
}
