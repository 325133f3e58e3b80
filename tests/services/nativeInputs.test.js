import '../support/nativeModules';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { Commands as WebViewCommands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import { hapticsService } from '../../src/services/hapticsService';
import NativeDateTimePicker from '../../src/services/NativeDateTimePicker';
import NativeSignaturePad from '../../src/services/NativeSignaturePad';

const { ExpoHaptics } = globalThis.expo.modules;

describe('NativeDateTimePicker', () => {
  /** Answers the native picker with `timestamp`, and returns the options that it was shown with. */
  const pickTimestamp = Platform.select({
    ios(timestamp) {
      const { onChange, date, timeZoneName } = screen.getByLabelText('Departure').props;
      onChange({ nativeEvent: { timestamp } });
      return { value: date, timeZoneName };
    },
    android(timestamp) {
      const { open } = NativeModules.RNCTimePicker;
      open.mockResolvedValueOnce({ action: 'timeSetAction', timestamp });
      fireEvent.press(screen.getByRole('button', { name: /Departure/ }));
      return open.mock.lastCall[0];
    },
  });

  function renderPicker(localTime) {
    const onChange = jest.fn();
    render(<NativeDateTimePicker mode="time" label="Departure" localTime={localTime} onChange={onChange} />);
    return onChange;
  }

  it('shows the local time in UTC, which has no daylight-saving gap', () => {
    renderPicker('2027-03-14T02:30');

    expect(pickTimestamp(0)).toMatchObject({ value: Date.parse('2027-03-14T02:30Z'), timeZoneName: 'UTC' });
  });

  it('reports the picked value as a local time', async () => {
    const onChange = renderPicker('2027-03-14T09:00');

    pickTimestamp(Date.parse('2027-03-14T02:30Z'));

    await waitFor(() => expect(onChange).toHaveBeenCalledWith('2027-03-14T02:30'));
  });
});

describe('NativeSignaturePad', () => {
  it('reports the strokes and the image when a stroke ends', () => {
    const points = [{ x: 10, y: 20, time: 1 }];
    const repliesByScript = {
      'getData();true;': JSON.stringify([{ color: 'black', points }]),
      'readSignature();true;': 'data:image/png;base64,iVBORw0K',
    };
    const postFromPage = (data) => screen.UNSAFE_getByType('RNCWebView').props.onMessage({ nativeEvent: { data } });
    jest
      .spyOn(WebViewCommands, 'injectJavaScript')
      .mockImplementation((_view, script) => postFromPage(repliesByScript[script]));
    const onChange = jest.fn();
    render(<NativeSignaturePad onChange={onChange} />);

    postFromPage('END');

    expect(onChange.mock.calls).toEqual([[{ strokes: [points], pngBase64: 'iVBORw0K' }]]);
  });
});

describe('hapticsService', () => {
  it.each([
    ['playTap', 'impactAsync', 'light'],
    ['playSuccess', 'notificationAsync', 'success'],
    ['playError', 'notificationAsync', 'error'],
  ])('maps %s to %s("%s")', async (methodName, nativeMethodName, expectedType) => {
    await hapticsService[methodName]();

    expect(ExpoHaptics[nativeMethodName]).toHaveBeenCalledWith(expectedType);
  });
});
