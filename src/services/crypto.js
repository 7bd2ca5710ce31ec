import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

export const crypto = {
  createUuid: () => randomUUID(),
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
