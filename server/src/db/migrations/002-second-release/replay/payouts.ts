import { addMonths, dueThrough, interestWithin } from './arithmetic';
import { type Account, type Book, type Entry, required, transfer } from './book';
import { insertRows, pagesOf, readRows } from './rows';

interface Start {
  number: number;
  branchId: string;
  at: string;
  day?: string;
  /** Both null for goods. */
  payoutId: string | null;
  channel: string | null;
}

function postStart(book: Book, { number, branchId, at, day, payoutId, channel }: Start): Entry {
  const account = book.accountOf(number);
  const { orgId, clientId, principal, totalDue } = account;
  return book.post({
    orgId,
    branchId,
    clientId,
    account,
    at,
    day,
    kind: payoutId ? 'payout' : 'hand_over',
    amount: principal,
    balanceChange: totalDue,
    sourceId: payoutId,
    postings: transfer(principal, 'loans', channel ?? 'sales'),
  });
}

/** The first release deleted the schedule of a loan whose payout came back, so it is worked out again. */
function keepSchedule({ ddl }: Book, account: Account, startedOn: string, returned: Entry): Promise<void> {
  const rows = Array.from({ length: account.termMonths }, (_, index) => {
    const [before, through] = [dueThrough(account, index), dueThrough(account, index + 1)];
    const interestDue = interestWithin(account, through) - interestWithin(account, before);
    return {
      accountNumber: account.number,
      entryNumber: returned.number,
      replacedOn: returned.day,
      seq: index + 1,
      dueDate: addMonths(startedOn, index + 1),
      principalDue: through - before - interestDue,
      interestDue,
      dueThrough: through,
    };
  });
  return insertRows(ddl, 'pastInstalments', rows);
}

interface Attempt {
  id: string;
  channel: string;
  /** What the journal so far says went out by it. */
  posted: number;
  withClient: boolean;
}

interface Troubled {
  id: string;
  number: number;
  branchId: string;
}

const ARRIVALS = ['sent', 'succeeded_after_failure', 'paid_twice', 'paid_after_cancel'];
const ACCOUNT_EVENTS = ['disbursed', 'disbursement_reversed'];

/** Only the audit trail knows when each of an account's payouts arrived or came back. */
async function replayAttempts(book: Book, { id, number, branchId }: Troubled): Promise<void> {
  const account = book.accountOf(number);
  const { orgId, clientId, principal } = account;
  const events = await readRows<{ action: string; at: string; payoutId: string | null; channel: string }>(
    book.ddl,
    `select audit.action, audit.at, payouts.id as "payoutId", payouts.channel
    from audit left join payouts on payouts.id = audit."entityId"
    where (audit."entityId" = '${id}' or audit."parentId" = '${id}') and audit.entity in ('account', 'disbursement')
      and audit.action in ('${[...ARRIVALS, ...ACCOUNT_EVENTS, 'reversed'].join("', '")}')
    order by audit.number`,
  );
  const attempts = new Map<string | null | undefined, Attempt>();
  let [latest, start]: [Attempt?, Entry?] = [];

  function postStray(attempt: Attempt, out: number, at: string): void {
    const amount = out - attempt.posted;
    if (amount === 0) return;
    attempt.posted = out;
    const kind = amount > 0 ? 'stray_payout' : 'stray_payout_returned';
    const postings = transfer(amount, 'owed_by_clients', attempt.channel);
    book.post({ orgId, branchId, clientId, at, kind, amount, sourceId: attempt.id, postings });
  }

  for (const [index, { action, at, payoutId, channel }] of events.entries()) {
    if (payoutId) {
      latest = attempts.get(payoutId) ?? { id: payoutId, channel, posted: 0, withClient: false };
      latest.withClient = ARRIVALS.includes(action);
      attempts.set(payoutId, latest);
    } else if (action === 'disbursed') {
      const attempt = required(latest, 'A payout');
      postStray(attempt, 0, at);
      start = postStart(book, { number, branchId, at, payoutId: attempt.id, channel: attempt.channel });
      attempt.posted = principal;
    } else {
      const undone = required(start, 'A payout');
      await keepSchedule(book, account, undone.day, book.mirror(undone, { kind: 'payout_returned', at }));
      required(attempts.get(undone.sourceId), 'A payout').posted -= principal;
    }
    // Money that starts or suspends the loan is no stray.
    if (ACCOUNT_EVENTS.includes(events[index + 1]?.action ?? '') && payoutId) continue;
    for (const attempt of attempts.values()) postStray(attempt, attempt.withClient ? principal : 0, at);
  }
}

export async function replayPayouts(book: Book): Promise<void> {
  const troubled = await readRows<Troubled>(
    book.ddl,
    `select id, number, "disbursedBranchId" as "branchId" from accounts where id in (
      select "parentId" from audit where "orgId" in (select id from organizations)
        and action in ('reversed', 'paid_twice', 'paid_after_cancel') and entity = 'disbursement'
    ) order by number`,
  );
  const troubledNumbers = new Set(troubled.map(({ number }) => number));
  for (const page of await pagesOf(book.ddl, 'accounts')) {
    const starts = await readRows<Start>(
      book.ddl,
      `select accounts.number, "disbursedBranchId" as "branchId", "disbursedAt" as at, "bookedOn" as day,
        payouts.id as "payoutId", payouts.channel
      from accounts left join payouts on payouts."accountId" = accounts.id and payouts.status <> 'failed'
      where ${page('accounts.number')} and "bookedOn" is not null and "loanNo" is null order by accounts.number`,
    );
    for (const start of starts) if (!troubledNumbers.has(start.number)) postStart(book, start);
    await book.flush();
  }
  for (const account of troubled) await replayAttempts(book, account);
  await book.flush();
}
