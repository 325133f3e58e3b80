import { useController } from 'react-hook-form';

/** Returns the props that connect a Mantine input to the form value at `name`. */
export function useField(name) {
  const { field, fieldState } = useController({ name });
  // An input whose value is an array has a sparse array of errors when its items are invalid.
  const error = Array.isArray(fieldState.error) ? fieldState.error.find(Boolean) : fieldState.error;
  return { ...field, error: error?.message };
}
