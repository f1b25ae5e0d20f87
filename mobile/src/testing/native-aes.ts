/**
 * The native half of expo-crypto's AES over Node's, under the library's real JavaScript. It is as strict as the
 * stricter phone: Android's `fromCombined` takes only bytes, and its plaintext can come with spare room at the end.
 */
import { nodeCipher } from '@/sync/testing/node-cipher';
import type { CipherKey } from '@/sync/parts';

class EncryptionKey {
  static import = (bytes: Uint8Array) => nodeCipher().importKey(bytes);
}

class SealedData {
  readonly ivSize = 12;
  readonly tagSize = 16;

  constructor(readonly bytes: Uint8Array) {}

  static fromCombined(bytes: unknown) {
    if (!ArrayBuffer.isView(bytes)) throw new TypeError('fromCombined takes a byte array');
    return new SealedData(bytes as Uint8Array);
  }

  combined = async () => this.bytes;
}

type Options = { additionalData: string };

export default {
  EncryptionKey,
  SealedData,
  encryptAsync: async (plain: Uint8Array, key: CipherKey, { additionalData }: Options) =>
    new SealedData(await key.seal(plain, Buffer.from(additionalData, 'base64'))),
  decryptAsync: async ({ bytes }: SealedData, key: CipherKey, { additionalData }: Options) =>
    Buffer.concat([await key.open(bytes, Buffer.from(additionalData, 'base64')), Buffer.alloc(16)]),
};
