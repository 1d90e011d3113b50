import { getRandomBytes } from 'expo-crypto';

/** An id chosen before the request, so that sending it twice has one effect. `randomUUID` needs https on the web. */
export function newId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
