import { DEMO_PEOPLE, type RouteReply, type serverRoutes } from '@lending/core';
import type { Context } from '../../context';
import { identify } from '../auth/logins';
import { hasNoOrganization } from './first-run';

export async function describeServer({
  store,
  sms,
  standInUrl,
}: Context): Promise<RouteReply<typeof serverRoutes.about>> {
  const about = { smsConnected: sms !== null, needsSetup: await hasNoOrganization(store.db) };
  if (!standInUrl) return { ...about, demo: null };
  const { logins } = await identify(store.db, DEMO_PEOPLE.customer.phone);
  return { ...about, demo: { standInUrl, hasCustomer: logins.some(({ passwordHash }) => passwordHash) } };
}
