import { applicantProblem, type ClientDetail, found, incompleteProblem } from '@lending/core';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { listAccounts } from '../../books/accounts/list';
import { readGuarantees } from '../../books/guarantors/queries';
import { listApplications } from '../../operations/applications/queries';
import { findBranch } from '../../people/branches/queries';
import { listClientChecks } from '../../people/checks/queries';
import { listCollateral } from '../../operations/collateral/queries';
import { branchProblem, isPhoneProtected } from '../../people/clients/guards';
import { findMembership } from '../../books/savings/queries';
import { getClient } from '../../people/clients/queries';

/** The client with the first page of each of their lists, so that their screen opens in one round trip. */
export async function getClientDetail(
  context: Context,
  caller: Caller,
  clientId: string,
): Promise<ClientDetail> {
  const { db } = context.store;
  const { scope } = caller;
  const client = await getClient(db, scope, clientId);
  const today = todayOf(context, caller);
  const latest = { clientId, limit: 10 };
  const [branch, phoneProtected, accounts, applications, collateral, checks] = await Promise.all([
    findBranch(db, scope, client.branchId),
    isPhoneProtected(db, clientId),
    listAccounts(db, scope, latest, today),
    listApplications(context.store, caller, latest),
    listCollateral(context.store, caller, latest),
    listClientChecks(context, caller, clientId, { limit: 5 }),
  ]);
  const home = found(branch, 'Branch');
  const applicationProblem =
    branchProblem(home) ?? incompleteProblem(client) ?? applicantProblem(client.dob, today);
  return {
    ...client,
    branchName: home.name,
    applicationProblem,
    phoneProtected,
    accounts,
    applications,
    collateral,
    guarantees: await readGuarantees(db, scope, client, today),
    checks,
    membership: await findMembership(db, { ...caller, today }, clientId),
  };
}
