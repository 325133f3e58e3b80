import { File } from 'expo-file-system';

import { writeCacheFile } from './nativeFileSystem';

/** The native images and contexts that have not been released. */
export const retainedObjects = new Set();

/** The factor by which each resize reduced an image's width. */
export const reductionFactors = [];

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => retainedObjects.delete(sharedObject) };
  retainedObjects.add(sharedObject);
  return sharedObject;
}

function assertRetained(sharedObject) {
  if (!retainedObjects.has(sharedObject)) {
    throw new Error('sharedObject was used after its release');
  }
  return sharedObject;
}

/** An image has only a size, and its file is that size as JSON. */
export function createNativeImage({ width, height }) {
  const image = createSharedObject({
    width,
    height,
    async saveAsync() {
      assertRetained(image);
      return { uri: writeCacheFile('ImageManipulator', JSON.stringify({ width, height })) };
    },
  });
  return image;
}

export const decodeImageSize = (base64) => JSON.parse(Buffer.from(base64, 'base64'));

/** The ExpoImageManipulator native module. */
export const nativeImageManipulator = {
  manipulate(source) {
    let size = typeof source === 'string' ? JSON.parse(new File(source).textSync()) : assertRetained(source);
    const context = createSharedObject({
      resize(newSize) {
        reductionFactors.push(size.width / newSize.width);
        size = newSize;
        return context;
      },
      async renderAsync() {
        // Android cancels a render whose context is released before it completes.
        await Promise.resolve();
        assertRetained(context);
        return createNativeImage(size);
      },
    });
    return context;
  },
};
