import {
  type Day,
  fieldRefusal,
  found,
  keyOf,
  memberNoAfter,
  memberSerialOf,
  type Organization,
  POTS,
  Refusal,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';

export type Member = Row<'members'> & { branchId: string; phone: string; clientName: string };

/** A member whose money nobody else can change until the transaction ends. */
export type LockedMember = Member;

export function requireSavingsOn({ savingsOn }: Organization): void {
  if (!savingsOn) throw new Refusal('conflict', 'Savings are off. An administrator can turn them on.');
}

export function selectMembers(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'clients' | 'members', Member> {
  return db
    .selectFrom('clients')
    .innerJoin('members', 'members.clientId', 'clients.id')
    .selectAll('members')
    .select(['clients.branchId', 'clients.phone', 'clients.fullName as clientName'])
    .where(inScope(scope, 'clients'));
}

/** To select beside `selectMembers`. */
export const POT_BALANCES = POTS.map((pot) =>
  sql<number>`(select balance from pots where pots."clientId" = members."clientId" and pot = ${sql.lit(pot)})`.as(
    pot,
  ),
);

/** Those who have left are found too, with a `leftOn`. */
export function findMember(db: Db, scope: Scope, clientId: string): Promise<Member | undefined> {
  return selectMembers(db, scope).where('clients.id', '=', clientId).executeTakeFirst();
}

export async function getMember(db: Db, scope: Scope, clientId: string): Promise<Member> {
  return found(await findMember(db, scope, clientId), 'Member');
}

/** Takes the client's lock, as `lockAccount` does. */
export async function lockMember(tx: Db, scope: Scope, clientId: string): Promise<LockedMember> {
  const query = selectMembers(tx, scope).where('clients.id', '=', clientId).forNoKeyUpdate();
  return found(await query.executeTakeFirst(), 'Member');
}

function numbered(memberNo: string): Pick<Member, 'memberNo' | 'memberNoKey' | 'serial'> {
  return { memberNo, memberNoKey: keyOf(memberNo), serial: memberSerialOf(memberNo) };
}

export async function nextMemberNo({ tx, organization }: Change): Promise<string> {
  const highest = await tx
    .selectFrom('members')
    .select('memberNo')
    .where('orgId', '=', organization.id)
    .where('serial', 'is not', null)
    .orderBy('serial', 'desc')
    .limit(1)
    .executeTakeFirst();
  const skips = tx.selectFrom('memberSkips').select('through').where('orgId', '=', organization.id);
  return memberNoAfter(highest?.memberNo, (await skips.executeTakeFirst())?.through);
}

/** Leaves out this many automatic numbers. They can still be typed, for the members who were given them. */
export async function skipMemberNumbers(change: Change, count: number): Promise<void> {
  const through = (memberSerialOf(await nextMemberNo(change)) ?? 1) - 1 + count;
  await change.tx
    .insertInto('memberSkips')
    .values({ orgId: change.organization.id, through })
    .onConflict((conflict) => conflict.column('orgId').doUpdateSet({ through }))
    .execute();
}

export async function requireUnusedNumber(change: Change, clientId: string, memberNo: string): Promise<void> {
  const holder = await change.tx
    .selectFrom('members')
    .select('clientId')
    .where('orgId', '=', change.organization.id)
    .where('memberNoKey', '=', keyOf(memberNo))
    .executeTakeFirst();
  if (holder && holder.clientId !== clientId) {
    throw fieldRefusal('memberNo', 'Another member has this number', 'duplicate');
  }
}

export interface NewMember {
  clientId: string;
  memberNo: string;
  monthlyDeposit?: number;
  joinedOn?: Day;
}

/** Each gets three empty pots. */
export async function addMembers(change: Change, members: readonly NewMember[]): Promise<void> {
  if (members.length === 0) return;
  const orgId = change.organization.id;
  const rows = members.map(({ clientId, memberNo, monthlyDeposit = 0, joinedOn = change.today }) => ({
    clientId,
    orgId,
    monthlyDeposit,
    joinedOn,
    ...numbered(memberNo),
  }));
  await insertMany(change.tx, 'members', rows).execute();
  const pots = members.flatMap(({ clientId }) =>
    POTS.map((pot) => ({ clientId, pot, orgId, balance: 0, setAside: 0, locked: 0 })),
  );
  await insertMany(change.tx, 'pots', pots).execute();
}

export async function editMember(
  { tx }: Change,
  { clientId }: LockedMember,
  edits: Partial<Pick<Member, 'memberNo' | 'monthlyDeposit' | 'leftOn'>>,
): Promise<void> {
  await tx
    .updateTable('members')
    .set({ ...edits, ...(edits.memberNo && numbered(edits.memberNo)) })
    .where('clientId', '=', clientId)
    .execute();
}
