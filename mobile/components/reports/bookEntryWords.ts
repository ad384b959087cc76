import type { BookEntryKind } from '@lending/core';

/** What each kind is for, and what its `channel` means. */
export const BOOK_ENTRY_WORDS: Record<BookEntryKind, { hint: string; channel: string }> = {
  expense: { hint: 'Rent, wages, airtime, stock and other costs.', channel: 'Paid from' },
  capital_in: { hint: 'Money that an owner puts into the business.', channel: 'Paid into' },
  capital_out: { hint: 'Money that an owner takes out. It is not a cost.', channel: 'Taken from' },
  opening_cash: { hint: 'Money that you already had when you began these books.', channel: 'Kept in' },
  transfer: { hint: 'Your own money moved, such as cash taken to the bank.', channel: 'From' },
};
