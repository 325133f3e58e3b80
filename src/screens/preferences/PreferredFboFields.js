import { getAirport } from '@aurelane/domain/airports';
import { MAX_PREFERRED_FBO_COUNT } from '@aurelane/domain/preferenceSheet';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import AppText from '../../components/AppText';
import FormTextField from '../../components/FormTextField';
import IconButton from '../../components/IconButton';
import SectionTitle from '../../components/SectionTitle';
import AirportSearchSheet from '../requestFlight/AirportSearchSheet';

export function getAirportName(ident) {
  return getAirport(ident)?.name ?? ident;
}

export default function PreferredFboFields({ control }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'preferredFbos' });
  const [isChoosingAirport, setIsChoosingAirport] = useState(false);

  function addAirport(airportIdent) {
    setIsChoosingAirport(false);
    if (!fields.some((field) => field.airportIdent === airportIdent)) {
      append({ airportIdent, name: '' });
    }
  }

  return (
    <>
      <SectionTitle
        title="Preferred FBOs"
        actionLabel="Add airport"
        onAction={fields.length < MAX_PREFERRED_FBO_COUNT && (() => setIsChoosingAirport(true))}
      />
      {fields.length === 0 && (
        <AppText variant="caption">Name the terminal you prefer at the airports you use most.</AppText>
      )}
      {fields.map(({ id, airportIdent }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`preferredFbos.${index}.name`}
          label={`FBO at ${getAirportName(airportIdent)}`}
          autoCapitalize="words"
          trailing={
            <IconButton
              icon="close"
              label={`Remove ${getAirportName(airportIdent)}`}
              variant="plain"
              tone="subdued"
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {isChoosingAirport && (
        <AirportSearchSheet title="Which airport?" onSelect={addAirport} onClose={() => setIsChoosingAirport(false)} />
      )}
    </>
  );
}
