import { foldText } from '@lending/core';
import type { Change } from '../../../change';
import { insertMany } from '../../../db/bulk';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { openImportedAccounts } from '../../books/loans/opening';
import type { MatchedLoan } from './matching';

async function storeClients(change: Change, loans: MatchedLoan[]): Promise<void> {
  if (loans.length === 0) return;
  await insertMany(
    change.tx,
    'clients',
    loans.map(({ client, owner }) => ({
      id: owner.id,
      orgId: change.organization.id,
      searchName: foldText(client.fullName),
      reminderSmsOn: true,
      createdAt: change.now,
      ...client,
    })),
  ).execute();
  await recordAudit(
    change,
    ...loans.map(({ client, owner }) => ({
      entity: 'client',
      entityId: owner.id,
      action: 'imported',
      after: client,
    })),
  );
}

/** Clients, applications and accounts go in together, so an interruption leaves none half made. */
export async function storeLoans(change: Change, loans: MatchedLoan[]): Promise<void> {
  if (loans.length === 0) return;
  await storeClients(
    change,
    loans.filter(({ isNewClient }) => isNewClient),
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
    },
  }));
  await insertMany(
    change.tx,
    'applications',
    opened.map(({ application }) => application),
  ).execute();
  await openImportedAccounts(change, opened);
}
