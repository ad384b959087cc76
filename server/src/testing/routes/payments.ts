import type { Json } from '../api';
import {
  type Attempt,
  type Expectations,
  cash,
  fresh,
  of,
  ofClient,
  once,
  reason,
  reference,
} from '../attempts';

const refundedThenReversed =
  ({ held, refused }: Json): Attempt['given'] =>
  async ({ manager }) => {
    await manager.post(`/refused-cash/${refused.id}/apply`);
    const { items } = await manager.get('/held-money');
    const { id } = items.find((item: Json) => item.id !== held.id);
    await manager.post(`/held-money/${id}/refund`, reference);
    await manager.post(`/payments/${refused.id}/reverse`, reason);
    return { id };
  };

export default (r: Json): Expectations => ({
  'POST /accounts/:id/payments': [
    'oma',
    of(r.account, fresh(cash)),
    of(r.account, fresh({ ...cash, recordedOffline: true })),
    of(r.account, { id: r.payment.id, channel: 'bank', amount: 1000, reference: 'PRIVATE-REF' }),
  ],
  'GET /payments': ['coma', ofClient(r), { query: { accountId: r.account.id } }],
  'GET /payments/:id': ['coma', of(r.payment)],
  'GET /repeated-references': ['ma', {}],
  'POST /repeated-references/:id/accept': ['ma', once(of(r.repeated))],
  'POST /payments/:id/reverse': ['ma', once(of(r.payment, reason))],
  'POST /payments/:id/correct': ['ma', once(of(r.cashPayment, fresh({ amount: 90, ...reason })))],
  'GET /held-money': ['ma', {}, ofClient(r)],
  'POST /held-money/:id/apply': ['ma', of(r.held, { accountId: r.account.id })],
  'POST /held-money/:id/refund': ['ma', of(r.held, reference)],
  'POST /held-money/:id/recover': ['ma', once({ ...of(r.held, reference), given: refundedThenReversed(r) })],
});
