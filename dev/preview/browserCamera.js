import { useEffect, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { createSampleScanImage } from '../sampleScanImages';

function renderJpeg(source, longSide) {
  const scale = Math.min(1, longSide / Math.max(source.width, source.height));
  const canvas = Object.assign(document.createElement('canvas'), {
    width: Math.round(source.width * scale),
    height: Math.round(source.height * scale),
  });
  const context = Object.assign(canvas.getContext('2d'), { imageSmoothingQuality: 'high' });
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.85).split(',')[1];
}

export async function resizeInBrowser(imageSource, longSides) {
  const bitmap = await createImageBitmap(imageSource);
  return longSides.map((longSide) => renderJpeg(bitmap, longSide));
}

/** A camera that points at a drawn passport. Set `cameraScene.defect` to "blur", "glare", "lighting" or "framing". */
export function createBrowserCamera(cameraScene) {
  return function BrowserCamera({ onReady, ref }) {
    const [previewBase64, setPreviewBase64] = useState(null);
    useEffect(() => onReady(), [onReady]);
    useImperativeHandle(ref, () => ({
      async captureImage(longSides) {
        const { data, width, height } = createSampleScanImage(cameraScene);
        const jpegs = await resizeInBrowser(new ImageData(new Uint8ClampedArray(data), width, height), longSides);
        setPreviewBase64(jpegs[0]);
        return jpegs;
      },
    }));
    return (
      previewBase64 && (
        <Image source={{ uri: `data:image/jpeg;base64,${previewBase64}` }} style={StyleSheet.absoluteFill} />
      )
    );
  };
}
