import { type KnownPayer, keyOf, type Page, type PageQuery } from '@lending/core';
import type { Change } from '../../../change';
import { readPage } from '../../../db/paging';
import type { Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import type { Named } from './directory';

export type LineTexts = Pick<Row<'unmatchedMoney'>, 'accountText' | 'description' | 'payer' | 'payerName'>;

/** What the payer typed, or else who they are. A provider's own description can be the same for everyone. */
export function textToRemember({ accountText, description, payer, payerName }: LineTexts): string | null {
  const text = keyOf(accountText) ? accountText : `${payer} ${payerName}`.trim() || description;
  return keyOf(text) ? text : null;
}

export async function rememberPayer(
  change: Change,
  text: string,
  payer: Pick<Named, 'clientId' | 'accountId'>,
): Promise<void> {
  const { clientId, accountId } = payer;
  await change.tx
    .insertInto('knownPayers')
    .values({ id: newId(), orgId: change.organization.id, textKey: keyOf(text), text, clientId, accountId })
    .onConflict((conflict) => conflict.columns(['orgId', 'textKey']).doUpdateSet({ clientId, accountId }))
    .execute();
  await recordAudit(change, {
    entity: 'client',
    entityId: clientId,
    action: 'payer_remembered',
    after: { text },
  });
}

export async function forgetPayer(change: Change, id: string): Promise<boolean> {
  const known = await change.tx
    .deleteFrom('knownPayers')
    .where('id', '=', id)
    .where('orgId', '=', change.organization.id)
    .returning(['clientId', 'text'])
    .executeTakeFirst();
  if (!known) return false;
  const { clientId: entityId, text } = known;
  await recordAudit(change, { entity: 'client', entityId, action: 'payer_forgotten', before: { text } });
  return true;
}

/** By each text's key. Once its account is closed, a text names only the client. */
export async function readKnownPayers(db: Db, orgId: string, keys: string[]): Promise<Map<string, Named>> {
  if (keys.length === 0) return new Map();
  const rows = await db
    .selectFrom('knownPayers')
    .leftJoin('accounts', (join) =>
      join.onRef('accounts.id', '=', 'knownPayers.accountId').on('accounts.status', '<>', 'closed'),
    )
    .select(['textKey', 'knownPayers.clientId', 'accounts.id as accountId'])
    .where('knownPayers.orgId', '=', orgId)
    .where('textKey', 'in', keys)
    .execute();
  return new Map(rows.map(({ textKey, ...payer }) => [textKey, { ...payer, by: 'remembered text' }]));
}

export function listKnownPayers(db: Db, { orgId }: Scope, page: PageQuery): Promise<Page<KnownPayer>> {
  const known = db
    .selectFrom('knownPayers')
    .innerJoin('clients', 'clients.id', 'knownPayers.clientId')
    .select(['knownPayers.number', 'knownPayers.id', 'text', 'clientId', 'clients.fullName as clientName'])
    .where('knownPayers.orgId', '=', orgId);
  return readPage(known, page, { 'knownPayers.number': 'int' }, 'desc');
}
