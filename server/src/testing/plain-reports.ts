import {
  arrearsOf,
  balanceOf,
  booksOf,
  branchOf,
  dateOf,
  type PlainLoan,
  type PlainRange,
} from './plain-book';

/** More of the plain model: what the ageing report and the loans export should say. */

const BANDS = [
  { lastDay: 0, pct: 1 },
  { lastDay: 30, pct: 5 },
  { lastDay: 60, pct: 25 },
  { lastDay: 90, pct: 50 },
  { lastDay: Infinity, pct: 100 },
];

function openOn(loans: PlainLoan[], { to, branchId }: PlainRange): PlainLoan[] {
  return loans.filter(
    (loan) =>
      loan.startDay <= to && balanceOf(loan, to) > 0 && (!branchId || branchOf(loan, to) === branchId),
  );
}

const principalOf = (loans: PlainLoan[], to: number): number => booksOf(loans, { from: 0, to }).loans ?? 0;

export function ageingOf(loans: PlainLoan[], range: PlainRange): { principal: number; provision: number }[] {
  const bandOf = (loan: PlainLoan): unknown =>
    BANDS.find(({ lastDay }) => arrearsOf(loan, range.to).daysOverdue <= lastDay);
  return BANDS.map((band) => {
    const principal = principalOf(
      openOn(loans, range).filter((loan) => bandOf(loan) === band),
      range.to,
    );
    return { principal, provision: Math.floor((principal * band.pct + 50) / 100) };
  });
}

/** The rows of the loans that were open, oldest first. */
export function exportedLoansOf(loans: PlainLoan[], range: PlainRange): Record<string, string>[] {
  return openOn(loans, range).map((loan) => {
    const { daysOverdue, overdueAmount } = arrearsOf(loan, range.to);
    return {
      'Disbursed on': dateOf(loan.startDay),
      Balance: String(balanceOf(loan, range.to)),
      'Principal outstanding': String(principalOf([loan], range.to)),
      Arrears: String(overdueAmount),
      'Days overdue': String(daysOverdue),
    };
  });
}
