import { HOUR_MS } from '@aurelane/domain/duration';
import { newEmptyLegSchema } from '@aurelane/domain/emptyLeg';
import { getDepartureInstant } from '@aurelane/domain/flightRequest';
import { z } from 'zod';

import { CurrencyField, FieldRow, HundredthsField, NumberField, SelectField, TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import LegFields, { BLANK_LEG } from '../../forms/LegFields';
import { useNewId } from '../../hooks/useNewId';
import { DEFAULT_CURRENCY } from '../../utils/formValues';

const CUTOFF_OPTIONS = ['2', '3', '6', '12', '24', '48'].map((hours) => ({
  value: hours,
  label: `${hours} h before departure`,
}));
const BLANK_OFFER = {
  leg: BLANK_LEG,
  flightMinutes: null,
  aircraftType: '',
  seats: null,
  priceCents: null,
  currency: DEFAULT_CURRENCY,
  cutoffHours: '3',
};

const formSchema = z.preprocess(
  (values) => ({ ...values, expiresAt: getDepartureInstant(values.leg) - Number(values.cutoffHours) * HOUR_MS }),
  newEmptyLegSchema,
);

export default function PublishEmptyLegDialog() {
  return (
    <FormDialog
      title="Publish an empty leg"
      description="Members who allow offers are notified."
      size={780}
      operation="publishEmptyLeg"
      schema={formSchema}
      defaultValues={{ ...BLANK_OFFER, emptyLegId: useNewId() }}
      submitLabel="Publish"
      successText="Empty leg published."
    >
      <LegFields name="leg" hasInitialFocus />
      <FieldRow>
        <TextField name="aircraftType" label="Aircraft type" />
        <NumberField name="seats" label="Seats" />
        <NumberField name="flightMinutes" label="Flight minutes" />
      </FieldRow>
      <FieldRow>
        <HundredthsField name="priceCents" label="Price" />
        <CurrencyField name="currency" />
        <SelectField name="cutoffHours" label="Listed until" data={CUTOFF_OPTIONS} />
      </FieldRow>
    </FormDialog>
  );
}
