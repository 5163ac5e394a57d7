import { getRandomValues } from 'expo-crypto';

/** Browsers offer `randomUUID` over HTTPS only, and the app also runs on a home network. */
export const randomKey = () =>
  Array.from(getRandomValues(new Uint32Array(4)), (part) => part.toString(36)).join('-');
