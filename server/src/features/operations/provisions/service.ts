import { isDeepStrictEqual } from 'node:util';
import {
  addDays,
  type Day,
  type ProvisionBand,
  type Provisions,
  type ProvisionsBody,
  spanLabelOf,
  USUAL_PROVISION_BANDS,
  withEnds,
} from '@lending/core';
import type { Change } from '../../../change';
import type { Db } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { recordAudit } from '../../base/audit/record';
import { readClosedThrough } from '../../books/journal/closing';

export async function readProvisionBands(db: Db, orgId: string, day: Day): Promise<ProvisionBand[]> {
  const rule = await db
    .selectFrom('provisionRules')
    .select('bands')
    .where('orgId', '=', orgId)
    .where('appliesFrom', '<=', day)
    .orderBy('appliesFrom', 'desc')
    .limit(1)
    .executeTakeFirst();
  return rule ? (JSON.parse(rule.bands) as ProvisionBand[]) : [...USUAL_PROVISION_BANDS];
}

function inWords(bands: ProvisionBand[]): { provisions: string } {
  return {
    provisions: withEnds(bands)
      .map((band) => `${spanLabelOf(band)} ${band.ratePct}%`)
      .join(', '),
  };
}

/** For every open day, past ones included. A report of a closed day must not change, so it keeps the bands it had. */
export async function setProvisionBands(
  change: Change,
  { bands, seen }: ProvisionsBody,
): Promise<Provisions> {
  const { tx, today } = change;
  const orgId = change.organization.id;
  await tx.selectFrom('organizations').select('id').where('id', '=', orgId).forNoKeyUpdate().execute();
  const before = await readProvisionBands(tx, orgId, today);
  requireAsSeen({ bands: before }, seen, { bands });
  const closedThrough = await readClosedThrough(tx, orgId);
  const appliesFrom = closedThrough ? addDays(closedThrough, 1) : '';
  const onFirstOpenDay = await readProvisionBands(tx, orgId, appliesFrom);
  if (isDeepStrictEqual(before, bands) && isDeepStrictEqual(onFirstOpenDay, bands)) return { bands };
  await tx
    .deleteFrom('provisionRules')
    .where('orgId', '=', orgId)
    .where('appliesFrom', '>=', appliesFrom)
    .execute();
  await tx
    .insertInto('provisionRules')
    .values({ orgId, appliesFrom, bands: JSON.stringify(bands) })
    .execute();
  await recordAudit(change, {
    entity: 'organization',
    entityId: orgId,
    action: 'edited',
    before: inWords(before),
    after: inWords(bands),
  });
  return { bands };
}
