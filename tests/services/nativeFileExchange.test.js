import '../support/nativeModules';

import { MAX_FILE_BYTE_COUNT } from '@aurelane/domain/limits';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { pickerService } from '../../src/services/pickerService';
import { printerService } from '../../src/services/printerService';
import { sharingService } from '../../src/services/sharingService';
import { createNativeError } from '../support/nativeError';
import { clearFileSystem, listFiles, writeCacheFile } from '../support/nativeFileSystem';
import { decodeImageSize } from '../support/nativeImages';

const { ExpoDocumentPicker, ExponentImagePicker, ExpoPrint, ExpoSharing } = globalThis.expo.modules;
const TEXT = '%PDF-1.7 passport';
const BYTES = new Uint8Array(Buffer.from(TEXT));

afterEach(clearFileSystem);

describe('sharingService', () => {
  const DOCUMENT = { title: 'Statement', contentType: 'application/pdf', bytes: BYTES };
  const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');
  const getSharedUri = () => ExpoSharing.shareAsync.mock.lastCall[0];

  it('keeps a shared file for the receiving app to read', async () => {
    await sharingService.shareFile(DOCUMENT);

    expect(await new File(getSharedUri()).bytes()).toEqual(BYTES);
  });

  it('shares under a URI that java.net.URI accepts, whatever the title', async () => {
    await sharingService.shareFile({ ...DOCUMENT, title: 'Zürich [final] {v^2} `a|b` 100%' });

    expect(getSharedUri()).toMatch(/^file:[\w\-.!~*'():@&=+$,;/%]+$/);
  });

  it('saves beside a file of the same name', async () => {
    const directory = new Directory('file:///downloads/');
    directory.create({ intermediates: true });
    pickDirectory.mockResolvedValue(directory);

    await sharingService.saveFile(DOCUMENT);
    await sharingService.saveFile(DOCUMENT);

    expect(listFiles(directory).map(({ name }) => name)).toEqual(
      expect.arrayContaining(['Statement.pdf', 'Statement 2.pdf']),
    );
  });

  it('resolves with false when the directory picker is cancelled', async () => {
    const code = Platform.select({ ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' });
    pickDirectory.mockRejectedValue(createNativeError(code));

    expect(await sharingService.saveFile(DOCUMENT)).toBe(false);
  });

  it('reports any other picker error as a device fault', async () => {
    pickDirectory.mockRejectedValue(createNativeError('ERR_PICKING_IN_PROGRESS'));

    await expect(sharingService.saveFile(DOCUMENT)).rejects.toMatchObject({ reason: 'device-action-failed' });
  });

  it('deletes the unencrypted files that it and the native modules left', async () => {
    await sharingService.shareFile(DOCUMENT);
    ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'].forEach((name) => writeCacheFile(name, BYTES));

    await sharingService.deleteTemporaryFiles();

    expect(listFiles(Paths.cache)).toEqual([]);
  });
});

describe('pickerService', () => {
  function pickPhoto() {
    const uri = writeCacheFile('ImagePicker', JSON.stringify({ width: 1200, height: 1600 }));
    ExponentImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ uri }] });
    return pickerService.pickPhotos({ maxCount: 1, longSides: [2000, 640] });
  }

  function pickFile(bytes = BYTES) {
    ExpoDocumentPicker.getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory }) => {
      // The system picker returns a copy on iOS, and the user's own file on Android.
      const pickedUri = Platform.OS === 'ios' ? writeCacheFile('Inbox', bytes) : 'content://documents/visa';
      const uri = copyToCacheDirectory ? writeCacheFile('DocumentPicker', bytes) : pickedUri;
      return { assets: [{ name: 'Visa.pdf', uri }] };
    });
    return pickerService.pickFile();
  }

  it('resizes a photo to each long side without enlarging it', async () => {
    const [jpegs] = await pickPhoto();

    expect(jpegs.map(decodeImageSize)).toEqual([
      { width: 1200, height: 1600 },
      { width: 480, height: 640 },
    ]);
  });

  it('returns the name and bytes of a file', async () => {
    expect(await pickFile()).toEqual({ name: 'Visa.pdf', bytes: BYTES });
  });

  it('refuses a file over the limit', async () => {
    await expect(pickFile(new Uint8Array(MAX_FILE_BYTE_COUNT + 1))).rejects.toMatchObject({ reason: 'file-too-large' });
  });

  it.each([
    ['photo', pickPhoto],
    ['file', pickFile],
  ])('leaves no copy of a %s', async (_, pickItem) => {
    await pickItem();

    expect(listFiles(Paths.cache)).toEqual([]);
  });

  it('returns no photos when cancelled', async () => {
    expect(await pickerService.pickPhotos({ maxCount: 3, longSides: [640] })).toEqual([]);
  });

  it('returns no file when cancelled', async () => {
    expect(await pickerService.pickFile()).toBeNull();
  });
});

describe('printerService', () => {
  ExpoPrint.printToFileAsync.mockImplementation(async ({ html }) => ({ uri: writeCacheFile('Print', html) }));

  it('returns the bytes of the printed file', async () => {
    expect(await printerService.printPdf(TEXT)).toEqual(BYTES);
  });

  it('deletes the printed file', async () => {
    await printerService.printPdf(TEXT);

    expect(listFiles(Paths.cache)).toEqual([]);
  });
});
