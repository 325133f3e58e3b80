import { CREW_ROLE_LABELS } from '@aurelane/domain/flight';
import { Button, CloseButton, Group, Input } from '@mantine/core';
import { useFieldArray, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { FieldRow, FieldSection, SelectField, TextField } from '../../forms/fields';
import { convertBlankToNull } from '../../utils/formValues';
import { listOptions } from '../../utils/labels';

const BLANK_FBO = { name: '', address: '', phone: '' };
const CREW_ROLES = Object.keys(CREW_ROLE_LABELS);

export function getFboValues({ departureFbo, arrivalFbo }) {
  return { departureFbo: departureFbo ?? BLANK_FBO, arrivalFbo: arrivalFbo ?? BLANK_FBO };
}

/** Wraps `schema` so that an FBO whose fields are all blank is sent as null. */
export function allowBlankFbos(schema) {
  const convertLeg = (leg) => ({
    ...leg,
    departureFbo: convertBlankToNull(leg.departureFbo),
    arrivalFbo: convertBlankToNull(leg.arrivalFbo),
  });
  return z.preprocess((values) => ({ ...values, legs: values.legs.map(convertLeg) }), schema);
}

function FboRow({ name, airport }) {
  return (
    <FieldRow>
      <TextField name={`${name}.name`} label={`FBO at ${airport.code}`} />
      <TextField name={`${name}.address`} label={`Address at ${airport.code}`} />
      <TextField name={`${name}.phone`} label={`Phone at ${airport.code}`} type="tel" />
    </FieldRow>
  );
}

export function FboFields({ leg, legIndex }) {
  return (
    <>
      <FboRow name={`legs.${legIndex}.departureFbo`} airport={leg.from} />
      <FboRow name={`legs.${legIndex}.arrivalFbo`} airport={leg.to} />
    </>
  );
}

export function CrewFields() {
  const { fields, append, remove } = useFieldArray({ name: 'crew' });
  const { errors } = useFormState({ name: 'crew' });
  const addCrewMember = () =>
    append(
      { role: CREW_ROLES[fields.length] ?? CREW_ROLES.at(-1), name: '' },
      { focusName: `crew.${fields.length}.name` },
    );

  return (
    <FieldSection
      title="Crew"
      action={
        <Button variant="default" size="xs" onClick={addCrewMember}>
          Add crew member
        </Button>
      }
    >
      {fields.map(({ id }, index) => (
        <Group key={id} gap="sm" align="flex-start">
          <SelectField
            name={`crew.${index}.role`}
            aria-label={`Role of crew member ${index + 1}`}
            data={listOptions(CREW_ROLE_LABELS)}
            w={180}
          />
          <TextField
            name={`crew.${index}.name`}
            aria-label={`Name of crew member ${index + 1}`}
            placeholder="Name"
            flex={1}
          />
          <CloseButton
            size={36}
            iconSize={18}
            aria-label={`Remove crew member ${index + 1}`}
            onClick={() => remove(index)}
          />
        </Group>
      ))}
      {(errors.crew?.root ?? errors.crew)?.type === 'too_big' && (
        <Input.Error>That is too many crew for one flight.</Input.Error>
      )}
    </FieldSection>
  );
}
