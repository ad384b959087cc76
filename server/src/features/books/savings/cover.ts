import { coverLeftOf } from '@lending/core';
import { wholeOrganization } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { lockMember } from './members';
import { settleLock } from './pots';

// A row of `covers` is what one member's deposits owe to one loan. It changes only with the borrower and that member
// both locked, and the member's lock on their pot then follows the sum of their rows.

export type CoverRow = Row<'covers'>;

/** Null where the application has no account yet. */
export type CoveredLoan = Pick<Row<'applications'>, 'status' | 'principal'> & {
  principalBalance: number | null;
  accountStatus: Row<'accounts'>['status'] | null;
  closedAs: Row<'accounts'>['closedAs'];
};

export function isFrozen({
  accountStatus,
  closedAs,
}: Pick<CoveredLoan, 'accountStatus' | 'closedAs'>): boolean {
  return accountStatus === 'defaulted' || closedAs === 'written_off';
}

/** What the row should be, given where its loan stands. */
export function coverDue(cover: CoverRow, loan: CoveredLoan): Pick<CoverRow, 'held' | 'frozen'> {
  const { amount, taken, released } = cover;
  if (released || (loan.status !== 'approved' && loan.status !== 'disbursed'))
    return { held: 0, frozen: null };
  const falling = Math.min(
    Math.max(amount - taken, 0),
    coverLeftOf(amount, loan.principal, loan.principalBalance ?? loan.principal),
  );
  if (isFrozen(loan)) return { held: cover.frozen ?? falling, frozen: cover.frozen ?? falling };
  // A defaulted loan that is paid off is in default again if that payment is reversed.
  return { held: falling, frozen: loan.accountStatus === 'closed' ? cover.frozen : null };
}

/** In the one order in which members are locked for it. */
export function readCovers(db: Db, applicationId: string): Promise<CoverRow[]> {
  return db
    .selectFrom('covers')
    .selectAll()
    .where('applicationId', '=', applicationId)
    .orderBy('clientId')
    .execute();
}

export async function editCover(
  tx: Db,
  orgId: string,
  cover: CoverRow,
  edits: Partial<CoverRow>,
): Promise<void> {
  const { applicationId, clientId } = cover;
  await lockMember(tx, wholeOrganization(orgId), clientId);
  await tx
    .updateTable('covers')
    .set(edits)
    .where((eb) => eb.and({ applicationId, clientId }))
    .execute();
  await settleLock(tx, clientId);
}

/** Call it, with the borrower locked, after a change to the status of a covered application or to its account. */
export async function reviewCover(tx: Db, applicationId: string): Promise<void> {
  const loan = await tx
    .selectFrom('applications')
    .leftJoin('accounts', (join) =>
      join.onRef('accounts.applicationId', '=', 'applications.id').on('accounts.cancelledAt', 'is', null),
    )
    .select(['applications.orgId', 'applications.status', 'applications.principal'])
    .select(['principalBalance', 'accounts.status as accountStatus', 'closedAs'])
    .where('applications.id', '=', applicationId)
    .executeTakeFirstOrThrow();
  for (const cover of await readCovers(tx, applicationId)) {
    const due = coverDue(cover, loan);
    if (due.held !== cover.held || due.frozen !== cover.frozen) await editCover(tx, loan.orgId, cover, due);
  }
}

/** For an application that is about to be approved. Nothing is locked until it is. */
export async function replaceCover(
  tx: Db,
  applicationId: string,
  parts: readonly Pick<CoverRow, 'clientId' | 'amount'>[],
): Promise<void> {
  await tx.deleteFrom('covers').where('applicationId', '=', applicationId).execute();
  const rows = parts.map(({ clientId, amount }) => ({
    applicationId,
    clientId,
    amount,
    held: 0,
    taken: 0,
    released: false,
  }));
  await tx.insertInto('covers').values(rows).execute();
}
