import { type ApplicationReview, sum } from '@lending/core';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { readGuarantors } from '../../books/guarantors/queries';
import { listClientChecks } from '../../people/checks/queries';
import { getClient } from '../../people/clients/queries';
import { listPledged } from '../../operations/collateral/queries';
import { getApplication } from '../../operations/applications/queries';
import { readSettled } from '../../operations/applications/settling';
import { readClientPast } from './past';

const LATEST_CHECKS = { limit: 5 };

/** Everything a manager weighs before deciding. */
export async function reviewApplication(
  context: Context,
  caller: Caller,
  id: string,
): Promise<ApplicationReview> {
  const { db } = context.store;
  const application = await getApplication(db, caller, id);
  const { clientId, accountId } = application;
  const [client, collateral, checks, open] = await Promise.all([
    getClient(db, caller.scope, clientId),
    listPledged(db, caller.scope, id),
    listClientChecks(context, caller, clientId, LATEST_CHECKS),
    db
      .selectFrom('accounts')
      .select(['id', 'balance', 'bookedOn', 'oldestUnpaidDue'])
      .where('clientId', '=', clientId)
      .where('status', '!=', 'closed')
      .execute(),
  ]);
  const today = todayOf(context, caller);
  const others = open.filter((account) => account.id !== accountId && account.bookedOn);
  return {
    ...application,
    clientPhone: client.phone,
    otherBalance: sum(others.map(({ balance }) => balance)),
    otherAccountsOverdue: others.filter(({ oldestUnpaidDue }) => oldestUnpaidDue && oldestUnpaidDue < today)
      .length,
    awaitingPayout: open.some((account) => account.id === accountId && !account.bookedOn),
    collateralIds: collateral.map((item) => item.id),
    collateral,
    guarantors: await readGuarantors(db, id),
    past: await readClientPast(db, application, today),
    settles: application.status === 'disbursed' ? undefined : await readSettled(db, application, today),
    checks,
  };
}
