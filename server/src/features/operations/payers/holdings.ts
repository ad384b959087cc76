import { type Day, found, isPotHidden, type Organization, type UnmatchedWhy } from '@lending/core';
import { checkedLast, inScope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import type { Viewer } from '../../books/payments/queries';
import { readCountedThrough } from '../../books/savings/opening';

export type HeldAccount = Pick<
  Row<'accounts'>,
  'id' | 'number' | 'bookedOn' | 'loanNo' | 'cancelledAt' | 'status' | 'closedAs'
>;

/** Where a client's money could go. */
export interface Holdings {
  clientId: string;
  clientName: string;
  branchId: string;
  /** Oldest first. */
  accounts: HeldAccount[];
  /** Set for a member whose deposits take money. */
  memberNo: string | null;
  /** The last day whose money a member's imported balances may hold. */
  countedThrough?: Day;
}

export function takesDeposits(organization: Organization): boolean {
  return organization.savingsOn && !isPotHidden(organization, 'deposits');
}

/** For clients whom the caller has already found within their own organization. */
export async function readHoldings(
  db: Db,
  organization: Organization,
  clientIds: readonly string[],
): Promise<Map<string, Holdings>> {
  const holdings = new Map<string, Holdings>();
  if (clientIds.length === 0) return holdings;
  const ids = [...new Set(clientIds)];
  const clients = await db
    .selectFrom('clients')
    .leftJoin('members', (join) => join.onRef('members.clientId', '=', 'clients.id').on('leftOn', 'is', null))
    .select(['clients.id as clientId', 'fullName as clientName', 'branchId', 'memberNo'])
    .where('clients.id', 'in', ids)
    .execute();
  const counted = await readCountedThrough(db, takesDeposits(organization) ? ids : []);
  for (const client of clients) {
    const memberNo = takesDeposits(organization) ? client.memberNo : null;
    holdings.set(client.clientId, {
      ...client,
      memberNo,
      countedThrough: counted.get(client.clientId),
      accounts: [],
    });
  }
  const accounts = await db
    .selectFrom('accounts')
    .select(['clientId', 'id', 'number', 'bookedOn', 'loanNo', 'cancelledAt', 'status', 'closedAs'])
    .where('clientId', 'in', ids)
    .execute();
  for (const account of accounts.sort((a, b) => a.number - b.number))
    holdings.get(account.clientId)?.accounts.push(account);
  return holdings;
}

export function takesMoneyOf(paidOn: Day): (account: HeldAccount) => boolean {
  return ({ bookedOn, cancelledAt }) => !cancelledAt && bookedOn !== null && bookedOn <= paidOn;
}

/** Why money of this day cannot go to the account, or to the client where none is named, without a person's word. */
export function obstacleTo(holdings: Holdings, accountId: string | null, paidOn: Day): UnmatchedWhy | null {
  const meant = holdings.accounts.filter(({ id, cancelledAt }) => !cancelledAt && id === (accountId ?? id));
  if (meant.some(({ loanNo, bookedOn }) => loanNo !== null && bookedOn !== null && bookedOn > paidOn))
    return 'before_import';
  if (!accountId && holdings.countedThrough && paidOn <= holdings.countedThrough) return 'before_import';
  if (meant.some(takesMoneyOf(paidOn)) || (!accountId && holdings.memberNo)) return null;
  return meant.length > 0 ? 'before_payout' : 'no_account';
}

/** An account, or failing that a client. */
interface Chosen {
  accountId?: string;
  clientId?: string;
}

/** For those whom a person chose. One that is outside their scope is not found. */
export async function readPayers(
  db: Db,
  { organization, scope }: Viewer,
  chosen: readonly Chosen[],
): Promise<(one: Chosen) => Holdings> {
  // With no id at all, the list would be empty, which PostgreSQL refuses.
  const ids = ['', ...chosen.map(({ accountId, clientId }) => accountId ?? clientId ?? '')];
  const accounts = db.selectFrom('accounts').select(['id', 'clientId']).where('id', 'in', ids);
  const clients = db.selectFrom('clients').select(['id', 'id as clientId']).where('id', 'in', ids);
  const [ofAccounts, ofClients] = [
    await accounts.where(checkedLast(inScope(scope, 'accounts'))).execute(),
    await clients.where(checkedLast(inScope(scope, 'clients'))).execute(),
  ];
  const owners = new Map(ofAccounts.map(({ id, clientId }) => [id, clientId]));
  const holdings = await readHoldings(db, organization, [
    ...owners.values(),
    ...ofClients.map(({ id }) => id),
  ]);
  return ({ accountId, clientId }) =>
    found(
      holdings.get((accountId ? owners.get(accountId) : clientId) ?? ''),
      accountId ? 'Account' : 'Client',
    );
}
