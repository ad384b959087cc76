import { type Day, debit, credit, endedUnpaid, percentOf, sum, withUnpaid } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { readStandingEntries } from '../journal/queries';
import { type AccountEntry, editAccount, type LockedAccount, postToAccount } from './balance';
import { paidOf, shiftPaid } from './instalments';
import { type PenaltyRow, readPenalties, ruleDayOf, savePenalty } from './penalties';

type Account = Row<'accounts'>;

/** A penalty as it should be, with what it was. A new one has no entry yet. */
type Correction = PenaltyRow & { was: number };

/** Part of a payment that had gone to a penalty since withdrawn, and fits nowhere else. Its entry is posted. */
export interface Freed {
  paymentId: string;
  amount: number;
}

/** Whether a correction also corrects past days, as a late payment does, or leaves them alone. */
export type Dating = 'own_day' | 'today';

/** The money for the instalments, by the day that it was paid. What was held only because it arrived late counts too. */
async function readMoneyByDay(db: Db, account: Account): Promise<{ day: Day; amount: number }[]> {
  const entries = await readStandingEntries(db, { accountNumber: account.number });
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'paidOn', 'held'])
    .where('accountId', '=', account.id)
    .execute();
  const byId = new Map<string | null, (typeof payments)[number]>(payments.map((row) => [row.id, row]));
  return entries.map(({ kind, happenedOn, amount, paidChange, paymentId }) => {
    const payment = byId.get(paymentId);
    // Interest that a payoff saved was not owed after its day.
    if (kind === 'rebate') return { day: happenedOn, amount };
    // It was counted with its own payment, so only what went to penalties comes off.
    if (kind === 'held_applied' && payment) return { day: payment.paidOn, amount: paidChange - amount };
    return {
      day: kind === 'resplit' ? (payment?.paidOn ?? happenedOn) : happenedOn,
      amount: paidChange + (kind === 'payment' ? (payment?.held ?? 0) : 0),
    };
  });
}

/** Every penalty by rule whose amount is not what the days of the standing payments give. */
async function findCorrections(
  db: Db,
  account: Account,
  stored: PenaltyRow[],
  today: Day,
): Promise<Correction[]> {
  const { number: accountNumber, principal, penaltyPct, repossessedOn } = account;
  const instalments = await db
    .selectFrom('instalments')
    .select(['dueDate', 'amountDue', 'dueThrough'])
    .where('accountNumber', '=', accountNumber)
    .orderBy('seq')
    .execute();
  const known = new Set(stored.map(({ dueDate }) => dueDate));
  const absent = instalments.flatMap((instalment): PenaltyRow[] => {
    const day = known.has(instalment.dueDate) ? null : ruleDayOf(account, instalment.dueDate, today);
    const nothing = { entryNumber: 0, amount: 0, waived: 0, overdue: 0, reason: null };
    return day ? [{ ...instalment, ...nothing, id: newId(), accountNumber, day }] : [];
  });
  const money = await readMoneyByDay(db, account);
  const wanted = [...stored.filter(({ dueDate }) => dueDate), ...absent].map((penalty) => {
    const paid = sum(money.filter(({ day }) => day < penalty.day).map(({ amount }) => amount));
    const overdue = Math.max(0, Math.min(penalty.amountDue ?? 0, (penalty.dueThrough ?? 0) - paid));
    const byRule = repossessedOn && penalty.day > repossessedOn ? 0 : percentOf(overdue, penaltyPct ?? 0);
    // One that a manager has waived, even in part, never grows back.
    const amount = penalty.waived > 0 ? Math.max(penalty.waived, Math.min(byRule, penalty.amount)) : byRule;
    return { ...penalty, was: penalty.amount, overdue, amount };
  });
  const lowered = sum(wanted.map(({ amount, was }) => Math.max(0, was - amount)));
  let room = principal - sum(stored.map(({ amount }) => amount)) + lowered;
  return wanted.flatMap((penalty) => {
    const rise = Math.min(room, penalty.amount - penalty.was);
    room -= Math.max(0, rise);
    return rise === 0 ? [] : { ...penalty, amount: penalty.was + rise };
  });
}

/** Says which payments `amount` of paid penalties comes back from, the latest first. */
async function sharesOfPayers(db: Db, account: Account, amount: number): Promise<Freed[]> {
  const payers = await db
    .selectFrom('journal')
    .innerJoin('postings', 'entryNumber', 'number')
    .select(({ fn }) => ['paymentId', fn.sum<number>('postings.amount').as('posted')])
    .where('accountNumber', '=', account.number)
    .where('book', '=', 'penalties')
    .where('paymentId', 'is not', null)
    .groupBy('paymentId')
    .orderBy(({ fn }) => fn.min('number'), 'desc')
    .$narrowType<{ paymentId: string }>()
    .execute();
  let left = amount;
  return payers.flatMap(({ paymentId, posted }) => {
    const share = Math.min(left, -posted);
    left -= share;
    return share > 0 ? { paymentId, amount: share } : [];
  });
}

