import { createHash } from 'node:crypto';
import { type ChosenColumns, chosenColumnsSchema, fieldRefusal } from '@lending/core';
import type { Db } from '../../../db/tables';
import { headingKeyOf } from './headings';

interface Owner {
  orgId: string;
  purpose: string;
}

/** Names a set of headings, in any order. One more column, such as a status, could change what a row means. */
export function layoutOf(cells: string[]): string {
  const keys = cells.map(headingKeyOf).filter(Boolean).sort();
  return createHash('sha256').update(keys.join()).digest('base64url');
}

export function parseChosenColumns(json: string): ChosenColumns {
  try {
    return chosenColumnsSchema.parse(JSON.parse(json));
  } catch {
    throw fieldRefusal(
      'columns',
      'Give `columns` as JSON from our names to the file\'s: {"Date": "Paid on"}',
    );
  }
}

/** By layout. */
export async function readSavedChoices(
  db: Db,
  { orgId, purpose }: Owner,
): Promise<Map<string, ChosenColumns>> {
  const rows = await db
    .selectFrom('columnChoices')
    .select(['layout', 'columns'])
    .where('orgId', '=', orgId)
    .where('purpose', '=', purpose)
    .execute();
  return new Map(rows.map(({ layout, columns }) => [layout, JSON.parse(columns) as ChosenColumns]));
}

export async function saveChoice(tx: Db, owner: Owner, layout: string, chosen: ChosenColumns): Promise<void> {
  const columns = JSON.stringify(chosen);
  await tx
    .insertInto('columnChoices')
    .values({ ...owner, layout, columns })
    .onConflict((conflict) => conflict.columns(['orgId', 'purpose', 'layout']).doUpdateSet({ columns }))
    .execute();
}
