// A quote's terms are at the root of the quote form, and under the `prefix` "quote." in the phone booking form.
import { SimpleGrid, TagsInput } from '@mantine/core';

import CardHoursField from './CardHoursField';
import Notice from '../../components/Notice';
import { CurrencyField, FieldRow, FieldSection, HundredthsField, NumberField, TextField } from '../../forms/fields';
import { DEFAULT_CURRENCY } from '../../utils/formValues';

export const BLANK_QUOTE_TERMS = {
  aircraftType: '',
  aircraftCategory: '',
  seats: null,
  amenities: [],
  priceCents: null,
  currency: DEFAULT_CURRENCY,
  cardHours: null,
  flightMinutes: [null],
};

export function AircraftTermsFields({ prefix = '', hasInitialFocus }) {
  return (
    <FieldSection title="Aircraft">
      <FieldRow>
        <TextField name={`${prefix}aircraftType`} label="Aircraft type" data-autofocus={hasInitialFocus} />
        <TextField name={`${prefix}aircraftCategory`} label="Category" placeholder="Optional" />
        <NumberField name={`${prefix}seats`} label="Seats" />
      </FieldRow>
      <TextField
        input={TagsInput}
        name={`${prefix}amenities`}
        label="Amenities"
        placeholder="Optional. Separate them with commas"
      />
    </FieldSection>
  );
}

export function PriceFields({ prefix = '', userId, legs, isOwnAircraft, shouldProposeHours }) {
  if (isOwnAircraft) {
    return <Notice>A flight on the client’s own aircraft has no price. Its costs go on their statement.</Notice>;
  }
  return (
    <FieldSection title="Payment">
      <SimpleGrid cols={3} spacing="sm">
        <HundredthsField name={`${prefix}priceCents`} label="Price" />
        <CurrencyField name={`${prefix}currency`} />
        {userId && (
          <CardHoursField
            key={userId}
            prefix={prefix}
            userId={userId}
            legs={legs}
            shouldProposeHours={shouldProposeHours}
          />
        )}
      </SimpleGrid>
    </FieldSection>
  );
}
