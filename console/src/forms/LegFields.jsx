import { getAirport } from '@aurelane/domain/airports';
import { useWatch } from 'react-hook-form';

import { FieldRow, LocalTimeField } from './fields';
import { AirportField } from './searchFields';

export const BLANK_LEG = { fromIdent: null, toIdent: null, departLocalTime: '' };

export default function LegFields({ name, hasInitialFocus }) {
  const origin = getAirport(useWatch({ name: `${name}.fromIdent` }));
  return (
    <FieldRow>
      <AirportField name={`${name}.fromIdent`} label="From" data-autofocus={hasInitialFocus} />
      <AirportField name={`${name}.toIdent`} label="To" />
      <LocalTimeField
        name={`${name}.departLocalTime`}
        label="Departure"
        description={`Local time in ${origin?.municipality ?? 'the departure city'}`}
      />
    </FieldRow>
  );
}
