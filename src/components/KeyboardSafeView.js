import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { layout } from '../styles/tokens';

/** Fills its parent, less the part that the keyboard covers. Edge-to-edge Android does not resize the window. */
export default function KeyboardSafeView({ children }) {
  return (
    <KeyboardAvoidingView automaticOffset behavior="padding" style={layout.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}
