import type { Crypto } from './crypto';

/** Loaded at first use, so that the keyboard starts without it. */
function loadExpoCrypto(): typeof import('expo-crypto') {
  return require('expo-crypto');
}

export const expoCrypto: Crypto = {
  createId: () => loadExpoCrypto().randomUUID(),
  computeSha256(text) {
    const { CryptoDigestAlgorithm, digestStringAsync } = loadExpoCrypto();
    return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
  },
};
