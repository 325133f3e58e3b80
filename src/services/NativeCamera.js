import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { rethrowAsDeviceError } from './deviceError';
import { resizeImage } from './resizeImage';
import { createSerialExecutor } from '../utils/serialExecutor';

/** Fills its parent with the back camera. `ref.captureImage(longSides)` resolves with a base64 JPEG for each size. */
export default function NativeCamera({ isTorchOn, onReady, onError, ref }) {
  const cameraRef = useRef(null);
  // Overlapping captures throw on iOS.
  const [runSerially] = useState(createSerialExecutor);

  useImperativeHandle(ref, () => ({
    captureImage: (longSides) =>
      runSerially(() => cameraRef.current.takePictureAsync({ shutterSound: false }))
        .then(({ uri }) => resizeImage(uri, longSides))
        .catch(rethrowAsDeviceError),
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
