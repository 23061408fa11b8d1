export interface Crypto {
  createId(): string;
  /** Resolves to the SHA-256 digest of `text` in lowercase hexadecimal. */
  computeSha256(text: string): Promise<string>;
}
