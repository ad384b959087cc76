import { foldText } from '@lending/core';
import type { Db, Row } from '../../db/tables';
import { newId } from '../../ids';
import { type LoanRow, type Rejection, rejection } from './loan-row';

export type KnownClient = Pick<Row<'clients'>, 'id' | 'fullName' | 'branchId'>;

export interface MatchedLoan extends LoanRow {
  owner: KnownClient;
  isNewClient: boolean;
}

export interface Matches {
  fresh: MatchedLoan[];
  alreadyImported: number;
  rejected: Rejection[];
}

/** A mistyped ID must not put a loan on a stranger's record. */
function shareAName(a: string, b: string): boolean {
  const words = foldText(a).split(' ');
  return foldText(b)
    .split(' ')
    .some((word) => words.includes(word));
}

/**
 * Sorts rows into new loans, loans that are in already, and clashes. `planned` holds the clients
 * that a dry run would have made by now.
 */
export async function matchLoans(
  db: Db,
  orgId: string,
  loans: LoanRow[],
  planned: ReadonlyMap<string, KnownClient>,
): Promise<Matches> {
  const imported = await db
    .selectFrom('accounts')
    .innerJoin('clients', 'clients.id', 'accounts.clientId')
    .select(['loanNo', 'nationalId'])
    .where('accounts.orgId', '=', orgId)
    .where('loanNo', 'is not', null)
    .where(
      'loanNo',
      'in',
      loans.map(({ loanNo }) => loanNo),
    )
    .execute();
  const stored = await db
    .selectFrom('clients')
    .select(['id', 'fullName', 'branchId', 'nationalId'])
    .where('orgId', '=', orgId)
    .where(
      'nationalId',
      'in',
      loans.map(({ client }) => client.nationalId),
    )
    .forShare()
    .execute();
  const importedFor = new Map(imported.map(({ loanNo, nationalId }) => [loanNo, nationalId]));
  const clients = new Map<string, KnownClient>(stored.map((client) => [client.nationalId, client]));

  const matches: Matches = { fresh: [], alreadyImported: 0, rejected: [] };
  for (const loan of loans) {
    const { nationalId, fullName, branchId } = loan.client;
    const known = clients.get(nationalId) ?? planned.get(nationalId);
    if (importedFor.get(loan.loanNo) === nationalId) matches.alreadyImported++;
    else if (importedFor.has(loan.loanNo)) {
      matches.rejected.push(
        rejection(
          loan.row,
          'loanNo',
          `${loan.loanNo} was already imported for a client with another national ID.`,
        ),
      );
    } else if (known && !shareAName(known.fullName, fullName)) {
      matches.rejected.push(rejection(loan.row, 'nationalId', `This ID belongs to ${known.fullName}.`));
    } else {
      const owner = known ?? { id: newId(), fullName, branchId };
      clients.set(nationalId, owner);
      matches.fresh.push({ ...loan, owner, isNewClient: !known });
    }
  }
  return matches;
}
