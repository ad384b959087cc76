import { Refusal } from '@lending/core';
import { sql } from 'kysely';
import { prepared } from '../../../db/prepared';
import type { Db } from '../../../db/tables';

const TABLES = ['refusedCash', 'payments', 'checks', 'payouts', 'potTransfers', 'loanChanges'] as const;
const USES = TABLES.map((table) => `select '${table}' as name, id from "${table}"`).join(' union all ');

const selectUses = prepared((db, id: string) => ({
  compile: () =>
    sql<{ name: string }>`select name from (${sql.raw(USES)}) as uses where id = ${id}`.compile(db),
}));

/**
 * The table that already holds a client-made uuid, in any organization. Refused cash comes first,
 * because it keeps its row after a manager has made a payment of it.
 */
export async function findIdUse(db: Db, id: string): Promise<(typeof TABLES)[number] | undefined> {
  const rows = await selectUses(db, id);
  return TABLES.find((table) => rows.some(({ name }) => name === table));
}

export function idReused(): Refusal {
  return new Refusal(
    'id_reused',
    'This was already saved with other details. Check what was saved before you enter it again.',
  );
}
