import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

/** The native images and contexts that have not been released. */
export const retainedObjects = new Set();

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

/** Writes to the preset's in-memory file system as a native module would, and returns the URI. */
export function writeCacheFile(directoryName, content) {
  const file = new File(Paths.cache, directoryName, randomUUID());
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

export function listFiles(directory) {
  return directory.list().flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : entry));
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
