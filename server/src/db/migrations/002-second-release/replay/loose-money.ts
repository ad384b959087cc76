import { type Book, transfer } from './book';
import { readRows } from './rows';

const auditedAt = (table: string, action: string): string =>
  `(select min(at) from audit where "entityId" = ${table}.id and action = '${action}')`;

interface Refund {
  sourceId: string;
  orgId: string;
  clientId: string;
  paymentId: string;
  branchId: string;
  channel: string;
  source: 'staff' | 'gateway';
  amount: number;
  owedByClient: number;
  refundedAt: string;
  reversedAt: string | null;
  recoveredAt: string;
}

/** The first release kept no channel or day for a refund. It takes its payment's channel and its audit entry's day. */
export async function replayRefunds(book: Book): Promise<void> {
  const refunds = await readRows<Refund>(
    book.ddl,
    `select held.id as "sourceId", held."orgId", held."clientId", "paymentId", "branchId", channel, source,
      refunded as amount, "owedByClient", "reversedAt",
      ${auditedAt('held', 'refunded')} as "refundedAt", ${auditedAt('held', 'recovered')} as "recoveredAt"
    from "heldMoney" as held join payments on payments.id = held."paymentId"
    where refunded > 0 order by held.number`,
  );
  for (const { channel, source, owedByClient, refundedAt, reversedAt, recoveredAt, ...names } of refunds) {
    const post = (kind: string, at: string, [debited, credited]: [string, string], day?: string): string =>
      book.post({ ...names, kind, at, day, postings: transfer(names.amount, debited, credited) }).day;
    const refundedOn = post('held_refunded', refundedAt, ['held', channel]);
    if (!reversedAt) continue;
    post('refund_owed', reversedAt, ['owed_by_clients', 'held'], source === 'staff' ? refundedOn : undefined);
    if (owedByClient === 0) post('refund_recovered', recoveredAt, [channel, 'owed_by_clients']);
  }
  await book.flush();
}

interface RefusedCash {
  id: string;
  orgId: string;
  branchId: string | null;
  amount: number;
  paidOn: string;
  at: string;
  returnedAt: string | null;
  /** These two are of the payment that it became. */
  assignedAt: string | null;
  assignedOn: string;
}

export async function replayRefusedCash(book: Book): Promise<void> {
  const rows = await readRows<RefusedCash>(
    book.ddl,
    `select cash.id, cash."orgId", cash.amount + cash."feesIncluded" as amount, cash."paidOn", cash."createdAt" as at,
      ${auditedAt('cash', 'returned')} as "returnedAt", payments."createdAt" as "assignedAt", payments."paidOn" as "assignedOn",
      coalesce((
        select ${book.ddl.engine === 'sqlite' ? '"before"' : '"before"::json'} ->> 'branchId' from audit
        where "entityId" = accounts."clientId" and action = 'moved' and at > cash."createdAt" order by number limit 1
      ), accounts."branchId") as "branchId"
    from "refusedCash" as cash
    left join accounts on accounts.id = cash."accountId" left join payments on payments.id = cash.id
    order by cash.number`,
  );
  for (const { id, orgId, branchId, amount, paidOn, at, returnedAt, assignedAt, assignedOn } of rows) {
    const arrivedOn = book.dayOf(orgId, at);
    const received = book.post({
      orgId,
      branchId,
      clientId: null,
      kind: 'unmatched_received',
      at,
      day: paidOn < arrivedOn ? paidOn : arrivedOn,
      amount,
      sourceId: id,
      postings: transfer(amount, 'cash', 'unmatched'),
    });
    if (returnedAt) book.mirror(received, { kind: 'unmatched_returned', at: returnedAt });
    if (!assignedAt) continue;
    const day = assignedOn > received.day ? assignedOn : received.day;
    book.mirror(received, { kind: 'unmatched_assigned', at: assignedAt, day });
  }
  await book.flush();
}
