import { readSetting, writeSetting } from './settings';
import type { Store } from './store';

/** Marks a new database as the demo's or a live one, and refuses to use one as the other. */
export function claimDatabase(store: Store, purpose: 'demo' | 'live'): Promise<void> {
  return store.transact(async (tx) => {
    const claimed = await readSetting(tx, 'purpose');
    if (!claimed) await writeSetting(tx, 'purpose', purpose);
    else if (claimed !== purpose) {
      throw new Error(
        `This database holds ${claimed} data, and demo and live data never mix. Choose another with --data.`,
      );
    }
  });
}
