import {
  found,
  HOUR_MS,
  type NewOrganization,
  Refusal,
  SETUP_CODE_HOURS,
  type SetupChoices,
  type SignedIn,
} from '@lending/core';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { readSetting, writeSetting } from '../../../db/settings';
import type { Db } from '../../../db/tables';
import { hashSecret, newSecret } from '../../../ids';
import { makeAttempt } from '../../people/access/attempt';
import { factsOf, findLoginOf } from '../../people/access/logins';
import { hashPassword, requireImpersonal, requireUncommon } from '../../people/access/passwords';
import { completeSignIn, replacePassword } from '../../people/access/second-step';
import { listOrganizations } from '../../base/organizations/queries';
import { foundOrganization } from './found';
import { listPlaces } from './places';

// Each server on an empty database prints a link of its own, and the first one used ends them all.
const LINK_KEY = 'setupLink:';

const hasNoOrganization = async (db: Db): Promise<boolean> => (await listOrganizations(db)).length === 0;

/** The path of a new one-time link to the set-up form, or null once there is an organization. */
export async function issueSetupLink({ store, clock }: Context): Promise<string | null> {
  if (!(await hasNoOrganization(store.db))) return null;
  const token = newSecret();
  const expiresAt = shiftedBy(clock.now().toISOString(), SETUP_CODE_HOURS * HOUR_MS);
  await store.transact((tx) => writeSetting(tx, LINK_KEY + hashSecret(token), expiresAt));
  return `/app/setup?token=${token}`;
}

const spentLink = (): Refusal =>
  new Refusal(
    'forbidden',
    'This set-up link no longer works. If set-up is done, sign in. If not, restart the server for a new link.',
  );

async function requireLink({ store, clock }: Context, token: string): Promise<void> {
  const expiresAt = await readSetting(store.db, LINK_KEY + hashSecret(token));
  if (!expiresAt || expiresAt <= clock.now().toISOString() || !(await hasNoOrganization(store.db)))
    throw spentLink();
}

export async function offerChoices(context: Context, token: string): Promise<SetupChoices> {
  await requireLink(context, token);
  return listPlaces();
}

export async function completeSetup(
  context: Context,
  { token, password, ...typed }: NewOrganization & { token: string; password: string },
  device: string,
): Promise<SignedIn> {
  await requireLink(context, token);
  await requireUncommon(password);
  const passwordHash = await hashPassword(password);
  return makeAttempt(context, async (attempt) => {
    const { tx, now } = attempt;
    // Of two forms sent together, the second waits here and then finds nothing to delete.
    const links = await tx
      .deleteFrom('settings')
      .where('key', 'like', `${LINK_KEY}%`)
      .returning('key')
      .execute();
    if (links.length === 0) throw spentLink();
    const { admin } = await foundOrganization(tx, now, typed, 'administrator');
    const login = found(await findLoginOf(tx, admin), 'Administrator');
    requireImpersonal(password, factsOf(login));
    await replacePassword(attempt, login, passwordHash);
    return completeSignIn(attempt, login, { device });
  });
}
