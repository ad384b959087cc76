import { keyOf, parseAccountNo } from '@lending/core';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import { clientMatches } from '../../../db/search';
import type { Store } from '../../../db/store';
import type { Tables } from '../../../db/tables';
import { numbersShownAs } from '../../base/numbers/runs';
import type { Viewer } from '../payments/queries';

/** Up to this many accounts are fetched by number. With more, walking a list in its own order soon fills a page. */
const FEW_ACCOUNTS = 500;

/** A condition on `accounts`: its number, its imported loan number, its item's serial number, or its client. The query must still apply a scope. */
export async function accountMatches(
  store: Store,
  { organization }: Viewer,
  search: string,
): Promise<Expression<SqlBool>> {
  const eb = expressionBuilder<Tables, 'accounts'>();
  const { condition: ofClient } = await clientMatches(store, search, organization.country);
  const accounts = store.db.selectFrom('accounts').select('accounts.number');
  const serial = parseAccountNo(search) ?? parseAccountNo(`A${search}`);
  const run = { orgId: organization.id, kind: 'accounts' } as const;
  const named = await accounts
    .where('number', 'in', serial ? await numbersShownAs(store.db, run, serial) : [0])
    .union(
      accounts
        .where('orgId', '=', organization.id)
        .where('loanNoKey', '=', keyOf(search))
        .where('cancelledAt', 'is', null),
    )
    .union(
      store.db
        .selectFrom('applications')
        .crossJoin('accounts')
        .select('accounts.number')
        .whereRef('accounts.applicationId', '=', 'applications.id')
        .where('applications.orgId', '=', organization.id)
        .where('serialKey', '=', keyOf(search)),
    )
    .execute();
  const owned = await store.db
    .selectFrom('clients')
    .crossJoin('accounts')
    .select('accounts.number')
    .whereRef('accounts.clientId', '=', 'clients.id')
    .where(ofClient)
    .limit(FEW_ACCOUNTS + 1)
    .execute();
  const among = (rows: { number: number }[]): Expression<SqlBool> =>
    rows.length > 0
      ? eb(
          'accounts.number',
          'in',
          rows.map(({ number }) => number),
        )
      : sql`1 = 0`;
  if (owned.length <= FEW_ACCOUNTS) return among([...named, ...owned]);
  // As a value and not as `exists`, which PostgreSQL answers by first reading every client.
  const clientFits = sql<SqlBool>`(select ${ofClient} from clients where clients.id = accounts."clientId")`;
  return eb.or([among(named), clientFits]);
}
