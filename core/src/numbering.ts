/** The short numbers that people read aloud, made from a record's serial number. */

const FIRST_ACCOUNT = 10_000;
const FIRST_RECEIPT = 1_000_000;

/** A stored number is its lender's base, which is a multiple of this, plus the serial number. */
export const NUMBERS_PER_LENDER = 10 ** 10;

export function serialOf(number: number): number {
  return number % NUMBERS_PER_LENDER;
}

export function accountNoOf(number: number): string {
  return `A${FIRST_ACCOUNT + serialOf(number)}`;
}

/** The serial number behind a typed account number such as "A10023", or null. */
export function parseAccountNo(text: string): number | null {
  const digits = /^\s*a[\s-]?(\d{5,9})\s*$/i.exec(text)?.[1];
  return digits ? Number(digits) - FIRST_ACCOUNT : null;
}

/** Seven digits or more, so that a phone never offers one as a six-digit security code. */
export function receiptNoOf(number: number): string {
  return `R${FIRST_RECEIPT + serialOf(number)}`;
}

/** What a payment taken offline shows until it has a receipt number, such as "T-4F2A-91C". */
export function provisionalCodeOf(paymentId: string): string {
  const end = paymentId.slice(-7).toUpperCase();
  return `T-${end.slice(0, 4)}-${end.slice(4)}`;
}
