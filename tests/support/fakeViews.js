import { encode as encodeJpeg } from 'jpeg-js';
import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

import { createSampleScanImage } from '../../dev/sampleScanImages';

const jpegsByDefect = new Map();

/** Returns a drawn passport page, with `defect` if it is not null, as a base64 JPEG. */
export function getSampleJpeg(defect) {
  if (!jpegsByDefect.has(defect)) {
    jpegsByDefect.set(defect, encodeJpeg(createSampleScanImage({ defect }), 85).data.toString('base64'));
  }
  return jpegsByDefect.get(defect);
}

export function createFakeCamera(cameraScene) {
  return function FakeCamera({ onReady, ref }) {
    useEffect(() => onReady(), [onReady]);
    useImperativeHandle(ref, () => ({
      captureImage: async (longSides) => longSides.map(() => getSampleJpeg(cameraScene.defect)),
    }));
    return null;
  };
}

/** Accepts a whole local time, "YYYY-MM-DDTHH:mm", as typed text. */
export function TypedDateTimePicker({ label, localTime, onChange }) {
  return <TextInput aria-label={label} value={localTime} onChangeText={onChange} />;
}

export function FakeSignaturePad({ onChange }) {
  return <View aria-label="Signature pad" onChange={onChange} />;
}
