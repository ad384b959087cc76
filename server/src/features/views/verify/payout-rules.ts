import { principalOf } from '@lending/core';
import type { Row } from '../../../db/tables';
import type { BookTotal } from './groups';
import type { Entry, Payout } from './queries';

export function* payoutFaults(
  account: Row<'accounts'>,
  payouts: Payout[],
  entries: Entry[],
  inBook: BookTotal,
): Generator<string> {
  const live = payouts.filter(({ status }) => status !== 'failed');
  if (live.length > 1) yield `it has ${live.length} live payouts`;

  // Goods are handed over, and an imported loan was paid out before it came here.
  const moneyWasSent =
    account.product === 'cash_loan' &&
    account.disbursedAt !== null &&
    account.loanNo === null &&
    !account.cancelledAt;
  const sent = live.some(({ status }) => status === 'sent');
  if (sent !== moneyWasSent)
    yield sent ? 'a payout was sent that did not start it' : 'it started with no payout sent';
  if (account.cancelledAt && live.length > 0) yield 'it is cancelled, but has a live payout';

  for (const entry of entries.filter(({ kind }) => kind === 'payout')) {
    const payout = payouts.find(({ id }) => id === entry.sourceId);
    if (!payout || inBook([entry], payout.channel) !== -payout.gross) {
      yield `entry ${entry.number} does not match its payout`;
    }
  }
  for (const payout of live) {
    const { gross, charge, net } = payout;
    if (principalOf(payout) !== account.principal)
      yield `its payout is of ${principalOf(payout)}, but its principal is ${account.principal}`;
    if (gross !== charge + net) yield `its payout of ${gross} is not the charge ${charge} + the net ${net}`;
  }
}
