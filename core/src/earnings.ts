import type { Earnings, TrialBalance } from './api/reports';
import { type Book, BOOKS } from './journal';
import { sum } from './money';

/** Each book's debits less its credits. A book that is left out has none. */
type Nets = ReadonlyMap<Book, number>;

export const EARNING_BOOKS = ['interest', 'fees', 'penalties', 'recoveries', 'write_offs'] as const;

export function earningsOf(nets: Nets): Omit<Earnings, 'from' | 'to'> {
  const credited = (book: Book): number => 0 - (nets.get(book) ?? 0);
  return {
    interest: credited('interest'),
    fees: credited('fees'),
    penalties: credited('penalties'),
    recoveries: credited('recoveries'),
    writtenOff: nets.get('write_offs') ?? 0,
    earned: sum(EARNING_BOOKS.map(credited)),
  };
}

export function trialBalanceOf(nets: Nets): TrialBalance['items'] {
  return BOOKS.map((book) => {
    const net = nets.get(book) ?? 0;
    return { book, debit: Math.max(0, net), credit: Math.max(0, -net) };
  });
}
