import { printToFileAsync } from 'expo-print';

import { rethrowAsDeviceError } from './deviceError';
import { consumeTemporaryFile } from './temporaryFiles';

export const printerService = {
  /** Resolves with the bytes of `html` as a PDF. */
  printPdf: (html) =>
    printToFileAsync({ html })
      .then(({ uri }) => consumeTemporaryFile(uri, (file) => file.bytes()))
      .catch(rethrowAsDeviceError),
};
