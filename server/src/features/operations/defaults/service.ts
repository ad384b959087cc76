import {
  type Account,
  type accountRoutes,
  formatMoney,
  Refusal,
  type RouteRequest,
  standingOf,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { getAccount } from '../../books/accounts/detail';
import { recordAudit } from '../../base/audit/record';
import { lockAccount } from '../../books/loans/balance';
import { enterDefault, leaveDefault } from '../../books/loans/defaults';
import { readInstalments } from '../../books/loans/instalments';

function auditStatus(
  change: Change,
  account: Row<'accounts'>,
  status: Row<'accounts'>['status'],
  event: { action: string; reason: string },
): Promise<void> {
  return recordAudit(change, {
    ...event,
    entity: 'account',
    entityId: account.id,
    before: { status: account.status },
    after: { status },
  });
}

export function markDefault(
  context: Context,
  caller: Caller,
  id: string,
  { reason, seen }: RouteRequest<typeof accountRoutes.markDefault>['body'],
): Promise<Account> {
  return makeChange(context, caller, async (change) => {
    const { tx, today } = change;
    const account = await lockAccount(tx, caller.scope, id);
    if (account.status === 'closed') throw new Refusal('conflict', 'A closed account cannot be defaulted');
    if (account.status === 'defaulted') throw new Refusal('conflict', 'This account is already in default');
    if (!account.bookedOn) throw new Refusal('conflict', 'This account has not been paid out yet');
    requireAsSeen(account, seen);

    await enterDefault(change, account, reason);
    await auditStatus(change, account, 'defaulted', { action: 'defaulted', reason });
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

    await leaveDefault(change, account);
    await auditStatus(change, account, 'active', { action: 'default_cleared', reason: note });
    return getAccount(tx, caller, id, today);
  });
}
