export interface BoxKeyPair {
  publicKey: Uint8Array;
  secretKey: Uint8Array;
}

export interface SealedMessage {
  nonce: Uint8Array;
  box: Uint8Array;
}

/** libsodium's `crypto_box`: X25519 and XSalsa20-Poly1305. */
export interface PublicKeyBox {
  generateKeyPair(): Promise<BoxKeyPair>;
  /** Uses a new random nonce. Rejects if `recipientPublicKey` is a low-order point. */
  sealMessage(
    message: Uint8Array,
    recipientPublicKey: Uint8Array,
    senderSecretKey: Uint8Array,
  ): Promise<SealedMessage>;
  /** Resolves with null if authentication fails. The caller checks the length of each argument. */
  openMessage(
    sealedMessage: SealedMessage,
    senderPublicKey: Uint8Array,
    recipientSecretKey: Uint8Array,
  ): Promise<Uint8Array | null>;
}
