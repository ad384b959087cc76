import { accountNoOf, deductionsOf, fieldRefusal, formatMoney, type Day } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { readPayoff } from '../../books/loans/ending';

type TopUp = Pick<Row<'applications'>, 'clientId' | 'settlesAccountId' | 'principal' | 'feeAmount'>;

/** The loan that a top-up settles, and what that takes today: nothing, once it has closed. */
export async function readSettled(
  db: Db,
  { clientId, settlesAccountId }: TopUp,
  today: Day,
): Promise<{ accountId: string; accountNo: string; payoff: number } | undefined> {
  if (!settlesAccountId) return undefined;
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where((eb) => eb.and({ id: settlesAccountId, clientId }))
    .executeTakeFirst();
  if (!account) return undefined;
  const running = account.bookedOn && account.status !== 'closed';
  const payoff = running ? (await readPayoff(db, account, today)).amount : 0;
  return { accountId: account.id, accountNo: accountNoOf(account.number), payoff };
}

export async function requireSettleable({ tx, today, organization }: Change, topUp: TopUp): Promise<void> {
  if (!topUp.settlesAccountId) return;
  const settled = await readSettled(tx, topUp, today);
  if (!settled)
    throw fieldRefusal('settlesAccountId', 'This account was not found for this client', 'not_found');
  if (settled.payoff === 0)
    throw fieldRefusal('settlesAccountId', `Nothing is owed on ${settled.accountNo}`, 'conflict');
  if (deductionsOf(topUp, settled.payoff).gross > 0) return;
  const owed = formatMoney(settled.payoff, organization.currency);
  throw fieldRefusal(
    'principal',
    `Settling ${settled.accountNo} takes ${owed}, which leaves nothing to pay out. Enter a larger amount`,
  );
}
