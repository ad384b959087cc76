/** The largest single amount, in minor units. */
export const MAX_AMOUNT = 1_000_000_000_000;

// ISO 4217's own table, not Intl's: Intl's digits differ between releases, which would rescale stored money.
const NO_DECIMALS = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMALS = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

export function currencyDigits(currency: string): number {
  if (NO_DECIMALS.includes(currency)) return 0;
  return THREE_DECIMALS.includes(currency) ? 3 : 2;
}

/** Minor units as a plain decimal in major units: 123450 KES is "1234.50". */
export function toMajor(minor: number, currency: string): string {
  const digits = currencyDigits(currency);
  const figures = String(Math.abs(minor)).padStart(digits + 1, '0');
  const plain = digits === 0 ? figures : `${figures.slice(0, -digits)}.${figures.slice(-digits)}`;
  return minor < 0 ? `-${plain}` : plain;
}

/** "1,234". `toLocaleString` would do, but it is slow enough to hold up a list on a cheap phone. */
export function groupThousands(figure: number | string): string {
  return String(figure).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** "1,234.50" */
export function formatAmount(minor: number, currency: string): string {
  return groupThousands(toMajor(minor, currency));
}

/** "KES 1,234.50", in plain ASCII so that it survives an SMS. */
export function formatMoney(minor: number, currency: string): string {
  return `${currency} ${formatAmount(minor, currency)}`;
}

export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string };

const TYPED_AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)?(?:\.(\d*))?$/;

/** Reads an amount in major units as people type it ("1,000,000", "1 000", "UGX 500", "500/=") into minor units. */
export function parseAmount(text: string, currency: string): Parsed<number> {
  const bare = text
    .toUpperCase()
    .replace(currency, '')
    .replace(/\/[=-]\s*$/, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (bare === '') return { ok: false, message: 'Enter an amount' };
  const [, whole = '', decimals = ''] = TYPED_AMOUNT.exec(bare) ?? [];
  const digits = currencyDigits(currency);
  if (whole === '' && decimals === '') {
    return {
      ok: false,
      message: `Write the amount like ${formatAmount(1_250 * 10 ** digits, currency)}`,
    };
  }
  if (decimals.length === 3 && digits < 3 && /^[1-9]\d{0,2}$/.test(whole)) {
    return {
      ok: false,
      message: `"${bare}" could be thousands or decimals. Use a comma for thousands: ${whole},${decimals}`,
    };
  }
  if (/[1-9]/.test(decimals.slice(digits))) {
    return { ok: false, message: `${currency} has ${digits === 0 ? 'no' : `only ${digits}`} decimal places` };
  }
  const value = Number(whole.replace(/\D/g, '') + decimals.slice(0, digits).padEnd(digits, '0'));
  if (value > MAX_AMOUNT) {
    return { ok: false, message: `The largest amount is ${formatMoney(MAX_AMOUNT, currency)}` };
  }
  return { ok: true, value };
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** An exact fraction, with a denominator above 0. */
export type Ratio = readonly [numerator: bigint, denominator: bigint];

export function ratio(numerator: number, denominator = 1): Ratio {
  return [BigInt(numerator), BigInt(denominator)];
}

/** The rate has up to four decimals. */
export function ratioOfPct(ratePct: number): Ratio {
  return ratio(Math.round(ratePct * 10_000), 1_000_000);
}

/** The lowest rate of four decimals that gives at least this much interest. */
export function termRateAtLeast(principal: number, interest: number): number {
  return partRoundedUp(1_000_000, ratio(interest, principal)) / 10_000;
}

export function productOf(...factors: Ratio[]): Ratio {
  return factors.reduce(([a, b], [c, d]) => [a * c, b * d]);
}

/** `amount × share`, computed exactly and rounded half up once. Neither is negative. */
export function partOf(amount: number, [numerator, denominator]: Ratio): number {
  const two = BigInt(2);
  return Number((two * BigInt(amount) * numerator + denominator) / (two * denominator));
}

/** The same, rounded up to a multiple of `step`. */
export function partRoundedUp(amount: number, [numerator, denominator]: Ratio, step = 1): number {
  const divisor = denominator * BigInt(step);
  return Number((BigInt(amount) * numerator + divisor - BigInt(1)) / divisor) * step;
}

/** `amount × ratePct / 100 × times`, rounded half up once. */
export function percentOf(amount: number, ratePct: number, times = 1): number {
  return partOf(amount, productOf(ratioOfPct(ratePct), ratio(times)));
}

/** A share from 0 to 100 with two decimals, or null where there is nothing to divide by. */
export function sharePct(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.round((part / whole) * 10_000) / 100;
}

/** Divides `amount` by the weights, rounding down. The spare units go to the largest remainders, so the parts add up. */
export function shareOut(amount: number, weights: readonly number[]): number[] {
  const whole = weights.reduce((total, weight) => total + BigInt(weight), 0n);
  if (whole === 0n) return weights.map(() => 0);
  const shares = weights.map((weight) => {
    const exact = BigInt(amount) * BigInt(weight);
    return { part: Number(exact / whole), remainder: exact % whole };
  });
  const spare = amount - sum(shares.map(({ part }) => part));
  const byRemainder = [...shares].sort((a, b) => Number(b.remainder - a.remainder));
  for (const share of byRemainder.slice(0, spare)) share.part += 1;
  return shares.map(({ part }) => part);
}
