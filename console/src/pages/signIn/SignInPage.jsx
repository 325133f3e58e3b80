import { passwordSignInSchema } from '@aurelane/domain/signIn';
import { Button, PasswordInput, Stack } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { use, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import PasswordResetPage from './PasswordResetPage';
import SignInLayout from './SignInLayout';
import Notice from '../../components/Notice';
import { ClientContext } from '../../data/contexts';
import { TextField } from '../../forms/fields';
import { useSchemaForm } from '../../forms/useSchemaForm';

export default function SignInPage({ isAccessDenied, onAttempt }) {
  const { auth } = use(ClientContext);
  const [isResetting, setIsResetting] = useState(false);
  const { form, submitForm, isSubmitting, failureText } = useSchemaForm({
    schema: passwordSignInSchema,
    defaultValues: { email: '', password: '' },
    onSubmit({ email, password }) {
      onAttempt();
      return signInWithEmailAndPassword(auth, email, password);
    },
  });
  useDocumentTitle('Aurelane Operations');

  if (isResetting) {
    return <PasswordResetPage email={form.getValues('email')} onBack={() => setIsResetting(false)} />;
  }
  return (
    <SignInLayout title="Sign in" description="Use your staff email and password.">
      <FormProvider {...form}>
        <Stack component="form" noValidate onSubmit={submitForm} gap="sm">
          {isAccessDenied && (
            <Notice tone="danger">This console is for Aurelane staff. Clients sign in on the Aurelane app.</Notice>
          )}
          <TextField name="email" label="Email" type="email" autoComplete="username" autoFocus />
          <TextField name="password" label="Password" input={PasswordInput} autoComplete="current-password" />
          {failureText && <Notice tone="danger">{failureText}</Notice>}
          <Button type="submit" size="md" mt="xs" loading={isSubmitting}>
            Sign in
          </Button>
          <Button variant="transparent" c="gold" onClick={() => setIsResetting(true)}>
            Forgot password?
          </Button>
        </Stack>
      </FormProvider>
    </SignInLayout>
  );
}
