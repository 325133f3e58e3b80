import { File } from 'expo-file-system';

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
