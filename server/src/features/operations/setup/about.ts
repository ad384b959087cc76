import type { RouteReply, serverRoutes } from '@lending/core';
import type { Context } from '../../../context';
import { listOrganizations } from '../../base/organizations/queries';

export async function describeServer(context: Context): Promise<RouteReply<typeof serverRoutes.about>> {
  const lenders = (await listOrganizations(context.store.db)).length;
  return {
    smsConnected: context.sms !== null,
    needsSetup: lenders === 0,
    severalLenders: lenders > 1,
    demo: (await context.describeDemo?.()) ?? null,
  };
}
