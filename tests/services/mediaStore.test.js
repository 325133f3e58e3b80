import { randomBytes } from 'node:crypto';

import { MAX_FILE_BYTE_COUNT } from '@aurelane/domain/limits';
import { buildUploadKey } from '@aurelane/domain/media';

import { createFakeMedia } from '../../dev/fakeMedia';
import testAccounts from '../../dev/testAccounts.json';
import { createAccount } from '../support/accountBuilders';
import { createPhone, createPhoneServices } from '../support/testPhone';

async function createRealMedia({ email }) {
  const { services } = createPhoneServices(createPhone());
  await services.auth.signInWithPassword(email, testAccounts.password);
  return services.media;
}

describe.each([
  ['the real MediaStore', createRealMedia],
  ['fakeMedia', createFakeMedia],
])('%s', (_, createMedia) => {
  const bytes = Buffer.concat([Buffer.from('%PDF-1.7'), randomBytes(1_000_000)]);
  let media;
  let key;

  beforeAll(async () => {
    const account = await createAccount();
    media = await createMedia(account);
    key = buildUploadKey(account.userId, 'file');
    await media.put(key, bytes);
  });

  it('returns what was put', async () => {
    expect(bytes.equals(await media.get(key))).toBe(true);
  });

  it('reports download progress up to 1', async () => {
    const onProgress = jest.fn();

    await media.get(key, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('gives a URL that names the key', () => {
    expect(decodeURIComponent(media.url(key))).toContain(key);
  });

  it('does not find a missing key', async () => {
    await expect(media.get(`${key}-missing`)).rejects.toMatchObject({ reason: 'not-found' });
  });

  it('refuses a file over the limit', async () => {
    await expect(media.put(key, new Uint8Array(MAX_FILE_BYTE_COUNT + 1))).rejects.toMatchObject({
      reason: 'file-too-large',
    });
  });
});
