// expo-crypto's own mock hashes everything to zeros.
import { createHash } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'sha256' };

export const digest = async (algorithm: string, bytes: Uint8Array) =>
  new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer;
