import { crc32, inflateSync } from 'node:zlib';

import PNG from 'png-js';

const MAX_SIDE_PIXEL_COUNT = 4096;
const MAX_BYTES_PER_PIXEL = 8;
const BIT_DEPTHS_BY_COLOR_TYPE = { 0: [1, 2, 4, 8, 16], 2: [8, 16], 3: [1, 2, 4, 8], 4: [8, 16], 6: [8, 16] };
const FILE_SIGNATURE_LENGTH = 8;
// A chunk is its length, type, data and checksum. Each field but the data has this many bytes.
const CHUNK_FIELD_LENGTH = 4;

/** Returns the concatenated IDAT chunks. Throws on a wrong checksum, which png-js ignores. */
function readCompressedPixels(bytes) {
  const dataChunks = [];
  for (let offset = FILE_SIGNATURE_LENGTH; offset < bytes.length;) {
    const typeOffset = offset + CHUNK_FIELD_LENGTH;
    const dataOffset = typeOffset + CHUNK_FIELD_LENGTH;
    const checksumOffset = dataOffset + bytes.readUInt32BE(offset);
    if (crc32(bytes.subarray(typeOffset, checksumOffset)) !== bytes.readUInt32BE(checksumOffset)) {
      throw new Error(`The PNG chunk at offset ${offset} has an invalid checksum`);
    }
    if (bytes.toString('latin1', typeOffset, dataOffset) === 'IDAT') {
      dataChunks.push(bytes.subarray(dataOffset, checksumOffset));
    }
    offset = checksumOffset + CHUNK_FIELD_LENGTH;
  }
  return Buffer.concat(dataChunks);
}

/** Reports whether `bytes` is an intact PNG of at most 4,096 pixels a side, using the decoder that pdfkit uses. */
export function isValidSignaturePng(bytes) {
  try {
    const image = new PNG(bytes);
    const isKnownFormat = BIT_DEPTHS_BY_COLOR_TYPE[image.colorType]?.includes(image.bits);
    if (!isKnownFormat || Math.max(image.width, image.height) > MAX_SIDE_PIXEL_COUNT) {
      return false;
    }
    // png-js inflates without a limit, and pads missing rows with zeros.
    const maxOutputLength = (image.width + 1) * image.height * MAX_BYTES_PER_PIXEL;
    const inflatedByteCount = inflateSync(readCompressedPixels(bytes), { maxOutputLength }).length;
    return inflatedByteCount >= image.decodePixelsSync().length + image.height;
  } catch {
    return false;
  }
}
