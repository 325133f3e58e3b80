import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { consumeTemporaryFile } from './temporaryFiles';

const JPEG_QUALITY = 0.85;

async function renderImage(source, size) {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(image, longSide) {
  const scale = Math.min(1, longSide / Math.max(image.width, image.height));
  const resizedImage = await renderImage(image, {
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  });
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
