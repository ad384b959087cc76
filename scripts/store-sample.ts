// Stores a small database of this version as SQL text, which every later release must be able to open.
import { mkdirSync, writeFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { databaseFile } from '../server/src/db/folder';
import { recordTables } from '../server/src/db/sqlite-file';
import { fillBook } from '../server/src/testing/book';
import { openLender } from '../server/src/testing/lender';

const FOLDER = 'server/src/db/samples';

function statementsOf(database: Database.Database): string[] {
  const column = (query: string): string[] => database.prepare<[], string>(query).pluck().all();
  const schema = column(
    `select sql from sqlite_schema where sql is not null and name not like 'sqlite_%'
     and name not in (select name from pragma_table_list where type = 'shadow') order by rowid`,
  );
  const rows = recordTables(database).flatMap((table) => {
    const values = column(`select name from pragma_table_info('${table}')`).map((name) => `quote("${name}")`);
    return column(`select concat_ws(', ', ${values.join(', ')}) from "${table}"`).map(
      (row) => `insert into "${table}" values (${row})`,
    );
  });
  return ['begin', ...schema, ...rows, 'commit'];
}

delete process.env.TEST_DATABASE_URL;
const lender = await openLender();
try {
  await fillBook(lender);
  const database = new Database(databaseFile(lender.location.dataDir), { readonly: true });
  const file = `${FOLDER}/version-${database.prepare('select max(version) from migrations').pluck().get()}.sql`;
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(file, `-- Made by \`npm run store-sample\`.\n${statementsOf(database).join(';\n')};\n`);
  database.close();
  console.log(`Wrote ${file}`);
} finally {
  await lender.close();
}
