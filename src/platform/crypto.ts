import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';

import type { Crypto } from '../backup/container';

export const platformCrypto: Crypto = {
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  // `getRandomBytes` can fall back to Math.random in development.
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
};
