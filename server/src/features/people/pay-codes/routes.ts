import { payCodeRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { hasGateway, listPayCodes } from './queries';
import { addPayCode, editPayCode } from './service';

export const payCodeEndpoints: Endpoint[] = [
  endpoint(payCodeRoutes.list, async ({ store: { db } }, { caller: { role, scope } }) => {
    const [codes, gateway] = await Promise.all([listPayCodes(db, scope.orgId), hasGateway(db, scope.orgId)]);
    return { gateway, codes: codes.filter(({ active }) => active || role === 'admin') };
  }),
  endpoint(payCodeRoutes.create, (context, { caller, body }) =>
    makeChange(context, caller, (change) => addPayCode(change, body)),
  ),
  endpoint(payCodeRoutes.edit, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => editPayCode(change, params.id, body)),
  ),
];
