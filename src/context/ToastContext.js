import { createContext, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii } from '../styles/tokens';

const TOAST_DURATION_MS = 5000;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [message, setMessage] = useState(null);
  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && (
        <Snackbar
          key={message}
          visible
          duration={TOAST_DURATION_MS}
          onDismiss={() => setMessage(null)}
          style={styles.toast}
        >
          {message}
        </Snackbar>
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message)`. */
export function useToast() {
  return use(ToastContext);
}

const styles = StyleSheet.create({
  toast: { marginBottom: 72, borderRadius: radii.field },
});
