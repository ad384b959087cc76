import type { CheckoutQuote } from './api/checkout';
import { MINUTE_MS } from './calendar';

export const QUOTE_LIFE_MS = 5 * MINUTE_MS;
/** For this long, an unanswered prompt stops the client being sent another. */
export const PROMPT_OPEN_MS = 10 * MINUTE_MS;
export const STAFF_PROMPTS_PER_DAY = 3;

/**
 * Raises a repayment until it and the fees make a multiple of what the provider can move. Rounding down would leave
 * every instalment a few cents overdue, and a last balance of a few cents unpayable.
 */
export function roundUpToStep(amount: number, fees: number, step: number): number {
  return Math.ceil((amount + fees) / step) * step - fees;
}

const SHOWN_PARTS = ['amount', 'feesIncluded', 'charge', 'total', 'balanceAfter', 'phone'] as const;
export type QuotePart = (typeof SHOWN_PARTS)[number];

type Shown = Pick<CheckoutQuote, QuotePart | 'fees'>;

/** The parts of a checkout that are no longer what the customer was shown. */
export function changedParts(shown: Shown, current: Shown): QuotePart[] {
  const checksIn = ({ fees }: Shown): string => fees.map(({ id }) => id).join();
  return SHOWN_PARTS.filter(
    (part) =>
      shown[part] !== current[part] || (part === 'feesIncluded' && checksIn(shown) !== checksIn(current)),
  );
}
