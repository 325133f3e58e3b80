import { convertInstantToDeviceTime } from '@aurelane/domain/dateFormat';
import { Group, NativeSelect, NumberInput, Stack, Textarea, TextInput } from '@mantine/core';
import { useState } from 'react';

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

/** The form value is the typed number times `scale`, or null when the field is blank. */
export function NumberField({ name, scale = 1, onEdit, ...inputProps }) {
  const { value, onChange, ...field } = useField(name);
  const [typedText, setTypedText] = useState('');

  function parseText(text) {
    const number = Number.parseFloat(text);
    return Number.isNaN(number) ? null : Math.round(number * 100) / (100 / scale);
  }

  function changeText({ value: text }, { source }) {
    if (source === 'event') {
      setTypedText(text);
      onChange(parseText(text));
      onEdit?.();
    }
  }

  // Text such as "-0." has no number that displays as it, so it stays for as long as it matches the form value.
  const valueText = typeof value === 'number' ? String(value / scale) : '';
  return (
    <NumberInput
      {...field}
      value={parseText(typedText) === value ? typedText : valueText}
      onValueChange={changeText}
      hideControls
      withKeyboardEvents={false}
      allowNegative={false}
      decimalScale={0}
      {...inputProps}
    />
  );
}

/** The form value is an integer count of hundredths, such as cents or basis points. */
export function HundredthsField(props) {
  return <NumberField scale={100} decimalScale={2} thousandSeparator="," allowedDecimalSeparators={['.']} {...props} />;
}
