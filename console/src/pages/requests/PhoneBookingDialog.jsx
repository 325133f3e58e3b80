import { MAX_LEG_COUNT, MAX_PASSENGER_COUNT } from '@aurelane/domain/limits';
import { staffBookingSchema } from '@aurelane/domain/quote';
import { CUSTOMER_ROLES } from '@aurelane/domain/roles';
import { Box, Button, CloseButton, Group, MultiSelect, NativeSelect } from '@mantine/core';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { AircraftTermsFields, BLANK_QUOTE_TERMS, PriceFields } from './quoteFields';
import { getRequestPath } from './requestColumns';
import { queryOwnedAircraft, queryPassengers } from '../../data/queries';
import { useRecords } from '../../data/useRecords';
import { FieldRow, FieldSection, MultilineField, NumberField, TextField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import LegFields, { BLANK_LEG } from '../../forms/LegFields';
import { AccountField } from '../../forms/searchFields';
import { useNewId } from '../../hooks/useNewId';

function ClientRecordFields({ userId }) {
  const { setValue } = useFormContext();
  const { data: passengers } = useRecords(queryPassengers(userId), MAX_PASSENGER_COUNT);
  const { data: ownedAircraft } = useRecords(queryOwnedAircraft(userId));
  const aircraftOptions = ownedAircraft.map(({ id, tailNumber }) => ({ value: id, label: `Their own ${tailNumber}` }));

  function selectAircraft(event) {
    setValue('request.aircraftId', event.target.value || null);
    setValue('quote.priceCents', null);
    setValue('quote.cardHours', null);
  }

  return (
    <FieldRow>
      <TextField
        input={MultiSelect}
        name="request.passengerIds"
        label="Named passengers"
        placeholder="Optional"
        data={passengers.map(({ id, fullName }) => ({ value: id, label: fullName }))}
        nothingFoundMessage="No saved passenger"
        searchable
      />
      {ownedAircraft.length > 0 && (
        <NativeSelect
          label="Flies on"
          data={[{ value: '', label: 'A charter aircraft' }, ...aircraftOptions]}
          onChange={selectAircraft}
        />
      )}
    </FieldRow>
  );
}

function ItineraryFields() {
  const { getValues, setValue } = useFormContext();
  const { fields, append, remove } = useFieldArray({ name: 'request.legs' });

  function addLeg() {
    setValue('quote.flightMinutes', [...getValues('quote.flightMinutes'), null]);
    append({ ...BLANK_LEG, fromIdent: getValues('request.legs').at(-1).toIdent });
  }

  function removeLeg(legIndex) {
    setValue('quote.flightMinutes', getValues('quote.flightMinutes').toSpliced(legIndex, 1));
    remove(legIndex);
  }

  return (
    <FieldSection
      title="Itinerary"
      action={
        <Button variant="default" size="xs" disabled={fields.length >= MAX_LEG_COUNT} onClick={addLeg}>
          Add leg
        </Button>
      }
    >
      {fields.map(({ id }, legIndex) => (
        <Group key={id} role="group" aria-label={`Leg ${legIndex + 1}`} gap="sm" align="flex-start">
          <Box flex={1}>
            <LegFields name={`request.legs.${legIndex}`} />
          </Box>
          <NumberField name={`quote.flightMinutes.${legIndex}`} label="Minutes" w={76} />
          {fields.length > 1 && (
            <CloseButton mt={30} aria-label={`Remove leg ${legIndex + 1}`} onClick={() => removeLeg(legIndex)} />
          )}
        </Group>
      ))}
    </FieldSection>
  );
}

function BookingFields() {
  const { setValue } = useFormContext();
  const [userId, legs, aircraftId] = useWatch({ name: ['userId', 'request.legs', 'request.aircraftId'] });

  function clearClientFields() {
    setValue('request.passengerIds', []);
    setValue('request.aircraftId', null);
    setValue('quote.cardHours', null);
  }

  return (
    <>
      <FieldRow>
        <AccountField
          name="userId"
          label="Client"
          roles={CUSTOMER_ROLES}
          onValueChange={clearClientFields}
          data-autofocus
        />
        <NumberField name="request.paxCount" label="Passengers" />
      </FieldRow>
      {userId && <ClientRecordFields key={userId} userId={userId} />}
      <ItineraryFields />
      <AircraftTermsFields prefix="quote." />
      <PriceFields prefix="quote." userId={userId} legs={legs} isOwnAircraft={aircraftId !== null} shouldProposeHours />
      <MultilineField
        name="request.notes"
        label="Notes"
        placeholder="Optional. The client can read these"
        minRows={1}
      />
    </>
  );
}

export default function PhoneBookingDialog() {
  const navigate = useNavigate();
  const requestId = useNewId();
  const request = { requestId, legs: [BLANK_LEG], paxCount: 1, passengerIds: [], aircraftId: null, notes: '' };
  return (
    <FormDialog
      title="Enter a phone booking"
      description="It is saved as a quote that the client has accepted, ready for you to confirm."
      size={900}
      operation="createStaffBooking"
      schema={staffBookingSchema}
      defaultValues={{ userId: null, request, quote: BLANK_QUOTE_TERMS }}
      submitLabel="Save booking"
      successText="Booking saved."
      onSuccess={({ userId }) => navigate(getRequestPath({ userId, id: requestId }))}
    >
      <BookingFields />
    </FormDialog>
  );
}
