import { setTimeout as sleep } from 'node:timers/promises';
import { accountNoOf, formatMoney, potNameOf } from '@lending/core';
import type { Change } from '../../../change';
import type { Context } from '../../../context';
import { accountOf, type Payee } from '../../books/payments/payee';
import { smsJob } from '../../base/sms/delivery';
import { queueSms } from '../../base/sms/outbox';
import { waitAtMost } from '../../base/transfers/follow';
import type { Breakdown } from './quote';

const PATIENCE_MS = 3000;
const RECHECK_MS = 50;

/** A client who approves on an officer's screen gets the same figures on their own phone. */
export function queueBreakdown(change: Change, payee: Payee, breakdown: Breakdown): Promise<void> {
  const money = (amount: number): string => formatMoney(amount, change.organization.currency);
  const { amount, feesIncluded, charge, total, pot = 'savings' } = breakdown;
  const fees = feesIncluded > 0 ? `, check fees ${money(feesIncluded)}` : '';
  const account = accountOf(payee);
  const place = account ? `account ${accountNoOf(account.number)}` : potNameOf(change.organization, pot);
  const text =
    `Approve only if your phone asks for ${money(total)}: ` +
    `${place} ${money(amount)}${fees}, charge ${money(charge)}.`;
  return queueSms(change, { kind: 'receipt', phone: payee.phone, clientId: payee.clientId, text });
}

async function hasUntriedSms({ store }: Context, clientId: string): Promise<boolean> {
  const message = await store.db
    .selectFrom('sms')
    .select('number')
    .where('clientId', '=', clientId)
    .where('kind', '=', 'receipt')
    .where('status', '=', 'queued')
    .where('attempts', '=', 0)
    .executeTakeFirst();
  return message !== undefined;
}

/** Lets the breakdown go out ahead of the prompt. An SMS sender that is down or slow does not stop the payment. */
export async function deliverBreakdown(context: Context, clientId: string): Promise<void> {
  if (!context.sms) return;
  const giveUpAtMs = performance.now() + PATIENCE_MS;
  async function deliver(): Promise<void> {
    while (performance.now() < giveUpAtMs && (await hasUntriedSms(context, clientId))) {
      // With nothing left to claim, the background job is already sending it.
      if (!(await smsJob.run(context))) await sleep(RECHECK_MS);
    }
  }
  const delivery = deliver().catch((error: unknown) =>
    context.log.error({ err: error }, 'could not send an SMS'),
  );
  await waitAtMost(PATIENCE_MS, delivery);
}
