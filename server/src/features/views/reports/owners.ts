import assert from 'node:assert';
import { accountNoOf, type Page, type ReportLoan } from '@lending/core';
import { mapPage } from '../../../db/paging';
import type { Db } from '../../../db/tables';

type Owner = Pick<ReportLoan, 'accountId' | 'accountNo' | 'clientName'>;

/** Names the accounts of a page once it has been cut. */
export async function withOwners<R extends { number: number }>(
  db: Db,
  page: Page<R>,
): Promise<Page<R & Owner>> {
  if (page.items.length === 0) return { items: [], nextCursor: null };
  const rows = await db
    .selectFrom('accounts')
    .innerJoin('clients', 'clients.id', 'accounts.clientId')
    .select(['accounts.number', 'accounts.id as accountId', 'fullName as clientName'])
    .where(
      'accounts.number',
      'in',
      page.items.map(({ number }) => number),
    )
    .execute();
  return mapPage(page, (item) => {
    const owner = rows.find(({ number }) => number === item.number);
    assert(owner, 'an account has a client');
    return { ...item, ...owner, accountNo: accountNoOf(item.number) };
  });
}
