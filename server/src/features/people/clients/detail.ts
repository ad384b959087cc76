import { type ClientDetail, found } from '@lending/core';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { listAccounts } from '../../books/accounts/list';
import { listApplications } from '../../operations/applications/queries';
import { findBranch } from '../branches/queries';
import { listClientChecks } from '../../operations/checks/queries';
import { listCollateral } from '../../operations/collateral/queries';
import { isPhoneProtected } from './guards';
import { getClient } from './queries';

/** The client with the first page of each of their lists, so that their screen opens in one round trip. */
export async function getClientDetail(
  context: Context,
  caller: Caller,
  clientId: string,
): Promise<ClientDetail> {
  const { db } = context.store;
  const { scope } = caller;
  const client = await getClient(db, scope, clientId);
  const latest = { clientId, limit: 10 };
  const [branch, phoneProtected, accounts, applications, collateral, checks] = await Promise.all([
    findBranch(db, scope, client.branchId),
    isPhoneProtected(db, clientId),
    listAccounts(db, scope, latest, todayOf(context, caller)),
    listApplications(db, caller, latest),
    listCollateral(db, scope, latest),
    listClientChecks(context, caller, clientId, { limit: 5 }),
  ]);
  const branchName = found(branch, 'Branch').name;
  return { ...client, branchName, phoneProtected, accounts, applications, collateral, checks };
}
