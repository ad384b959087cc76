import type { Job } from '../../../worker/job';
import { pullMessagesBack } from '../../base/sms/recovery';
import { pullTransfersBack } from '../../base/transfers/recovery';
import { pullAccessBack } from '../../people/access/recovery';

/** A time that lies further ahead than any rule allows was written by a clock that was wrong, so it is due now. */
export const clockJob: Job = {
  name: 'clock',
  everyMs: 30_000,
  async run({ store, clock }) {
    for (const pullBack of [pullAccessBack, pullTransfersBack, pullMessagesBack]) {
      await store.transact((tx) => pullBack(tx, clock.now().toISOString()));
    }
    return false;
  },
};
