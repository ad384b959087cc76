import { type Account, formatMoney, Refusal, standingOf } from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { getAccount } from '../../books/accounts/detail';
import { recordAudit } from '../../base/audit/record';
import { lockAccount, readInstalments } from '../../books/loans/balance';

type DefaultFields = Pick<Row<'accounts'>, 'status' | 'defaultReason' | 'defaultedAt' | 'defaultedBy'>;

async function moveStatus(
  change: Change,
  account: Row<'accounts'>,
  edits: DefaultFields,
  event: { action: string; reason: string },
): Promise<void> {
  await change.tx.updateTable('accounts').set(edits).where('number', '=', account.number).execute();
  await recordAudit(change, {
    ...event,
    entity: 'account',
    entityId: account.id,
    before: { status: account.status },
    after: { status: edits.status },
  });
}

export function markDefault(context: Context, caller: Caller, id: string, reason: string): Promise<Account> {
  return makeChange(context, caller, async (change) => {
    const { tx, now, today } = change;
    const account = await lockAccount(tx, caller.scope, id);
    if (account.status === 'closed') throw new Refusal('conflict', 'A closed account cannot be defaulted');
    if (account.status === 'defaulted') throw new Refusal('conflict', 'This account is already in default');
    if (!account.bookedOn) throw new Refusal('conflict', 'This account has not been paid out yet');

    const edits = {
      status: 'defaulted',
      defaultReason: reason,
      defaultedAt: now,
      defaultedBy: caller.id,
    } as const;
    await moveStatus(change, account, edits, { action: 'defaulted', reason });
    await tx.insertInto('defaultPeriods').values({ accountNumber: account.number, fromDay: today }).execute();
    return getAccount(tx, caller, id, today);
  });
}

export function clearDefault(context: Context, caller: Caller, id: string, note: string): Promise<Account> {
  return makeChange(context, caller, async (change) => {
    const { tx, today, organization } = change;
    const account = await lockAccount(tx, caller.scope, id);
    if (account.status !== 'defaulted') throw new Refusal('conflict', 'This account is not in default');
    const { overdueAmount } = standingOf(await readInstalments(tx, account.number), today);
    if (overdueAmount > 0) {
      const overdue = formatMoney(overdueAmount, organization.currency);
      throw new Refusal('conflict', `${overdue} is still overdue. It must be paid first.`, { overdueAmount });
    }

    const edits = { status: 'active', defaultReason: null, defaultedAt: null, defaultedBy: null } as const;
    await moveStatus(change, account, edits, { action: 'default_cleared', reason: note });
    await tx
      .updateTable('defaultPeriods')
      .set({ clearedOn: today })
      .where('accountNumber', '=', account.number)
      .where('clearedOn', 'is', null)
      .execute();
    return getAccount(tx, caller, id, today);
  });
}
