import '../support/nativeModules';

import { DeviceEventEmitter } from 'react-native';

import { networkService } from '../../src/services/networkService';

globalThis.fetch = jest.fn(() => new Promise(() => {}));

describe('networkService', () => {
  function observeNativeState(state) {
    const listener = jest.fn();
    const unsubscribe = networkService.subscribe(listener);
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
    unsubscribe();
    return listener.mock.lastCall[0];
  }

  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('maps isConnected %s to %s', (isConnected, expectedHasNetwork) => {
    expect(observeNativeState({ isConnected })).toBe(expectedHasNetwork);
  });

  it('sends no reachability request', () => {
    observeNativeState({ isConnected: true });

    expect(fetch).not.toHaveBeenCalled();
  });
});
