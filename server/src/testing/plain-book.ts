/**
 * A loan book worked out the slow, plain way, to check the product against. It shares no code with it:
 * days are whole numbers since 1970, and every figure is recomputed from the list of payments.
 */

const DAY_MS = 86_400_000;

export interface PlainPayment {
  id: string;
  amount: number;
  /** The part that fitted when it counted. The rest is held. */
  applied: number;
  reversed: boolean;
}

export interface PlainLoan {
  id: string;
  clientId: string;
  phone: string;
  principal: number;
  /** Hundredths of a percent a month. */
  rate: number;
  months: number;
  startDay: number;
  inDefault: boolean;
  payments: PlainPayment[];
}

export const dateOf = (day: number): string => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const dayNumberOf = (date: string): number => Date.parse(date) / DAY_MS;

function totalOf({ principal, rate, months }: PlainLoan): number {
  return principal + Math.floor((principal * rate * months + 5_000) / 10_000);
}

function paidOf({ payments }: PlainLoan): number {
  return payments.reduce((paid, { applied, reversed }) => paid + (reversed ? 0 : applied), 0);
}

export function balanceOf(loan: PlainLoan): number {
  return totalOf(loan) - paidOf(loan);
}

function dueDayOf({ startDay }: PlainLoan, month: number): number {
  const start = new Date(startDay * DAY_MS);
  const inMonth = (months: number, date: number): number =>
    Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months, date) / DAY_MS;
  return Math.min(inMonth(month, start.getUTCDate()), inMonth(month + 1, 0));
}

export function arrearsOf(loan: PlainLoan, today: number): { daysOverdue: number; overdueAmount: number } {
  const arrears = { daysOverdue: 0, overdueAmount: 0 };
  for (let month = 1; month <= loan.months && dueDayOf(loan, month) < today; month++) {
    const owedByThen =
      month === loan.months ? totalOf(loan) : month * Math.floor(totalOf(loan) / loan.months);
    if (owedByThen <= paidOf(loan)) continue;
    arrears.overdueAmount = owedByThen - paidOf(loan);
    arrears.daysOverdue ||= today - dueDayOf(loan, month);
  }
  return arrears;
}

export function statusOf(loan: PlainLoan): string {
  if (balanceOf(loan) === 0) return 'closed';
  return loan.inDefault ? 'defaulted' : 'active';
}

export function addPayment(loan: PlainLoan, id: string, amount: number): PlainPayment {
  const payment = { id, amount, applied: Math.min(amount, balanceOf(loan)), reversed: false };
  loan.payments.push(payment);
  return payment;
}

type Portfolio = Record<'disbursed' | 'collected' | 'outstanding', number> &
  Record<'par30Pct' | 'defaultRatePct', number | null>;

export function portfolioOf(loans: PlainLoan[], today: number): Portfolio {
  const total = (some: PlainLoan[], figure: (loan: PlainLoan) => number): number =>
    some.reduce((sum, loan) => sum + figure(loan), 0);
  const open = loans.filter((loan) => balanceOf(loan) > 0);
  const outstanding = total(open, balanceOf);
  const atRisk = open.filter((loan) => arrearsOf(loan, today).daysOverdue > 30);
  return {
    disbursed: total(loans, ({ principal }) => principal),
    collected: total(loans, paidOf),
    outstanding,
    par30Pct: open.length > 0 ? (100 * total(atRisk, balanceOf)) / outstanding : null,
    defaultRatePct:
      open.length > 0 ? (100 * open.filter(({ inDefault }) => inDefault).length) / open.length : null,
  };
}
