import type { Json } from '../api';
import { type Expectations, inBranch, note, of, ofClient, once, reason, searches } from '../attempts';

export default (r: Json): Expectations => ({
  'GET /accounts': ['coma', {}, ofClient(r), inBranch(r), ...searches(r)],
  'GET /accounts/:id': ['coma', of(r.account)],
  'GET /accounts/:id/statement': ['coma', of(r.account)],
  'POST /accounts/:id/default': ['oma', of(r.account, reason)],
  'POST /accounts/:id/clear-default': [
    'oma',
    once({
      ...of(r.account, note),
      given: async ({ officer }) => void (await officer.post(`/accounts/${r.account.id}/default`, reason)),
    }),
  ],
});
