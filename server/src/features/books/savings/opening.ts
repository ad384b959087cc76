import { addDays, credit, type Day, debit, type Pot, POTS, Refusal, sum } from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { queueManySms } from '../../base/sms/outbox';
import { type Entry, mirrorOf, postEntries } from '../journal/post';
import { getMember } from './members';
import { movePots, readPots } from './pots';

export type PotAmounts = Record<Pot, number>;

export interface Opening {
  clientId: string;
  branchId: string;
  pots: PotAmounts;
  /** The day that the lender's sheet gave these balances for. They earn from then. */
  asAt: Day;
}

export const totalIn = (pots: PotAmounts): number => sum(POTS.map((pot) => pots[pot]));

/** What members held before the lender came to this system. The clients are locked, and no money moves. */
export async function postOpenings(change: Change, importId: string, openings: Opening[]): Promise<void> {
  if (openings.length === 0) return;
  for (const pot of POTS) {
    const moves = openings.map(({ clientId, pots }) => ({ clientId, amount: pots[pot] }));
    await movePots(change, pot, moves);
  }
  await postEntries(
    change,
    openings.map(({ clientId, branchId, pots, asAt }) => ({
      kind: 'pot_opening',
      branchId,
      clientId,
      sourceId: importId,
      happenedOn: asAt,
      amount: totalIn(pots),
      postings: [debit('opening', totalIn(pots)), ...POTS.map((pot) => credit(pot, pots[pot]))],
    })),
  );
}

/** By client, for those whose pots have ever moved: their opening balances, and whether anything else has. */
export async function readOpenings(
  db: Db,
  clientIds: string[],
): Promise<Map<string, { opening: PotAmounts; hasMoved: boolean }>> {
  const found = new Map<string, { opening: PotAmounts; hasMoved: boolean }>();
  if (clientIds.length === 0) return found;
  const totals = await db
    .selectFrom('postings')
    .innerJoin('journal', 'journal.number', 'entryNumber')
    .select(({ fn }) => ['postings.clientId', 'book', 'kind', fn.sum<number>('postings.amount').as('amount')])
    .where('postings.clientId', 'in', clientIds)
    .where('book', 'in', POTS)
    .groupBy(['postings.clientId', 'book', 'kind'])
    .$narrowType<{ clientId: string; book: Pot }>()
    .execute();
  const others = new Map<string, number>();
  for (const { clientId, book, kind, amount } of totals) {
    const member = found.get(clientId) ?? {
      opening: { shares: 0, deposits: 0, savings: 0 },
      hasMoved: false,
    };
    found.set(clientId, member);
    if (kind === 'pot_opening' || kind === 'pot_opening_undone') member.opening[book] -= amount;
    else others.set(`${clientId} ${book}`, (others.get(`${clientId} ${book}`) ?? 0) + amount);
    // A payment and its reversal leave nothing.
    member.hasMoved = POTS.some((pot) => others.get(`${clientId} ${pot}`));
  }
  return found;
}

/** By client, the last day whose money their imported balances may hold. As for a loan, the import's own day is not one. */
export async function readCountedThrough(db: Db, clientIds: string[]): Promise<Map<string, Day>> {
  if (clientIds.length === 0) return new Map();
  const openings = await db
    .selectFrom('journal')
    .innerJoin('imports', 'imports.id', 'journal.sourceId')
    .select(['clientId', 'day', 'importedOn'])
    .where('clientId', 'in', clientIds)
    .where('accountNumber', 'is', null)
    .where('kind', '=', 'pot_opening')
    .where('undoneOn', 'is', null)
    .$narrowType<{ clientId: string }>()
    .execute();
  return new Map(
    openings.map(({ clientId, day, importedOn }) => [
      clientId,
      day < importedOn ? day : addDays(importedOn, -1),
    ]),
  );
}

/** Whether money has gone in or out since the opening balances, or some of them is set aside or locked. */
export async function restsOnOpening(db: Db, clientId: string): Promise<boolean> {
  const pots = await readPots(db, clientId);
  if (POTS.some((pot) => pots[pot].setAside + pots[pot].locked > 0)) return true;
  return (await readOpenings(db, [clientId])).get(clientId)?.hasMoved ?? false;
}

/** They were a mistake, so they leave the books on the day that they entered them. The client is locked. */
export async function undoOpening(change: Change, entry: Entry & { clientId: string }): Promise<void> {
  const mirror = await mirrorOf(change, entry, { kind: 'pot_opening_undone', happenedOn: entry.day });
  for (const pot of POTS) {
    const amount = -(mirror.postings.find(({ book }) => book === pot)?.amount ?? 0);
    const short = await movePots(change, pot, [{ clientId: entry.clientId, amount }]);
    if (short.length > 0) throw new Refusal('conflict', 'A member no longer has their opening balance');
  }
  await postEntries(change, [mirror]);
  const { clientId } = entry;
  const { phone } = await getMember(change.tx, wholeOrganization(change.organization.id), clientId);
  // It names no figure, because a wrong phone number may be the mistake.
  const text =
    'The opening balances that we entered for you were a mistake, and have been taken out. Please check your statement with us.';
  await queueManySms(change, [{ kind: 'receipt', phone, clientId, text }]);
}