/** Takes money that was paid on penalties back out of them, today: to the instalments, or else to be held. */
async function freeMoney(
  change: Change,
  start: LockedAccount,
  amount: number,
  to: 'instalments' | 'held',
): Promise<{ account: LockedAccount; shares: Freed[] }> {
  let account = start;
  const shares = amount > 0 ? await sharesOfPayers(change.tx, account, amount) : [];
  for (const { paymentId, amount: share } of shares) {
    const { split, progress } = await shiftPaid(change.tx, account, to === 'held' ? 0 : share);
    const postings = [
      debit('penalties', share),
      credit('loans', split.principal),
      credit('interest', split.interest),
    ];
    const entry: AccountEntry =
      to === 'held'
        ? {
            kind: 'penalty_held',
            amount: -share,
            balanceChange: share,
            postings: [...postings, credit('held', share)],
          }
        : { kind: 'resplit', amount: 0, paidChange: share, postings };
    ({ account } = await postToAccount(change, account, [{ ...entry, paymentId }], progress));
  }
  return { account, shares };
}

async function postCorrection(
  change: Change,
  account: LockedAccount,
  correction: Correction,
  dating: Dating,
): Promise<LockedAccount> {
  const { was, ...penalty } = correction;
  const { id, day, amount, dueDate } = penalty;
  const rise = amount - was;
  const kind = rise > 0 ? 'penalty' : 'penalty_withdrawn';
  const latest = (await readStandingEntries(change.tx, { sourceId: id })).at(-1);
  const ownDay = latest?.day ?? day;
  // One that a wrong clock dated ahead is corrected on that day, or the days until then would lack it twice.
  const happenedOn = dating === 'own_day' || ownDay > change.today ? ownDay : change.today;
  const entry = { kind, happenedOn, amount: rise, balanceChange: rise, sourceId: id, postings: [] } as const;
  const posted = await postToAccount(change, account, [{ ...entry, amends: latest !== undefined }]);
  await savePenalty(change.tx, { ...penalty, entryNumber: penalty.entryNumber || posted.entry.number });
  await recordAudit(change, {
    entity: 'penalty',
    entityId: id,
    parentId: account.id,
    action: rise > 0 ? 'added' : 'withdrawn',
    before: { amount: was },
    after: { amount, dueDate },
  });
  return posted.account;
}

/** One pass. Money that it moves to the instalments may call for another. */
async function correct(
  change: Change,
  start: LockedAccount,
  dating: Dating,
): Promise<{ account: LockedAccount; held: Freed[]; moved: boolean }> {
  const stored = await readPenalties(change.tx, start.number);
  const corrections = await findCorrections(change.tx, start, stored, change.today);
  const [rises, falls] = [
    corrections.filter((one) => one.amount > one.was),
    corrections.filter((one) => one.amount < one.was),
  ];
  const unpaid = new Map(withUnpaid(stored, start.penaltiesDue).map((one) => [one.id, one.unpaid]));
  const paidOnThem = sum(
    falls.map(({ id, was, amount }) => Math.max(0, was - amount - (unpaid.get(id) ?? 0))),
  );

  let account = start;
  for (const rise of rises) account = await postCorrection(change, account, rise, dating);
  const toInstalments = Math.min(paidOnThem, account.totalDue - paidOf(account));
  ({ account } = await freeMoney(change, account, toInstalments, 'instalments'));
  const toHold = sum(falls.map(({ was, amount }) => was - amount)) - account.penaltiesDue;
  const freed = await freeMoney(change, account, toHold, 'held');
  account = freed.account;
  for (const fall of falls) account = await postCorrection(change, account, fall, dating);
  return { account, held: freed.shares, moved: toInstalments > 0 };
}

/**
 * Works the penalties by rule out again from the days that the standing payments were paid on.
 * `reviewPenalties` calls it, and keeps the record of what is held.
 */
export async function correctPenalties(
  change: Change,
  start: LockedAccount,
  dating: Dating,
): Promise<{ account: LockedAccount; held: Freed[] }> {
  const { penaltyPct, bookedOn, frozenOn } = start;
  if (!penaltyPct || !bookedOn || frozenOn || endedUnpaid(start)) return { account: start, held: [] };
  let pass = await correct(change, start, dating);
  const held = [...pass.held];
  while (pass.moved) {
    pass = await correct(change, pass.account, dating);
    held.push(...pass.held);
  }
  // It never moves back, even if the clock has, or an instalment would be judged twice.
  const penalizedThrough = start.penalizedThrough > change.today ? start.penalizedThrough : change.today;
  return { account: await editAccount(change.tx, pass.account, { penalizedThrough }), held };
}

/** After a rescheduling is undone, the penalties that its schedule brought are judged by the one that is back. */
export async function rebasePenalties(tx: Db, account: Account, rescheduledOn: Day): Promise<void> {
  for (const penalty of await readPenalties(tx, account.number)) {
    if (!penalty.dueDate || penalty.dueDate <= rescheduledOn) continue;
    const restored = await tx
      .selectFrom('instalments')
      .select(['amountDue', 'dueThrough'])
      .where('accountNumber', '=', account.number)
      .where('dueDate', '=', penalty.dueDate)
      .executeTakeFirst();
    await savePenalty(tx, { ...penalty, amountDue: 0, ...restored });
  }
}
