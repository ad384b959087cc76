import type { WebStorage } from 'redux-persist';

export interface LastingStorage extends WebStorage {
  keys(): Promise<readonly string[]>;
}
