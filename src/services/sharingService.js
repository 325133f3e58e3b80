import { Directory } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { rethrowAsDeviceError } from './deviceError';
import { deleteTemporaryFiles, writeSharedFile } from './temporaryFiles';
import { buildFileName } from '../utils/fileNames';

// expo-file-system leaves these unescaped in a file URI, and java.net.URI then rejects it on Android.
const URI_ILLEGAL_PATTERN = /[[\]^]/g;

async function shareFile({ title, contentType, bytes }) {
  const fileName = buildFileName(title.replace(URI_ILLEGAL_PATTERN, ' '), contentType);
  const file = writeSharedFile(fileName, bytes);
  // The receiving app may read the file after this resolves, so it is deleted at the next launch or sign-out.
  await shareAsync(file.uri, { mimeType: contentType, dialogTitle: title });
}

function pickDirectory() {
  return Directory.pickDirectoryAsync().catch((error) => {
    if (/cancel/i.test(error.code)) {
      return null;
    }
    throw error;
  });
}

async function saveFile({ title, contentType, bytes }) {
  const directory = await pickDirectory();
  if (!directory) {
    return false;
  }
  const existingNames = directory.list().map((entry) => entry.name);
  let copyNumber = 1;
  while (existingNames.includes(buildFileName(title, contentType, copyNumber))) {
    copyNumber += 1;
  }
  directory.createFile(buildFileName(title, contentType, copyNumber), contentType).write(bytes);
  return true;
}

export const sharingService = {
  shareFile: (file) => shareFile(file).catch(rethrowAsDeviceError),

  /** Resolves with false if the user cancels. It never replaces an existing file. */
  saveFile: (file) => saveFile(file).catch(rethrowAsDeviceError),

  deleteTemporaryFiles,
};
