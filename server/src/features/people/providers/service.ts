import { isDeepStrictEqual } from 'node:util';
import type { Organization } from '@lending/core';
import { automatic } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { readSetting } from '../../../db/settings';
import type { Db } from '../../../db/tables';
import type { GatewaySettings } from '../../../providers/gateway';
import { recordAudit } from '../../base/audit/record';
import { storeProviderSettings } from '../organization/provider-settings';
import { countOpenTransfers, getStoredSettings } from './queries';
import { type ProviderSettings, readSettingsFile, writeSettingsFile } from './settings-file';

async function loadSettings(db: Db, orgId: string): Promise<ProviderSettings> {
  const { gatewaySettings, checkSettings } = await getStoredSettings(db, orgId);
  return { gateway: JSON.parse(gatewaySettings ?? 'null'), checks: JSON.parse(checkSettings ?? 'null') };
}

export async function showProviders({ store }: Context, { id, currency }: Organization): Promise<string> {
  return writeSettingsFile(await loadSettings(store.db, id), currency);
}

async function refuseDemoData(db: Db): Promise<void> {
  if ((await readSetting(db, 'purpose')) !== 'demo') return;
  throw new Error('This is demo data, which uses only the stand-in, so that no real money can move.');
}

/** Those stored, or else only what the file holds, so that a sandbox's trial never reaches a live provider. */
export async function settingsToTry(
  { store }: Context,
  { id, currency }: Organization,
  fileText?: string,
): Promise<ProviderSettings> {
  if (fileText === undefined) return loadSettings(store.db, id);
  await refuseDemoData(store.db);
  return readSettingsFile(fileText, currency, { gateway: null, checks: null });
}

/** What an open transfer relies on. Another provider would never have heard of it, and would send it again. */
function termsOf(gateway: GatewaySettings | null): unknown[] {
  return [gateway?.baseUrl, gateway?.lenderAccount, gateway?.addsFeeToPrompt, gateway?.deductsFeeFromPayout];
}

async function refuseWhileOpen(db: Db, orgId: string): Promise<void> {
  const open = await countOpenTransfers(db, orgId);
  if (open === 0) return;
  throw new Error(
    `Nothing was saved. Payments and payouts still open at the present gateway: ${open}. Changing its address, ` +
      'account or fee handling now could lose them or send one twice. Wait for them to end, or add ' +
      '--despite-open-transfers once the provider has confirmed what became of each.',
  );
}

export function setProviders(
  context: Context,
  organization: Organization,
  fileText: string,
  { despiteOpenTransfers = false } = {},
): Promise<void> {
  const { id, currency } = organization;
  return makeChange(context, automatic(organization), async (change) => {
    await refuseDemoData(change.tx);
    const before = await loadSettings(change.tx, id);
    const after = readSettingsFile(fileText, currency, before);
    const movesGateway =
      before.gateway && !isDeepStrictEqual(termsOf(before.gateway), termsOf(after.gateway));
    if (movesGateway && !despiteOpenTransfers) await refuseWhileOpen(change.tx, id);
    await storeProviderSettings(change.tx, id, {
      gatewaySettings: after.gateway && JSON.stringify(after.gateway),
      checkSettings: after.checks && JSON.stringify(after.checks),
    });
    await recordAudit(change, {
      entity: 'organization',
      entityId: id,
      action: 'providers_set',
      before: JSON.parse(writeSettingsFile(before, currency)),
      after: JSON.parse(writeSettingsFile(after, currency)),
    });
  });
}
