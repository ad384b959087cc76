/** A dash where there was nothing to divide by. */
export function formatPct(pct: number | null): string {
  return pct === null ? '–' : `${pct}%`;
}
