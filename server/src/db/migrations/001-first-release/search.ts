import type { Ddl } from '../../ddl';

const textOf = (row: string): string =>
  `(${row}."searchName" || ' ' || ${row}.phone || ' ' || lower(${row}."nationalId"))`;

/** A trigram index over each client's name, phone and national ID, which the database keeps up by itself. */
export async function createSearchIndex({ engine, run }: Ddl): Promise<void> {
  if (engine === 'postgres') {
    await run('create extension if not exists pg_trgm');
    // New entries would otherwise wait in a list that every search has to read through.
    return run(
      `create index clients_search on clients using gin (${textOf('clients')} gin_trgm_ops) with (gin_pending_list_limit = 256)`,
    );
  }
  await run(
    `create virtual table "clientSearch" using fts5(text, content = '', contentless_delete = 1, tokenize = 'trigram case_sensitive 1')`,
  );
  const save = `insert or replace into "clientSearch" (rowid, text) values (new.number, ${textOf('new')})`;
  await run(`create trigger clients_search_insert after insert on clients begin ${save}; end`);
  await run(
    `create trigger clients_search_update after update of "searchName", phone, "nationalId" on clients begin ${save}; end`,
  );
}
