import type { Json } from '../api';
import { cash, type Expectations, fresh, of, once } from '../attempts';

export default (r: Json): Expectations => ({
  'POST /clients/:id/membership': [
    'oma',
    once({ ...of(r.client, {}), given: async (lender) => ({ id: (await lender.addClient()).id }) }),
  ],
  'PATCH /clients/:id/membership': ['oma', of(r.client, { monthlyDeposit: 5000 })],
  'GET /clients/:id/pots': ['coma', of(r.client)],
  'GET /clients/:id/pots/:pot/statement': ['coma', of(r.client)],
  'POST /clients/:id/pots/:pot/payments': [
    'oma',
    of(r.client, fresh(cash)),
    of(r.client, fresh({ ...cash, recordedOffline: true })),
  ],
});
