import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { getErrorText } from '../utils/errorText';

/** Validates with `schema`, then awaits `onSubmit(input, form)`. A failure keeps the values and sets `failureText`. */
export function useSchemaForm({ schema, defaultValues, onSubmit }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async (input) => {
    try {
      await onSubmit(input, form);
    } catch (error) {
      form.setError('root.server', { message: getErrorText(error) });
    }
  });
  return { form, submitForm, isDirty, isSubmitting, failureText: errors.root?.server?.message };
}
