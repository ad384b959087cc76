const UNITS = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const;

/** 1,500,000 as "1.5M". */
export function shortFigure(value: number): string {
  const [size, letter] = UNITS.find(([unit]) => Math.abs(value) >= unit) ?? [1, ''];
  return `${Number((value / size).toFixed(2))}${letter}`;
}

/** The smallest round step of which `levels` reach `highest`. */
function roundStep(highest: number, levels: number): number {
  const least = Math.max(1, highest / levels);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  return Math.ceil(
    ([1, 1.5, 2, 2.5, 3, 4, 5, 6, 8].find((step) => step * magnitude >= least) ?? 10) * magnitude,
  );
}

/** An axis through zero that reaches every value, in about `levels` round steps. At least one is above zero. */
export function axisFor(values: number[], levels: number): { step: number; above: number; below: number } {
  const [highest, lowest] = [Math.max(0, ...values), Math.min(0, ...values)];
  const step = roundStep(highest - lowest, levels);
  const below = Math.ceil(Math.abs(lowest) / step);
  return { step, below, above: Math.max(1, Math.ceil(highest / step), levels - below) };
}
