import {
  flightCancellationSchema,
  flightCompletionSchema,
  flightMinutesSchema,
  flightUpdateSchema,
  seatsSchema,
} from '@aurelane/domain/flight';
import { formatHours } from '@aurelane/domain/hours';
import { formatRoute } from '@aurelane/domain/legFormat';
import { useState } from 'react';
import { z } from 'zod';

import Notice from '../../components/Notice';
import { FieldRow, FieldSection, LocalTimeField, MultilineField, NumberField, TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { pickChangedValues } from '../../utils/formValues';
import { allowBlankFbos, CrewFields, FboFields, getFboValues } from '../trips/dispatchFields';

// A cleared number field is null, which the server would read as unchanged.
const requiredNumbersSchema = z.looseObject({
  seats: seatsSchema.optional(),
  legs: z.array(z.looseObject({ flightMinutes: flightMinutesSchema.optional() })),
});

function buildUpdateFormProps({ userId, id: flightId, tailNumber, aircraftType, seats, crew, legs }) {
  const initialValues = { tailNumber, aircraftType, seats, crew };
  const initialLegs = legs.map((leg) => ({
    departLocalTime: leg.departLocalTime,
    flightMinutes: leg.flightMinutes,
    ...getFboValues(leg),
  }));
  const pickChanges = (values) => ({
    userId,
    flightId,
    ...pickChangedValues(values, initialValues),
    legs: values.legs.map((leg, legIndex) => pickChangedValues(leg, initialLegs[legIndex])),
  });
  return {
    schema: z.preprocess(pickChanges, requiredNumbersSchema.pipe(allowBlankFbos(flightUpdateSchema))),
    defaultValues: { ...initialValues, legs: initialLegs },
  };
}

export function UpdateFlightDialog({ flight }) {
  const [formProps] = useState(() => buildUpdateFormProps(flight));
  return (
    <FormDialog
      title="Update flight"
      description={`${flight.clientName} is told what changed. The price and card hours stay as quoted, and an FBO left blank stays as it is.`}
      size={760}
      operation="updateFlight"
      {...formProps}
      submitLabel="Save changes"
      successText="Flight updated."
    >
      <FieldRow>
        <TextField name="tailNumber" label="Tail number" data-autofocus />
        <TextField name="aircraftType" label="Aircraft type" />
        <NumberField name="seats" label="Seats" />
      </FieldRow>
      {flight.legs.map((leg, legIndex) => (
        <FieldSection key={legIndex} title={formatRoute([leg])}>
          <FieldRow>
            <LocalTimeField
              name={`legs.${legIndex}.departLocalTime`}
              label="Departure"
              description={`Local time in ${leg.from.city}`}
            />
            <NumberField name={`legs.${legIndex}.flightMinutes`} label="Flight minutes" />
          </FieldRow>
          <FboFields leg={leg} legIndex={legIndex} />
        </FieldSection>
      ))}
      <CrewFields />
    </FormDialog>
  );
}

export function CompleteFlightDialog({ flight: { userId, id: flightId, legs, cardHours } }) {
  return (
    <FormDialog
      title="Complete flight"
      description="Enter the minutes flown, or 0 for a leg that was not flown. A completed flight can’t be changed."
      operation="completeFlight"
      schema={flightCompletionSchema}
      defaultValues={{ userId, flightId, actualMinutes: legs.map((leg) => leg.flightMinutes) }}
      submitLabel="Complete flight"
      successText="Flight completed."
    >
      {legs.map((leg, legIndex) => (
        <NumberField
          key={legIndex}
          name={`actualMinutes.${legIndex}`}
          label={`Minutes flown, ${formatRoute([leg])}`}
          data-autofocus
        />
      ))}
      {cardHours && (
        <Notice>
          The quoted {formatHours(cardHours)} will be taken from the member’s card. To return some, adjust the hours on
          their account.
        </Notice>
      )}
    </FormDialog>
  );
}

export function CancelFlightDialog({ flight: { userId, id: flightId, clientName } }) {
  return (
    <FormDialog
      title="Cancel this flight?"
      description="The aircraft and any reserved card hours are released. This can’t be undone."
      operation="cancelFlight"
      schema={flightCancellationSchema}
      defaultValues={{ userId, flightId, reason: '' }}
      submitLabel="Cancel flight"
      successText="Flight cancelled."
      isDestructive
    >
      <MultilineField name="reason" label="Reason" description={`${clientName} will read this.`} data-autofocus />
    </FormDialog>
  );
}
