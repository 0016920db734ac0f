import type { Cryptography } from './device-services';

// Every mark in a backup repeats its habit's id, so ids are shorter than a UUID.
const ID_BYTE_COUNT = 8;

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

export function createId(cryptography: Cryptography): string {
  return encodeHex(cryptography.createRandomBytes(ID_BYTE_COUNT));
}
