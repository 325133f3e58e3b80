import { assertStorableFile } from '../src/utils/assertStorableFile';
import { createReasonError } from '../src/utils/reasonError';

/** A MediaStore that keeps files in memory. */
export function createFakeMedia() {
  const bytesByKey = new Map();
  return {
    url: (key) => `memory://${key}`,

    async put(key, bytes, { onProgress } = {}) {
      assertStorableFile(bytes);
      bytesByKey.set(key, bytes);
      onProgress?.(1);
    },

    async get(key, { onProgress } = {}) {
      if (!bytesByKey.has(key)) {
        throw createReasonError('not-found', `File ${key} does not exist`);
      }
      onProgress?.(1);
      return bytesByKey.get(key);
    },
  };
}
