import type { Insertable } from 'kysely';
import { insertMany } from '../../../db/bulk';
import type { Db, Tables } from '../../../db/tables';

/** The applications behind loans that were made before the lender came to this system. */
export async function saveImportedApplications(
  tx: Db,
  applications: Insertable<Tables['applications']>[],
): Promise<void> {
  await insertMany(tx, 'applications', applications).execute();
}
