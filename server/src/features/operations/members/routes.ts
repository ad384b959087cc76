import { memberRoutes, potTransferRoutes } from '@lending/core';
import { makeChange, todayOf } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getMember } from '../../books/savings/members';
import { listPotLines, presentMembership } from '../../books/savings/queries';
import { recordPayment } from '../payments/record';
import { listMembers } from './list';
import { editMembership, makeMember } from './service';
import { listWaitingTransfers } from './transfer-queries';
import { approveTransfer, askTransfer, declineTransfer } from './transfers';

export const memberEndpoints: Endpoint[] = [
  endpoint(memberRoutes.join, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => makeMember(change, caller, params.id, body ?? {})),
  ),
  endpoint(memberRoutes.edit, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => editMembership(change, caller, params.id, body)),
  ),
  endpoint(memberRoutes.pots, async (context, { caller, params }) => {
    const { db } = context.store;
    const member = await getMember(db, caller.scope, params.id);
    return presentMembership(db, { ...caller, today: todayOf(context, caller) }, member);
  }),
  endpoint(memberRoutes.statement, async ({ store: { db } }, { caller, params, query }) => {
    const { clientId } = await getMember(db, caller.scope, params.id);
    return listPotLines(db, { clientId, pot: params.pot }, query);
  }),
  endpoint(memberRoutes.pay, (context, { caller, params, body }) =>
    recordPayment(context, caller, { clientId: params.id, pot: params.pot }, body),
  ),
  endpoint(memberRoutes.list, ({ store }, { caller, query }) => listMembers(store, caller, query)),

  endpoint(potTransferRoutes.ask, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => askTransfer(change, caller, params, body)),
  ),
  endpoint(potTransferRoutes.list, ({ store }, { caller, query }) =>
    listWaitingTransfers(store.db, caller.scope, query),
  ),
  endpoint(potTransferRoutes.approve, (context, { caller, params }) =>
    makeChange(context, caller, (change) => approveTransfer(change, caller, params.id)),
  ),
  endpoint(potTransferRoutes.decline, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => declineTransfer(change, caller, params.id, body.reason)),
  ),
];
