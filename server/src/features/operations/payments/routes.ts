import { paymentRoutes } from '@lending/core';
import { makeChange } from '../../../change';
import { endpoint, type Endpoint } from '../../../http/endpoint';
import { getPayment, listPayments } from '../../books/payments/queries';
import { otherWalletOf } from './wallet';
import { correctPayment } from './correct';
import { recordPayment } from './record';
import { acceptRepeatedReference, listRepeatedReferences } from './references';
import { reverseRecordedPayment } from './reverse';

export const paymentEndpoints: Endpoint[] = [
  endpoint(paymentRoutes.record, (context, { caller, params, body }) =>
    recordPayment(context, caller, params.id, body),
  ),
  endpoint(paymentRoutes.list, ({ store }, { caller, query }) => listPayments(store.db, caller, query)),
  endpoint(paymentRoutes.get, async ({ store: { db } }, { caller, params }) => {
    const payment = await getPayment(db, caller, params.id);
    const mayRetry = caller.role === 'customer' && payment.status === 'failed';
    return { ...payment, wallet: mayRetry ? await otherWalletOf(db, payment) : undefined };
  }),
  endpoint(paymentRoutes.correct, (context, { caller, params, body }) =>
    makeChange(context, caller, (change) => correctPayment(change, caller, params.id, body)),
  ),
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
