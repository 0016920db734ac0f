import { createHash, randomBytes } from 'node:crypto';

export const nodeCryptography = {
  createRandomBytes: (byteCount: number) => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async (bytes: Uint8Array) =>
    new Uint8Array(createHash('sha256').update(bytes).digest()),
};
