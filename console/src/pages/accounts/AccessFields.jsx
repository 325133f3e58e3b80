import { Checkbox, Group, Input } from '@mantine/core';
import { useFormState } from 'react-hook-form';
import { z } from 'zod';

import { FieldRow, TextField } from '../../forms/fields';
import { useField } from '../../forms/useField';
import { convertBlankToNull } from '../../utils/formValues';
import { listOptions, ROLE_LABELS } from '../../utils/labels';

/** Wraps `schema` so that a concierge whose fields are both blank is sent as null. */
export function allowBlankConcierge(schema) {
  return z.preprocess((values) => ({ ...values, concierge: convertBlankToNull(values.concierge) }), schema);
}

export function getConciergeValues(concierge) {
  return { displayName: concierge?.displayName ?? '', phone: concierge?.phone ?? '' };
}

export default function AccessFields() {
  const rolesField = useField('roles');
  const { errors } = useFormState();
  const conciergeErrorText = (errors.concierge?.root ?? errors.concierge)?.message;
  return (
    <>
      <Checkbox.Group {...rolesField} label="Roles">
        <Group gap="xl" my={6}>
          {listOptions(ROLE_LABELS).map((option) => (
            <Checkbox key={option.value} {...option} />
          ))}
        </Group>
      </Checkbox.Group>
      <FieldRow>
        <TextField name="concierge.displayName" label="Concierge name" />
        <TextField name="concierge.phone" label="Concierge phone" type="tel" />
      </FieldRow>
      {conciergeErrorText && <Input.Error role="alert">{conciergeErrorText}</Input.Error>}
    </>
  );
}
