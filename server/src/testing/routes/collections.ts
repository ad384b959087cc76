import { randomUUID } from 'node:crypto';
import type { Json } from '../api';
import { asksOnly, type Expectations, fresh, inBranch, of, once, reason, reference } from '../attempts';
import { spreadsheetOf, statementOf } from '../statements';

export default (r: Json): Expectations => ({
  'GET /uploads/:id/progress': ['oma', { id: randomUUID(), ownerless: true }],
  'POST /provider-statements': [
    'ma',
    { query: { channel: 'bank' }, body: spreadsheetOf(statementOf([['FT-77', 10, 'Nobody']])) },
  ],
  'GET /unmatched-money': ['ma', {}, { query: { search: 'private' } }],
  'GET /unmatched-money/:id/suggestions': ['ma', of(r.unmatched)],
  'POST /unmatched-money/:id/assign': ['ma', once(of(r.unmatched, { accountId: r.account.id }))],
  'POST /unmatched-money/:id/refund': ['ma', once(of(r.unmatched, reference))],
  'POST /unmatched-money/:id/dismiss': ['ma', once(of(r.unmatched, reason))],
  'GET /known-payers': ['ma', {}],
  'DELETE /known-payers/:id': ['ma', once({ id: r.newKnownPayer })],
  'GET /amount-differences': ['ma', {}],
  'POST /amount-differences/:id/accept': ['ma', once(of(r.difference))],
  'GET /references': ['oma', { query: { search: 'PRIVATE-REF' } }],
  'POST /payment-batches': [
    'oma',
    { body: fresh({ channel: 'cash', total: 10, lines: [fresh({ accountId: r.account.id, amount: 10 })] }) },
  ],
  'GET /payment-batches': ['oma', {}],
  'GET /payment-batches/:id': ['oma', of(r.batch)],
  'POST /payment-batches/:id/reverse': ['ma', once(of(r.batch, reason))],
  'GET /collection-sheet': ['oma', {}, inBranch(r)],
  'GET /collection-sheet.csv': ['oma', {}, inBranch(r)],
  'POST /collection-sheet/read': ['oma', asksOnly({ body: spreadsheetOf('Account,Amount\nA19999,10') })],
});
