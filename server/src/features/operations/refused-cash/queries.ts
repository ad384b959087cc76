import {
  accountNoOf,
  found,
  type Page,
  type PageQuery,
  type PotAmounts,
  provisionalCodeOf,
  totalOfPots,
  type RefusedCash,
} from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../../caller';
import { mapPage, readPage } from '../../../db/paging';
import { inBranches, type Scope, wholeOrganization } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';

export const OUT_OF_SIGHT = 'The account is not in your branches';

type RefusedCashRow = Row<'refusedCash'> &
  Pick<RefusedCash, 'clientId' | 'balance' | 'recordedByName'> & {
    accountNumber: number | null;
    branchId: string | null;
    memberNo: string | null;
    clientName: string | null;
    countId: string | null;
    paidIntoNumber: number | null;
    held: number | null;
  };

function selectRefusedCash(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Pick<Tables, 'refusedCash'>, 'refusedCash', RefusedCashRow> {
  return db
    .selectFrom('refusedCash')
    .leftJoin('accounts', 'accounts.id', 'refusedCash.accountId')
    .leftJoin('clients', (join) =>
      join.on((row) => row('clients.id', '=', row.fn.coalesce('accounts.clientId', 'refusedCash.memberId'))),
    )
    .leftJoin('members', 'members.clientId', 'refusedCash.memberId')
    .innerJoin('staff', 'staff.id', 'refusedCash.recordedBy')
    .leftJoin('payments', 'payments.id', 'refusedCash.id')
    .leftJoin('accounts as paidInto', 'paidInto.id', 'payments.accountId')
    .leftJoin('cashMovements', (join) =>
      join.onRef('cashMovements.sourceId', '=', 'refusedCash.id').on('cashMovements.kind', '=', 'payment'),
    )
    .selectAll('refusedCash')
    .select(['cashMovements.countId', 'paidInto.number as paidIntoNumber', 'payments.held'])
    .select([
      'accounts.number as accountNumber',
      'clients.id as clientId',
      'clients.branchId',
      'members.memberNo',
      'accounts.balance',
    ])
    .select(['clients.fullName as clientName', 'staff.name as recordedByName'])
    .where('refusedCash.orgId', '=', scope.orgId)
    .where(inBranches(scope, 'clients.branchId'));
}

function outcomeOf({ resolution, paidIntoNumber, held }: RefusedCashRow): string | null {
  if (!resolution) return null;
  if (resolution === 'returned') return 'It was given back to the payer.';
  if (paidIntoNumber === null) return 'A manager paid it in for the member.';
  const account = `account ${accountNoOf(paidIntoNumber)}`;
  if (resolution === 'moved') return `A manager moved it to ${account}.`;
  return `A manager applied it to ${account}.${held ? ' What did not fit was held for the client.' : ''}`;
}

function present(row: RefusedCashRow): RefusedCash {
  return {
    ...row,
    amount: row.amount + row.feesIncluded,
    forPots: totalOfPots(JSON.parse(row.pots ?? '{}') as Partial<PotAmounts>),
    outcome: outcomeOf(row),
    counted: row.countId !== null,
    provisionalCode: provisionalCodeOf(row.id),
    clientName: row.clientName ?? row.shownClientName ?? '',
    accountNo:
      row.accountNumber === null
        ? (row.memberNo ?? row.shownAccountNo ?? '')
        : accountNoOf(row.accountNumber),
  };
}

export async function getRefusedCash(db: Db, scope: Scope, id: string): Promise<RefusedCash> {
  const row = await selectRefusedCash(db, scope).where('refusedCash.id', '=', id).executeTakeFirst();
  return present(found(row, 'Refused cash'));
}

/** An officer sees the cash that they took, wherever it went, and the balance only of their own branches' accounts. */
export async function getOwnRefusedCash(
  db: Db,
  { id: staffId, scope }: Caller,
  id: string,
): Promise<RefusedCash> {
  if (!scope.branchIds) return getRefusedCash(db, scope, id);
  const own = selectRefusedCash(db, wholeOrganization(scope.orgId))
    .where('refusedCash.id', '=', id)
    .where('refusedCash.recordedBy', '=', staffId);
  const row = found(await own.executeTakeFirst(), 'Refused cash');
  if (!row.branchId || scope.branchIds.includes(row.branchId)) return present(row);
  return present({
    ...row,
    clientId: null,
    accountId: null,
    clientName: null,
    balance: null,
    reason: OUT_OF_SIGHT,
  });
}

export async function countRefusedCash(db: Db, scope: Scope): Promise<number> {
  const { count } = await selectRefusedCash(db, scope)
    .where('refusedCash.resolution', 'is', null)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function listRefusedCash(db: Db, scope: Scope, page: PageQuery): Promise<Page<RefusedCash>> {
  const unresolved = selectRefusedCash(db, scope).where('refusedCash.resolution', 'is', null);
  return mapPage(await readPage(unresolved, page, { 'refusedCash.number': 'int' }, 'asc'), present);
}
