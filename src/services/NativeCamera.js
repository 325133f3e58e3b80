import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { rethrowAsDeviceError } from './deviceError';
import { resizeImage } from './resizeImage';
import { createSerialExecutor } from '../utils/serialExecutor';

// iOS encodes every still as a JPEG, even one that stays in memory. Android ignores this.
const CAPTURE_QUALITY = 0.9;

// `pictureRef` keeps the full-size still in memory, so a live hint does not write and read a file of several megabytes.
async function captureImage(camera, longSides) {
  const picture = await camera.takePictureAsync({ pictureRef: true, quality: CAPTURE_QUALITY, shutterSound: false });
  try {
    return await resizeImage(picture, longSides);
  } finally {
    picture.release();
  }
}

/** Fills its parent with the back camera. `ref.captureImage(longSides)` resolves with a base64 JPEG for each size. */
export default function NativeCamera({ isTorchOn, onReady, onError, ref }) {
  const cameraRef = useRef(null);
  // Overlapping captures throw on iOS.
  const [runSerially] = useState(createSerialExecutor);

  useImperativeHandle(ref, () => ({
    captureImage: (longSides) =>
      runSerially(() => captureImage(cameraRef.current, longSides)).catch(rethrowAsDeviceError),
  }));

  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      animateShutter={false}
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
