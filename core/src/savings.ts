import { addMonths, type Day, formatDay } from './calendar';
import { sum } from './money';
import { fieldRefusal, Refusal } from './refusals';

/** Each is also a book of the journal. */
export const POTS = ['shares', 'deposits', 'savings'] as const;
export type Pot = (typeof POTS)[number];
export type PotAmounts = Record<Pot, number>;

const USUAL_NAMES: Record<Pot, string> = { shares: 'Shares', deposits: 'Deposits', savings: 'Savings' };

/** An organization's names for the pots. One with no name is hidden. */
export type PotNames = Record<`${Pot}Name`, string | null>;

export function potNameOf(names: PotNames, pot: Pot): string {
  return names[`${pot}Name`] ?? USUAL_NAMES[pot];
}

/** A hidden pot takes no payments, and is shown only to a member who has money in it. */
export function isPotHidden(names: PotNames, pot: Pot): boolean {
  return names[`${pot}Name`] === null;
}

export function eachPot<T>(valueOf: (pot: Pot) => T): Record<Pot, T> {
  return { shares: valueOf('shares'), deposits: valueOf('deposits'), savings: valueOf('savings') };
}

export function potAmountsOf(amounts: Partial<PotAmounts> = {}): PotAmounts {
  return eachPot((pot) => amounts[pot] ?? 0);
}

/** The pots that have an amount. */
export function potsIn(amounts: Partial<PotAmounts> = {}): Pot[] {
  return POTS.filter((pot) => (amounts[pot] ?? 0) > 0);
}

/** "Deposits and Savings" */
export function potWordsOf(names: PotNames, amounts: Partial<PotAmounts> = {}): string {
  const words = potsIn(amounts).map((pot) => potNameOf(names, pot));
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}

export function totalOfPots(amounts: Partial<PotAmounts> = {}): number {
  return sum(POTS.map((pot) => amounts[pot] ?? 0));
}

/** A pot's balance, and the parts of it that cannot be taken out. */
export interface PotStanding {
  balance: number;
  /** For withdrawals and transfers that were asked for and are not yet paid. */
  setAside: number;
  /** Covers loans. */
  locked: number;
  /** Paid in by mobile money that the provider has yet to confirm. */
  verifying: number;
}

export function freeOf({ balance, setAside, locked, verifying }: PotStanding): number {
  return Math.max(balance - setAside - locked - verifying, 0);
}

const BACK_DATING_MONTHS = 24;

export function earliestPotDay(today: Day): Day {
  return addMonths(today, -BACK_DATING_MONTHS);
}

/** Why these pots cannot take a payment, or null where they can. The form and the server both ask here. */
export function potPaymentRefusal(
  member: { leftOn: Day | null } | undefined,
  { pots, paidOn }: { pots: Partial<PotAmounts>; paidOn: Day },
  { today, names }: { today: Day; names: PotNames },
): Refusal | null {
  if (!member) return new Refusal('conflict', 'This client is not a member');
  if (member.leftOn) return new Refusal('conflict', `This member left on ${formatDay(member.leftOn)}`);
  const hidden = potsIn(pots).find((pot) => isPotHidden(names, pot));
  if (hidden) return new Refusal('conflict', `${potNameOf(names, hidden)} are not in use here`);
  if (paidOn > today) return fieldRefusal('paidOn', 'The date cannot be in the future');
  if (paidOn < earliestPotDay(today)) return fieldRefusal('paidOn', 'The date cannot be over two years ago');
  return null;
}

/** The number after "M0412" is "M0413", unless numbers have been skipped beyond it. */
export function memberNoAfter(highest = 'M0000', skippedThrough = 0): string {
  return highest.replace(/\d{1,9}$/, (digits) =>
    String(Math.max(Number(digits), skippedThrough) + 1).padStart(digits.length, '0'),
  );
}

/** The digits that a member number ends in, which say how far the lender's numbering has come. */
export function memberSerialOf(memberNo: string): number | null {
  const digits = /\d{1,9}$/.exec(memberNo)?.[0];
  return digits ? Number(digits) : null;
}
