import { buildUploadKey } from '@aurelane/domain/media';

import { createFakeFiles } from '../../dev/fakeFiles';
import { createFakeMedia } from '../../dev/fakeMedia';
import { createFileStore } from '../../src/stores/fileStore';

const PDF_BYTES = new TextEncoder().encode('%PDF-1.7');
const KEY = buildUploadKey('user', 'downloaded');
let services;
let fileStore;

beforeEach(async () => {
  services = { files: createFakeFiles(), media: createFakeMedia() };
  fileStore = createFileStore(services, 'user');
  await services.media.put(KEY, PDF_BYTES);
  await fileStore.loadFile(KEY);
  await fileStore.saveToOutbox('scan', PDF_BYTES);
  await fileStore.saveMarkup(KEY, '{"version":1}');
});

describe('createFileStore', () => {
  it.each([
    [false, ['outbox', 'markup']],
    [true, ['markup']],
  ])('after a sign-out with shouldDiscardUnsent %s keeps %j', async (shouldDiscardUnsent, expectedAreas) => {
    await fileStore.clearFiles({ shouldDiscardUnsent });

    expect([...services.files.bytesByPath.keys()].map((path) => path.split('/')[2])).toEqual(expectedAreas);
  });

  it('does not give one user’s markup to another', async () => {
    expect(await createFileStore(services, 'other').loadMarkup(KEY)).toBeNull();
  });

  it('reports an upload’s progress', async () => {
    const fractions = [];
    fileStore.subscribe((state) => fractions.push(state.uploadFractionsById.scan));

    await fileStore.uploadFromOutbox('scan');

    expect(fractions).toEqual([0, 1, undefined]);
  });
});
