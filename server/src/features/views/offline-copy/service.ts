import { createHash } from 'node:crypto';
import { COPY_FORMAT, COPY_PARTS, type CopyPart, type CopyVersion, type PackedAccount } from '@lending/core';
import type { Scope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { countOpenAccounts, readMovedClientIds, readOpenAccounts } from './queries';

/** With the saved lists and the queue, this keeps a phone's storage under 4 MB. */
const PHONE_LIMITS = { accounts: 10_000, bytes: 2_400_000 };
const MOVES_LISTED = 200;

function digestOf(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('base64url').slice(0, 8);
}

function withinLimits(accounts: PackedAccount[], limits: typeof PHONE_LIMITS): PackedAccount[] {
  let room = limits.bytes;
  return accounts
    .slice(0, limits.accounts)
    .filter((account) => (room -= Buffer.byteLength(JSON.stringify(account))) >= 0);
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
  const parts = groups.map((accounts, index) => ({
    index,
    digest: accounts.length > 0 ? digestOf(accounts) : '',
    accounts,
  }));
  const movedClientIds = await readMovedClientIds(db, scope, MOVES_LISTED);
  return {
    format: COPY_FORMAT,
    version: digestOf([parts.map(({ digest }) => digest), movedClientIds]),
    movedClientIds,
    leftOut: Math.max(0, openCount - copied.length),
    parts,
  };
}
