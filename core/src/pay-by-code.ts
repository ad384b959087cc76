import type { PayCode } from './api/pay-codes';
import { bandCharge } from './charges';
import { roundUpToStep } from './checkout';
import { currencyDigits } from './money';

interface CodeBill {
  /** What the customer types. It is in whole units, because many wallets take no cents. */
  toSend: number;
  roundedUpBy: number;
  /** These two are null where the code has no table, or the amount is past its end. */
  charge: number | null;
  total: number | null;
}

/** What it costs to send `amount` to a code. */
export function billByCode(amount: number, charges: PayCode['charges'], currency: string): CodeBill {
  const unit = 10 ** currencyDigits(currency);
  const toSend = roundUpToStep(amount, 0, unit);
  const bands = charges.map(({ upTo, ...cost }, index) => ({
    ...cost,
    from: (charges[index - 1]?.upTo ?? 0) + 1,
    to: upTo,
  }));
  const charge = bandCharge(bands, toSend);
  return { toSend, roundedUpBy: toSend - amount, charge, total: charge === null ? null : toSend + charge };
}
