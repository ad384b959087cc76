import type { Caller } from '../../../caller';
import type { Db, Row } from '../../../db/tables';

/**
 * Whether the account could have been on this officer's phone: its client was once in one of their branches,
 * or they once worked in its branch. The audit trail holds what both were before each change.
 */
export async function wasOnceInReach(
  db: Db,
  { id, scope }: Caller,
  account: Pick<Row<'accounts'>, 'clientId' | 'branchId'>,
): Promise<boolean> {
  const earlierValuesOf = async (
    entityId: string,
  ): Promise<{ branchId?: string; branchIds?: string[]; role?: string }[]> => {
    const entries = await db
      .selectFrom('audit')
      .select('before')
      .where('entityId', '=', entityId)
      .where('before', 'is not', null)
      .execute();
    return entries.map(({ before }) => JSON.parse(before ?? '{}'));
  };
  const officer = await earlierValuesOf(id);
  if (officer.some(({ role }) => role && role !== 'officer')) return true;
  const worked = [...(scope.branchIds ?? []), ...officer.flatMap(({ branchIds }) => branchIds ?? [])];
  const client = [account, ...(await earlierValuesOf(account.clientId))];
  return client.some(({ branchId }) => branchId && worked.includes(branchId));
}
