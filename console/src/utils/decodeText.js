const ENCODINGS_BY_BYTE_ORDER_MARK = { 0xfffe: 'utf-16le', 0xfeff: 'utf-16be' };

/**
 * Decodes a text file's `bytes` to `{ text, isEncodingAssumed }`. Excel saves "Unicode Text" as UTF-16, and plain "CSV"
 * in the system's code page, which the file does not name and which is assumed to be Windows-1252.
 */
export function decodeText(bytes) {
  const encoding = ENCODINGS_BY_BYTE_ORDER_MARK[(bytes[0] << 8) | bytes[1]] ?? 'utf-8';
  try {
    return { text: new TextDecoder(encoding, { fatal: true }).decode(bytes), isEncodingAssumed: false };
  } catch {
    return { text: new TextDecoder('windows-1252').decode(bytes), isEncodingAssumed: true };
  }
}
