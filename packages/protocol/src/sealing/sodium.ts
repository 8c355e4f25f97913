interface KeyPair {
  publicKey: Uint8Array;
  privateKey: Uint8Array;
}

/** The part of libsodium that libsodium-wrappers and react-native-libsodium both offer, under its own names. */
export interface Sodium {
  randombytes_buf(length: number): Uint8Array;
  crypto_box_keypair(): KeyPair;
  crypto_box_seal(message: Uint8Array, publicKey: Uint8Array): Uint8Array;
  crypto_box_seal_open(sealed: Uint8Array, publicKey: Uint8Array, privateKey: Uint8Array): Uint8Array;
  crypto_sign_keypair(): KeyPair;
  crypto_sign_detached(message: Uint8Array, privateKey: Uint8Array): Uint8Array;
  crypto_sign_verify_detached(signature: Uint8Array, message: Uint8Array, publicKey: Uint8Array): boolean;
  crypto_aead_xchacha20poly1305_ietf_encrypt(
    message: Uint8Array,
    associated: string,
    secretNonce: null,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Uint8Array;
  crypto_aead_xchacha20poly1305_ietf_decrypt(
    secretNonce: null,
    ciphertext: Uint8Array,
    associated: string,
    nonce: Uint8Array,
    key: Uint8Array,
  ): Uint8Array;
  crypto_generichash(length: number, message: Uint8Array, key: null): Uint8Array;
}
