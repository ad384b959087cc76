import type { authRoutes, RouteReply } from '@lending/core';
import type { Db } from '../../../db/tables';
import { hashSecret } from '../../../ids';

/** The code's message was queued in the transaction that stamped the challenge, so they share an instant. */
export async function readCodeStatus(
  db: Db,
  challengeId: string,
): Promise<RouteReply<typeof authRoutes.codeStatus>> {
  const challenge = await db
    .selectFrom('challenges')
    .select(['phone', 'sentAt'])
    .where('idHash', '=', hashSecret(challengeId))
    .executeTakeFirst();
  const message =
    challenge &&
    (await db
      .selectFrom('sms')
      .select(['status', 'failureReason'])
      .where('phone', '=', challenge.phone)
      .where('createdAt', '=', challenge.sentAt)
      .where('kind', '=', 'security_code')
      .orderBy('number', 'desc')
      .limit(1)
      .executeTakeFirst());
  if (!message) return { status: 'ended' };
  if (message.status === 'sent') return { status: 'sent' };
  return { status: message.status === 'queued' && !message.failureReason ? 'waiting' : 'failed' };
}
