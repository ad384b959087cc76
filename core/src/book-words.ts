import { type Book, type EntryKind } from './journal';
import { type PotNames, potNameOf, POTS } from './savings';

export type BookSection = 'assets' | 'liabilities' | 'equity' | 'income' | 'costs';

/** What each book is called, where it stands in the reports, and what it holds. */
export const BOOK_WORDS: Record<Book, { label: string; section: BookSection; definition: string }> = {
  cash: { label: 'Cash', section: 'assets', definition: 'Cash in less cash out, with what staff hold.' },
  bank: { label: 'Bank', section: 'assets', definition: 'Money in less money out, by bank.' },
  mobile_money: {
    label: 'Mobile money',
    section: 'assets',
    definition: 'Money in less money out, by mobile money.',
  },
  loans: { label: 'Loans', section: 'assets', definition: 'Principal still owed, without interest.' },
  owed_by_clients: {
    label: 'Owed by clients',
    section: 'assets',
    definition: 'Money that clients owe outside any loan.',
  },
  held: {
    label: 'Held money',
    section: 'liabilities',
    definition: 'Overpayments that are owed back to clients.',
  },
  unmatched: {
    label: 'Unmatched money',
    section: 'liabilities',
    definition: 'Money that came in and is on no account yet.',
  },
  shares: { label: 'Shares', section: 'liabilities', definition: "Members' stakes." },
  deposits: {
    label: 'Deposits',
    section: 'liabilities',
    definition: "Members' regular savings, which back loans.",
  },
  savings: { label: 'Savings', section: 'liabilities', definition: "Members' ordinary savings." },
  tax: { label: 'Tax withheld', section: 'liabilities', definition: "Tax kept back from members' returns." },
  capital: {
    label: 'Capital',
    section: 'equity',
    definition: 'What the owners put in, less what they took out.',
  },
  opening: { label: 'Opening balances', section: 'equity', definition: 'Imported loans and opening cash.' },
  interest: { label: 'Interest', section: 'income', definition: 'Interest, counted when it is paid.' },
  fees: {
    label: 'Fees',
    section: 'income',
    definition: 'Loan fees and check fees, counted when they are paid.',
  },
  penalties: { label: 'Penalties', section: 'income', definition: 'Penalties, counted when they are paid.' },
  recoveries: {
    label: 'Recoveries',
    section: 'income',
    definition: 'Money paid on loans that were written off.',
  },
  sales: {
    label: 'Sales',
    section: 'income',
    definition: 'The cash price of goods sold on credit. What they cost you is an expense.',
  },
  write_offs: {
    label: 'Written off',
    section: 'costs',
    definition: 'Principal that was given up, without its interest.',
  },
  member_returns: {
    label: "Members' returns",
    section: 'costs',
    definition: 'Dividends and interest given to members.',
  },
  cash_differences: {
    label: 'Cash differences',
    section: 'costs',
    definition: 'Cash shortfalls that were written off, less cash left over.',
  },
  expenses: {
    label: 'Expenses',
    section: 'costs',
    definition: 'The expenses that an administrator recorded.',
  },
};

/** A pot goes by the name that its cooperative gave it. */
export function bookLabelOf(names: PotNames, book: Book): string {
  const pot = POTS.find((name) => name === book);
  return pot ? potNameOf(names, pot) : BOOK_WORDS[book].label;
}

/** Any other kind reads as its own name. */
const ENTRY_LABELS: Partial<Record<EntryKind, string>> = {
  payout: 'Loan paid out',
  hand_over: 'Goods handed over',
  import: 'Loan imported',
  held_applied: 'Held money applied',
  held_refunded: 'Held money refunded',
  reversal: 'Payment reversed',
  write_off: 'Loan written off',
  cancellation: 'Loan cancelled',
  refinanced: 'Settled by a top-up',
  top_up_difference: 'Top-up difference',
  reschedule: 'New schedule',
  resplit: 'Interest and principal divided again',
  unmatched_received: 'Unmatched money received',
  unmatched_assigned: 'Unmatched money assigned',
  unmatched_returned: 'Unmatched money returned',
  pot_payment: 'Paid in by a member',
  pot_reversal: "Member's payment reversed",
  pot_withdrawal: "Member's withdrawal",
  pot_withdrawal_returned: "Member's withdrawal returned",
  pot_applied: "Repaid from a member's savings",
  book_entry_reversed: 'Entry reversed',
};

export function entryLabelOf(kind: EntryKind): string {
  return ENTRY_LABELS[kind] ?? `${kind.charAt(0).toUpperCase()}${kind.slice(1).replaceAll('_', ' ')}`;
}
