import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Crypto } from './crypto';

export const expoCrypto: Crypto = {
  createId: randomUUID,
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
