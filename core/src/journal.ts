/** The fixed list of books, in the order of a trial balance. */
export const BOOKS = [
  'cash',
  'bank',
  'mobile_money',
  'loans',
  'owed_by_clients',
  'held',
  'unmatched',
  'shares',
  'deposits',
  'savings',
  'tax',
  'capital',
  'opening',
  'interest',
  'fees',
  'penalties',
  'recoveries',
  'sales',
  'write_offs',
  'member_returns',
  'cash_differences',
  'expenses',
] as const;
export type Book = (typeof BOOKS)[number];

/** Books that are kept for each client, so that a posting to one says whose money it is. */
export const CLIENT_BOOKS: readonly Book[] = ['owed_by_clients', 'held', 'shares', 'deposits', 'savings'];

export type CountsAs = 'disbursed' | 'collected' | 'neither';

/** Every kind of entry, with the total that its `amount` adds to. */
export const ENTRY_KINDS = {
  payout: 'disbursed',
  hand_over: 'disbursed',
  /** The provider took the payout back, and the account awaits another. */
  payout_returned: 'disbursed',
  /** A payout that arrived on top of another, or after its account was cancelled. */
  stray_payout: 'neither',
  /** A payout that came back and changed no account. */
  stray_payout_returned: 'neither',
  /** A manager recorded that such money was repaid, by the client or to them, or is lost. */
  stray_payout_repaid: 'neither',
  stray_payout_lost: 'neither',
  sale_deposit: 'neither',
  /** A top-up's payout settles the earlier loan. */
  refinanced: 'neither',
  /** That loan owed more, or less, than the payout had kept back for it. */
  top_up_difference: 'neither',
  /** These two take a loan or sale out of the total again. */
  cancellation: 'disbursed',
  goods_returned: 'disbursed',
  repossession: 'neither',
  import: 'neither',
  payment: 'collected',
  held_applied: 'collected',
  /** Mirrors a `payment` or a `held_applied`. */
  reversal: 'collected',
  /** After a reversal or a withdrawn penalty, the payments that stand divide differently. */
  resplit: 'neither',
  /** What a payment had put toward a penalty that was withdrawn becomes held money. */
  penalty_held: 'collected',
  /** A provider reversed a payment that a later change rests on, so the client owes it apart from the account. */
  payment_owed: 'neither',
  penalty: 'neither',
  penalty_withdrawn: 'neither',
  waiver: 'neither',
  rebate: 'neither',
  reschedule: 'neither',
  write_off: 'neither',
  /** Money for an account that was written off. */
  recovery: 'neither',
  recovery_reversed: 'neither',
  /** Mirrors the entry of a change to a loan. */
  change_undone: 'neither',
  held_refunded: 'neither',
  /** The payment behind a refund was reversed, so the client owes the refund back. */
  refund_owed: 'neither',
  refund_recovered: 'neither',
  unmatched_received: 'neither',
  /** Takes the money out of `unmatched`, beside the payment that it becomes. */
  unmatched_assigned: 'neither',
  unmatched_returned: 'neither',
  /** What a member held when they were imported. */
  pot_opening: 'neither',
  pot_opening_undone: 'neither',
  /** The parts of a payment that go to a member's pots. */
  pot_payment: 'neither',
  /** Undoes a `pot_payment`. What a provider takes back and the pot no longer has is owed by the client. */
  pot_reversal: 'neither',
  pot_withdrawal: 'neither',
  /** The provider took a withdrawal back, so the money is in its pot again. */
  pot_withdrawal_returned: 'neither',
  share_transfer: 'neither',
  /** A member's own savings repay their loan, or after a default the deposits that covered it do. */
  pot_applied: 'collected',
  /** A dividend or interest, into one member's savings. */
  member_return: 'neither',
  member_return_reversed: 'neither',
  /** A shortfall that a manager gave up. Negative for an excess that the lender kept. */
  cash_written_off: 'neither',
  /** These six are the lender's own money, recorded by an administrator. */
  expense: 'neither',
  capital_in: 'neither',
  capital_out: 'neither',
  opening_cash: 'neither',
  transfer: 'neither',
  book_entry_reversed: 'neither',
} as const satisfies Record<string, CountsAs>;
export type EntryKind = keyof typeof ENTRY_KINDS;

export function kindsCountedAs(total: CountsAs): EntryKind[] {
  return (Object.keys(ENTRY_KINDS) as EntryKind[]).filter((kind) => ENTRY_KINDS[kind] === total);
}

export const CLOSED_AS = ['repaid', 'paid_off', 'refinanced', 'written_off', 'cancelled'] as const;
export type ClosedAs = (typeof CLOSED_AS)[number];

/** One side of an entry. A debit is positive and a credit negative. */
export interface Posting {
  book: Book;
  amount: number;
  /** For one of `CLIENT_BOOKS`, where it is not the entry's own client. */
  clientId?: string | null;
}

export function debit(book: Book, amount: number): Posting {
  return { book, amount };
}

export function credit(book: Book, amount: number): Posting {
  return { book, amount: -amount };
}
