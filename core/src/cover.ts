import { partRoundedUp, ratio, shareOut, sum } from './money';

/** The multiple has at most two decimals. */
export function borrowingLimitOf(multiple: number, deposits: number, principalOwed: number): number {
  const most = (BigInt(deposits) * BigInt(Math.round(multiple * 100))) / 100n;
  return Math.max(Number(most) - principalOwed, 0);
}

/** What stays locked of `amount`, which covered `principal` at approval. */
export function coverLeftOf(amount: number, principal: number, principalLeft: number): number {
  return Math.min(amount, partRoundedUp(amount, ratio(principalLeft, principal)));
}

/** The borrower's deposits go first, and the guarantors give the rest in proportion to their pledges. */
export function takingOf(
  owed: number,
  own: number,
  pledges: readonly number[],
): { own: number; pledges: number[] } {
  const fromOwn = Math.min(owed, own);
  return { own: fromOwn, pledges: shareOut(Math.min(owed - fromOwn, sum(pledges)), pledges) };
}
