import { createHash } from 'node:crypto';
import {
  COPY_FORMAT,
  COPY_PARTS,
  type CopyPart,
  type CopyVersion,
  type PackedAccount,
  type PackedMember,
} from '@lending/core';
import type { Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { countOpenAccounts, readMembers, readMovedClientIds, readOpenAccounts } from './queries';

/** With the saved lists and the queue, this keeps a phone's storage under 4 MB. */
const PHONE_LIMITS = { accounts: 10_000, bytes: 2_400_000 };
const MOVES_LISTED = 200;

function digestOf(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 8);
}

const bytesOf = (value: unknown): number => Buffer.byteLength(JSON.stringify(value));

function withinLimits<T>(records: T[], limits: typeof PHONE_LIMITS): T[] {
  let room = limits.bytes;
  return records.slice(0, limits.accounts).filter((record) => (room -= bytesOf(record)) >= 0);
}

/**
 * The copy as it should be now. Phones compare contents, not times, so no change can be missed: not one
 * that commits late, nor an account that leaves the caller's branches.
 */
export async function readCopy(
  db: Db,
  scope: Scope,
  limits = PHONE_LIMITS,
): Promise<CopyVersion & { parts: CopyPart[]; movedClientIds: string[] }> {
  const open = await readOpenAccounts(db, scope, limits.accounts + 1);
  const copied = withinLimits(open, limits);
  const openCount = open.length > limits.accounts ? await countOpenAccounts(db, scope) : open.length;

  const groups = Array.from({ length: COPY_PARTS }, (): PackedAccount[] => []);
  for (const account of copied) groups[account[0] % COPY_PARTS]?.push(account);
  // Members get the room that accounts leave.
  const room = { ...limits, bytes: limits.bytes - bytesOf(copied) };
  const membersOf = groups.map((): PackedMember[] => []);
  for (const [number, member] of withinLimits(await readMembers(db, scope, limits.accounts), room))
    membersOf[number % COPY_PARTS]?.push(member);
  const parts = groups.map((accounts, index): CopyPart => {
    const members = membersOf[index] ?? [];
    const records = [...accounts, ...members];
    const digest = records.length > 0 ? digestOf(records) : '';
    return members.length > 0 ? { index, digest, accounts, members } : { index, digest, accounts };
  });
  const movedClientIds = await readMovedClientIds(db, scope, MOVES_LISTED);
  return {
    format: COPY_FORMAT,
    version: digestOf([parts.map(({ digest }) => digest), movedClientIds]),
    movedClientIds,
    leftOut: Math.max(0, openCount - copied.length),
    parts,
  };
}
