import {
  credit,
  debit,
  fieldRefusal,
  formatMoney,
  type Page,
  type PageQuery,
  type StrayClearance,
  type StrayPayout,
} from '@lending/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { readPage } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import type { Db, Tables } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { differences } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { queueSms } from '../../base/sms/outbox';
import { moveCash } from '../../books/cash/movements';
import { postEntry } from '../../books/journal/post';
import { lockApplication } from '../applications/queries';
import { auditApplication } from '../applications/steps';

// A loan's payouts can leave money between the lender and the client that is on no account. One attempt may make up
// for another, so it is added up for the application, which is the source of the entries that clear it.

function selectStrays(
  db: Db,
  orgId: string,
): SelectQueryBuilder<Tables, 'applications', StrayPayout & { number: number }> {
  const owed = sql<{ applicationId: string; stray: number }>`(
    select coalesce(payouts."applicationId", "sourceId") as "applicationId", cast(sum(postings.amount) as bigint) as stray
    from postings join journal on journal.number = "entryNumber" left join payouts on payouts.id = "sourceId"
    where postings."orgId" = ${orgId} and book = 'owed_by_clients'
    group by 1 having sum(postings.amount) <> 0)`;
  return db
    .selectFrom('applications')
    .innerJoin(owed.as('owed'), 'owed.applicationId', 'applications.id')
    .innerJoin('clients', 'clients.id', 'applications.clientId')
    .select(['applications.id', 'applications.number', 'clients.fullName as clientName', 'owed.stray']);
}

/** Until its problem is settled, a payout is listed with the stuck ones. */
function selectSettledStrays(db: Db, { orgId }: Scope): ReturnType<typeof selectStrays> {
  return selectStrays(db, orgId).where(({ not, exists, selectFrom }) =>
    not(
      exists(
        selectFrom('payouts')
          .select('payouts.id')
          .whereRef('payouts.applicationId', '=', 'applications.id')
          .where('problem', 'is not', null),
      ),
    ),
  );
}

export async function strayOf(db: Db, orgId: string, applicationId: string): Promise<number> {
  const row = await selectStrays(db, orgId).where('applications.id', '=', applicationId).executeTakeFirst();
  return row?.stray ?? 0;
}

export async function countStrayPayouts(db: Db, scope: Scope): Promise<number> {
  return (await selectSettledStrays(db, scope).execute()).length;
}

export function listStrayPayouts(db: Db, scope: Scope, page: PageQuery): Promise<Page<StrayPayout>> {
  return readPage(selectSettledStrays(db, scope), page, { 'applications.number': 'int' }, 'asc');
}

export async function clearStray(
  change: Change,
  caller: Caller,
  applicationId: string,
  { id, seen, ...asked }: StrayClearance,
): Promise<void> {
  const { tx, organization } = change;
  const { outcome, amount, channel, note } = asked;
  const money = (minor: number): string => formatMoney(minor, organization.currency);
  const application = await lockApplication(tx, caller.scope, applicationId);
  const clearance = { id, applicationId, ...asked };
  const first = await tx.selectFrom('strayClearances').selectAll().where('id', '=', id).executeTakeFirst();
  if (first && !differences(first, clearance)) return;
  if (first || (await findIdUse(tx, id))) throw idReused();
  const stray = await strayOf(tx, organization.id, applicationId);
  requireAsSeen({ stray }, seen);
  if (amount > Math.abs(stray))
    throw fieldRefusal('amount', `Only ${money(Math.abs(stray))} is left to put right`, 'conflict');
  if (stray < 0 && outcome === 'lost')
    throw fieldRefusal('outcome', 'This money is owed to the client, so it has to be sent again', 'conflict');

  const cleared = Math.sign(stray) * amount;
  const { clientId, branchId, clientPhone: phone } = application;
  await tx.insertInto('strayClearances').values(clearance).execute();
  await postEntry(change, {
    kind: outcome === 'lost' ? 'stray_payout_lost' : 'stray_payout_repaid',
    branchId,
    clientId,
    amount: cleared,
    sourceId: applicationId,
    postings: [
      debit(outcome === 'lost' ? 'write_offs' : channel, cleared),
      credit('owed_by_clients', cleared),
    ],
  });
  await auditApplication(change, application, {
    action: `payout_${outcome}`,
    reason: note,
    before: { owedByClient: stray },
    after: { owedByClient: stray - cleared },
  });
  if (outcome === 'lost') return;
  if (channel === 'cash')
    await moveCash(change, { staffId: caller.id, kind: 'stray_payout', amount: cleared, sourceId: id, note });
  const text =
    stray > 0
      ? `Received ${money(amount)} that had reached you beside your loan. Thank you.`
      : `We paid you ${money(amount)} that was still due to you from your loan.`;
  await queueSms(change, { kind: 'receipt', phone, clientId, text });
}
