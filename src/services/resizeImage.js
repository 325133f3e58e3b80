import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { consumeTemporaryFile } from './temporaryFiles';

const JPEG_QUALITY = 0.85;

async function renderImage(source, sizes = []) {
  const context = ImageManipulator.manipulate(source);
  try {
    sizes.forEach((size) => context.resize(size));
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/**
 * Returns the sizes that reduce an image to `longSide`, each about half of the one before. Android's bilinear filter
 * reads only 2 × 2 pixels, so one large reduction would alias, and the scan check would measure that as sharpness.
 */
function listResizeSteps({ width, height }, longSide) {
  const finalScale = Math.min(1, longSide / Math.max(width, height));
  const stepCount = Math.max(1, Math.round(-Math.log2(finalScale)));
  return Array.from({ length: stepCount }, (_, index) => {
    const scale = finalScale ** ((index + 1) / stepCount);
    return { width: Math.round(width * scale), height: Math.round(height * scale) };
  });
}

async function encodeJpeg(image, longSide) {
  const resizedImage = await renderImage(image, listResizeSteps(image, longSide));
  try {
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return await consumeTemporaryFile(uri, (file) => file.base64());
  } finally {
    resizedImage.release();
  }
}

/** Returns one upright base64 JPEG for each of `longSides`, never enlarged. `source` is a URI or a native image. */
export async function resizeImage(source, longSides) {
  const image = await renderImage(source);
  try {
    return await Promise.all(longSides.map((longSide) => encodeJpeg(image, longSide)));
  } finally {
    image.release();
  }
}
