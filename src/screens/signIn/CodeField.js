import { LOGIN_CODE_LENGTH } from '@aurelane/domain/signIn';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import AppText from '../../components/AppText';
import FieldError from '../../components/FieldError';
import { fieldStyles, TEXT_INPUT_DEFAULTS } from '../../components/fieldStyles';
import { layout, spacing } from '../../styles/tokens';

/** Six boxes under one transparent input, so that paste and one-time-code autofill work. */
export default function CodeField({ control, serverErrorMessage, onComplete }) {
  const { field, fieldState } = useController({ control, name: 'code' });
  const errorMessage = fieldState.error?.message ?? serverErrorMessage;

  // There is no maxLength, which would cut a pasted "123 456" before its space is removed.
  function changeCode(text) {
    const code = text.replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH);
    const isNewCode = code !== field.value;
    field.onChange(code);
    if (isNewCode && code.length === LOGIN_CODE_LENGTH) {
      onComplete();
    }
  }

  return (
    <View style={layout.tightStack}>
      <View style={styles.boxes}>
        {Array.from({ length: LOGIN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              fieldStyles.frame,
              styles.box,
              errorMessage && fieldStyles.invalid,
              index === field.value.length && fieldStyles.focused,
            ]}
          >
            <AppText variant="title">{field.value[index]}</AppText>
          </View>
        ))}
        <TextInput
          {...TEXT_INPUT_DEFAULTS}
          aria-label="Six-digit code"
          value={field.value}
          onChangeText={changeCode}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.xs },
  box: { flex: 1, justifyContent: 'center', height: 62, paddingLeft: 0, paddingRight: 0 },
  // iOS ignores touches on a view whose opacity is 0.01 or less, which would disable the paste menu.
  input: { opacity: 0.02, color: 'transparent' },
});
