import { useState } from 'react';

import EmailFormScreen from './EmailFormScreen';
import EmptyState from '../../components/EmptyState';
import { useServices } from '../../context/ServicesContext';
import Screen from '../common/Screen';

export default function PasswordResetScreen({ navigation, route }) {
  const { auth } = useServices();
  const [sentEmail, setSentEmail] = useState(null);

  async function sendResetLink(email) {
    await auth.sendPasswordReset(email);
    setSentEmail(email);
  }

  if (sentEmail) {
    return (
      <Screen title="Reset password" hasGlow>
        <EmptyState
          icon="mail-open-outline"
          title="Check your email"
          message={`If ${sentEmail} has an account, a link to choose a new password is on its way.`}
          actionLabel="Back to sign in"
          onAction={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <EmailFormScreen
      title="Reset password"
      explanation="We’ll email you a link to choose a new password."
      submitLabel="Send reset link"
      initialEmail={route.params.email}
      onSubmit={sendResetLink}
    />
  );
}
