import { randomUUID } from 'node:crypto';

import { Directory, File, Paths } from 'expo-file-system';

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

export function clearFileSystem() {
  [...Paths.cache.list(), ...Paths.document.list()].forEach((entry) => entry.delete());
}
