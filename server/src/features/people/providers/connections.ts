import type { Organization } from '@lending/core';
import type { Context } from '../../../context';
import { type CheckProvider, checkSettingsSchema, createCheckProvider } from '../../../providers/checks';
import { getStoredSettings } from './queries';

/** Null where none is connected. */
export async function checkProviderOf(
  { store }: Context,
  { id }: Organization,
): Promise<CheckProvider | null> {
  const { checkSettings: json } = await getStoredSettings(store.db, id);
  return json === null ? null : createCheckProvider(checkSettingsSchema.parse(JSON.parse(json)));
}
