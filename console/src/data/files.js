import { MAX_FILE_BYTE_COUNT } from '@aurelane/domain/limits';
import { getFileRefusalReason } from '@aurelane/domain/media';

/** Has the shape of a callable's refusal, so that one module describes both. */
function createFileError(key, reason) {
  return Object.assign(new Error(`Transfer of key ${key} failed with reason ${reason}`), { details: { reason } });
}

async function transferMedia({ auth, functionsUrl }, key, requestOptions) {
  const response = await fetch(`${functionsUrl}/transferMedia?${new URLSearchParams({ key })}`, {
    ...requestOptions,
    headers: {
      Authorization: `Bearer ${await auth.currentUser.getIdToken()}`,
      'Content-Type': 'application/octet-stream',
    },
  });
  if (!response.ok) {
    throw createFileError(key, (await response.json()).reason);
  }
  return response;
}

export async function uploadFile(client, key, file) {
  if (file.size > MAX_FILE_BYTE_COUNT) {
    throw createFileError(key, 'file-too-large');
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  const refusalReason = getFileRefusalReason(bytes);
  if (refusalReason) {
    throw createFileError(key, refusalReason);
  }
  await transferMedia(client, key, { method: 'PUT', body: bytes });
}

/** Resolves with a Blob. The server audits each call. */
export async function fetchFile(client, key) {
  return (await transferMedia(client, key, { method: 'GET' })).blob();
}
