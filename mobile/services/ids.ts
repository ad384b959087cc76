import { getRandomValues } from 'expo-crypto';
import { v7 } from 'uuid';

/**
 * Ordered by time, so that a day's payments share pages of the server's indexes. Phones have no global `crypto`,
 * so uuid is handed its random bytes.
 */
export function newId(): string {
  return v7({ random: getRandomValues(new Uint8Array(16)) });
}
