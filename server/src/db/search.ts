import { readSearch, type SearchWord } from '@lending/core';
import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Engine, Store } from './store';

type Condition = RawBuilder<SqlBool>;

/** Up to this many matches are fetched by number. With more, walking a list in its own order soon fills a page. */
const FEW_MATCHES = 1000;

/** The expression that the trigram index is built on. */
const INDEXED_TEXT = sql`(clients."searchName" || ' ' || clients.phone || ' ' || lower(clients."nationalIdKey"))`;

const allOf = (conditions: Condition[]): Condition => sql`(${sql.join(conditions, sql` and `)})`;
const anyOf = (conditions: Condition[]): Condition => sql`(${sql.join(conditions, sql` or `)})`;

function wordMatches(engine: Engine, { spellings, nameOnly }: SearchWord): Condition {
  const find = sql.raw(engine === 'sqlite' ? 'instr' : 'strpos');
  const holds = (column: string, text: string): Condition => sql`${find}(${sql.ref(column)}, ${text}) > 0`;
  return anyOf(
    spellings.flatMap((text) => [
      holds('clients.searchName', text),
      ...(/^\+?\d+$/.test(text) ? [holds('clients.phone', text)] : []),
      ...(nameOnly ? [] : [holds('clients.nationalIdKey', text.toUpperCase())]),
    ]),
  );
}

/** The `from` and the start of the `where` that narrow the clients by trigram. Words under three characters have none. */
function candidates(engine: Engine, words: SearchWord[]): RawBuilder<unknown> {
  const indexed = words
    .map(({ spellings }) => spellings)
    .filter((texts) => texts.every((text) => [...text].length >= 3));
  if (indexed.length === 0) return sql`clients where`;
  if (engine === 'postgres') {
    const like = (text: string): Condition =>
      sql`${INDEXED_TEXT} like ${`%${text.replace(/[\\%_]/g, '\\$&')}%`}`;
    return sql`clients where ${allOf(indexed.map((texts) => anyOf(texts.map(like))))} and`;
  }
  const phrase = (text: string): string => `"${text.replaceAll('"', '""')}"`;
  const match = indexed.map((texts) => `(${texts.map(phrase).join(' OR ')})`).join(' AND ');
  return sql`"clientSearch" cross join clients on clients.number = "clientSearch".rowid where "clientSearch" match ${match} and`;
}

/**
 * A condition on `clients` for any part of a name, phone number or national ID. A blank search matches everyone.
 * It knows nothing of scope, which the query that uses it must still apply.
 */
export async function clientMatches(
  { db, engine }: Store,
  search: string | undefined,
  country: string,
): Promise<{ condition: Condition; areFew: boolean }> {
  const words = readSearch(search ?? '', country);
  if (words.length === 0) return { condition: sql`1 = 1`, areFew: false };
  const matches = allOf(words.map((word) => wordMatches(engine, word)));
  const { rows } = await sql<{
    number: number;
  }>`select clients.number from ${candidates(engine, words)} ${matches} limit ${sql.lit(FEW_MATCHES + 1)}`.execute(
    db,
  );
  if (rows.length > FEW_MATCHES) return { condition: matches, areFew: false };
  const numbers = rows.map(({ number }) => number);
  const condition: Condition =
    engine === 'sqlite'
      ? sql`clients.number in (select value from json_each(${JSON.stringify(numbers)}))`
      : sql`clients.number = any(${numbers})`;
  return { condition, areFew: true };
}

/** The same for a table of clients' records. */
export async function belongsToClientMatching(
  store: Store,
  table: 'applications' | 'collateral',
  search: string,
  country: string,
): Promise<Condition> {
  const { condition } = await clientMatches(store, search, country);
  return sql`${sql.ref(`${table}.clientId`)} in (select id from clients where ${condition})`;
}
