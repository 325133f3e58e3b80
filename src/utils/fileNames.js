const EXTENSIONS_BY_CONTENT_TYPE = {
  'application/pdf': 'pdf',
  'image/gif': 'gif',
  'image/heif': 'heic',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'text/csv': 'csv',
};
const MAX_STEM_LENGTH = 60;

/** Turns a user's or staff's `title` into one safe path segment, with the extension of `contentType`. */
export function buildFileName(title, contentType, copyNumber = 1) {
  const words = title.replace(/\.(pdf|gif|heic|jpe?g|png|webp|csv)$/i, '').split(/[\s\\/:*?"<>|%#.]+/);
  const stem = Array.from(words.join(' ').trim()).slice(0, MAX_STEM_LENGTH).join('') || 'Document';
  return `${stem}${copyNumber > 1 ? ` ${copyNumber}` : ''}.${EXTENSIONS_BY_CONTENT_TYPE[contentType]}`;
}
