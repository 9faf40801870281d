import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

/** Encrypts what an import leaves in the database between requests. */
export interface Seal {
  /** Tells which rows this seal opens, and nothing about its key. */
  keyId: Buffer;
  close(plain: Buffer | string): Buffer;
  open(sealed: Buffer): Buffer;
}

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const TAG_BYTES = 16;

/** The database has only a hash of the console token, so it cannot make this key. */
export function sealOf(consoleToken: string): Seal {
  const derive = (purpose: string) => createHmac('sha256', consoleToken).update(purpose).digest();
  const key = derive('import key');
  return {
    keyId: derive('import key id'),
    close(plain) {
      const iv = randomBytes(IV_BYTES);
      const cipher = createCipheriv(CIPHER, key, iv);
      return Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    open(sealed) {
      const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, IV_BYTES));
      decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
      const body = sealed.subarray(IV_BYTES, -TAG_BYTES);
      return Buffer.concat([decipher.update(body), decipher.final()]);
    },
  };
}
