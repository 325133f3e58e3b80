import '../support/nativeModules';

import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { createRef } from 'react';
import { NativeModules, Platform } from 'react-native';
import { Commands as WebViewCommands } from 'react-native-webview/lib/RNCWebViewNativeComponent';

import NativeCamera from '../../src/services/NativeCamera';
import NativeDateTimePicker from '../../src/services/NativeDateTimePicker';
import NativeSignaturePad from '../../src/services/NativeSignaturePad';
import { createNativeError } from '../support/nativeError';
import { createNativeImage, decodeImageSize, listFiles, retainedObjects } from '../support/nativeImages';

describe('NativeCamera', () => {
  let isCapturing = false;
  const takePicture = jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(async () => {
    if (isCapturing) {
      throw createNativeError('ERR_CAMERA_NOT_READY');
    }
    isCapturing = true;
    await new Promise((resolve) => setTimeout(resolve));
    isCapturing = false;
    return createNativeImage({ width: 3024, height: 4032 });
  });

  function renderCamera() {
    const ref = createRef();
    render(<NativeCamera ref={ref} />);
    return ref.current;
  }

  it('returns one JPEG for each long side', async () => {
    const jpegs = await renderCamera().captureImage([2000, 640]);

    expect(jpegs.map(decodeImageSize)).toEqual([
      { width: 1500, height: 2000 },
      { width: 480, height: 640 },
    ]);
  });

  it('takes a silent still in memory', async () => {
    await renderCamera().captureImage([640]);

    expect(takePicture).toHaveBeenLastCalledWith(expect.objectContaining({ pictureRef: true, shutterSound: false }));
  });

  it('completes a capture that starts during another', async () => {
    const camera = renderCamera();

    const jpegs = await Promise.all([camera.captureImage([640]), camera.captureImage([2000])]);

    expect(jpegs.flat().map(decodeImageSize)).toMatchObject([{ height: 640 }, { height: 2000 }]);
  });

  it('releases every native image', async () => {
    await renderCamera().captureImage([2000, 640]);

    expect(retainedObjects.size).toBe(0);
  });

  it('leaves no file', async () => {
    await renderCamera().captureImage([2000, 640]);

    expect(listFiles(Paths.cache)).toEqual([]);
  });

  it('reports a failed capture as a device fault', async () => {
    takePicture.mockRejectedValueOnce(createNativeError('ERR_IMAGE_CAPTURE_FAILED'));

    await expect(renderCamera().captureImage([640])).rejects.toMatchObject({ reason: 'device-action-failed' });
  });
});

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
