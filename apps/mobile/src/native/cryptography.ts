import { CryptoDigestAlgorithm, digest, getRandomValues } from 'expo-crypto';
import type { Cryptography } from '../services';

export const cryptography: Cryptography = {
  createRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
