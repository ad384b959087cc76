import { principalLeft } from './arithmetic';
import { type Book, type Entry, type NewEntry, required, transfer } from './book';
import { pagesOf, readRows, updateRows, type Values } from './rows';

interface Payment {
  paymentId: string;
  paymentNumber: number;
  channel: string;
  source: 'staff' | 'gateway';
  /** With fees, and without the provider's charge. */
  received: number;
  held: number;
  heldId: string | null;
  countedAt: string;
  reversedAt: string | null;
}

/** The payment's fields are null on an opening row. */
interface LedgerRow extends Payment {
  kind: 'opening' | 'payment' | 'reversal';
  accountNumber: number;
  branchId: string;
  amount: number;
  day: string;
  at: string;
}

const PAYMENT = `payments.id as "paymentId", payments.number as "paymentNumber", payments.channel, payments.source,
  payments.amount + payments."feesIncluded" as received, payments.held, payments."countedAt", payments."reversedAt",
  case when payments.held > 0 then (
    select id from "heldMoney" where "clientId" = payments."clientId" and "paymentId" = payments.id
  ) end as "heldId"`;

function placeOf(
  book: Book,
  row: LedgerRow,
): Pick<NewEntry, 'orgId' | 'clientId' | 'branchId' | 'at' | 'day'> {
  const { orgId, clientId } = book.accountOf(row.accountNumber);
  return { orgId, clientId, branchId: row.branchId, at: row.at, day: row.day };
}

function postImport(book: Book, row: LedgerRow): void {
  const account = book.accountOf(row.accountNumber);
  const principal = principalLeft(account, row.amount);
  book.post({
    ...placeOf(book, row),
    account,
    kind: 'import',
    amount: principal,
    balanceChange: account.totalDue - row.amount,
    paidChange: row.amount,
    postings: transfer(principal, 'loans', 'opening'),
  });
}

function postRepayment(book: Book, row: LedgerRow): Entry {
  const { amount, paymentId, channel, received, held } = row;
  const account = book.accountOf(row.accountNumber);
  const principal = account.principalBalance - principalLeft(account, account.paid + amount);
  // A row that was written later than its payment counted is that payment's held money being applied.
  const wasHeld = held > 0 && row.at !== row.countedAt;
  const origin: NewEntry['postings'] = wasHeld
    ? [['held', amount]]
    : [
        [channel, received],
        ['fees', amount + held - received],
        ['held', -held],
      ];
  return book.post({
    ...placeOf(book, row),
    account,
    kind: wasHeld ? 'held_applied' : 'payment',
    amount,
    balanceChange: -amount,
    paidChange: amount,
    paymentId,
    sourceId: wasHeld ? row.heldId : null,
    postings: [...origin, ['loans', -principal], ['interest', principal - amount]],
  });
}

/** What staff reversed leaves its own day. A provider's reversal stays on the day that it came. */
function postReversal(book: Book, undone: Entry, source: Payment['source'], at: string): void {
  book.mirror(undone, { kind: 'reversal', at, day: source === 'staff' ? undone.day : undefined });
  const { orgId, branchId, clientId, paymentId } = undone;
  const account = required(undone.account, 'An account');
  const principal = principalLeft(account, account.paid) - account.principalBalance;
  if (principal === 0) return;
  const postings = transfer(principal, 'loans', 'interest');
  book.post({ orgId, branchId, clientId, account, paymentId, at, kind: 'resplit', amount: 0, postings });
}

/** Payments that were wholly held, or paid only fees, have no ledger row of their own. */
function readUnapplied({ ddl }: Book): Promise<LedgerRow[]> {
  return readRows(
    ddl,
    `select ${PAYMENT}, 'payment' as kind, accounts.number as "accountNumber", payments."branchId", 0 as amount,
      "paidOn" as day, "countedAt" as at
    from payments join accounts on accounts.id = payments."accountId"
    where "countedAt" is not null and (held > 0 or payments.amount = 0) and not exists (
      select 1 from ledger where "accountNumber" = accounts.number and "paymentId" = payments.id
        and ledger."createdAt" = "countedAt" and kind = 'payment'
    ) order by payments.number`,
  );
}

/** In the ledger's own order, so that each payment splits as it would have when it was entered. */
export async function replayLedger(book: Book): Promise<void> {
  const toReverse = new Map<string, Entry[]>();
  const links: Values[] = [];

  function replay(row: LedgerRow): void {
    if (row.kind === 'opening') return postImport(book, row);
    const key = `${row.paymentId} ${row.accountNumber} ${Math.abs(row.amount)}`;
    if (row.kind === 'reversal') {
      const undone = required(toReverse.get(key)?.shift(), `The entry of reversed payment ${row.paymentId}`);
      return postReversal(book, undone, row.source, row.at);
    }
    const entry = postRepayment(book, row);
    if (entry.kind === 'payment') links.push({ number: row.paymentNumber, entryNumber: entry.number });
    if (row.reversedAt) toReverse.set(key, [...(toReverse.get(key) ?? []), entry]);
  }

  async function save(): Promise<void> {
    await book.flush();
    await updateRows(book.ddl, 'payments', ['number'], links.splice(0));
  }

  for (const page of await pagesOf(book.ddl, 'ledger')) {
    const rows = await readRows<LedgerRow>(
      book.ddl,
      `select ${PAYMENT}, kind, "accountNumber", ledger."branchId", ledger.amount, day, ledger."createdAt" as at
      from ledger left join payments on payments.id = ledger."paymentId"
      where ${page('ledger.number')} order by ledger.number`,
    );
    rows.forEach(replay);
    await save();
  }
  for (const row of await readUnapplied(book)) {
    replay(row);
    if (row.reversedAt) replay({ ...row, kind: 'reversal', at: row.reversedAt });
  }
  await save();
}
