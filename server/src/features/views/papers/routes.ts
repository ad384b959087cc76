import { paperRoutes } from '@lending/core';
import { todayOf } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getAccountRow } from '../../books/accounts/queries';
import { readGuarantors } from '../../books/guarantors/queries';
import { getAgreement } from './agreement';
import { getClearance } from './clearance';

export const paperViewEndpoints: Endpoint[] = [
  endpoint(paperRoutes.agreement, (context, { caller, params }) => getAgreement(context, caller, params.id)),
  endpoint(paperRoutes.clearance, (context, { caller, params }) =>
    getClearance(context.store.db, caller.scope, params.id, todayOf(context, caller)),
  ),
  endpoint(paperRoutes.guarantors, async ({ store: { db } }, { caller, params }) => {
    const { applicationId } = await getAccountRow(db, caller.scope, params.id);
    return { items: await readGuarantors(db, applicationId) };
  }),
];
