import {
  accountNoOf,
  type Agreement,
  costOf,
  found,
  type Particulars,
  Refusal,
  totalDueOf,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { inScope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { readParticulars } from '../../books/agreements/particulars';
import { latestWordingNumber, readWording } from '../../books/agreements/wording';
import { readInstalments } from '../../books/loans/instalments';
import { loanTermsOf } from '../../books/loans/terms';

/** The one that the account started with: the first to be replaced since, or else the present one. */
async function readFirstSchedule(db: Db, accountNumber: number): Promise<Agreement['instalments']> {
  const started = db
    .selectFrom('journal')
    .select(({ fn }) => fn.max('number').as('number'))
    .where('accountNumber', '=', accountNumber)
    .where('kind', 'in', ['payout', 'hand_over']);
  const past = db.selectFrom('pastInstalments').where('accountNumber', '=', accountNumber);
  const firstChange = past
    .select(({ fn }) => fn.min('entryNumber').as('number'))
    .where('entryNumber', '>', started);
  const replaced = await past
    .select(['dueDate', 'principalDue', 'interestDue'])
    .where('entryNumber', '=', firstChange)
    .orderBy('seq')
    .execute();
  const rows = replaced.length > 0 ? replaced : await readInstalments(db, accountNumber);
  return rows.map(({ dueDate, principalDue, interestDue }) => ({
    dueDate,
    amountDue: principalDue + interestDue,
  }));
}

async function readFixed(
  db: Db,
  { organization }: Caller,
  { id: applicationId, clientId }: Row<'applications'>,
  started: Row<'accounts'> | undefined,
): Promise<{ particulars: Particulars; wordingNumber: number | null }> {
  const fixed =
    started &&
    (await db.selectFrom('agreements').selectAll().where('accountId', '=', started.id).executeTakeFirst());
  if (fixed) return { ...fixed, particulars: JSON.parse(fixed.particulars) as Particulars };
  return {
    particulars: await readParticulars(db, organization.name, { applicationId, clientId }),
    // A loan from the first release started before any wording was written.
    wordingNumber: started ? null : await latestWordingNumber(db, organization.id),
  };
}

export async function getAgreement(context: Context, caller: Caller, id: string): Promise<Agreement> {
  const { db } = context.store;
  const { scope } = caller;
  const row = await db
    .selectFrom('applications')
    .selectAll()
    .where('id', '=', id)
    .where(inScope(scope, 'applications'))
    .executeTakeFirst();
  const application = found(row, 'Application');
  if (application.imported)
    throw new Refusal('conflict', 'This loan was imported, so its agreement is not kept here');
  if (application.status !== 'approved' && application.status !== 'disbursed')
    throw new Refusal('conflict', 'There is no agreement until the application is approved');

  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('applicationId', '=', id)
    .where('cancelledAt', 'is', null)
    .executeTakeFirst();
  const started = account?.disbursedOn ? account : undefined;
  const day = started?.disbursedOn ?? todayOf(context, caller);
  const terms = loanTermsOf(application);
  const price = costOf(terms, day);
  const instalments = started ? await readFirstSchedule(db, started.number) : price.instalments;
  const totalDue = totalDueOf(instalments);
  const { particulars, wordingNumber } = await readFixed(db, caller, application, started);
  const wording = await readWording(db, wordingNumber);
  const settled = await db
    .selectFrom('accounts')
    .select('number')
    .where('id', '=', application.settlesAccountId)
    .executeTakeFirst();
  const { product, itemDescription, serialNumber } = application;
  return {
    ...particulars,
    guarantors: particulars.guarantors.map((guarantor) =>
      scope.clientId ? { ...guarantor, nationalId: null } : guarantor,
    ),
    product,
    itemDescription,
    serialNumber,
    accountNo: account ? accountNoOf(account.number) : null,
    settlesAccountNo: settled ? accountNoOf(settled.number) : null,
    started: started !== undefined,
    day,
    terms,
    totalDue,
    interest: totalDue - terms.principal,
    totalCost: totalDue - terms.principal + terms.feeAmount,
    yearlyRatePct: price.yearlyRatePct,
    instalments,
    wording: product === 'cash_loan' ? wording.cashLoan : wording.creditSale,
  };
}
