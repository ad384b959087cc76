import { type Ageing, percentOf, type ReportRange, withEnds } from '@lending/core';
import { sql } from 'kysely';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { readProvisionBands } from '../../operations/provisions/service';
import { askedFor, importAfter } from './asked';
import { bandOn, openOn, wasRescheduled } from './owing';
import { readParts } from './queries';
import { total } from './standing';

type Aged = Record<'count' | 'principal' | 'rescheduledPrincipal', number>;

function addUp(rows: Aged[]): Aged {
  return {
    count: total(rows, 'count'),
    principal: total(rows, 'principal'),
    rescheduledPrincipal: total(rows, 'rescheduledPrincipal'),
  };
}

export async function readAgeing(context: Context, caller: Caller, query: ReportRange): Promise<Ageing> {
  const { db, reader } = context.store;
  const {
    scope,
    today,
    range: { to },
  } = await askedFor(context, caller, query);
  const bands = await readProvisionBands(db, scope.orgId, to);
  const [rows, importedOn] = await Promise.all([
    readParts(
      reader,
      openOn(scope, to, today),
      (owing) => sql<Aged & { band: number }>`
      select ${bandOn(to, bands)} as band, count(*) as count, sum(principal) as principal,
        coalesce(sum(principal) filter (where ${wasRescheduled('number', to)}), 0) as "rescheduledPrincipal"
      from ${owing} group by due`,
    ),
    importAfter(reader, scope, to),
  ]);
  const items = withEnds(bands).map((band, index) => {
    const aged = addUp(rows.filter((row) => row.band === index));
    return { ...band, ...aged, provision: percentOf(aged.principal, band.ratePct) };
  });
  return { to, importedOn, items, ...addUp(items), provision: total(items, 'provision') };
}
