import { Directory, File, Paths } from 'expo-file-system';

const SHARED_DIRECTORY_NAME = 'Shared';
// The cache directories in which this app and its native modules leave unencrypted files.
const TEMPORARY_DIRECTORY_NAMES = [SHARED_DIRECTORY_NAME, 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

export function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/** Passes the unencrypted file that a native module left at `uri` to `readFile`, and then deletes it. */
export async function consumeTemporaryFile(uri, readFile) {
  const file = new File(uri);
  try {
    return await readFile(file);
  } finally {
    deleteIfExists(file);
  }
}

/** Returns an unencrypted file for another app to read, which stays until `deleteTemporaryFiles` is called. */
export function writeSharedFile(fileName, bytes) {
  const file = new File(Paths.cache, SHARED_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  return file;
}

export async function deleteTemporaryFiles() {
  TEMPORARY_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
}
