import assert from 'node:assert';
import {
  eachPot,
  fieldRefusal,
  formatMoney,
  freeOf,
  type Posting,
  type Pot,
  potNameOf,
  type PotStanding,
} from '@lending/core';
import { sql } from 'kysely';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';

// The only writer of pots. Each function needs the member's client locked, by `lockMember` or `lockAccount`.
// `payIn` and `takeOut` return the posting that the caller must put in its entry.

export interface PotRef {
  clientId: string;
  pot: Pot;
}

/** `free` also keeps back what the client owes from reversed payments. */
export type PotState = PotStanding & { free: number };

export async function owedBy(db: Db, clientId: string): Promise<number> {
  const { owed } = await db
    .selectFrom('postings')
    .select(({ fn, val }) => fn.coalesce(fn.sum<number>('amount'), val(0)).as('owed'))
    .where('clientId', '=', clientId)
    .where('book', '=', 'owed_by_clients')
    .executeTakeFirstOrThrow();
  return Math.max(owed, 0);
}

/** All zeros for a client who is not a member. */
export async function readPots(db: Db, clientId: string): Promise<Record<Pot, PotState>> {
  const rows = await db.selectFrom('pots').selectAll().where('clientId', '=', clientId).execute();
  const unverified = await db
    .selectFrom('payments')
    .select(['shares', 'deposits', 'savings'])
    .where('clientId', '=', clientId)
    .where('status', '=', 'received_verifying')
    .execute();
  const pots = eachPot((pot): PotState => {
    const { balance = 0, setAside = 0, locked = 0 } = rows.find((row) => row.pot === pot) ?? {};
    const standing = { balance, setAside, locked, verifying: 0 };
    for (const payment of unverified) standing.verifying += payment[pot];
    return { ...standing, free: freeOf(standing) };
  });
  let owed = await owedBy(db, clientId);
  for (const pot of [pots.savings, pots.deposits, pots.shares]) {
    const kept = Math.min(owed, pot.free);
    pot.free -= kept;
    owed -= kept;
  }
  return pots;
}

async function shift(
  { tx }: Change,
  { clientId, pot }: PotRef,
  { balance = 0, setAside = 0 },
): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('pots')
    .set((row) => ({
      balance: row('balance', '+', balance),
      setAside: row('setAside', '+', setAside),
    }))
    .where('clientId', '=', clientId)
    .where('pot', '=', pot)
    .executeTakeFirst();
  assert(numUpdatedRows === 1n, 'only a member has pots');
  // A lock that the pot was too small for has first call on whatever becomes free.
  if (pot === 'deposits' && balance > setAside) await settleLock(tx, clientId);
}

export async function requireFree(
  change: Pick<Change, 'tx' | 'organization'>,
  { clientId, pot }: PotRef,
  amount: number,
): Promise<void> {
  const { free } = (await readPots(change.tx, clientId))[pot];
  if (amount <= free) return;
  const { organization } = change;
  const message = `Only ${formatMoney(free, organization.currency)} is free in ${potNameOf(organization, pot)}`;
  throw fieldRefusal('amount', message, 'conflict');
}

export async function payIn(change: Change, to: PotRef, amount: number): Promise<Posting> {
  assert(amount >= 0, 'money is paid in');
  await shift(change, to, { balance: amount });
  return { book: to.pot, clientId: to.clientId, amount: -amount };
}

/**
 * From what is free, which is refused where there is too little; from what was set aside for this; or,
 * as `forced`, from whatever is neither set aside nor locked.
 */
export async function takeOut(
  change: Change,
  from: PotRef,
  amount: number,
  part: 'free' | 'setAside' | 'forced' = 'free',
): Promise<Posting> {
  assert(amount >= 0, 'money is taken out');
  if (part === 'free') await requireFree(change, from, amount);
  await shift(change, from, { balance: -amount, [part]: -amount });
  return { book: from.pot, clientId: from.clientId, amount };
}

/** Keeps free money back for a withdrawal or transfer, or with a negative amount frees it again. */
export async function setAside(change: Change, from: PotRef, amount: number): Promise<void> {
  if (amount > 0) await requireFree(change, from, amount);
  await shift(change, from, { setAside: amount });
}

/** Makes the lock on a member's deposits what their covers hold, as far as the pot reaches once `taking` has left it. */
export async function settleLock(tx: Db, clientId: string, taking = 0): Promise<void> {
  const held = sql<number>`(select coalesce(sum(held), 0) from covers where covers."clientId" = pots."clientId")`;
  const room = sql<number>`balance - ${taking} - "setAside"`;
  await tx
    .updateTable('pots')
    .set({
      balance: sql`balance - ${taking}`,
      locked: sql`case when ${held} < ${room} then ${held} else ${room} end`,
    })
    .where('clientId', '=', clientId)
    .where('pot', '=', 'deposits')
    .execute();
}

/** From deposits that covered a loan, whose cover has just been lowered for it. */
export async function takeCovering({ tx }: Change, clientId: string, amount: number): Promise<Posting> {
  await settleLock(tx, clientId, amount);
  return { book: 'deposits', clientId, amount };
}

/**
 * Moves one pot of many members in one statement, each by their `amount`, which takes out where it is negative.
 * Returns the members whose pot could not give that much; the caller must then refuse the whole change.
 */
export async function movePots(
  { tx }: Change,
  pot: Pot,
  moves: readonly { clientId: string; amount: number }[],
): Promise<string[]> {
  const amounts = JSON.stringify(Object.fromEntries(moves.map(({ clientId, amount }) => [clientId, amount])));
  assert(new Set(moves.map(({ clientId }) => clientId)).size === moves.length, 'each member is named once');
  const amount = sql<number>`cast(cast(moves.value as text) as bigint)`;
  const moved = await tx
    .updateTable('pots')
    .from(sql<{ key: string }>`json_each(${amounts})`.as('moves'))
    .set({ balance: sql`balance + ${amount}` })
    .whereRef('pots.clientId', '=', 'moves.key')
    .where('pot', '=', pot)
    .where(sql<boolean>`balance + ${amount} >= "setAside" + locked`)
    .returning(sql<string>`"clientId"`.as('clientId'))
    .execute();
  const done = new Set(moved.map(({ clientId }) => clientId));
  return moves.map(({ clientId }) => clientId).filter((clientId) => !done.has(clientId));
}
