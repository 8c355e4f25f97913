import { base64urlnopad, utf8 } from '@scure/base';
import type { Sodium } from './sodium.ts';

// The native binding trusts the lengths that it is given, so each one is checked here first.
const KEY_BYTES = 32;
const NONCE_BYTES = 24;
const TAG_BYTES = 16;
const SIGNATURE_BYTES = 64;
const SEALED_KEY_BYTES = 80;

export const encodeBytes = (bytes: Uint8Array): string => base64urlnopad.encode(bytes);

export function decodeBytes(text: string, length?: number): Uint8Array {
  const bytes = base64urlnopad.decode(text);
  if (length !== undefined && bytes.length !== length) throw new RangeError(`Expected ${length} bytes`);
  return bytes;
}

/** A device's two key pairs, as base64url. */
export interface KeyRing {
  signingKey: string;
  signingSecret: string;
  sealingKey: string;
  sealingSecret: string;
}

export function createKeyRing(sodium: Sodium): KeyRing {
  const signing = sodium.crypto_sign_keypair();
  const sealing = sodium.crypto_box_keypair();
  return {
    signingKey: encodeBytes(signing.publicKey),
    signingSecret: encodeBytes(signing.privateKey),
    sealingKey: encodeBytes(sealing.publicKey),
    sealingSecret: encodeBytes(sealing.privateKey),
  };
}

export function signText(sodium: Sodium, text: string, keys: KeyRing): string {
  return encodeBytes(sodium.crypto_sign_detached(utf8.decode(text), decodeBytes(keys.signingSecret, 2 * KEY_BYTES)));
}

export function verifyText(sodium: Sodium, text: string, signature: string, signingKey: string): boolean {
  const signatureBytes = decodeBytes(signature, SIGNATURE_BYTES);
  return sodium.crypto_sign_verify_detached(signatureBytes, utf8.decode(text), decodeBytes(signingKey, KEY_BYTES));
}

/** Encrypts under a fresh key. The ciphertext starts with its nonce. */
export function encrypt(
  sodium: Sodium,
  plain: Uint8Array,
  associated: string,
): { key: Uint8Array; ciphertext: Uint8Array } {
  const key = sodium.randombytes_buf(KEY_BYTES);
  const nonce = sodium.randombytes_buf(NONCE_BYTES);
  const encrypted = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(plain, associated, null, nonce, key);
  const ciphertext = new Uint8Array(NONCE_BYTES + encrypted.length);
  ciphertext.set(nonce);
  ciphertext.set(encrypted, NONCE_BYTES);
  return { key, ciphertext };
}

export function decrypt(sodium: Sodium, ciphertext: Uint8Array, associated: string, key: Uint8Array): Uint8Array {
  if (key.length !== KEY_BYTES || ciphertext.length < NONCE_BYTES + TAG_BYTES) throw new RangeError('Too short');
  // Copies, not views: the native binding reads a view's whole buffer.
  const nonce = new Uint8Array(ciphertext.subarray(0, NONCE_BYTES));
  const encrypted = new Uint8Array(ciphertext.subarray(NONCE_BYTES));
  return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(null, encrypted, associated, nonce, key);
}

export function sealKey(sodium: Sodium, key: Uint8Array, sealingKey: string): string {
  return encodeBytes(sodium.crypto_box_seal(key, decodeBytes(sealingKey, KEY_BYTES)));
}

export function openKey(sodium: Sodium, sealedKey: string, keys: KeyRing): Uint8Array {
  const publicKey = decodeBytes(keys.sealingKey, KEY_BYTES);
  return sodium.crypto_box_seal_open(
    decodeBytes(sealedKey, SEALED_KEY_BYTES),
    publicKey,
    decodeBytes(keys.sealingSecret, KEY_BYTES),
  );
}
