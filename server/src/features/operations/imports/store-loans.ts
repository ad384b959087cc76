import { plainTermsOf } from '@lending/core';
import type { Change } from '../../../change';
import { newId } from '../../../ids';
import { openImportedAccounts } from '../../books/loans/importing';
import { storedTerms } from '../../books/loans/terms';
import { registerImportedClients } from '../../people/clients/register';
import { saveImportedApplications } from '../applications/imported';
import type { MatchedLoan } from './matching';

/** Clients, applications and accounts go in together, so an interruption leaves none half made. */
export async function storeLoans(change: Change, loans: MatchedLoan[]): Promise<void> {
  if (loans.length === 0) return;
  await registerImportedClients(
    change,
    loans
      .filter(({ isNewClient }) => isNewClient)
      .map(({ client, owner }) => ({ id: owner.id, details: client })),
  );
  const opened = loans.map(({ terms, owner, loanNo, disbursedOn, paidToDate }) => ({
    loanNo,
    disbursedOn,
    paidToDate,
    application: {
      id: newId(),
      orgId: change.organization.id,
      branchId: owner.branchId,
      clientId: owner.id,
      status: 'disbursed' as const,
      imported: true,
      createdBy: change.actor.id,
      createdAt: change.now,
      ...terms,
      ...storedTerms(plainTermsOf(terms)),
    },
  }));
  await saveImportedApplications(
    change.tx,
    opened.map(({ application }) => application),
  );
  await openImportedAccounts(change, opened);
}
