import EmailFormScreen from './EmailFormScreen';
import { useServices } from '../../context/ServicesContext';

// With these reasons a code was sent recently, and the user can still enter it.
const RECENT_CODE_REASONS = ['login-code-resend-too-soon', 'login-code-hourly-limit'];

export default function CodeRequestScreen({ navigation, route }) {
  const { functions } = useServices();

  async function requestCode(email) {
    try {
      await functions.callFunction('issueLoginCode', { email });
      navigation.navigate('CodeEntry', { email });
    } catch (error) {
      if (!RECENT_CODE_REASONS.includes(error.reason)) {
        throw error;
      }
      navigation.navigate('CodeEntry', { email, refusalReason: error.reason });
    }
  }

  return (
    <EmailFormScreen
      title="Email me a code"
      explanation="We’ll send a six-digit code that signs you in without your password."
      submitLabel="Send code"
      initialEmail={route.params.email}
      onSubmit={requestCode}
    />
  );
}
