import type { BalanceSheet, BookLine, EarningFigures, IncomeAndCosts, TrialBalance } from './api/reports';
import { BOOK_WORDS, type BookSection } from './book-words';
import { type Book, BOOKS } from './journal';
import { sum } from './money';
import { POTS } from './savings';

/** Each book's debits less its credits. A book that is left out has none. */
export type Nets = ReadonlyMap<Book, number>;

export const EARNING_BOOKS = ['interest', 'fees', 'penalties', 'recoveries', 'write_offs'] as const;
const MEMBER_BOOKS: readonly Book[] = [...POTS, 'tax', 'member_returns'];

const booksIn = (section: BookSection): Book[] =>
  BOOKS.filter((book) => BOOK_WORDS[book].section === section);
export const PROFIT_BOOKS = [...booksIn('income'), ...booksIn('costs')];

/** 1 for a book that a debit raises, and -1 for one that a credit raises. */
export function signOf(book: Book): 1 | -1 {
  return ['assets', 'costs'].includes(BOOK_WORDS[book].section) ? 1 : -1;
}

const amountIn = (nets: Nets, book: Book): number => signOf(book) * (nets.get(book) ?? 0) || 0;
const creditedTo = (nets: Nets, books: readonly Book[]): number =>
  0 - sum(books.map((book) => nets.get(book) ?? 0));

/** A lender without savings is not shown the members' books, unless one still holds something. */
function shown(books: readonly Book[], nets: Nets, savingsOn: boolean): Book[] {
  return books.filter((book) => savingsOn || !MEMBER_BOOKS.includes(book) || nets.get(book));
}

function linesIn(section: BookSection, nets: Nets, savingsOn: boolean): BookLine[] {
  return shown(booksIn(section), nets, savingsOn).map((book) => ({ book, amount: amountIn(nets, book) }));
}

export function totalOfLines(lines: readonly BookLine[]): number {
  return sum(lines.map(({ amount }) => amount));
}

export function earningsOf(nets: Nets): EarningFigures {
  return {
    interest: amountIn(nets, 'interest'),
    fees: amountIn(nets, 'fees'),
    penalties: amountIn(nets, 'penalties'),
    recoveries: amountIn(nets, 'recoveries'),
    writtenOff: amountIn(nets, 'write_offs'),
    earned: creditedTo(nets, EARNING_BOOKS),
  };
}

export function trialBalanceOf(nets: Nets, savingsOn: boolean): TrialBalance['items'] {
  return shown(BOOKS, nets, savingsOn).map((book) => {
    const net = nets.get(book) ?? 0;
    return { book, debit: Math.max(0, net), credit: Math.max(0, -net) };
  });
}

export function incomeAndCostsOf(
  nets: Nets,
  savingsOn: boolean,
): Pick<IncomeAndCosts, 'income' | 'costs' | 'profit'> {
  return {
    income: linesIn('income', nets, savingsOn),
    costs: linesIn('costs', nets, savingsOn),
    profit: creditedTo(nets, PROFIT_BOOKS),
  };
}

export function balanceSheetOf(nets: Nets, savingsOn: boolean): Omit<BalanceSheet, 'to' | 'importedOn'> {
  return {
    assets: linesIn('assets', nets, savingsOn),
    liabilities: linesIn('liabilities', nets, savingsOn),
    equity: linesIn('equity', nets, savingsOn),
    profit: creditedTo(nets, PROFIT_BOOKS),
  };
}
