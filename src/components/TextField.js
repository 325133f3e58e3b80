import { useImperativeHandle, useRef, useState } from 'react';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';

import AppText from './AppText';
import FieldError from './FieldError';
import { fieldStyles, TEXT_INPUT_DEFAULTS } from './fieldStyles';
import { layout, spacing } from '../styles/tokens';

/** A labelled input. Inside a sheet, pass BottomSheetTextInput as `InputComponent`. */
export default function TextField({
  label,
  hint,
  errorMessage,
  trailing,
  onBlur,
  ref,
  InputComponent = TextInput,
  ...inputProps
}) {
  const inputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => ({ focus: () => inputRef.current.focus() }));
  const { multiline: isMultiline, value } = inputProps;

  return (
    <View style={layout.tightStack}>
      <View style={[fieldStyles.frame, isFocused && fieldStyles.focused, errorMessage && fieldStyles.invalid]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current.focus()}
          style={fieldStyles.content}
        >
          <AppText aria-hidden variant="caption">
            {label}
          </AppText>
          <InputComponent
            ref={inputRef}
            aria-label={label}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[
              fieldStyles.input,
              isMultiline ? styles.multiline : [styles.singleLine, value && fieldStyles.filledInput],
            ]}
            {...TEXT_INPUT_DEFAULTS}
            {...inputProps}
          />
        </Pressable>
        {trailing}
      </View>
      <FieldError message={errorMessage} />
      {Boolean(hint) && !errorMessage && (
        <AppText variant="caption" style={styles.hint}>
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  singleLine: { minHeight: 22 },
  multiline: { minHeight: 60, maxHeight: 180, textAlignVertical: 'top' },
  hint: { paddingHorizontal: spacing.xxs },
});
