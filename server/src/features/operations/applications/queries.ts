import {
  allowsStep,
  type Application,
  type ApplicationsQuery,
  approverProblem,
  type BankAccount,
  type Day,
  found,
  keyOf,
  type Page,
} from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Caller } from '../../../caller';
import { mapPage, readPage } from '../../../db/paging';
import { inScope, type Scope } from '../../../db/scope';
import { belongsToClientMatching } from '../../../db/search';
import type { Store } from '../../../db/store';
import type { Db, Row, Tables } from '../../../db/tables';
import { loanTermsOf } from '../../books/loans/terms';
import { narrowToBranch } from '../../people/branches/queries';
import { makersOf, readManagers } from './makers';

/** An application that nobody else can change until the transaction ends, with its client's name and present number. */
export type LockedApplication = Row<'applications'> & {
  clientName: string;
  clientPhone: string;
  clientDob: Day;
};

/** Locks the client first, as the ledger does. */
export async function lockApplication(tx: Db, scope: Scope, id: string): Promise<LockedApplication> {
  const application = await tx
    .selectFrom('clients')
    .innerJoin('applications', 'applications.clientId', 'clients.id')
    .selectAll('applications')
    .select(['clients.fullName as clientName', 'clients.phone as clientPhone', 'clients.dob as clientDob'])
    .where('applications.id', '=', id)
    .where(inScope(scope, 'applications'))
    .forNoKeyUpdate()
    .executeTakeFirst();
  return found(application, 'Application');
}

export function bankAccountOf(
  application: Pick<Row<'applications'>, 'bankName' | 'bankAccountNumber' | 'bankAccountName'>,
): BankAccount | null {
  const { bankName, bankAccountNumber: accountNumber, bankAccountName: accountName } = application;
  return bankName && accountNumber && accountName ? { bankName, accountNumber, accountName } : null;
}

type NamedRow = Row<'applications'> &
  Record<'clientName' | 'createdByName' | 'decidedByName' | 'accountId' | 'loanTypeName', string | null>;

function selectApplications(db: Db, scope: Scope): SelectQueryBuilder<Tables, 'applications', NamedRow> {
  return db
    .selectFrom('applications')
    .selectAll('applications')
    .select(({ selectFrom }) => [
      selectFrom('clients')
        .select('fullName')
        .whereRef('clients.id', '=', 'applications.clientId')
        .as('clientName'),
      selectFrom('staff')
        .select('name')
        .whereRef('staff.id', '=', 'applications.createdBy')
        .as('createdByName'),
      selectFrom('staff')
        .select('name')
        .whereRef('staff.id', '=', 'applications.decidedBy')
        .as('decidedByName'),
      selectFrom('loanTypes')
        .select('name')
        .whereRef('loanTypes.id', '=', 'applications.loanTypeId')
        .as('loanTypeName'),
      selectFrom('accounts')
        .select('accounts.id')
        .whereRef('accounts.applicationId', '=', 'applications.id')
        .where('accounts.cancelledAt', 'is', null)
        .as('accountId'),
    ])
    .where(inScope(scope, 'applications'));
}

function present(row: NamedRow, caller: Caller, managers: string[]): Application {
  const undecided = allowsStep(row.status, 'decide');
  const approvalNote = undecided ? approverProblem(makersOf(row, managers), caller) : null;
  return {
    ...row,
    ...loanTermsOf(row),
    clientName: row.clientName ?? '',
    bankAccount: bankAccountOf(row),
    canApprove: undecided && !approvalNote,
    approvalNote,
    needsResubmitting: undecided && managers.every((id) => id === row.createdBy),
  };
}

export async function getApplication(db: Db, caller: Caller, id: string): Promise<Application> {
  const row = await selectApplications(db, caller.scope).where('applications.id', '=', id).executeTakeFirst();
  return present(found(row, 'Application'), caller, await readManagers(db, caller.scope.orgId));
}

export async function listApplications(
  store: Store,
  caller: Caller,
  query: ApplicationsQuery,
): Promise<Page<Application>> {
  const { db } = store;
  let matching = selectApplications(db, await narrowToBranch(db, caller.scope, query.branchId));
  if (query.status) matching = matching.where('applications.status', '=', query.status);
  if (query.clientId) matching = matching.where('applications.clientId', '=', query.clientId);
  if (query.search) {
    const ofClient = await belongsToClientMatching(
      store,
      'applications',
      query.search,
      caller.organization.country,
    );
    const bySerial = await db
      .selectFrom('applications')
      .select('id')
      .where('orgId', '=', caller.scope.orgId)
      .where('serialKey', '=', keyOf(query.search))
      .execute();
    const ids = bySerial.map(({ id }) => id);
    matching = matching.where((eb) =>
      ids.length > 0 ? eb.or([ofClient, eb('applications.id', 'in', ids)]) : ofClient,
    );
  }
  const managers = await readManagers(db, caller.scope.orgId);
  const page = await readPage(matching, query, { 'applications.number': 'int' }, 'desc');
  return mapPage(page, (row) => present(row, caller, managers));
}
