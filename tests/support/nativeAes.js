import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

class EncryptionKey {
  static import = async (keyBytes) => ({ keyBytes });
}

class SealedData {
  static fromCombined = (bytes) => ({ combined: async () => bytes });
}

/** The ExpoCryptoAES native module, which receives `additionalData` as base64. */
export const nativeAes = {
  EncryptionKey,
  SealedData,

  async encryptAsync(plaintext, { keyBytes }, { additionalData = '' }) {
    const iv = randomBytes(IV_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, keyBytes, iv).setAAD(Buffer.from(additionalData, 'base64'));
    return SealedData.fromCombined(Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]));
  },

  async decryptAsync(sealedData, { keyBytes }, { additionalData = '' }) {
    const bytes = await sealedData.combined();
    const decipher = createDecipheriv(ALGORITHM, keyBytes, bytes.subarray(0, IV_BYTE_COUNT))
      .setAAD(Buffer.from(additionalData, 'base64'))
      .setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
    const plaintext = decipher.update(bytes.subarray(IV_BYTE_COUNT, -TAG_BYTE_COUNT));
    return new Uint8Array(Buffer.concat([plaintext, decipher.final()]));
  },
};
