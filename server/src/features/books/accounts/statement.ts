import { type Day, type EntryKind, receiptNoOf, type Statement, type StatementLine } from '@lending/core';
import type { Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { readInstalments } from '../loans/instalments';
import { getAccountRow, presentAccount } from './queries';
import { readLineWords } from './statement-words';

/** How each kind of entry reads on its account's statement, if at all. */
const LINE_KINDS: Record<EntryKind, StatementLine['kind'] | null> = {
  payout: null,
  hand_over: null,
  payout_returned: null,
  stray_payout: null,
  stray_payout_returned: null,
  stray_payout_repaid: null,
  stray_payout_lost: null,
  sale_deposit: null,
  refinanced: 'change',
  top_up_difference: null,
  cancellation: 'change',
  goods_returned: 'change',
  repossession: 'change',
  import: 'opening',
  payment: 'payment',
  held_applied: 'payment',
  reversal: 'reversal',
  resplit: null,
  penalty_held: 'penalty',
  payment_owed: null,
  penalty: 'penalty',
  penalty_withdrawn: 'penalty',
  waiver: 'change',
  rebate: 'change',
  reschedule: 'change',
  write_off: 'change',
  recovery: 'recovery',
  recovery_reversed: 'recovery',
  change_undone: 'change',
  held_refunded: null,
  refund_owed: null,
  refund_recovered: null,
  unmatched_received: null,
  unmatched_assigned: null,
  unmatched_returned: null,
  cash_written_off: null,
  expense: null,
  capital_in: null,
  capital_out: null,
  opening_cash: null,
  transfer: null,
  book_entry_reversed: null,
  pot_opening: null,
  pot_opening_undone: null,
  pot_payment: null,
  pot_reversal: null,
  pot_withdrawal: null,
  pot_withdrawal_returned: null,
  share_transfer: null,
  member_return: null,
  member_return_reversed: null,
  pot_applied: 'payment',
};

const STARTS: readonly EntryKind[] = ['payout', 'hand_over', 'import'];

/** Lines are in the order recorded, so each balance is the one on that payment's receipt, however it was dated. */
export async function getStatement(db: Db, scope: Scope, id: string, today: Day): Promise<Statement> {
  const row = await getAccountRow(db, scope, id);
  const entries = await db
    .selectFrom('journal')
    .leftJoin('payments', 'payments.id', 'journal.paymentId')
    .select(['kind', 'happenedOn', 'enteredOn', 'paymentId', 'balanceChange', 'paidChange'])
    .select(['sourceId', 'reverses', 'journal.amount'])
    .select(['payments.number', 'payments.channel', 'payments.purpose'])
    .where('journal.accountNumber', '=', row.number)
    .orderBy('journal.number')
    .execute();
  const wordsFor = await readLineWords(db, row.number);
  const lines: StatementLine[] = [];
  let [startingBalance, balance] = [row.totalDue, 0];
  for (const {
    happenedOn,
    enteredOn,
    balanceChange,
    paidChange,
    number,
    paymentId,
    channel,
    ...entry
  } of entries) {
    balance += balanceChange;
    const starts = STARTS.includes(entry.kind);
    if (starts) startingBalance = balanceChange + paidChange;
    const kind = LINE_KINDS[entry.kind];
    const recovered = kind === 'recovery' ? entry.amount : 0;
    if (!kind || (balanceChange === 0 && recovered === 0 && !starts && kind !== 'change')) continue;
    lines.push({
      kind,
      // The client is told of a reversal on the day that it is made, whichever day it corrects.
      day: entry.reverses || entry.kind === 'penalty_withdrawn' ? enteredOn : happenedOn,
      words: wordsFor(entry),
      paymentId,
      receiptNo: number === null ? null : receiptNoOf(number),
      channel,
      amount: starts ? paidChange : recovered - balanceChange,
      balance,
    });
  }
  const account = presentAccount(scope, row, await readInstalments(db, row.number), today);
  return { account, asOf: today, startingBalance, lines };
}
