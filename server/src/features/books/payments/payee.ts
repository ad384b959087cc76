import type { Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { lockAccount, type LockedAccount } from '../loans/balance';
import { type LockedMember, lockMember } from '../savings/members';

/** What a payment is made to: an account, or a member whose pots take all of it. */
export type Payee = LockedAccount | LockedMember;

export function isMember(payee: Payee): payee is LockedMember {
  return 'memberNoKey' in payee;
}

export function accountOf(payee: Payee): LockedAccount | null {
  return isMember(payee) ? null : payee;
}

/** The record whose history shows the payment. */
export function parentOf({ accountId, clientId }: Pick<Row<'payments'>, 'accountId' | 'clientId'>): string {
  return accountId ?? clientId;
}

export function lockPayee(
  tx: Db,
  scope: Scope,
  { accountId, clientId }: Pick<Row<'payments'>, 'accountId' | 'clientId'>,
): Promise<Payee> {
  return accountId ? lockAccount(tx, scope, accountId) : lockMember(tx, scope, clientId);
}
