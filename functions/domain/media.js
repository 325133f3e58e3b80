import { filetypemime } from 'magic-bytes.js';

import { MAX_FILE_BYTE_COUNT } from './limits.js';
import { formatNumber } from './text.js';

export const PDF_CONTENT_TYPE = 'application/pdf';
export const ACCEPTED_CONTENT_TYPES = [
  PDF_CONTENT_TYPE,
  'image/jpeg',
  'image/png',
  'image/gif',
  'image/webp',
  'image/heif',
];

const SIGNATURE_BYTE_COUNT = 64;
const MEDIA_KEY_PATTERN = /^users\/([A-Za-z0-9][\w-]{0,127})\/(uploads|issued)\/[\w-]{1,128}$/;

/** The key of a file that the account's own user uploads. */
export function buildUploadKey(userId, fileId) {
  return `users/${userId}/uploads/${fileId}`;
}

/** The key of a file that the server or staff issue to an account. Its user can read it, but not write it. */
export function buildIssuedKey(userId, fileId) {
  return `users/${userId}/issued/${fileId}`;
}

/** Returns `{ userId, isIssued }`, or null if `key` is not a media key. */
export function parseMediaKey(key) {
  const match = MEDIA_KEY_PATTERN.exec(key);
  return match && { userId: match[1], isIssued: match[2] === 'issued' };
}

/** Returns the accepted content type that `bytes` start with, or null. A file's name is never trusted. */
export function detectContentType(bytes) {
  const contentTypes = filetypemime(Array.from(bytes.subarray(0, SIGNATURE_BYTE_COUNT)));
  return ACCEPTED_CONTENT_TYPES.find((contentType) => contentTypes.includes(contentType)) ?? null;
}

/** Returns the reason that `bytes` cannot be stored, or null. */
export function getFileRefusalReason(bytes) {
  if (bytes.length > MAX_FILE_BYTE_COUNT) {
    return 'file-too-large';
  }
  return detectContentType(bytes) ? null : 'file-type-unsupported';
}

export function formatByteCount(byteCount) {
  const kilobytes = Math.max(1, Math.round(byteCount / 1024));
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(Math.round(kilobytes / 102.4) / 10)} MB`;
}
