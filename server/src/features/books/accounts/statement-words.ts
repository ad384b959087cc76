import { formatDay, LOAN_CHANGE_LABELS } from '@lending/core';
import type { Db, Row } from '../../../db/tables';
import { readChanges } from '../loans/changes';
import { readPenalties } from '../loans/penalties';

type Entry = Pick<Row<'journal'>, 'kind' | 'sourceId' | 'reverses'> & Pick<Row<'payments'>, 'purpose'>;

/** Gives the words for an entry of this account that is a penalty or a change. */
export async function readLineWords(
  db: Db,
  accountNumber: number,
): Promise<(entry: Entry) => string | undefined> {
  const labels = new Map(
    (await readChanges(db, accountNumber)).map(({ id, kind }) => [id, LOAN_CHANGE_LABELS[kind]]),
  );
  const penalties = new Map((await readPenalties(db, accountNumber)).map((penalty) => [penalty.id, penalty]));
  return ({ kind, sourceId, reverses, purpose }) => {
    if (purpose === 'proceeds' && (kind === 'payment' || kind === 'recovery'))
      return 'Proceeds of a sale, less costs';
    if (kind === 'penalty_held') return 'Paid on a withdrawn penalty, and now held for you';
    const [label, penalty] = [labels.get(sourceId ?? ''), penalties.get(sourceId ?? '')];
    if (label && reverses) return `Undone: ${label}`;
    if (!label && kind === 'waiver') return 'Waived before the import';
    if (!penalty) return label;
    const what = kind === 'penalty_withdrawn' ? 'Penalty withdrawn' : 'Penalty';
    return `${what}: ${penalty.dueDate ? `instalment due ${formatDay(penalty.dueDate)}` : penalty.reason}`;
  };
}
