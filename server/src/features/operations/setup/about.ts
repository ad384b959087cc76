import type { RouteReply, serverRoutes } from '@lending/core';
import type { Context } from '../../../context';
import { hasNoOrganization } from './first-run';

export async function describeServer(context: Context): Promise<RouteReply<typeof serverRoutes.about>> {
  return {
    smsConnected: context.sms !== null,
    needsSetup: await hasNoOrganization(context.store.db),
    demo: (await context.describeDemo?.()) ?? null,
  };
}
