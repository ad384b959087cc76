import { DAY_MS, HOUR_MS } from '@lending/core';
import { shiftedBy } from '../../../clock';
import type { Job } from '../../../worker/job';
import { UNKNOWN_SUBJECT } from './logins';

const UNKNOWN_KEPT_MS = 90 * DAY_MS;

/** Deletes only what has already stopped working, so nothing depends on when it runs. */
export const pruneAccessJob: Job = {
  name: 'prune-access',
  everyMs: HOUR_MS,
  async run({ store, clock }) {
    const now = clock.now().toISOString();
    await store.transact(async (tx) => {
      await tx.deleteFrom('challenges').where('sentAt', '<', shiftedBy(now, -HOUR_MS)).execute();
      await tx.deleteFrom('sessions').where('expiresAt', '<', now).execute();
      await tx
        .deleteFrom('lockouts')
        .where(({ eb, or }) =>
          or([
            eb('lockedUntil', '<', now),
            eb('subject', 'like', `${UNKNOWN_SUBJECT}%`)
              .and('lockedUntil', 'is', null)
              .and('createdAt', '<', shiftedBy(now, -UNKNOWN_KEPT_MS)),
          ]),
        )
        .execute();
    });
    return false;
  },
};
