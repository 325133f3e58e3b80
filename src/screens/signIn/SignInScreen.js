import { passwordSignInSchema } from '@aurelane/domain/signIn';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import EmailField from './EmailField';
import BrandHero from '../../components/BrandHero';
import Button from '../../components/Button';
import Footnote from '../../components/Footnote';
import FormTextField from '../../components/FormTextField';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import TextButton from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { useSessionState } from '../../context/SessionContext';
import { spacing } from '../../styles/tokens';
import { getErrorMessage } from '../../utils/errorMessages';
import OnlineButton from '../common/OnlineButton';
import { useFormAction } from '../common/useAction';

// Keeps the Sign in button above the keyboard while the password field has focus.
const KEYBOARD_CLEARANCE = 130;

export default function SignInScreen({ navigation }) {
  const { auth } = useServices();
  const { signOutReason } = useSessionState();
  const insets = useSafeAreaInsets();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const form = useForm({ resolver: zodResolver(passwordSignInSchema), defaultValues: { email: '', password: '' } });
  const { submitForm, isPending, errorMessage } = useFormAction(form, ({ email, password }) =>
    auth.signInWithPassword(email, password),
  );
  const openWithEmail = (routeName) => navigation.navigate(routeName, { email: form.getValues('email') });

  return (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} keyboardShouldPersistTaps="handled" bounces={false}>
      <BrandHero />
      <View style={[styles.form, { paddingBottom: insets.bottom + spacing.md }]}>
        {signOutReason && !errorMessage && <Notice message={getErrorMessage({ reason: signOutReason })} />}
        <EmailField
          control={form.control}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          trailing={
            <IconButton
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              variant="plain"
              tone="subdued"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        <TextButton label="Forgot password?" onPress={() => openWithEmail('PasswordReset')} style={styles.forgot} />
        <OnlineButton
          offlineMessage="You’re offline. Reconnect to sign in."
          label="Sign in"
          isPending={isPending}
          onPress={submitForm}
        />
        <Button label="Email me a code" variant="outline" onPress={() => openWithEmail('CodeRequest')} />
        <Footnote>Accounts are opened by your concierge.</Footnote>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.xl },
  forgot: { alignSelf: 'flex-end', marginVertical: -10, paddingHorizontal: spacing.xxs },
});
