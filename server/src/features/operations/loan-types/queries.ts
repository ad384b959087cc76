import type { LoanType, Page, PageQuery } from '@lending/core';
import type { SelectQueryBuilder } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import type { Db, Row, Tables } from '../../../db/tables';
import { typeTermsIn } from '../../books/loans/terms';

function selectLoanTypes(db: Db, orgId: string): SelectQueryBuilder<Tables, 'loanTypes', Row<'loanTypes'>> {
  return db.selectFrom('loanTypes').selectAll().where('orgId', '=', orgId);
}

function present(row: Row<'loanTypes'>): LoanType {
  return { ...row, ...typeTermsIn(row) };
}

export async function listLoanTypes(db: Db, orgId: string, page: PageQuery): Promise<Page<LoanType>> {
  return mapPage(
    await readPage(selectLoanTypes(db, orgId), page, { name: 'text', id: 'text' }, 'asc'),
    present,
  );
}

export async function findLoanType(db: Db, orgId: string, id: string): Promise<LoanType | undefined> {
  const row = await selectLoanTypes(db, orgId).where('id', '=', id).executeTakeFirst();
  return row && present(row);
}

export async function lockLoanType(tx: Db, orgId: string, id: string): Promise<LoanType | undefined> {
  const row = await selectLoanTypes(tx, orgId).where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
  return row && present(row);
}
