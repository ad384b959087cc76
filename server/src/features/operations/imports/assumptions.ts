import { POTS } from '@lending/core';
import { type DateOrder, hasUnclearYear, possibleOrders } from '../../base/spreadsheets/dates';
import { type Book, NO_CELLS } from './columns';
import { hasLoan, isTotals } from './rows';
import { namesOtherOrder } from './units';
import { methodIn } from './values';

interface Assumptions {
  dateOrderInDoubt: boolean;
  lacksBranch: boolean;
  /** Each thing taken for granted in reading this file, in words for whoever checks the dry run. */
  notes: string[];
}

/** What the headings alone leave to be assumed. */
function headingNotes({ headings, ignored }: Book): (string | false | undefined)[] {
  const named = methodIn(`${headings.monthlyRatePct} ${headings.interest}`);
  return [
    named === 'reducing_instalments' &&
      !headings.method &&
      'Interest is on the reducing balance, in equal instalments. For equal principal, say so in a column named Method.',
    POTS.some((pot) => headings[pot]) &&
      !headings.asAt &&
      "Members' balances count from today. For a dividend on earlier months, give their date in a column named Savings as at.",
    ignored.length > 0 && `These columns were not used: ${ignored.slice(0, 20).join(', ')}.`,
  ];
}

export async function findAssumptions(book: Book, dateOrder: DateOrder): Promise<Assumptions> {
  const { headings } = book;
  const dates = { ours: 0, theirs: 0, either: '' };
  const some = { noBalance: false, noPaid: false, unusedItem: false, noBranch: false, noFrequency: false };
  for await (const rows of book.rows()) {
    for (const row of rows.filter((one) => !isTotals(one))) {
      const { cells } = row;
      const { asAt, joinedOn } = cells.asAt === undefined ? NO_CELLS : cells;
      for (const text of [cells.disbursedOn, cells.dob, cells.firstDueOn, asAt, joinedOn]) {
        const orders = possibleOrders(text);
        if (orders.length === 2 || hasUnclearYear(text)) dates.either ||= text;
        if (orders.length === 1) dates[orders[0] === dateOrder ? 'ours' : 'theirs']++;
      }
      some.noBranch ||= !cells.branch;
      if (!hasLoan(cells, book)) continue;
      some.noBalance ||= !cells.balance;
      some.noPaid ||= !cells.paidToDate;
      some.unusedItem ||= cells.item !== '' && cells.product === '';
      some.noFrequency ||= cells.period !== '' && !cells.frequency && !cells.loanType;
    }
  }
  const dateOrderInDoubt = dates.theirs > Math.max(1, dates.ours) || namesOtherOrder(book, dateOrder);
  const hasOtherTerms =
    headings.method ??
    headings.loanType ??
    headings.termRatePct ??
    headings.interest ??
    headings.totalPayable;
  const isFlatMonthly = !hasOtherTerms && (methodIn(headings.monthlyRatePct ?? '') ?? 'flat') === 'flat';
  const notes = [
    dates.either &&
      !dateOrderInDoubt &&
      `Dates such as ${dates.either} were read ${dateOrder}, as is usual in your country.`,
    some.noBalance &&
      `Where there is no Balance, it was worked out ${isFlatMonthly ? 'at flat monthly interest' : "from the loan's terms"}.`,
    some.noPaid &&
      (headings.paidToDate
        ? 'An empty Paid to date was read as nothing paid.'
        : 'What was paid was worked out from the Balance.'),
    some.noFrequency &&
      'Where there is no Repayment, a period in days was read as paid daily, in weeks as weekly and in months as monthly.',
    some.unusedItem &&
      'Rows with an Item but no Product were read as cash loans. If they are sales, write Credit sale under Product.',
    ...headingNotes(book),
  ];
  return {
    dateOrderInDoubt,
    lacksBranch: some.noBranch,
    notes: notes.filter((note): note is string => Boolean(note)),
  };
}
