import type { Db, Row } from '../../../db/tables';

const CLIENTS_PER_BATCH = 250;

export type Entry = Pick<Row<'ledger'>, 'accountNumber' | 'paymentId' | 'amount'>;
export type Payout = Pick<Row<'payouts'>, 'accountId' | 'status' | 'gross' | 'charge' | 'net'>;
export type Payment = Pick<
  Row<'payments'>,
  'id' | 'number' | 'status' | 'amount' | 'feesIncluded' | 'charge' | 'held' | 'countedAt' | 'reversedAt'
>;

/** All the money records of some clients. Money never moves between clients, so they can be checked alone. */
export interface Batch {
  accounts: Row<'accounts'>[];
  instalments: Row<'instalments'>[];
  entries: Entry[];
  payouts: Payout[];
  payments: Payment[];
  /** What the audit trail, which cannot be altered, says each payment brought. */
  receipts: Pick<Row<'audit'>, 'entityId' | 'after'>[];
  heldMoney: Row<'heldMoney'>[];
  checks: Row<'checks'>[];
  /** And what it says each check cost. */
  checkRuns: Pick<Row<'audit'>, 'entityId' | 'after'>[];
}

async function readBatch(db: Db, clientIds: string[]): Promise<Batch> {
  const accounts = db.selectFrom('accounts').where('accounts.clientId', 'in', clientIds);
  const payments = accounts.innerJoin('payments', 'payments.accountId', 'accounts.id');
  return {
    accounts: await accounts.selectAll().execute(),
    instalments: await accounts
      .innerJoin('instalments', 'instalments.accountNumber', 'accounts.number')
      .selectAll('instalments')
      .orderBy('seq')
      .execute(),
    entries: await accounts
      .innerJoin('ledger', 'ledger.accountNumber', 'accounts.number')
      .select(['ledger.accountNumber', 'ledger.paymentId', 'ledger.amount'])
      .execute(),
    payouts: await accounts
      .innerJoin('payouts', 'payouts.accountId', 'accounts.id')
      .select(['payouts.accountId', 'payouts.status', 'payouts.gross', 'payouts.charge', 'payouts.net'])
      .execute(),
    payments: await payments
      .select(['payments.id', 'payments.number', 'payments.status', 'payments.amount', 'payments.charge'])
      .select(['payments.feesIncluded', 'payments.held', 'payments.countedAt', 'payments.reversedAt'])
      .execute(),
    receipts: await payments
      .innerJoin('audit', 'audit.entityId', 'payments.id')
      .select(['audit.entityId', 'audit.after'])
      .where('audit.entity', '=', 'payment')
      .where('audit.action', '=', 'received')
      .execute(),
    heldMoney: await db.selectFrom('heldMoney').selectAll().where('clientId', 'in', clientIds).execute(),
    checks: await db.selectFrom('checks').selectAll().where('clientId', 'in', clientIds).execute(),
    checkRuns: await db
      .selectFrom('checks')
      .innerJoin('audit', 'audit.entityId', 'checks.id')
      .select(['audit.entityId', 'audit.after'])
      .where('checks.clientId', 'in', clientIds)
      .where('audit.entity', '=', 'check')
      .where('audit.action', '=', 'run')
      .execute(),
  };
}

/** Every organization's book, a few clients at a time. */
export async function* readBook(db: Db): AsyncGenerator<Batch> {
  for (let after = 0; ;) {
    const clients = await db
      .selectFrom('clients')
      .select(['id', 'number'])
      .where('number', '>', after)
      .orderBy('number')
      .limit(CLIENTS_PER_BATCH)
      .execute();
    const last = clients.at(-1);
    if (!last) return;
    after = last.number;
    const clientIds = clients.map(({ id }) => id);
    yield await readBatch(db, clientIds);
  }
}
