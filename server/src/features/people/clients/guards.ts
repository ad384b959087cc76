import { birthDateProblem, type Branch, type Day, fieldRefusal, found, keyOf, Refusal } from '@lending/core';
import type { Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { findBranch } from '../branches/queries';

/** An inactive branch goes on collecting, but takes no new clients and lends nothing more. */
export function branchProblem({ name, active }: Branch): string | null {
  return active ? null : `${name} is not active, so it takes no new business`;
}

export async function requireActiveBranch(db: Db, scope: Scope, branchId: string): Promise<void> {
  const problem = branchProblem(found(await findBranch(db, scope, branchId), 'Branch'));
  if (problem) throw fieldRefusal('branchId', problem, 'conflict');
}

export function requireBirthDate(dob: Day, today: Day): void {
  const problem = birthDateProblem(dob, today);
  if (problem) throw fieldRefusal('dob', problem);
}

/** Names the holder only to someone who may see them. */
export async function requireUnusedNationalId(db: Db, scope: Scope, nationalId: string): Promise<void> {
  const holder = await db
    .selectFrom('clients')
    .select(['fullName', 'branchId'])
    .where('orgId', '=', scope.orgId)
    .where('nationalIdKey', '=', keyOf(nationalId))
    .executeTakeFirst();
  if (!holder) return;
  const message =
    !scope.branchIds || scope.branchIds.includes(holder.branchId)
      ? `This national ID is already registered to ${holder.fullName}`
      : 'This national ID is already registered, ask a manager';
  throw fieldRefusal('nationalId', message, 'duplicate');
}

/** A number that receives codes, receipts, loans or withdrawals is no longer an officer's to change. */
export async function isPhoneProtected(db: Db, clientId: string): Promise<boolean> {
  const use = await db
    .selectFrom('applications')
    .select('id')
    .where('clientId', '=', clientId)
    .unionAll(db.selectFrom('logins').select('id').where('clientId', '=', clientId))
    .unionAll(db.selectFrom('members').select('clientId as id').where('clientId', '=', clientId))
    .limit(1)
    .executeTakeFirst();
  return use !== undefined;
}

/** Whoever set a client's number can sign in as them, so is no second person to what the client asks for. */
export async function requireNotPhoneChanger(db: Db, clientId: string, staffId: string): Promise<void> {
  const changed = await db
    .selectFrom('clients')
    .select('fullName')
    .where('id', '=', clientId)
    .where('phoneChangedBy', '=', staffId)
    .executeTakeFirst();
  if (!changed) return;
  throw new Refusal(
    'forbidden',
    `You changed the phone number of ${changed.fullName}, so another manager must approve money leaving their pots`,
  );
}
