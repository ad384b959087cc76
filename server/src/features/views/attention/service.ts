import { type Attention, sum } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { countStuckPayments } from '../../operations/checkout/stuck';
import { countHeldMoney } from '../../operations/held-money/queries';
import { countRepeatedReferences } from '../../operations/payments/references';
import { countStrayPayouts } from '../../operations/payouts/strays';
import { countDeclaredReturns } from '../../operations/member-returns/queries';
import { countWaitingTransfers } from '../../operations/members/transfer-queries';
import { countWaitingWithdrawals } from '../../operations/payouts/pot-queries';
import { countStuckPayouts } from '../../operations/payouts/stuck';
import { countDifferences } from '../../operations/provider-statements/differences';
import { countUnmatched } from '../../operations/unmatched-money/queries';
import { countRefusedCash } from '../../operations/refused-cash/queries';
import { countRepeatedIds } from '../../people/clients/repeated-ids';
import { countFailedSms } from '../../base/sms/log';

/** Each count reads an index of unresolved items alone, so Home can afford it. */
export async function countAttention({ store: { db }, clock }: Context, caller: Caller): Promise<Attention> {
  const { scope } = caller;
  const counts = {
    potWithdrawals: await countWaitingWithdrawals(db, scope),
    potTransfers: await countWaitingTransfers(db, scope),
    declaredReturns: await countDeclaredReturns(db, scope.orgId),
    stuckPayouts: await countStuckPayouts(db, scope, clock.now()),
    strayPayouts: await countStrayPayouts(db, scope),
    refusedCash: await countRefusedCash(db, scope),
    heldMoney: await countHeldMoney(db, scope),
    unmatchedMoney: await countUnmatched(db, scope),
    amountDifferences: await countDifferences(db, scope),
    stuckPayments: await countStuckPayments(db, caller, clock.now()),
    repeatedReferences: await countRepeatedReferences(db, scope),
    repeatedIds: await countRepeatedIds(db, scope),
    failedSms: await countFailedSms(db, scope),
  };
  return { ...counts, total: sum(Object.values(counts)) };
}
