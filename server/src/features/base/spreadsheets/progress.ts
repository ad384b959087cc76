import type { Context } from '../../../context';
import { readSetting, writeSetting } from '../../../db/settings';

const ROWS_BETWEEN_NOTES = 1000;

interface Progress {
  done: number;
  total: number;
}

/** One note for each organization, in the database, so that any server can answer for a file that is being worked on. */
const keyOf = (orgId: string): string => `importProgress:${orgId}`;

export function progressWriter(
  { store }: Context,
  orgId: string,
  id: string,
): (done: number, total: number) => Promise<void> {
  let noted = 0;
  return async (done, total) => {
    if (done - noted < ROWS_BETWEEN_NOTES) return;
    noted = done;
    await store.transact((tx) => writeSetting(tx, keyOf(orgId), JSON.stringify({ id, done, total })));
  };
}

export async function readProgress({ store }: Context, orgId: string, id: string): Promise<Progress | null> {
  const latest = JSON.parse((await readSetting(store.db, keyOf(orgId))) ?? 'null') as
    (Progress & { id: string }) | null;
  return latest?.id === id ? latest : null;
}
