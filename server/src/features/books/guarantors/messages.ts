import { accountNoOf, formatMoney, type Guarantor } from '@lending/core';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { queueSms } from '../../base/sms/outbox';

/** Someone who was named without knowing it finds out here. */
export async function tellGuarantorsOfStart(
  change: Change,
  account: Pick<Row<'accounts'>, 'number' | 'principal'> & { clientName: string },
  guarantors: readonly Guarantor[],
): Promise<void> {
  const money = (amount: number): string => formatMoney(amount, change.organization.currency);
  const loan = `${account.clientName}'s account ${accountNoOf(account.number)} of ${money(account.principal)}`;
  for (const { phone, clientId, amount, answer } of guarantors) {
    if (answer === 'declined') continue;
    const text = `${loan} has started. You guarantee ${money(amount)} of it. If you did not agree to this, contact us.`;
    await queueSms(change, { kind: 'receipt', phone, clientId, text });
  }
}
