import { paymentRoutes } from '@lending/core';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getPayment, listPayments } from '../../books/payments/queries';
import { recordPayment } from './record';
import { acceptRepeatedReference, listRepeatedReferences } from './references';
import { reverseRecordedPayment } from './reverse';

export const paymentEndpoints: Endpoint[] = [
  endpoint(paymentRoutes.record, (context, { caller, params, body }) =>
    recordPayment(context, caller, params.id, body),
  ),
  endpoint(paymentRoutes.list, ({ store }, { caller, query }) => listPayments(store.db, caller, query)),
  endpoint(paymentRoutes.get, ({ store }, { caller, params }) => getPayment(store.db, caller, params.id)),
  endpoint(paymentRoutes.reverse, (context, { caller, params, body }) =>
    reverseRecordedPayment(context, caller, params.id, body.reason),
  ),
  endpoint(paymentRoutes.repeatedReferences, ({ store }, { caller, query }) =>
    listRepeatedReferences(store.db, caller, query),
  ),
  endpoint(paymentRoutes.acceptRepeatedReference, async (context, { caller, params }) => {
    await acceptRepeatedReference(context, caller, params.id);
    return {};
  }),
];
