import { formatCountdown, SECOND_MS } from '@aurelane/domain/duration';
import { LOGIN_CODE_LIFETIME_MINUTES, LOGIN_CODE_RESEND_INTERVAL_MS, loginCodeSchema } from '@aurelane/domain/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import CodeField from './CodeField';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { getErrorMessage } from '../../utils/errorMessages';
import Screen from '../common/Screen';
import { useAction, useFormAction } from '../common/useAction';
import { useCurrentTime } from '../common/useCurrentTime';

export default function CodeEntryScreen({ route }) {
  const { email, refusalReason } = route.params;
  const { auth, functions } = useServices();
  const currentTime = useCurrentTime(SECOND_MS);
  const [sentAt, setSentAt] = useState(currentTime);
  const resendWaitMs = sentAt + LOGIN_CODE_RESEND_INTERVAL_MS - currentTime;

  const form = useForm({
    resolver: zodResolver(loginCodeSchema),
    reValidateMode: 'onSubmit',
    defaultValues: { email, code: '' },
  });
  const verification = useFormAction(form, async (values) => {
    const { token } = await functions.callFunction('verifyLoginCode', values);
    await auth.signInWithToken(token);
  });
  const resend = useAction(async () => {
    await functions.callFunction('issueLoginCode', { email });
    setSentAt(Date.now());
    form.resetField('code');
  });

  return (
    <Screen title="Enter your code" hasGlow>
      <AppText tone="subdued">
        If <AppText>{email}</AppText> has an account, a code is on its way. It works for {LOGIN_CODE_LIFETIME_MINUTES}{' '}
        minutes.
      </AppText>
      {refusalReason && <Notice message={getErrorMessage({ reason: refusalReason })} />}
      <CodeField
        control={form.control}
        serverErrorMessage={verification.errorMessage}
        onComplete={verification.submitForm}
      />
      <Button label="Continue" isPending={verification.isPending} onPress={verification.submitForm} />
      {resend.errorMessage && <Notice tone="danger" message={resend.errorMessage} />}
      <Button
        label={resendWaitMs > 0 ? `Resend in ${formatCountdown(resendWaitMs)}` : 'Send a new code'}
        variant={resendWaitMs > 0 ? 'quiet' : 'outline'}
        isDisabled={resendWaitMs > 0}
        isPending={resend.isPending}
        onPress={resend.runAction}
      />
    </Screen>
  );
}
