import type { Pot } from '@lending/core';
import type { Db, Row } from '../../../db/tables';

const CLIENTS_PER_BATCH = 250;

const ENTRY = [
  'number',
  'kind',
  'accountNumber',
  'paymentId',
  'sourceId',
  'happenedOn',
  'amount',
  'balanceChange',
  'principalChange',
  'paidChange',
] as const;

export type Entry = Pick<Row<'journal'>, (typeof ENTRY)[number]>;
export type Posting = Pick<Row<'postings'>, 'entryNumber' | 'book' | 'amount'>;
export type Payout = Pick<
  Row<'payouts'>,
  'id' | 'accountId' | 'channel' | 'status' | 'fee' | 'refinanced' | 'gross' | 'charge' | 'net'
>;
export type Payment = Pick<
  Row<'payments'>,
  | 'id'
  | 'number'
  | 'channel'
  | 'status'
  | 'amount'
  | 'feesIncluded'
  | 'charge'
  | 'held'
  | 'purpose'
  | Pot
  | 'paidOn'
  | 'countedAt'
  | 'reversedAt'
> & {
  /** What the gateway was asked for, or said had moved. Null for a payment that staff recorded. */
  transferred: number | null;
};

/** All the money records of some clients. A payment never reaches another client, so they can be checked alone. */
export interface Batch {
  accounts: Row<'accounts'>[];
  instalments: Row<'instalments'>[];
  entries: Entry[];
  postings: Posting[];
  payouts: Payout[];
  payments: Payment[];
  heldMoney: Row<'heldMoney'>[];
  checks: Row<'checks'>[];
}

async function readJournal(db: Db, clientIds: string[]): Promise<Pick<Batch, 'entries' | 'postings'>> {
  const accounts = db.selectFrom('accounts').select('number').where('clientId', 'in', clientIds);
  const journal = db.selectFrom('journal');
  const found: Pick<Batch, 'entries' | 'postings'> = { entries: [], postings: [] };
  for (const entries of [
    journal.where('accountNumber', 'in', accounts),
    journal.where('accountNumber', 'is', null).where('journal.clientId', 'in', clientIds),
  ]) {
    const postings = entries
      .innerJoin('postings', 'entryNumber', 'number')
      .select(['entryNumber', 'book', 'postings.amount']);
    found.entries = found.entries.concat(await entries.select(ENTRY).execute());
    found.postings = found.postings.concat(await postings.execute());
  }
  return found;
}

async function readBatch(db: Db, clientIds: string[]): Promise<Batch> {
  const accounts = db.selectFrom('accounts').where('accounts.clientId', 'in', clientIds);
  return {
    accounts: await accounts.selectAll().execute(),
    instalments: await accounts
      .innerJoin('instalments', 'instalments.accountNumber', 'accounts.number')
      .selectAll('instalments')
      .orderBy('seq')
      .execute(),
    ...(await readJournal(db, clientIds)),
    payouts: await accounts
      // Payouts have an index by application, and none by account.
      .innerJoin('payouts', 'payouts.applicationId', 'accounts.applicationId')
      .whereRef('payouts.accountId', '=', 'accounts.id')
      .select(['payouts.id', 'payouts.accountId', 'payouts.channel', 'payouts.status'])
      .select(['payouts.fee', 'payouts.refinanced', 'payouts.gross', 'payouts.charge', 'payouts.net'])
      .execute(),
    payments: await db
      .selectFrom('payments')
      .where('payments.clientId', 'in', clientIds)
      .leftJoin('transfers', 'transfers.id', 'payments.id')
      .select(['payments.id', 'payments.number', 'payments.channel', 'payments.status', 'payments.amount'])
      .select(['payments.charge', 'payments.feesIncluded', 'payments.held', 'payments.paidOn'])
      .select([
        'payments.purpose',
        'payments.countedAt',
        'payments.reversedAt',
        'shares',
        'deposits',
        'savings',
      ])
      .select(({ fn }) => fn.coalesce('transfers.movedAmount', 'transfers.amount').as('transferred'))
      .execute(),
    heldMoney: await db.selectFrom('heldMoney').selectAll().where('clientId', 'in', clientIds).execute(),
    checks: await db.selectFrom('checks').selectAll().where('clientId', 'in', clientIds).execute(),
  };
}

/** Every organization's records, a few clients at a time. */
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
