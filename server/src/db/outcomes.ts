import { readSetting, writeSetting } from './settings';
import type { Db } from './tables';

/** Of a backup, its copy, or a check of the books. */
export type Outcome = { at: string } & (
  | { result: 'taken' }
  | { result: 'failed'; cause: 'no_room' | 'other' }
  | { result: 'copied'; name: string }
  | { result: 'not_copied'; name: string }
  | { result: 'verified'; addsUp: boolean }
);
type Latest<Result> = Extract<Outcome, { result: Result }> | null;

const keyOf = (result: Outcome['result']): string => `outcome:${result}`;

/** The latest of each result is kept, in the database so that any server can show it. */
export function writeOutcome(tx: Db, outcome: Outcome): Promise<void> {
  return writeSetting(tx, keyOf(outcome.result), JSON.stringify(outcome));
}

export async function readOutcome<Result extends Outcome['result']>(
  db: Db,
  result: Result,
): Promise<Latest<Result>> {
  return JSON.parse((await readSetting(db, keyOf(result))) ?? 'null') as Latest<Result>;
}
