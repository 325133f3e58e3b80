import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { fieldStyles, TEXT_INPUT_DEFAULTS } from './fieldStyles';
import Icon from './Icon';
import IconButton from './IconButton';
import { sizes } from '../styles/tokens';

export default function SearchField({ label, value, onChangeText, InputComponent = TextInput, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[fieldStyles.frame, styles.frame, isFocused && fieldStyles.focused]}>
      <Icon name="search" tone="subdued" size={18} />
      <InputComponent
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[fieldStyles.input, styles.input, value && fieldStyles.filledInput]}
        {...TEXT_INPUT_DEFAULTS}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          tone="subdued"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: 0 },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
