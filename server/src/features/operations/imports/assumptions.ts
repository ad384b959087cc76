import type { Book } from './book';
import { type DateOrder, hasUnclearYear, possibleOrders } from '../../base/spreadsheets/dates';
import { namesOtherOrder } from './units';

interface Assumptions {
  dateOrderInDoubt: boolean;
  /** Each thing taken for granted in reading this file, in words for whoever checks the dry run. */
  notes: string[];
}

export async function findAssumptions(book: Book, dateOrder: DateOrder): Promise<Assumptions> {
  const dates = { ours: 0, theirs: 0, either: '' };
  const some = { noBalance: false, noPaid: false, unusedItem: false };
  for await (const rows of book.rows()) {
    for (const { cells } of rows) {
      if (!cells.nationalId) continue;
      for (const text of [cells.disbursedOn, cells.dob]) {
        const orders = possibleOrders(text);
        if (orders.length === 2 || hasUnclearYear(text)) dates.either ||= text;
        if (orders.length === 1) dates[orders[0] === dateOrder ? 'ours' : 'theirs']++;
      }
      some.noBalance ||= !cells.balance;
      some.noPaid ||= !cells.paidToDate;
      some.unusedItem ||= cells.item !== '' && cells.product === '';
    }
  }
  const { ignored } = book.header;
  const dateOrderInDoubt = dates.theirs > Math.max(1, dates.ours) || namesOtherOrder(book.header, dateOrder);
  const notes = [
    dates.either &&
      !dateOrderInDoubt &&
      `Dates such as ${dates.either} were read ${dateOrder}, as is usual in your country.`,
    some.noBalance && 'Where there is no Balance, it was worked out at flat monthly interest.',
    some.noPaid && 'An empty Paid to date was read as nothing paid.',
    some.unusedItem &&
      'Rows with an Item but no Product were read as cash loans. If they are sales, write Credit sale under Product.',
    ignored.length > 0 && `These columns were not used: ${ignored.slice(0, 20).join(', ')}.`,
  ];
  return { dateOrderInDoubt, notes: notes.filter((note): note is string => Boolean(note)) };
}
