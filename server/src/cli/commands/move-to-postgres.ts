import { Command } from 'commander';
import { sql } from 'kysely';
import { existingDatabaseFile } from '../../db/folder';
import { copyToPostgres } from '../../db/move';
import { openStore } from '../../db/open';
import { markMoved } from '../../db/purpose';
import { openAlone } from '../../db/sqlite-file';
import { readEnvironment } from '../environment';
import { dataOption } from '../options';
import { findBreaches } from '../../features/views/verify/service';
import { reportBreaches } from './verify';

async function move({ data: dataDir }: { data: string }): Promise<void> {
  const { DATABASE_URL: databaseUrl } = readEnvironment();
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  const file = existingDatabaseFile(dataDir);
  // Opening it refuses any version but this release's, which the new database will have.
  await (await openStore({ dataDir })).close();

  const store = await openStore({ dataDir, databaseUrl });
  const source = openAlone(file);
  try {
    const moved = await copyToPostgres(source, store);
    markMoved(source);
    // Until a vacuum, PostgreSQL cannot answer from an index alone, and reports are several times slower.
    await sql`vacuum`.execute(store.db);
    for (const { table, rows } of moved) console.log(`${String(rows).padStart(10)}  ${table}`);
    console.log('Every count and total is equal on both sides. Serve with DATABASE_URL set from now on.');
    reportBreaches(await findBreaches({ store }));
  } finally {
    source.close();
    await store.close();
  }
}

export const moveToPostgresCommand = new Command('move-to-postgres')
  .description('move everything from SQLite to the empty database at DATABASE_URL, and prove them equal')
  .addOption(dataOption())
  .action(move);
