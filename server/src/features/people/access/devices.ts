import { type Device, found, type Page, type PageQuery, SESSION_IDLE_MS } from '@lending/core';
import type { Caller } from '../../../caller';
import { type Change, makeChange } from '../../../change';
import { shiftedBy } from '../../../clock';
import type { Context } from '../../../context';
import { mapPage, readPage } from '../../../db/paging';
import { auditPerson, findLoginOf, type Person } from './logins';
import { endSessions } from './sessions';

// The first match wins: Edge also calls itself Chrome, Chrome calls itself Safari, and Android is Linux.
const PROGRAMS = {
  App: /okhttp|CFNetwork/,
  Edge: /Edg/,
  Opera: /OPR/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = {
  Android: /Android|okhttp/,
  'iPhone or iPad': /iPhone|iPad|CFNetwork/,
  Windows: /Windows/,
  Mac: /Mac OS/,
  Linux: /Linux|CrOS/,
};

/** "Chrome on Android" */
export function nameDevice(userAgent = ''): string {
  const names = [PROGRAMS, SYSTEMS].flatMap(
    (patterns) => Object.entries(patterns).find(([, pattern]) => pattern.test(userAgent))?.[0] ?? [],
  );
  return names.join(' on ') || 'Unknown device';
}

export async function listDevices(
  { store, clock }: Context,
  caller: Caller,
  page: PageQuery,
): Promise<Page<Device>> {
  const now = clock.now().toISOString();
  const live = store.db
    .selectFrom('sessions')
    .select(['id', 'device', 'createdAt', 'lastSeenAt', 'expiresAt'])
    .where('loginId', '=', caller.loginId)
    .where('expiresAt', '>', now)
    .where((eb) =>
      eb.or([eb('keepSignedIn', '=', true), eb('lastSeenAt', '>=', shiftedBy(now, -SESSION_IDLE_MS))]),
    );
  const rows = await readPage(live, page, { id: 'text' }, 'desc');
  return mapPage(rows, (row) => ({ ...row, current: row.id === caller.sessionId }));
}

export function signOut(context: Context, caller: Caller, sessionId: string): Promise<void> {
  return makeChange(context, caller, async (change) => {
    const session = await change.tx
      .deleteFrom('sessions')
      .where('id', '=', sessionId)
      .where('loginId', '=', caller.loginId)
      .returning('device')
      .executeTakeFirst();
    const person = { kind: caller.role === 'customer' ? 'client' : 'staff', id: caller.id } as const;
    await auditPerson(change, person, 'signed_out', { after: found(session, 'Device') });
  });
}

/** For a lost phone. The password still works. */
export async function signOutEverywhere(change: Change, person: Person): Promise<{ ended: number }> {
  const login = await findLoginOf(change.tx, person);
  const ended = login ? await endSessions(change.tx, login.id) : 0;
  await auditPerson(change, person, 'sessions_ended');
  return { ended };
}
