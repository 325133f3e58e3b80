import { render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, DeviceEventEmitter } from 'react-native';

import '../support/nativeModules';
import '../support/widgetHost';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const { ExpoBackgroundTask, ExpoSecureStore, ExpoTaskManager } = globalThis.expo.modules;
const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.invalid',
};

const sendRequest = jest.fn(() => {
  throw new Error('The network is not available in this test');
});
Object.assign(globalThis, { fetch: sendRequest, XMLHttpRequest: sendRequest, WebSocket: sendRequest });

/** Evaluates the entry module under `variables`, and returns the root component that it registers. */
function loadEntry(variables) {
  Object.assign(process.env, variables);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

describe('the production entry, with its configuration', () => {
  const Root = loadEntry(VARIABLES);

  function renderSignIn() {
    render(<Root />);
    return screen.findByRole('button', { name: 'Sign in' });
  }

  it('registers the background task at import, with its interval in minutes', () => {
    expect(ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalledWith(expect.any(String), { minimumInterval: 15 });
  });

  it('runs the background task with nothing mounted', async () => {
    const { BackgroundTaskResult } = require('expo-background-task');
    const [taskName] = ExpoBackgroundTask.registerTaskAsync.mock.lastCall;

    DeviceEventEmitter.emit(ExpoTaskManager.EVENT_NAME, { executionInfo: { taskName, eventId: 'event' } });

    await waitFor(() =>
      expect(ExpoTaskManager.notifyTaskFinishedAsync).toHaveBeenCalledWith(taskName, {
        eventId: 'event',
        result: BackgroundTaskResult.Success,
      }),
    );
  });

  it('shows sign-in', async () => {
    expect(await renderSignIn()).toBeOnTheScreen();
  });

  it('sends no request before sign-in', async () => {
    await renderSignIn();

    expect(sendRequest).not.toHaveBeenCalled();
  });

  it('stores one key, which a locked iPhone can read', async () => {
    await renderSignIn();

    expect(ExpoSecureStore.setValueWithKeyAsync.mock.calls.map(([, , options]) => options)).toEqual([
      { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    ]);
  });
});

describe('the production entry, with a variable missing', () => {
  it('names the variable', () => {
    // The entry is evaluated again, over the same renderer and native modules.
    const sharedModules = ['react', 'react-native'].map((name) => [name, jest.requireActual(name)]);
    jest.resetModules();
    sharedModules.forEach(([name, exports]) => jest.doMock(name, () => exports));
    const Root = loadEntry({ ...VARIABLES, EXPO_PUBLIC_FUNCTIONS_URL: '' });

    render(<Root />);

    expect(screen.getByText('Set EXPO_PUBLIC_FUNCTIONS_URL and build the app again.')).toBeOnTheScreen();
  });
});
