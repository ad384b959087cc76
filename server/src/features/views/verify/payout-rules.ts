import type { Row } from '../../../db/tables';
import type { Payout } from './queries';

export function* payoutFaults(account: Row<'accounts'>, payouts: Payout[]): Generator<string> {
  const live = payouts.filter(({ status }) => status !== 'failed');
  if (live.length > 1) yield `it has ${live.length} live payouts`;

  // Goods are handed over, and an imported loan was paid out before it came here.
  const moneyWasSent =
    account.product === 'cash_loan' && account.disbursedAt !== null && account.loanNo === null;
  const sent = live.some(({ status }) => status === 'sent');
  if (sent !== moneyWasSent)
    yield sent ? 'a payout was sent that did not start it' : 'it started with no payout sent';
  if (account.cancelledAt && live.length > 0) yield 'it is cancelled, but has a live payout';

  for (const { gross, charge, net } of live) {
    if (gross !== account.principal)
      yield `its payout is of ${gross}, but its principal is ${account.principal}`;
    if (gross !== charge + net) yield `its payout of ${gross} is not the charge ${charge} + the net ${net}`;
  }
}
