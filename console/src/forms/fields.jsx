import { convertInstantToDeviceTime } from '@aurelane/domain/dateFormat';
import { Group, NativeSelect, NumberInput, Stack, Textarea, TextInput } from '@mantine/core';

import { useField } from './useField';

export function FieldRow({ children }) {
  return (
    <Group grow align="flex-start" gap="sm">
      {children}
    </Group>
  );
}

export function FieldSection({ title, action, children }) {
  return (
    <Stack role="group" aria-label={title} gap="xs" mt="xs">
      <Group justify="space-between">
        <h3 className="section-label">{title}</h3>
        {action}
      </Group>
      {children}
    </Stack>
  );
}

export function TextField({ name, input: Input = TextInput, ...inputProps }) {
  const { value, ...field } = useField(name);
  return <Input autoComplete="off" {...field} value={value ?? ''} {...inputProps} />;
}

export function MultilineField(props) {
  return <TextField input={Textarea} autosize minRows={3} maxRows={8} {...props} />;
}

export function SelectField(props) {
  return <TextField input={NativeSelect} {...props} />;
}

export function CurrencyField({ name }) {
  return <SelectField name={name} label="Currency" data={Intl.supportedValuesOf('currency')} />;
}

/** The form value is a "YYYY-MM-DDTHH:mm" string with no zone. */
export function LocalTimeField(props) {
  return <TextField type="datetime-local" max="2199-12-31T23:59" {...props} />;
}

/** The form value is epoch milliseconds, entered in this computer's zone. */
export function InstantField({ name, ...inputProps }) {
  const { value, onChange, error, ...field } = useField(name);
  return (
    <TextInput
      {...field}
      type="datetime-local"
      description="In your own time zone"
      defaultValue={value ? convertInstantToDeviceTime(value) : ''}
      onChange={(event) => onChange(Date.parse(event.target.value))}
      error={error && 'Choose a date and time.'}
      {...inputProps}
    />
  );
}

/** The form value is a number, or null when the field is blank. */
export function NumberField({ name, onEdit, ...inputProps }) {
  const { value, onChange, ...field } = useField(name);

  function changeValue({ floatValue }, { source }) {
    if (source === 'event') {
      onChange(floatValue ?? null);
      onEdit?.();
    }
  }

  return (
    <NumberInput
      {...field}
      value={value ?? ''}
      onValueChange={changeValue}
      hideControls
      withKeyboardEvents={false}
      allowNegative={false}
      decimalScale={0}
      {...inputProps}
    />
  );
}

/** The form value is an integer count of hundredths, such as cents or basis points, or null when blank. */
export function HundredthsField({ name, ...inputProps }) {
  const { value, onChange, ...field } = useField(name);
  return (
    <NumberInput
      {...field}
      defaultValue={typeof value === 'number' ? value / 100 : ''}
      onChange={(number) => onChange(number === '' ? null : Math.round(Number(number) * 100))}
      hideControls
      allowNegative={false}
      decimalScale={2}
      thousandSeparator=","
      allowedDecimalSeparators={['.']}
      {...inputProps}
    />
  );
}
