import type { Change } from '../../../change';
import { editAccount, type LockedAccount } from './balance';

export async function enterDefault(change: Change, account: LockedAccount, reason: string): Promise<void> {
  const { tx, now, today, actor } = change;
  await editAccount(tx, account, {
    status: 'defaulted',
    defaultReason: reason,
    defaultedAt: now,
    defaultedBy: actor.id,
  });
  await tx.insertInto('defaultPeriods').values({ accountNumber: account.number, fromDay: today }).execute();
}

export async function leaveDefault({ tx, today }: Change, account: LockedAccount): Promise<void> {
  await editAccount(tx, account, {
    status: 'active',
    defaultReason: null,
    defaultedAt: null,
    defaultedBy: null,
  });
  await tx
    .updateTable('defaultPeriods')
    .set({ clearedOn: today })
    .where('accountNumber', '=', account.number)
    .where('clearedOn', 'is', null)
    .execute();
}
