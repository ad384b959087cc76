import { keyOf, searchTextOf } from '@lending/core';
import type { Row } from '../../../db/tables';

/** The columns by which a client is searched for and told apart. */
export function clientKeys({
  fullName,
  nationalId,
}: Pick<Row<'clients'>, 'fullName' | 'nationalId'>): Pick<Row<'clients'>, 'searchName' | 'nationalIdKey'> {
  return { searchName: searchTextOf(fullName), nationalIdKey: keyOf(nationalId) };
}

/** Who a client is, however it was typed. Checks and approvals hold only while this stays the same. */
export function identityOf(client: Pick<Row<'clients'>, 'searchName' | 'nationalIdKey' | 'dob'>): string {
  return [client.searchName, client.nationalIdKey, client.dob].join('|');
}
