import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import FatalError from './src/components/FatalError';
import { ServicesContext } from './src/context/ServicesContext';
import { SessionProvider } from './src/context/SessionContext';
import RootNavigator from './src/navigation/RootNavigator';
import { paperTheme } from './src/styles/paperTheme';
import { colors } from './src/styles/tokens';

function CrashFallback({ resetErrorBoundary }) {
  return (
    <FatalError
      title="Something went wrong"
      message="Your trips, and anything waiting to send, are safe."
      onRetry={resetErrorBoundary}
    />
  );
}

export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ErrorBoundary FallbackComponent={CrashFallback}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider theme={paperTheme}>
              <ServicesContext value={services}>
                <SessionProvider>
                  <RootNavigator />
                </SessionProvider>
              </ServicesContext>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
