import { percentOf } from './money';

/** One row of a provider's tariff. Both bounds are inclusive, and amounts are in minor units. */
export interface ChargeBand {
  from: number;
  to: number;
  flat: number;
  pct: number;
}

/**
 * The charge on `amount`, rounded up to a multiple of `step`, or null where no band covers it.
 * The band is looked up on the amount before the charge, so a charge never moves a payment into the next band.
 */
export function bandCharge(bands: readonly ChargeBand[], amount: number, step = 1): number | null {
  const band = bands.find(({ from, to }) => from <= amount && amount <= to);
  return band ? Math.ceil((band.flat + percentOf(amount, band.pct)) / step) * step : null;
}

/**
 * Tariffs are printed in whole units ("1 to 100, 101 to 500"), which leaves 100.50 in no band.
 * Starts each band straight after the one before wherever the gap is under one whole unit.
 */
export function closeBandGaps(bands: readonly ChargeBand[], wholeUnit: number): ChargeBand[] {
  return bands.map((band, index) => {
    const previous = bands[index - 1];
    return previous && band.from - previous.to <= wholeUnit ? { ...band, from: previous.to + 1 } : band;
  });
}

/** Whether every band runs upwards and starts after the one before it ends. */
export function bandsAscend(bands: readonly ChargeBand[]): boolean {
  return bands.every(({ from, to }, index) => from <= to && from > (bands[index - 1]?.to ?? -1));
}
