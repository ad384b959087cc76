import { sql } from 'kysely';
import type { Ddl } from '../../ddl';

const BATCH = 5000;

function searchTextOf(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u02bc]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}\s]/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export const keyOf = (text: string): string => searchTextOf(text).replaceAll(' ', '').toUpperCase();

/** Where `from` holds anything outside `plain`, sets `to` by a rule that SQL cannot express. */
export async function rewrite(
  { db, engine }: Ddl,
  { table, from, to, plain }: Record<'table' | 'from' | 'to' | 'plain', string>,
  rule: (text: string) => string | null,
): Promise<void> {
  const [odd, elements] =
    engine === 'sqlite' ? [`glob '*[^${plain}]*'`, 'json_each'] : [`~ '[^${plain}]'`, 'json_array_elements'];
  for (let after = 0; ;) {
    const { rows } = await sql<{ number: number; text: string }>`
      select number, ${sql.id(from)} as text from ${sql.id(table)}
      where number > ${after} and ${sql.id(from)} ${sql.raw(odd)} order by number limit ${sql.lit(BATCH)}`.execute(
      db,
    );
    const last = rows.at(-1);
    if (!last) return;
    const pairs = JSON.stringify(rows.map(({ number, text }) => [number, rule(text)]));
    await sql`
      update ${sql.id(table)} set ${sql.id(to)} = fresh.text
      from (select cast(value ->> 0 as bigint) as n, value ->> 1 as text from ${sql.raw(elements)}(${pairs})) as fresh
      where number = fresh.n`.execute(db);
    after = last.number;
  }
}

const searchedTextOf = (row: string): string =>
  `(${row}."searchName" || ' ' || ${row}.phone || ' ' || lower(${row}."nationalIdKey"))`;

async function indexForSearch({ engine, run }: Ddl): Promise<void> {
  if (engine === 'postgres') {
    return run(
      `create index clients_search on clients using gin (${searchedTextOf('clients')} gin_trgm_ops) with (gin_pending_list_limit = 256)`,
    );
  }
  await run(`insert into "clientSearch" ("clientSearch") values ('delete-all')`);
  await run(
    `insert into "clientSearch" (rowid, text) select number, ${searchedTextOf('clients')} from clients`,
  );
  const save = `insert or replace into "clientSearch" (rowid, text) values (new.number, ${searchedTextOf('new')})`;
  await run(`create trigger clients_search_insert after insert on clients begin ${save}; end`);
  await run(
    `create trigger clients_search_update after update of "searchName", phone, "nationalIdKey" on clients begin ${save}; end`,
  );
}

async function rekeyClients(ddl: Ddl): Promise<void> {
  const { engine, run, index } = ddl;
  if (engine === 'postgres') await run('drop index clients_search');
  else for (const event of ['insert', 'update']) await run(`drop trigger clients_search_${event}`);
  await run('drop index "clients_orgId_nationalId"');
  for (const scope of ['orgId', 'branchId'])
    await run(`drop index "clients_${scope}_searchName_number_phone_nationalId"`);

  const text = engine === 'postgres' ? 'text collate "C"' : 'text';
  await run(`alter table clients add column "nationalIdKey" ${text} not null default ''`);
  await run(`alter table clients add column "repeatsClientId" ${text}`);
  await run(`alter table clients add column "repeatAcceptedAt" ${text}`);
  await run('update clients set "nationalIdKey" = "nationalId"');
  await rewrite(ddl, { table: 'clients', from: 'nationalId', to: 'nationalIdKey', plain: 'A-Z0-9' }, keyOf);
  await rewrite(
    ddl,
    { table: 'clients', from: 'searchName', to: 'searchName', plain: 'a-z0-9 ' },
    searchTextOf,
  );

  await index('clients', ['nationalIdKey', 'orgId']);
  const first = `select id from clients as earlier where earlier."nationalIdKey" = clients."nationalIdKey"
    and earlier."orgId" = clients."orgId" and earlier.number < clients.number order by earlier.number limit 1`;
  await run(`update clients set "repeatsClientId" = (${first}) where exists (${first})`);
  // An imported client may have no ID yet.
  const identified = `"repeatsClientId" is null and "nationalIdKey" <> ''`;
  await index('clients', ['orgId', 'nationalIdKey'], { unique: true, where: identified });
  await index('clients', ['orgId', 'repeatsClientId'], { where: '"repeatsClientId" is not null' });
  for (const scope of ['orgId', 'branchId'])
    await index('clients', [scope, 'searchName', 'number', 'phone', 'nationalIdKey']);
  await indexForSearch(ddl);
}

async function rekeyReferences(ddl: Ddl): Promise<void> {
  const { run, index } = ddl;
  await run('drop index "payments_orgId_referenceKey"');
  const column = { table: 'payments', from: 'referenceKey', to: 'referenceKey', plain: 'A-Z0-9' };
  await rewrite(ddl, column, (key) => keyOf(key) || null);
  const first = `select id from payments as earlier where earlier."referenceKey" = payments."referenceKey"
    and earlier."orgId" = payments."orgId" and earlier.number < payments.number and earlier."reversedAt" is null
    order by earlier.number limit 1`;
  await run(`update payments set "repeatsPaymentId" = (${first})
    where "referenceKey" is not null and "repeatsPaymentId" is null and "reversedAt" is null and exists (${first})`);
  await index('payments', ['orgId', 'referenceKey'], {
    unique: true,
    where: `"referenceKey" is not null and source = 'staff' and "repeatsPaymentId" is null and "reversedAt" is null`,
  });
}

async function keyCollateral(ddl: Ddl): Promise<void> {
  await ddl.run(`alter table collateral add column "searchText" text not null default ''`);
  await ddl.run('update collateral set "searchText" = description');
  await rewrite(ddl, { table: 'collateral', from: 'description', to: 'searchText', plain: 'A-Z0-9' }, keyOf);
}

/** One direction mark in a lender's name sends each of its messages in the costlier alphabet. */
async function cleanLenderNames({ db }: Ddl): Promise<void> {
  const { rows } = await sql<{ id: string; name: string }>`select id, name from organizations`.execute(db);
  for (const { id, name } of rows) {
    const clean = name.replace(/(?![\u200c\u200d])\p{Cf}|(?<![^ -~])[\u200c\u200d]+/gu, '').trim();
    if (clean) await sql`update organizations set name = ${clean} where id = ${id}`.execute(db);
  }
}

/** National IDs, references and searches now ignore punctuation. Records that then collide are marked, and all kept. */
export async function rekeyTypedText(ddl: Ddl): Promise<void> {
  await rekeyClients(ddl);
  await rekeyReferences(ddl);
  await keyCollateral(ddl);
  await cleanLenderNames(ddl);
}
