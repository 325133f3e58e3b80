import { estimateFlightMinutes } from '@aurelane/domain/distance';
import { DAY_MS } from '@aurelane/domain/duration';
import { formatRoute, formatTripLabel } from '@aurelane/domain/legFormat';
import { newQuoteSchema } from '@aurelane/domain/quote';
import { formatCount, joinDetails } from '@aurelane/domain/text';
import { SimpleGrid } from '@mantine/core';

import { AircraftTermsFields, BLANK_QUOTE_TERMS, PriceFields } from './quoteFields';
import { FieldSection, InstantField, NumberField } from '../../forms/fields';
import FormDialog from '../../forms/FormDialog';
import { useMountTime } from '../../hooks/useCurrentTime';
import { useNewId } from '../../hooks/useNewId';

function getInitialTerms({ request, emptyLeg, aircraft }) {
  if (emptyLeg) {
    const { aircraftType, seats, priceCents, currency, flightMinutes } = emptyLeg;
    return { aircraftType, seats, priceCents, currency, flightMinutes: [flightMinutes] };
  }
  return {
    aircraftType: aircraft?.type ?? '',
    flightMinutes: request.legs.map((leg) => estimateFlightMinutes(leg.distanceNm)),
  };
}

export default function IssueQuoteDialog({ request, emptyLeg, aircraft }) {
  const { userId, legs } = request;
  const defaultValues = {
    ...BLANK_QUOTE_TERMS,
    ...getInitialTerms({ request, emptyLeg, aircraft }),
    userId,
    requestId: request.id,
    quoteId: useNewId(),
    expiresAt: Math.min(useMountTime() + DAY_MS, emptyLeg?.expiresAt ?? request.departAt),
  };
  return (
    <FormDialog
      title="Issue a quote"
      description={joinDetails(request.clientName, formatTripLabel(legs), formatCount(request.paxCount, 'passenger'))}
      size={720}
      operation="issueQuote"
      schema={newQuoteSchema}
      defaultValues={defaultValues}
      submitLabel="Send quote"
      successText="Quote sent."
    >
      <AircraftTermsFields hasInitialFocus />
      <FieldSection title="Times">
        <SimpleGrid cols={3} spacing="sm">
          {legs.map((leg, legIndex) => (
            <NumberField
              key={legIndex}
              name={`flightMinutes.${legIndex}`}
              label={`Minutes, ${formatRoute([leg])}`}
              description={`About ${estimateFlightMinutes(leg.distanceNm)} in still air`}
            />
          ))}
          <InstantField name="expiresAt" label="Quote valid until" />
        </SimpleGrid>
      </FieldSection>
      <PriceFields userId={userId} legs={legs} isOwnAircraft={Boolean(aircraft)} shouldProposeHours={!emptyLeg} />
    </FormDialog>
  );
}
