export { gatewaySettingsSchema, type GatewaySettings } from './gateway-settings';

// Every amount here is in minor units of the organization's currency.

export interface Wallet {
  channel: 'mobile_money';
  /** E.164. */
  phone: string;
}

export interface BankDestination {
  channel: 'bank';
  bankName: string;
  accountNumber: string;
  accountName: string;
}

/** Which way the money goes, and the customer's end of it. */
export type Movement =
  { direction: 'collection'; party: Wallet } | { direction: 'payout'; party: Wallet | BankDestination };

/** `amount` is what the charge is worked out on: repayment plus fees for a collection, the gross for a payout. */
export type ChargeRequest = Movement & { amount: number };

export type ChargeRefusal = 'below_minimum' | 'above_maximum' | 'off_step' | 'nothing_left' | 'not_offered';

export type ChargeQuote =
  | { outcome: 'quoted'; charge: number }
  /** `message` is for the user. */
  | { outcome: 'refused'; reason: ChargeRefusal; message: string }
  /** Worth trying again. `reason` is for the log. */
  | { outcome: 'unavailable'; reason: string };

/** A prompt or a payout. Pass the same values at every call. */
export type Transfer = Movement & {
  /** Our uuid. The provider acts once on it, so a fresh attempt after a failure needs a fresh id. */
  id: string;
  /** What leaves or reaches the customer: the total of a collection, the net of a payout. */
  amount: number;
  charge: number;
  createdAt: Date;
  /** Where the provider says that something has changed. Ignore what it sends there, and ask. */
  callbackUrl?: string;
};

/** What the adapter has learned so far. Store it as JSON and hand it back; it starts as null. */
export interface Tracking {
  /** The provider has acknowledged the request, so it is never sent again. */
  accepted: boolean;
  serverCorrelationId?: string;
  reference?: string;
  pollsUsed: number;
  pollLimit?: number;
}

export type FailureReason =
  'declined' | 'insufficient_funds' | 'over_limit' | 'unknown_account' | 'not_authorised' | 'other';

/** The provider denies knowing a transfer that it never acknowledged; or it says that it did not act on this sending. */
export type Evidence = 'never_heard' | 'turned_away';

/** What a provider may add once money has moved. */
interface Particulars {
  /** The number that the customer sees. */
  receipt?: string;
  fee?: number;
  /** ISO 8601. With no zone, it is the provider's local time. */
  movedAt?: string;
}

/** `reference` is the provider's own, which its reversals name. */
export type TransferStatus =
  /** Includes every time-out, 5xx and unknown word. `detail` is for staff and the log. */
  | { state: 'pending'; detail: string; evidence?: Evidence }
  | ({ state: 'verifying' | 'completed'; reference: string } & Particulars)
  /** `message` is neutral and fit for the customer; `code` is the provider's own. */
  | { state: 'failed'; reason: FailureReason; message: string; code: string }
  | { state: 'reversed'; reference: string }
  /** Money moved, but not as asked. `amount` is what moved, or null where the currency or a party is wrong. */
  | { state: 'mismatch'; reference: string; detail: string; amount: number | null };

export type TransferReport = TransferStatus & { tracking: Tracking };

export function neverHeardOf(report: TransferReport): boolean {
  return report.state === 'pending' && report.evidence === 'never_heard';
}

export interface Reversal {
  reference: string;
  /** The `reference` of the transfer that was undone. */
  originalReference: string;
  /** Less than the transfer's amount for a partial reversal, and null where it is not in our currency. */
  amount: number | null;
}

export type ReversalSweep =
  { outcome: 'swept'; reversals: Reversal[] } | { outcome: 'unavailable'; reason: string };

/** No method rejects. Call them outside database transactions. */
export interface Gateway {
  baseUrl: string;
  /** The provider moves only multiples of this. */
  amountStep: number;
  quote(request: ChargeRequest): Promise<ChargeQuote>;
  /** Reports where a transfer stands, and never sends. Once it has ended, `pending` means only that there is no news. */
  recheck(transfer: Transfer, tracking: Tracking | null): Promise<TransferReport>;
  /** Only for a transfer that `recheck` has just reported as never heard of. `repeat`: an earlier sending may have got through. */
  send(transfer: Transfer, options: { repeat: boolean }): Promise<TransferReport>;
  /**
   * Every completed reversal or refund made in the period, from all of the provider's pages. It also looks a few
   * days before `since`, for reversals that completed late, so the same one comes back from several sweeps.
   */
  sweepReversals(since: Date, until: Date): Promise<ReversalSweep>;
  /** Tries the address, credentials and account without moving money. Resolves to what is wrong, or null. */
  diagnose(): Promise<string | null>;
  /** For trials: sends a completed payout again under its id. A provider that does not refuse it pays twice. */
  refusesRepeat(transfer: Transfer, tracking: Tracking): Promise<boolean>;
  /** For trials: asks for a payment to be given back. Resolves to what is wrong, or null. */
  reverse(reference: string): Promise<string | null>;
}
