import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import { isSameSecret } from './secrets';

/** Each purpose has a key of its own, so a value made for one is worthless for another. */
export interface Keys {
  derive(purpose: string): Buffer;
  sign(purpose: string, text: string): string;
  verifies(purpose: string, text: string, signature: string): boolean;
  /** Encrypts a secret for storage. */
  seal(purpose: string, secret: string): string;
  unseal(purpose: string, sealed: string): string;
}

const ivBytes = 12;
const tagBytes = 16;

export function keysFrom(secret: Buffer): Keys {
  const derive: Keys['derive'] = (purpose) => createHmac('sha256', secret).update(purpose).digest();
  const sign: Keys['sign'] = (purpose, text) =>
    createHmac('sha256', derive(purpose)).update(text).digest('base64url');
  return {
    derive,
    sign,
    verifies: (purpose, text, signature) => isSameSecret(signature, sign(purpose, text)),
    seal(purpose, text) {
      const iv = randomBytes(ivBytes);
      const cipher = createCipheriv('aes-256-gcm', derive(purpose), iv);
      return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]).toString('base64');
    },
    unseal(purpose, sealed) {
      const bytes = Buffer.from(sealed, 'base64');
      const cipher = createDecipheriv('aes-256-gcm', derive(purpose), bytes.subarray(0, ivBytes));
      cipher.setAuthTag(bytes.subarray(-tagBytes));
      return Buffer.concat([cipher.update(bytes.subarray(ivBytes, -tagBytes)), cipher.final()]).toString();
    },
  };
}
