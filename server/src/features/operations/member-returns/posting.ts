import assert from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import {
  credit,
  debit,
  formatMoney,
  type MemberReturn,
  periodWords,
  potNameOf,
  Refusal,
  type ReturnStatus,
} from '@lending/core';
import { sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';
import { queueManySms } from '../../base/sms/outbox';
import { type NewEntry, postEntries } from '../../books/journal/post';
import { movePots } from '../../books/savings/pots';
import { moveReturn } from './declare';
import { type Line, workOutLines } from './figures';
import {
  getReturn,
  lockReturns,
  needsAnother,
  readReturn,
  requireMonthsUnpaid,
  type StoredReturn,
} from './queries';

type Paid = Line & { branchId: string; phone: string; fullName: string };

/** Null where the return has already reached `to`, so that a repeat does nothing. */
async function lockForStep(
  tx: Db,
  caller: Caller,
  id: string,
  from: ReturnStatus,
  to: ReturnStatus,
): Promise<StoredReturn | null> {
  await lockReturns(tx, caller.scope.orgId);
  const stored = await readReturn(tx, caller.scope.orgId, id);
  if (stored.status === to) return null;
  if (stored.status !== from) {
    throw new Refusal(
      'conflict',
      `This return ${stored.status === 'declared' ? 'is not posted' : `was ${stored.status}`}`,
    );
  }
  const problem = await needsAnother(tx, caller, stored);
  if (problem) throw new Refusal('forbidden', problem);
  return stored;
}

function lockLines(tx: Db, returnNumber: number): Promise<Paid[]> {
  return tx
    .selectFrom('returnLines')
    .innerJoin('clients', 'clients.id', 'returnLines.clientId')
    .select(['clientId', 'gross', 'tax', sql<number>`gross - tax`.as('net'), 'branchId', 'phone', 'fullName'])
    .where('returnNumber', '=', returnNumber)
    .orderBy('clientId')
    .forNoKeyUpdate()
    .execute();
}

function entryOf(
  { id }: StoredReturn,
  { clientId, branchId, gross, tax, net }: Paid,
  sign: 1 | -1,
): NewEntry {
  return {
    kind: sign > 0 ? 'member_return' : 'member_return_reversed',
    branchId,
    clientId,
    sourceId: id,
    amount: sign * gross,
    postings: [
      debit('member_returns', sign * gross),
      credit('savings', sign * net),
      credit('tax', sign * tax),
    ],
  };
}

function tellMembers(
  change: Change,
  stored: StoredReturn,
  lines: Paid[],
  words: (what: string, savings: string) => string,
): Promise<void> {
  const { organization } = change;
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  const on = `on your ${potNameOf(organization, stored.pot)} for ${periodWords(stored)}`;
  const messages = lines.map(({ phone, clientId, net, tax }) => {
    const what = `${money(net)} earned ${on}${tax > 0 ? `, after ${money(tax)} tax,` : ''}`;
    return {
      kind: 'receipt' as const,
      phone,
      clientId,
      text: words(what, potNameOf(organization, 'savings')),
    };
  });
  return queueManySms(change, messages);
}

export async function postReturn(change: Change, caller: Caller, id: string): Promise<MemberReturn> {
  const { tx } = change;
  const stored = await lockForStep(tx, caller, id, 'declared', 'posted');
  if (!stored) return getReturn(tx, caller, id);
  await requireMonthsUnpaid(tx, stored.orgId, stored);
  const lines = await lockLines(tx, stored.number);
  const figuresOf = (list: Line[]): unknown[] =>
    list.map(({ clientId, gross, tax }) => [clientId, gross, tax]);
  if (!isDeepStrictEqual(figuresOf(await workOutLines(tx, stored.orgId, stored)), figuresOf(lines))) {
    throw new Refusal(
      'conflict',
      "Members' balances for these months have changed since this was declared. Discard it and declare it again.",
    );
  }
  const refused = await movePots(
    change,
    'savings',
    lines.map(({ clientId, net }) => ({ clientId, amount: net })),
  );
  assert(refused.length === 0, 'every member can be paid');
  await postEntries(
    change,
    lines.map((line) => entryOf(stored, line, 1)),
  );
  await tellMembers(change, stored, lines, (what, savings) => `${what} was added to your ${savings}.`);
  await moveReturn(change, stored, { status: 'posted', postedBy: caller.id });
  return getReturn(tx, caller, id);
}

export async function reverseReturn(
  change: Change,
  caller: Caller,
  id: string,
  reason: string,
): Promise<MemberReturn> {
  const { tx } = change;
  const stored = await lockForStep(tx, caller, id, 'posted', 'reversed');
  if (!stored) return getReturn(tx, caller, id);
  const lines = await lockLines(tx, stored.number);
  const [short, ...others] = await movePots(
    change,
    'savings',
    lines.map(({ clientId, net }) => ({ clientId, amount: -net })),
  );
  if (short) {
    const name = lines.find(({ clientId }) => clientId === short)?.fullName;
    const who =
      others.length > 0 ? `${name} and ${others.length} more no longer have` : `${name} no longer has`;
    throw new Refusal('conflict', `${who} the money, so this cannot be reversed`);
  }
  const entries = await tx
    .selectFrom('journal')
    .select(['number', 'clientId', 'branchId', 'day'])
    .where('sourceId', '=', id)
    .execute();
  const entriesByMember = new Map(entries.map((entry) => [entry.clientId, entry]));
  // It was a mistake, so it leaves the day and branch that it entered, and earns nothing for the time between.
  const mirrors = lines.map((line) => {
    const entry = entriesByMember.get(line.clientId);
    assert(entry, 'each line was posted');
    return {
      ...entryOf(stored, line, -1),
      branchId: entry.branchId,
      happenedOn: entry.day,
      reverses: entry.number,
    };
  });
  await postEntries(change, mirrors);
  await tellMembers(
    change,
    stored,
    lines,
    (what, savings) => `The ${what} was posted by mistake and has been taken from your ${savings}.`,
  );
  await moveReturn(change, stored, { status: 'reversed' }, reason);
  return getReturn(tx, caller, id);
}
