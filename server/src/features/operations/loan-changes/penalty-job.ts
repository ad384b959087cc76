import { dayIn, MINUTE_MS, type Organization } from '@lending/core';
import { automatic } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Job } from '../../../worker/job';
import { listOrganizations } from '../../base/organizations/queries';
import { lockIdleAccounts } from '../../books/loans/balance';
import { addDuePenalties } from '../../books/loans/penalties';

/** Few enough that a payment behind one transaction hardly waits. */
const PER_CHANGE = 100;
const PER_PASS = 5_000;

/** An account remembers the day that it has been judged through, so a pass can be cut off or run twice. */
async function penalize(context: Context, organization: Organization): Promise<boolean> {
  const today = dayIn(context.clock.now(), organization.timezone);
  const late = await context.store.db
    .selectFrom('accounts')
    .select('number')
    .where('orgId', '=', organization.id)
    .where('penaltyPct', 'is not', null)
    .where('oldestUnpaidDue', 'is not', null)
    .where('penalizedThrough', '<', today)
    .where('oldestUnpaidDue', '<', today)
    .limit(PER_PASS)
    .execute();
  const numbers = late.map(({ number }) => number).sort((a, b) => a - b);
  let reached = 0;
  for (let from = 0; from < numbers.length; from += PER_CHANGE) {
    reached += await makeChange(context, automatic(organization), async (change) => {
      const accounts = await lockIdleAccounts(change.tx, numbers.slice(from, from + PER_CHANGE));
      await addDuePenalties(change, accounts);
      return accounts.length;
    });
  }
  return reached > 0 && numbers.length === PER_PASS;
}

export const penaltyJob: Job = {
  name: 'penalties',
  everyMs: MINUTE_MS,
  async run(context) {
    let more = false;
    for (const organization of await listOrganizations(context.store.db)) {
      if (await penalize(context, organization)) more = true;
    }
    return more;
  },
};
