import type { BookEntry } from './api/book-entries';
import { type Book, credit, debit, type Posting } from './journal';

export function bookEntryPostingsOf({
  kind,
  amount,
  channel,
  toChannel,
}: Pick<BookEntry, 'kind' | 'amount' | 'channel' | 'toChannel'>): Posting[] {
  const sides: Record<typeof kind, [debited: Book, credited: Book]> = {
    expense: ['expenses', channel],
    capital_in: [channel, 'capital'],
    capital_out: ['capital', channel],
    opening_cash: [channel, 'opening'],
    transfer: [toChannel ?? channel, channel],
  };
  const [debited, credited] = sides[kind];
  return [debit(debited, amount), credit(credited, amount)];
}
