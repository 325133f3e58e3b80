import { emailOnlySchema } from '@aurelane/domain/signIn';
import { Button, Stack } from '@mantine/core';
import { sendPasswordResetEmail } from 'firebase/auth';
import { use } from 'react';
import { FormProvider } from 'react-hook-form';

import SignInLayout from './SignInLayout';
import Notice from '../../components/Notice';
import { ClientContext } from '../../data/contexts';
import { TextField } from '../../forms/fields';
import { useSchemaForm } from '../../forms/useSchemaForm';

/** An unknown address gets the same answer as a known one, so the page does not reveal who has an account. */
function ignoreUnknownUser(error) {
  if (error.code !== 'auth/user-not-found') {
    throw error;
  }
}

export default function PasswordResetPage({ email, onBack }) {
  const { auth } = use(ClientContext);
  const { form, submitForm, isSubmitting, failureText } = useSchemaForm({
    schema: emailOnlySchema,
    defaultValues: { email },
    onSubmit: (input) => sendPasswordResetEmail(auth, input.email).catch(ignoreUnknownUser),
  });

  return (
    <SignInLayout title="Reset your password" description="We’ll email you a link to choose a new one.">
      <FormProvider {...form}>
        <Stack component="form" noValidate onSubmit={submitForm} gap="sm">
          <TextField name="email" label="Email" type="email" autoComplete="username" autoFocus />
          {failureText && <Notice tone="danger">{failureText}</Notice>}
          {form.formState.isSubmitSuccessful && (
            <Notice tone="success">Check your email. If that address has an account, a link is on its way.</Notice>
          )}
          <Button type="submit" size="md" mt="xs" loading={isSubmitting}>
            Send reset link
          </Button>
          <Button variant="transparent" c="gold" onClick={onBack}>
            Back to sign in
          </Button>
        </Stack>
      </FormProvider>
    </SignInLayout>
  );
}
