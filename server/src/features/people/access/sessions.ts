import { DAY_MS, HOUR_MS, MINUTE_MS, Refusal, SESSION_IDLE_MS } from '@lending/core';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { storageFaultOf } from '../../../db/faults';
import { prepared } from '../../../db/prepared';
import type { Db } from '../../../db/tables';
import { hashSecret, newId, newSecret } from '../../../ids';
import { ORGANIZATION_COLUMNS, organizationIn } from '../../base/organizations/queries';

const LIFE_MS = 12 * HOUR_MS;
const KEPT_LIFE_MS = 7 * DAY_MS;
const RECENT_PASSWORD_MS = 15 * MINUTE_MS;
// Noting every request would double the writes.
const SEEN_STEP_MS = MINUTE_MS;

export function sessionEnd(now: string, keepSignedIn: boolean): string {
  return new Date(Date.parse(now) + (keepSignedIn ? KEPT_LIFE_MS : LIFE_MS)).toISOString();
}

/** Returns the token, which is stored only as a hash. */
export async function openSession(
  tx: Db,
  session: { loginId: string; device: string; keepSignedIn: boolean },
  now: string,
): Promise<string> {
  const token = newSecret();
  await tx
    .insertInto('sessions')
    .values({
      ...session,
      id: newId(),
      tokenHash: hashSecret(token),
      createdAt: now,
      lastSeenAt: now,
      passwordEnteredAt: now,
      expiresAt: sessionEnd(now, session.keepSignedIn),
    })
    .execute();
  return token;
}

/** Returns how many there were. */
export async function endSessions(tx: Db, loginId: string, exceptSessionId = ''): Promise<number> {
  const ended = await tx
    .deleteFrom('sessions')
    .where('loginId', '=', loginId)
    .where('id', '!=', exceptSessionId)
    .returning('id')
    .execute();
  return ended.length;
}

const selectSession = prepared((db, { tokenHash, now }: { tokenHash: string; now: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('logins', 'logins.id', 'sessions.loginId')
    .innerJoin('organizations', 'organizations.id', 'logins.orgId')
    .leftJoin('staff', 'staff.id', 'logins.staffId')
    .leftJoin('authenticators', 'authenticators.loginId', 'logins.id')
    .select(ORGANIZATION_COLUMNS)
    .select('authenticators.confirmed')
    .select([
      'sessions.id as sessionId',
      'sessions.loginId',
      'keepSignedIn',
      'lastSeenAt',
      'passwordEnteredAt',
    ])
    .select([
      'logins.staffId',
      'logins.clientId',
      'staff.name as staffName',
      'staff.role',
      'staff.branchIds',
      'staff.active',
      'staff.readOnly',
    ])
    .select(({ selectFrom, fn }) =>
      selectFrom('messageWordings')
        .select(fn.countAll<number>().as('count'))
        .whereRef('messageWordings.orgId', '=', 'organizations.id')
        .as('reworded'),
    )
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now),
);

/** Reads the person's role and branches afresh, so that a change applies at their next request. */
export async function authenticate(
  { store, clock }: Pick<Context, 'store' | 'clock'>,
  token: string,
): Promise<Caller | null> {
  const now = clock.now();
  const [row] = await selectSession(store.db, { tokenHash: hashSecret(token), now: now.toISOString() });
  if (!row) return null;

  const { sessionId, loginId, keepSignedIn, lastSeenAt, passwordEnteredAt, reworded } = row;
  const { staffId, staffName, clientId, role, branchIds, active, readOnly, confirmed } = row;
  const organization = organizationIn(row);
  const id = staffId ?? clientId;
  const idleMs = now.getTime() - Date.parse(lastSeenAt);
  if (!id || active === false || (!keepSignedIn && idleMs > SESSION_IDLE_MS)) return null;
  if (idleMs > SEEN_STEP_MS) {
    await store
      .transact((tx) =>
        tx
          .updateTable('sessions')
          .set({ lastSeenAt: now.toISOString() })
          .where('id', '=', sessionId)
          .execute(),
      )
      .catch((error: unknown) => {
        // Reads go on while the disk is full.
        if (storageFaultOf(error) !== 'full') throw error;
      });
  }
  return {
    id,
    staffName,
    role: role ?? 'customer',
    readOnly: readOnly ?? false,
    ...(organization.managersNeedAuthenticator &&
      role &&
      role !== 'officer' &&
      !confirmed && { needsAuthenticator: true }),
    organization,
    hasStandardWordings: reworded === 0,
    actor: { kind: staffId ? 'staff' : 'customer', id },
    scope: {
      orgId: organization.id,
      branchIds: role === 'officer' ? (JSON.parse(branchIds ?? '[]') as string[]) : null,
      clientId,
    },
    loginId,
    sessionId,
    passwordEnteredAt,
  };
}

export function hasRecentPassword({ clock }: Context, caller: Caller): boolean {
  return clock.now().getTime() - Date.parse(caller.passwordEnteredAt) <= RECENT_PASSWORD_MS;
}

/** For a route that is sensitive only for some of its fields. Others set `sensitive`. */
export function requireRecentPassword(context: Context, caller: Caller): void {
  if (!hasRecentPassword(context, caller)) {
    throw new Refusal('password_required', 'Enter your password to continue');
  }
}
