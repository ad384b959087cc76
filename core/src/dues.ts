import { allocate, type PaidInstalment, unpaidOf } from './allocation';
import type { Dues } from './api/offline-copy';
import type { Standing } from './arrears';
import { addDays, addMonths, type Day, daysBetween } from './calendar';
import { sum } from './money';
import type { ScheduledInstalment } from './schedule';

const dateOf = (day: Day): number => Number(day.slice(8));
const monthNumberOf = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** The day on `date` of a later month, or that month's last. */
function monthsAfter(first: Day, months: number, date: number): Day {
  const [year, month] = [first.slice(0, 4), Number(first.slice(5, 7))];
  return addMonths(`${year}-01-${String(date).padStart(2, '0')}`, month - 1 + months);
}

function packDates(days: readonly Day[]): Dues[1] {
  const firstMonth = monthNumberOf(days[0] ?? '');
  const date = Math.max(...days.map(dateOf));
  const isMonthly = days.every(
    (day, index) =>
      monthNumberOf(day) === firstMonth + index && (dateOf(day) === date || dateOf(addDays(day, 1)) === 1),
  );
  if (isMonthly) return date;
  const gaps = days.slice(1).map((day, index) => daysBetween(days[index] ?? day, day));
  let length = 1;
  while (gaps.some((gap, index) => gap !== gaps[index % length])) length++;
  return gaps.slice(0, length);
}

/** Takes consecutive instalments, from the oldest unpaid one. Any dates and amounts fit, and regular ones take a few bytes. */
export function packDues(firstSeq: number, owed: readonly Omit<ScheduledInstalment, 'seq'>[]): Dues {
  const runs: Dues[2] = [];
  for (const [index, { amountDue }] of owed.entries()) {
    const change = amountDue - (owed[index - 1]?.amountDue ?? 0);
    const run = runs.at(-1);
    if (change !== 0 || run === undefined) runs.push(change);
    else runs[runs.length - 1] = typeof run === 'number' ? [run, 2] : [run[0], run[1] + 1];
  }
  return [firstSeq, packDates(owed.map(({ dueDate }) => dueDate)), runs];
}

/** The instalments again, given the first one's date and how much of them all is unpaid. */
export function unpackDues([firstSeq, dates, runs]: Dues, firstDue: Day, unpaid: number): PaidInstalment[] {
  let [amountDue, day] = [0, firstDue];
  const amounts = runs.flatMap((run) => {
    const [change, count] = typeof run === 'number' ? [run, 1] : run;
    return Array<number>(count).fill((amountDue += change));
  });
  const schedule = amounts.map((amount, index) => {
    if (typeof dates === 'number') day = monthsAfter(firstDue, index, dates);
    else if (index > 0) day = addDays(day, dates[(index - 1) % dates.length] ?? 0);
    return { seq: firstSeq + index, dueDate: day, amountDue: amount };
  });
  return allocate(schedule, sum(amounts) - unpaid);
}

/** What a payment made today leaves. It goes to what has fallen due, then to penalties, and then to what is to come. */
export function afterPaying<T extends PaidInstalment>(
  { instalments, penaltiesDue }: { instalments: readonly T[]; penaltiesDue: number },
  amount: number,
  today: Day,
): { instalments: T[]; penaltiesDue: number } {
  const fallenDue = sum(instalments.filter(({ dueDate }) => dueDate <= today).map(unpaidOf));
  const toPenalties = penaltiesDue > 0 ? Math.min(penaltiesDue, Math.max(0, amount - fallenDue)) : 0;
  const paid = sum(instalments.map(({ amountPaid }) => amountPaid)) + amount - toPenalties;
  return { instalments: allocate(instalments, paid), penaltiesDue: penaltiesDue - toPenalties };
}

/** Takes the overdue instalments to be the size of the next one, or else of each other. */
function stillBehind({ paymentsBehind, overdueAmount, nextDueAmount }: Standing, left: number): number {
  if (left === overdueAmount) return paymentsBehind;
  const each = Math.max(nextDueAmount, overdueAmount / paymentsBehind);
  return Math.ceil(left / each);
}

/** The same for a list's row, which has no instalments. A next due date that the payment covers is no longer known. */
export function standingAfterPaying(
  standing: Standing & { penaltiesDue: number },
  amount: number,
): Standing & { penaltiesDue: number } {
  const less = (due: number, paid: number): number => Math.max(0, due - paid);
  const overdueAmount = less(standing.overdueAmount, amount);
  const pastArrears = less(amount, standing.overdueAmount);
  const ahead = Math.max(Math.min(pastArrears, standing.dueToday), pastArrears - standing.penaltiesDue);
  const penaltiesDue = standing.penaltiesDue - (pastArrears - ahead);
  const [dueToday, nextDueAmount] = [less(standing.dueToday, ahead), less(standing.nextDueAmount, ahead)];
  return {
    daysOverdue: overdueAmount > 0 ? standing.daysOverdue : 0,
    overdueAmount,
    penaltiesDue,
    paymentsBehind: stillBehind(standing, overdueAmount),
    dueToday,
    dueThisWeek: less(standing.dueThisWeek, ahead),
    nextDueDate: nextDueAmount > 0 ? standing.nextDueDate : null,
    nextDueAmount,
    toCollect: overdueAmount + dueToday + penaltiesDue || nextDueAmount,
  };
}
