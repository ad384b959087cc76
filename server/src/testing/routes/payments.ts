import type { Json } from '../api';
import { type Expectations, cash, fresh, of, ofClient, once, reason, reference } from '../attempts';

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
  'POST /held-money/:id/recover': ['ma', once(of(r.held, reference))],
});
