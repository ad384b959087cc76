import { monthEndsOf, type Pot, type ReturnFigures, returnsOn, type ReturnTerms } from '@lending/core';
import { sql } from 'kysely';
import type { Db } from '../../../db/tables';

export type Line = ReturnFigures & { clientId: string };

/** Each member who gets something, in the order of their ids. It reads the books, so a member who has left earns for the months they were in. */
export async function workOutLines(
  db: Db,
  orgId: string,
  terms: ReturnTerms & { pot: Pot },
): Promise<Line[]> {
  const ends = monthEndsOf(terms);
  const balances = ends.map(
    (end, index) => sql`coalesce(-sum(amount) filter (where day <= ${end}), 0) as ${sql.id(`month${index}`)}`,
  );
  const { rows } = await sql<{ clientId: string } & Record<`month${number}`, number>>`
    select members."clientId", ${sql.join(balances)}
    from members cross join postings
    where members."orgId" = ${orgId} and postings."clientId" = members."clientId" and book = ${terms.pot} and day <= ${terms.to}
    group by members."clientId" order by members."clientId"`.execute(db);
  const figures = returnsOn(
    terms,
    rows.map((row) => ends.map((_, index) => row[`month${index}`] ?? 0)),
  );
  return rows.flatMap(({ clientId }, index) =>
    figures[index]?.gross ? { clientId, ...figures[index] } : [],
  );
}
