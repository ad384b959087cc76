import { POTS, potNameOf, type ReportRange, type SavingsTotals, sum } from '@lending/core';
import { sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { inScope } from '../../../db/scope';
import { selectMembers } from '../../books/savings/members';
import { askedFor } from './asked';

/** A member's money goes with them to another branch, so a branch's totals are those of its present members. */
export async function readSavingsTotals(
  context: Context,
  caller: Caller,
  query: ReportRange,
): Promise<SavingsTotals> {
  const { reader } = context.store;
  const { scope, range } = await askedFor(context, caller, query);
  const { from, to } = range;
  // What was undone is netted against the side that it undoes.
  const isOut = sql<boolean>`case when kind = 'pot_withdrawal_returned' then true
    when reverses is not null then postings.amount < 0 else postings.amount > 0 end`;
  const side = sql<string>`case when postings.day < ${from} then 'opening' when ${isOut} then 'out' else 'in' end`;
  const sides = reader
    .selectFrom('postings')
    .innerJoin('journal', 'journal.number', 'postings.entryNumber')
    .innerJoin('clients', 'clients.id', 'postings.clientId')
    .select(['book', side.as('side'), 'postings.amount'])
    .where('postings.orgId', '=', scope.orgId)
    .where('book', 'in', POTS)
    .where('postings.day', '<=', to)
    .where(inScope(scope, 'clients'));
  const totals = await reader
    .selectFrom(sides.as('sides'))
    .select(({ fn }) => ['book', 'side', fn.sum<number>('amount').as('amount')])
    .groupBy(['book', 'side'])
    .execute();
  const { members } = await selectMembers(reader, scope)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('members'))
    .where('joinedOn', '<=', to)
    .where((row) => row('leftOn', 'is', null).or('leftOn', '>', to))
    .executeTakeFirstOrThrow();
  const items = POTS.map((pot) => {
    const debited = (wanted: string): number =>
      totals.find((total) => total.book === pot && total.side === wanted)?.amount ?? 0;
    const [opening, paidIn, paidOut] = [0 - debited('opening'), 0 - debited('in'), debited('out')];
    return {
      pot,
      name: potNameOf(caller.organization, pot),
      opening,
      paidIn,
      paidOut,
      closing: opening + paidIn - paidOut,
    };
  });
  return { to, members, items, total: sum(items.map(({ closing }) => closing)) };
}
