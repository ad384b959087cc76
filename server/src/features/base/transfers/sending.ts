import { HOUR_MS } from '@lending/core';
import type { Db, Row } from '../../../db/tables';

const PAYOUT_SENT_WITHIN_MS = 48 * HOUR_MS;
/** A provider remembers ids only for so long, and does not say how long. */
const REPEATED_WITHIN_MS = HOUR_MS;

interface GatewayOf {
  orgId: string;
  baseUrl: string;
}

/** Whether this gateway has been seen to refuse a repeated payout. */
export async function isProved(db: Db, { orgId, baseUrl }: GatewayOf): Promise<boolean> {
  const proof = db.selectFrom('provedGateways').select('orgId').where('orgId', '=', orgId);
  return (await proof.where('baseUrl', '=', baseUrl).executeTakeFirst()) !== undefined;
}

/** Null takes an earlier proof back. */
export async function saveProof(
  tx: Db,
  { orgId, baseUrl }: GatewayOf,
  provedAt: string | null,
): Promise<void> {
  await tx.deleteFrom('provedGateways').where('orgId', '=', orgId).where('baseUrl', '=', baseUrl).execute();
  if (provedAt) await tx.insertInto('provedGateways').values({ orgId, baseUrl, provedAt }).execute();
}

export function isInTime({ state, sendBy }: Row<'transfers'>, now: Date): boolean {
  return state === 'pending' && (sendBy === null || now.toISOString() < sendBy);
}

/**
 * Says whether a payout that the provider denies knowing may go now, and notes that it went. The note is committed
 * before the call, so a crash cannot hide a sending. `payout` must be locked.
 */
export async function clearToSend(
  tx: Db,
  payout: Row<'transfers'>,
  baseUrl: string,
  now: Date,
): Promise<boolean> {
  const { id, orgId, createdAt, sentAt } = payout;
  const msSince = (instant: string): number => now.getTime() - Date.parse(instant);
  if (!isInTime(payout, now) || msSince(createdAt) > PAYOUT_SENT_WITHIN_MS) return false;
  // "No record" proves nothing: GSMA lets a provider keep none. Only its refusal of repeats makes a second sending safe.
  if (sentAt) return msSince(sentAt) < REPEATED_WITHIN_MS && isProved(tx, { orgId, baseUrl });
  await tx.updateTable('transfers').set({ sentAt: now.toISOString() }).where('id', '=', id).execute();
  return true;
}
