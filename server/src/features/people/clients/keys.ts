import { keyOf, searchTextOf } from '@lending/core';
import type { Row } from '../../../db/tables';

/** The columns by which a client is searched for and told apart. */
export function clientKeys({
  fullName,
  nationalId,
}: Pick<Row<'clients'>, 'fullName' | 'nationalId'>): Pick<Row<'clients'>, 'searchName' | 'nationalIdKey'> {
  return { searchName: searchTextOf(fullName), nationalIdKey: keyOf(nationalId) };
}
