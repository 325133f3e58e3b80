import '../support/nativeModules';

import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Paths } from 'expo-file-system';
import { createRef } from 'react';

import { cameraPermissionService } from '../../src/services/cameraPermissionService';
import NativeCamera from '../../src/services/NativeCamera';
import { createNativeError } from '../support/nativeError';
import { listFiles } from '../support/nativeFileSystem';
import { createNativeImage, decodeImageSize, reductionFactors, retainedObjects } from '../support/nativeImages';

const { ExpoCamera } = globalThis.expo.modules;

describe('cameraPermissionService', () => {
  it.each([
    ['isGranted', 'getCameraPermissionsAsync', false],
    ['requestAccess', 'requestCameraPermissionsAsync', true],
  ])('answers %s from %s', async (methodName, nativeMethodName, granted) => {
    ExpoCamera[nativeMethodName].mockResolvedValueOnce({ granted });

    expect(await cameraPermissionService[methodName]()).toBe(granted);
  });
});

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

  it("reduces a still in steps of about half, because Android's filter aliases in one large step", async () => {
    reductionFactors.length = 0;

    await renderCamera().captureImage([640]);

    expect(reductionFactors).toEqual(Array(3).fill(expect.closeTo(1.85, 1)));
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
