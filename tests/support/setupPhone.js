import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import XMLHttpRequest from 'xhr2';

jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The preset's mock of expo-crypto returns zeros, which would give every record the same ID and nonce.
jest.mock('expo-crypto', () => {
  const { randomFillSync, randomUUID } = require('node:crypto');
  return { getRandomValues: randomFillSync, randomUUID };
});

// React Native's own XMLHttpRequest needs its native networking module.
globalThis.XMLHttpRequest = XMLHttpRequest;

// React's development build captures a stack for each element, and Jest raises the depth of a stack to 100.
Error.stackTraceLimit = 12;

configure({ asyncUtilTimeout: 30_000 });

// Warnings about missing native views, a library's deprecated API, and a Firestore client that a test closed.
const LIBRARY_WARNING_PATTERN =
  /scrollable node handle id|InteractionManager has been deprecated|'Write' stream .* transport errored/;
const printWarning = console.warn;
console.warn = (...warningArguments) => {
  if (!LIBRARY_WARNING_PATTERN.test(warningArguments.join(' '))) {
    printWarning(...warningArguments);
  }
};

// Listeners on the real emulators update the tree at any time, not only inside act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
