import type { Db } from '../../../db/tables';
import type { Entry } from './post';

/** An account or a source must be named, because only those have an index. */
type EntryFilter = ({ accountNumber: number } | { sourceId: string }) &
  Partial<Pick<Entry, 'kind' | 'paymentId' | 'accountNumber'>>;

/** The entries that match, have not been mirrored and mirror nothing, oldest first. */
export function readStandingEntries(db: Db, filter: EntryFilter): Promise<Entry[]> {
  return db
    .selectFrom('journal')
    .selectAll()
    .where((eb) => eb.and(filter))
    .where('reverses', 'is', null)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('journal as mirror')
            .select('mirror.number')
            .whereRef('mirror.reverses', '=', 'journal.number'),
        ),
      ),
    )
    .orderBy('number')
    .execute();
}
