import { useController } from 'react-hook-form';

/** Returns the props that connect a Mantine input to the form value at `name`. */
export function useField(name) {
  const { field, fieldState } = useController({ name });
  return { ...field, error: fieldState.error?.message };
}
