import {
  MESSAGE_KINDS,
  messageRoutes,
  type MessageSettings,
  startOfDayIn,
  startOfMonth,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { todayOf } from '../../../change';
import type { Context } from '../../../context';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { readWordings } from '../../base/sms/wordings';
import { howToPay } from '../../people/pay-codes/queries';

async function countSent(context: Context, caller: Caller): Promise<MessageSettings['sentThisMonth']> {
  const { id, timezone } = caller.organization;
  const counts = await context.store.reader
    .selectFrom('sms')
    .select(({ fn }) => ['kind', fn.countAll<number>().as('count')])
    .where('orgId', '=', id)
    .where('status', '=', 'sent')
    .where('createdAt', '>=', startOfDayIn(startOfMonth(todayOf(context, caller)), timezone).toISOString())
    .groupBy('kind')
    .execute();
  const none = { receipt: 0, reminder: 0, security_code: 0 };
  return { ...none, ...Object.fromEntries(counts.map(({ kind, count }) => [kind, count])) };
}

export const messageEndpoints: Endpoint[] = [
  endpoint(messageRoutes.get, async (context, { caller }) => {
    const { db } = context.store;
    const wordings = await readWordings(db, caller.organization.id);
    return {
      wordings: MESSAGE_KINDS.map((kind) => ({ kind, wording: wordings[kind] })),
      howToPay: await howToPay(db, caller.organization),
      sentThisMonth: await countSent(context, caller),
    };
  }),
];
