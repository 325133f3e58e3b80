import { emailOnlySchema } from '@aurelane/domain/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import EmailField from './EmailField';
import AppText from '../../components/AppText';
import Notice from '../../components/Notice';
import OnlineButton from '../common/OnlineButton';
import Screen from '../common/Screen';
import { useFormAction } from '../common/useAction';

/** Asks for an email address, and passes the normalized address to `onSubmit`. */
export default function EmailFormScreen({ title, explanation, submitLabel, initialEmail, onSubmit }) {
  const form = useForm({ resolver: zodResolver(emailOnlySchema), defaultValues: { email: initialEmail } });
  const { submitForm, isPending, errorMessage } = useFormAction(form, ({ email }) => onSubmit(email));

  return (
    <Screen title={title} hasGlow>
      <AppText tone="subdued">{explanation}</AppText>
      <EmailField control={form.control} autoFocus={!initialEmail} enterKeyHint="send" onSubmitEditing={submitForm} />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <OnlineButton
        offlineMessage="You’re offline. Reconnect to continue."
        label={submitLabel}
        isPending={isPending}
        onPress={submitForm}
      />
    </Screen>
  );
}
