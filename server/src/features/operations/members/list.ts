import { keyOf, type MemberSummary, type Page, type PageQuery } from '@lending/core';
import { sql } from 'kysely';
import type { Caller } from '../../../caller';
import { readPage } from '../../../db/paging';
import { clientMatches } from '../../../db/search';
import type { Store } from '../../../db/store';
import { POT_BALANCES, selectMembers } from '../../books/savings/members';

/** By name. The search also finds a whole member number. */
export async function listMembers(
  store: Store,
  { scope, organization }: Caller,
  { search = '', ...page }: PageQuery & { search?: string },
): Promise<Page<MemberSummary>> {
  const { condition } = await clientMatches(store, search, organization.country);
  const members = selectMembers(store.reader, scope)
    .select(['clients.searchName', 'clients.number', 'clients.id', ...POT_BALANCES])
    .where(sql<boolean>`(${condition} or members."memberNoKey" = ${keyOf(search)})`);
  return readPage(members, page, { 'clients.searchName': 'text', 'clients.number': 'int' }, 'asc');
}
