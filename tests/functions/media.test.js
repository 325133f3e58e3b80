import { randomBytes, randomUUID } from 'node:crypto';

import { buildIssuedKey, buildUploadKey } from '@aurelane/domain/media';

import { getEmulatorConfig } from '../../dev/emulatorClient';
import { createAccount, getStaff } from '../support/accountBuilders';
import { callAsStaff, createFlight } from '../support/bookingBuilders';
import { EMULATOR_ADDRESS } from '../support/emulators';
import { requireNative } from '../support/requireNative';
import { createSamplePdf } from '../support/sampleFiles';
import { dependencies, fetchMatchingRecords, fetchUserRecord } from '../support/server';

const { fetchIdToken } = requireNative('./dev/server/callableClient.js');
const { decryptBytes, encryptBytes } = requireNative('./functions/src/core/encryption.js');

const buildPdfBytes = (byteCount) => Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(byteCount - 9)]);
let client;
let key;

beforeEach(async () => {
  client = await createAccount();
  key = buildUploadKey(client.userId, randomUUID());
});

async function transferFile(account, fileKey, body) {
  const headers = {
    'Content-Type': 'application/octet-stream',
    ...(account && { Authorization: `Bearer ${await fetchIdToken(account)}` }),
  };
  return fetch(`${getEmulatorConfig(EMULATOR_ADDRESS).functionsUrl}/transferMedia?key=${encodeURIComponent(fileKey)}`, {
    method: body ? 'PUT' : 'GET',
    headers,
    body,
  });
}

async function expectReason(responsePromise, reason) {
  expect(await (await responsePromise).json()).toEqual({ reason });
}

describe('transferMedia', () => {
  it('returns a 20 MiB file byte for byte through a different process', async () => {
    const bytes = buildPdfBytes(20 * 1024 * 1024);
    await dependencies.mediaStore.put(key, bytes);

    const response = await transferFile(client, key);

    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
  });

  it('stores an upload encrypted', async () => {
    await transferFile(client, key, Buffer.from('%PDF-1.7 passport of James Whitmore'));

    const { docs } = await dependencies.firestore.collection(`media/${key.replaceAll('/', ':')}/chunks`).get();

    expect(docs.map((chunk) => chunk.get('bytes').includes('Whitmore'))).toEqual([false]);
  });

  it('accepts a repeated upload', async () => {
    const bytes = buildPdfBytes(100);
    await transferFile(client, key, bytes);

    expect((await transferFile(client, key, bytes)).status).toBe(204);
  });

  it('refuses other content for a stored key', async () => {
    await transferFile(client, key, buildPdfBytes(100));

    await expectReason(transferFile(client, key, buildPdfBytes(100)), 'file-exists');
  });

  it('does not find another user’s file', async () => {
    await transferFile(client, key, buildPdfBytes(100));

    await expectReason(transferFile(await createAccount(), key), 'not-found');
  });

  it('refuses a signed-out caller', async () => {
    await expectReason(transferFile(null, key), 'unauthenticated');
  });

  it('refuses a client’s upload over their invoice', async () => {
    const { fileKey } = await fetchUserRecord(client, 'documents', (await createFlight(client)).invoiceId);

    await expectReason(transferFile(client, fileKey, buildPdfBytes(100)), 'role-required');
  });

  it('refuses a file over 20 MiB', async () => {
    await expectReason(transferFile(client, key, buildPdfBytes(20 * 1024 * 1024 + 1)), 'file-too-large');
  });

  it('refuses a file that is neither a PDF nor an image', async () => {
    await expectReason(transferFile(client, key, Buffer.from('<html></html>')), 'file-type-unsupported');
  });

  it('audits staff who open a file', async () => {
    await transferFile(client, key, buildPdfBytes(100));

    await transferFile(await getStaff(), key);

    expect(await fetchMatchingRecords('auditEvents', 'recordIds.fileId', key)).toMatchObject([
      { operation: 'openFile' },
    ]);
  });
});

describe('uploadClientDocument', () => {
  it('lists a staff upload with its page count', async () => {
    const documentId = randomUUID();
    await transferFile(
      await getStaff(),
      buildIssuedKey(client.userId, documentId),
      await createSamplePdf('Management agreement'),
    );

    await callAsStaff('uploadClientDocument', {
      userId: client.userId,
      documentId,
      kind: 'contract',
      title: 'Management agreement',
    });

    expect(await fetchUserRecord(client, 'documents', documentId)).toMatchObject({ kind: 'contract', pages: 1 });
  });
});

describe('key rotation', () => {
  it('decrypts with an earlier key after a new one is added', () => {
    const firstKey = `1:${'ab'.repeat(32)}`;
    const ciphertext = encryptBytes({ encryptionKeys: firstKey }, Buffer.from('text'), 'context');

    expect(
      decryptBytes({ encryptionKeys: `2:${'cd'.repeat(32)}, ${firstKey}` }, ciphertext, 'context').toString(),
    ).toBe('text');
  });
});
