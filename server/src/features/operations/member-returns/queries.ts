import {
  found,
  keyOf,
  type MemberReturn,
  type Page,
  type PageQuery,
  periodWords,
  Refusal,
  type ReturnLine,
  type ReturnTerms,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import { readPage } from '../../../db/paging';
import { clientMatches } from '../../../db/search';
import type { Store } from '../../../db/store';
import type { Db, Row, Tables } from '../../../db/tables';
import { selectMembers } from '../../books/savings/members';
import { hasOtherManager } from '../../people/staff/managers';
import type { Line } from './figures';

export type StoredReturn = Row<'memberReturns'> &
  ReturnTerms &
  Record<'declaredByName' | 'postedByName', string | null>;

function selectReturns(db: Db, orgId: string): SelectQueryBuilder<Tables, 'memberReturns', StoredReturn> {
  return db
    .selectFrom('memberReturns')
    .selectAll()
    .select(['fromDay as from', 'toDay as to'])
    .select(({ selectFrom }) => [
      selectFrom('staff').select('name').whereRef('staff.id', '=', 'declaredBy').as('declaredByName'),
      selectFrom('staff').select('name').whereRef('staff.id', '=', 'postedBy').as('postedByName'),
    ])
    .where('orgId', '=', orgId);
}

export async function readReturn(db: Db, orgId: string, id: string): Promise<StoredReturn> {
  return found(await selectReturns(db, orgId).where('id', '=', id).executeTakeFirst(), 'Return');
}

/** Two returns share no member's lock, so every change to one takes its turn on the organization. */
export async function lockReturns(tx: Db, orgId: string): Promise<void> {
  await tx.selectFrom('organizations').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
}

/** Whoever took the last step does not take the next, unless they are an administrator with nobody to ask. */
export async function needsAnother(
  db: Db,
  caller: Caller,
  { status, declaredBy, postedBy }: StoredReturn,
): Promise<string | null> {
  const mine =
    (status === 'declared' && declaredBy === caller.id) || (status === 'posted' && postedBy === caller.id);
  if (!mine) return null;
  if (caller.role === 'admin' && !(await hasOtherManager(db, caller.scope.orgId, [caller.id]))) return null;
  return status === 'declared'
    ? 'You declared this, so another manager must post it'
    : 'You posted this, so another manager must reverse it';
}

async function present(db: Db, caller: Caller, stored: StoredReturn): Promise<MemberReturn> {
  const { gross, tax, declaredByName } = stored;
  return {
    ...stored,
    net: gross - tax,
    declaredByName: declaredByName ?? '',
    needsAnother: await needsAnother(db, caller, stored),
  };
}

export async function getReturn(db: Db, caller: Caller, id: string): Promise<MemberReturn> {
  return present(db, caller, await readReturn(db, caller.scope.orgId, id));
}

export async function listReturns(db: Db, caller: Caller, query: PageQuery): Promise<Page<MemberReturn>> {
  const kept = selectReturns(db, caller.scope.orgId).where('status', '!=', 'discarded');
  const { items, nextCursor } = await readPage(kept, query, { number: 'int' }, 'desc');
  return { items: await Promise.all(items.map((stored) => present(db, caller, stored))), nextCursor };
}

export async function requireMonthsUnpaid(
  db: Db,
  orgId: string,
  { pot, from, to }: Pick<StoredReturn, 'pot' | 'from' | 'to'>,
): Promise<void> {
  const paid = await selectReturns(db, orgId)
    .where((eb) => eb.and({ pot, status: 'posted' }))
    .where('fromDay', '<=', to)
    .where('toDay', '>=', from)
    .executeTakeFirst();
  if (paid)
    throw new Refusal(
      'conflict',
      `A month earns once, and a return on this pot was already posted for ${periodWords(paid)}`,
    );
}

/** In the order of the members' ids. */
export function readLines(db: Db, returnNumber: number): Promise<Line[]> {
  return db
    .selectFrom('returnLines')
    .select(['clientId', 'gross', 'tax', sql<number>`gross - tax`.as('net')])
    .where('returnNumber', '=', returnNumber)
    .orderBy('clientId')
    .execute();
}

export async function listLines(
  store: Store,
  { scope, organization }: Caller,
  id: string,
  { search = '', ...page }: PageQuery & { search?: string },
): Promise<Page<ReturnLine>> {
  const { number } = await readReturn(store.db, scope.orgId, id);
  const { condition } = await clientMatches(store, search, organization.country);
  const lines = selectMembers(store.reader, scope)
    .innerJoin('returnLines', 'returnLines.clientId', 'clients.id')
    .select([
      'clients.searchName',
      'clients.number',
      'clients.id',
      'gross',
      'tax',
      sql<number>`gross - tax`.as('net'),
    ])
    .where('returnNumber', '=', number)
    .where(sql<boolean>`(${condition} or members."memberNoKey" = ${keyOf(search)})`);
  return readPage(lines, page, { 'clients.searchName': 'text', 'clients.number': 'int' }, 'asc');
}

export async function countDeclaredReturns(db: Db, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom('memberReturns')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where((eb) => eb.and({ orgId, status: 'declared' }))
    .executeTakeFirstOrThrow();
  return count;
}
