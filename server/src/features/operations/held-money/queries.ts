import {
  accountNoOf,
  found,
  type HeldMoney,
  type Page,
  type PageQuery,
  receiptNoOf,
  sum,
} from '@lending/core';
import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import type { Db, Row, Tables } from '../../../db/tables';

export type HeldRow = Row<'heldMoney'> & { clientName: string; phone: string; paymentNumber: number };

/** Written as in its partial index, which a bound parameter would not match. */
const UNRESOLVED = sql<SqlBool>`("heldMoney".amount > 0 or "heldMoney"."owedByClient" > 0)`;

function selectHeld(
  db: Db,
  scope: Scope,
): SelectQueryBuilder<Tables, 'heldMoney' | 'clients' | 'payments', HeldRow> {
  return db
    .selectFrom('heldMoney')
    .innerJoin('clients', 'clients.id', 'heldMoney.clientId')
    .innerJoin('payments', 'payments.id', 'heldMoney.paymentId')
    .selectAll('heldMoney')
    .select(['clients.fullName as clientName', 'clients.phone', 'payments.number as paymentNumber'])
    .where('heldMoney.orgId', '=', scope.orgId)
    .where(inScope(scope, 'clients'));
}

export async function getHeldRow(db: Db, scope: Scope, id: string): Promise<HeldRow> {
  return found(await selectHeld(db, scope).where('heldMoney.id', '=', id).executeTakeFirst(), 'Held money');
}

/** Reads the open accounts of all these rows' clients at once. */
async function presenterFor(db: Db, rows: HeldRow[]): Promise<(row: HeldRow) => HeldMoney> {
  const clientIds = rows.map(({ clientId }) => clientId);
  const open = db
    .selectFrom('accounts')
    .select(['id', 'number', 'clientId', 'balance'])
    .where('clientId', 'in', clientIds)
    .where('balance', '>', 0)
    .where('bookedOn', 'is not', null)
    .orderBy('number');
  const accounts = rows.length > 0 ? await open.execute() : [];
  return ({ number, orgId, phone, paymentNumber, ...held }) => ({
    ...held,
    receiptNo: receiptNoOf(paymentNumber),
    openAccounts: accounts
      .filter(({ clientId }) => clientId === held.clientId)
      .map((account) => ({
        id: account.id,
        accountNo: accountNoOf(account.number),
        balance: account.balance,
      })),
  });
}

export async function getHeldMoney(db: Db, scope: Scope, id: string): Promise<HeldMoney> {
  const row = await getHeldRow(db, scope, id);
  return (await presenterFor(db, [row]))(row);
}

export async function listHeldMoney(
  db: Db,
  scope: Scope,
  { clientId, ...page }: PageQuery & { clientId?: string },
): Promise<Page<HeldMoney>> {
  let query = selectHeld(db, scope).where(UNRESOLVED);
  if (clientId) query = query.where('heldMoney.clientId', '=', clientId);
  const rows = await readPage(query, page, { 'heldMoney.number': 'int' }, 'asc');
  return mapPage(rows, await presenterFor(db, rows.items));
}

export async function countHeldMoney(db: Db, scope: Scope): Promise<number> {
  const { count } = await selectHeld(db, scope)
    .where(UNRESOLVED)
    .clearSelect()
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** For a customer's own scope. */
export async function totalHeldMoney(db: Db, scope: Scope): Promise<{ held: number; owedBack: number }> {
  const rows = await selectHeld(db, scope).where(UNRESOLVED).execute();
  return {
    held: sum(rows.map(({ amount }) => amount)),
    owedBack: sum(rows.map(({ owedByClient }) => owedByClient)),
  };
}
