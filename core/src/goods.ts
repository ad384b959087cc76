/** The share of a sale's full price that has been paid, to one decimal and never rounded up. */
export function paidPctOf(paid: number, fullPrice: number): number {
  return fullPrice > 0 ? Number((BigInt(paid) * 1000n) / BigInt(fullPrice)) / 10 : 0;
}

/** What a sale's proceeds do to an account that can take `owed`. */
export function proceedsOf(
  price: number,
  costs: number,
  owed: number,
): { net: number; applied: number; held: number } {
  const net = price - costs;
  const applied = Math.min(net, owed);
  return { net, applied, held: net - applied };
}
