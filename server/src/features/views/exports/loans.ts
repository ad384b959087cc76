import {
  accountNoOf,
  type Day,
  daysOverdue,
  FREQUENCY_LABELS,
  METHOD_LABELS,
  PRODUCT_LABELS,
  type LoanChangeKind,
} from '@lending/core';
import { type RawBuilder, sql } from 'kysely';
import type { Row } from '../../../db/tables';
import { arrearsOn, inScheduleOn, rebuiltOn, wasRescheduled } from '../reports/owing';
import { BATCH_ROWS, column, type Sheet, sheetOf } from './sheet';
import type { Source } from './source';

type Loan = Pick<
  Row<'accounts'>,
  | 'number'
  | 'branchId'
  | 'loanNo'
  | 'product'
  | 'principal'
  | 'monthlyRatePct'
  | 'termMonths'
  | 'frequency'
  | 'method'
  | 'disbursedOn'
> &
  Pick<Row<'clients'>, 'fullName' | 'phone' | 'nationalId' | 'officerId' | 'groupId'> &
  Record<'balance' | 'principalLeft' | 'paid' | 'arrears' | 'defaulted' | 'rescheduled', number> & {
    loanTypeId: string | null;
    due: Day | null;
    lastDue: Day | null;
    ending: Ending | null;
  };

/** The changes that drop what is unpaid of a schedule. */
const DROPPED = {
  top_up: 'Refinanced',
  write_off: 'Written off',
  cancel: 'Cancelled',
  return: 'Cancelled',
} as const satisfies Partial<Record<LoanChangeKind, string>>;
const ENDINGS = { ...DROPPED, payoff: 'Paid off' };
type Ending = keyof typeof ENDINGS;

/** How `owing` had ended by `day`. The account itself says only how it stands now, and it may have opened again. */
function endingOn(day: Day): RawBuilder<Ending | null> {
  return sql`case when owing.balance <= 0 then coalesce((
    select kind from "loanChanges"
    where "accountNumber" = owing.number and kind in (${sql.join(Object.keys(DROPPED))})
      and day <= ${day} and ("undoneOn" is null or "undoneOn" > ${day})
    order by "entryNumber" desc limit 1
  ), (
    select case when sum("balanceChange") < 0 then 'payoff' end
    from journal join payments on payments.id = journal."paymentId"
    where "accountNumber" = owing.number and day <= ${day} and "payoffOn" is not null
  )) end`;
}

function statusOf({ balance, defaulted, ending, paid }: Loan): string {
  if (balance > 0) return defaulted ? 'Defaulted' : 'Active';
  if (ending) return ENDINGS[ending];
  return paid > 0 ? 'Repaid' : 'Closed';
}

/** A loan that had ended had nothing late, and no last due date if its schedule was dropped. */
function asEnded(loan: Loan): Loan {
  if (loan.balance > 0) return loan;
  const lastDue = loan.ending && loan.ending in DROPPED ? null : loan.lastDue;
  return { ...loan, due: null, arrears: 0, lastDue };
}

async function* readLoans({ db, scope, range: { from, to } }: Source): AsyncGenerator<Loan[]> {
  for (let after = -1; ;) {
    const {
      rows: [batch],
    } = await sql<{ last: number | null }>`
      select max(number) as last from (
        select number from accounts where "orgId" = ${scope.orgId} and number > ${after} order by number limit ${BATCH_ROWS}
      ) as batch`.execute(db);
    if (!batch?.last) return;
    const owing = rebuiltOn(scope, to, sql`accounts.number > ${after} and accounts.number <= ${batch.last}`, {
      ended: true,
    });
    const { rows } = await sql<Loan>`
      select owing.number, owing."branchId", owing.balance, owing.principal as "principalLeft", paid, due, defaulted,
        ${arrearsOn(to)} as arrears, ${wasRescheduled('owing.number', to)} as rescheduled, ${endingOn(to)} as ending,
        ${inScheduleOn(to, (instalments) => sql`select max("dueDate") from ${instalments}`)} as "lastDue",
        "loanNo", accounts.product, accounts.principal, accounts."monthlyRatePct", accounts."termMonths", accounts.frequency,
        accounts.method, "disbursedOn", "loanTypeId", "fullName", phone, "nationalId", "officerId", "groupId"
      from (${owing}) as owing
        join accounts on accounts.number = owing.number
        join clients on clients.id = accounts."clientId"
        join applications on applications.id = accounts."applicationId"
      where owing.balance > 0 or "bookedOn" is not null and exists (
        select 1 from journal where "accountNumber" = owing.number and day >= ${from} and day <= ${to})
      order by owing.number`.execute(db);
    yield rows.map(asEnded);
    after = batch.last;
  }
}

export function loansSheet(source: Source): Sheet {
  const { nameOf, organization, range } = source;
  return sheetOf<Loan>(
    [
      column('Account no', 'text', ({ number }) => accountNoOf(number)),
      column('Loan no', 'text', ({ loanNo }) => loanNo),
      column('Full name', 'text', ({ fullName }) => fullName),
      column('Phone', 'text', ({ phone }) => phone),
      column('National ID', 'text', ({ nationalId }) => nationalId),
      column('Branch', 'text', ({ branchId }) => nameOf('branch', branchId)),
      column('Officer', 'text', ({ officerId }) => nameOf('officer', officerId)),
      column('Group', 'text', ({ groupId }) => nameOf('group', groupId)),
      column('Product', 'text', ({ product }) => PRODUCT_LABELS[product]),
      column('Loan type', 'text', ({ loanTypeId }) => nameOf('loanType', loanTypeId)),
      column('Frequency', 'text', ({ frequency }) => FREQUENCY_LABELS[frequency]),
      column('Method', 'text', ({ method }) => METHOD_LABELS[method]),
      column('Currency', 'text', () => organization.currency),
      column('Principal', 'money', ({ principal }) => principal),
      column('Monthly rate %', 'number', ({ monthlyRatePct }) => monthlyRatePct),
      column('Term months', 'number', ({ termMonths }) => termMonths),
      column('Disbursed on', 'day', ({ disbursedOn }) => disbursedOn),
      column('Last due date', 'day', ({ lastDue }) => lastDue),
      column('As at', 'day', () => range.to),
      column('Status', 'text', statusOf),
      column('Rescheduled', 'text', ({ rescheduled }) => (rescheduled ? 'Yes' : 'No')),
      column('Paid to date', 'money', ({ paid }) => paid),
      column('Balance', 'money', ({ balance }) => balance),
      column('Principal outstanding', 'money', ({ principalLeft }) => principalLeft),
      column('Arrears', 'money', ({ arrears }) => arrears),
      column('Days overdue', 'number', ({ due }) => daysOverdue(due, range.to)),
    ],
    readLoans(source),
  );
}
