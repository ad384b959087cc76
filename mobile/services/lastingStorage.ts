import type { WebStorage } from 'redux-persist';

export interface LastingStorage extends WebStorage {
  keys(): Promise<readonly string[]>;
  /** Reports writes made by another tab. Returns how to stop. */
  watch(onChange: () => void): () => void;
}
