import { readSetting, writeSetting } from './settings';
import type { Db } from './tables';

export type BackupOutcome = { at: string } & (
  { result: 'taken' } | { result: 'failed'; cause: 'no_room' | 'other' }
);
type Latest<Result> = Extract<BackupOutcome, { result: Result }> | null;

const keyOf = (result: BackupOutcome['result']): string => `backup:${result}`;

/** The latest of each result is kept, in the database so that any server can show it. */
export function writeBackupOutcome(tx: Db, outcome: BackupOutcome): Promise<void> {
  return writeSetting(tx, keyOf(outcome.result), JSON.stringify(outcome));
}

export async function readBackupOutcome<Result extends BackupOutcome['result']>(
  db: Db,
  result: Result,
): Promise<Latest<Result>> {
  return JSON.parse((await readSetting(db, keyOf(result))) ?? 'null') as Latest<Result>;
}
