import { getRandomValues } from 'expo-crypto';
import { customRandom, urlAlphabet } from 'nanoid';

const ID_LENGTH = 21;

// Hermes has no global `crypto`, which the default nanoid generator needs.
export const generateId: () => string = customRandom(urlAlphabet, ID_LENGTH, (size) =>
  getRandomValues(new Uint8Array(size)),
);
