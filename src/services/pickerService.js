import { MAX_FILE_BYTE_COUNT } from '@aurelane/domain/limits';
import { PDF_CONTENT_TYPE } from '@aurelane/domain/media';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { rethrowAsDeviceError } from './deviceError';
import { resizeImage } from './resizeImage';
import { consumeTemporaryFile } from './temporaryFiles';
import { createReasonError } from '../utils/reasonError';

async function pickPhotos({ maxCount, longSides }) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  const photos = [];
  // One at a time, because each decoded photo takes tens of megabytes.
  for (const { uri } of assets ?? []) {
    photos.push(await consumeTemporaryFile(uri, () => resizeImage(uri, longSides)));
  }
  return photos;
}

function readWithinLimit(file) {
  if (file.size > MAX_FILE_BYTE_COUNT) {
    throw createReasonError(
      'file-too-large',
      `File size must be at most ${MAX_FILE_BYTE_COUNT}, received ${file.size}`,
    );
  }
  return file.bytes();
}

async function pickFile() {
  const { assets } = await getDocumentAsync({
    type: [PDF_CONTENT_TYPE, 'image/*'],
    // The iOS picker already returns a copy (`asCopy: true`). Copying that again would leave it undeleted.
    copyToCacheDirectory: Platform.OS === 'android',
  });
  return assets ? { name: assets[0].name, bytes: await consumeTemporaryFile(assets[0].uri, readWithinLimit) } : null;
}

export const pickerService = {
  /** Resolves with the result of `resizeImage` for each chosen photo. The system picker needs no permission. */
  pickPhotos: (options) => pickPhotos(options).catch(rethrowAsDeviceError),

  /** Resolves with `{ name, bytes }`, or null if the user cancels. */
  pickFile: () => pickFile().catch(rethrowAsDeviceError),
};
