import { PagerError } from '../errors.ts';
import { decodeBytes, decrypt, encodeBytes, encrypt } from '../sealing/primitives.ts';
import type { Sodium } from '../sealing/sodium.ts';

const ASSOCIATED = 'urgent-nudge/media/1';

/** The media key travels only inside the nudge's envelope. */
export function encryptMedia(sodium: Sodium, plain: Uint8Array): { mediaKey: string; blob: Uint8Array } {
  const { key, ciphertext } = encrypt(sodium, plain, ASSOCIATED);
  return { mediaKey: encodeBytes(key), blob: ciphertext };
}

export function decryptMedia(sodium: Sodium, blob: Uint8Array, mediaKey: string): Uint8Array {
  try {
    return decrypt(sodium, blob, ASSOCIATED, decodeBytes(mediaKey));
  } catch {
    throw new PagerError('media_damaged');
  }
}
