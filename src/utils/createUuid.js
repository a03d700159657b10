import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Browsers withhold crypto.randomUUID() from plain http pages, but not getRandomValues(). */
export function createUuid() {
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
