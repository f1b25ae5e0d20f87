import { createCipheriv, createDecipheriv, randomBytes as secureRandomBytes } from 'node:crypto';
import type { Cipher } from '../parts';

/** Real AES-256-GCM. It uses no thread pool, so a seeded run takes the same course every time. */
export function nodeCipher(randomBytes: (length: number) => Uint8Array = secureRandomBytes): Cipher {
  return {
    isAvailable: true,
    randomBytes,
    importKey: async (key) => ({
      seal: async (plain, authenticated) => {
        const nonce = randomBytes(12);
        const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(authenticated);
        return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
      },
      open: async (sealed, authenticated) => {
        const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12), { authTagLength: 16 });
        decipher.setAAD(authenticated).setAuthTag(sealed.subarray(-16));
        const plain = decipher.update(sealed.subarray(12, -16));
        decipher.final();
        return plain;
      },
    }),
  };
}
