import { EXPORT_FORMATS, EXPORT_SUBJECTS } from '@lending/core';
import type { Json } from '../api';
import { type Expectations, fresh, inBranch, once, reason } from '../attempts';

const CAPITAL = { kind: 'capital_in', amount: 1000, channel: 'bank' };

export default (r: Json): Expectations => ({
  'GET /books/entries': ['ma', {}],
  'POST /books/entries': [
    'a',
    { body: fresh(CAPITAL) },
    { body: fresh({ ...CAPITAL, branchId: r.branchId }) },
  ],
  'POST /books/entries/:id/reverse': ['a', once({ id: r.bookEntry.id, body: reason })],
  'GET /provisions': ['ma', {}],
  'PUT /provisions': ['a', { body: { bands: [{ fromDays: 0, ratePct: 2 }] } }],
  'GET /reports/balance-sheet': ['ma', {}],
  ...Object.fromEntries(
    [
      ...['income-and-costs', 'ageing', 'slipping', 'coming', 'entries', 'loans', 'instalments'].map(
        (name) => `/reports/${name}`,
      ),
      ...EXPORT_SUBJECTS.flatMap((subject) =>
        EXPORT_FORMATS.map((format) => `/exports/${subject}.${format}`),
      ),
    ].map((path): [string, Expectations[string]] => [`GET ${path}`, ['ma', {}, inBranch(r)]]),
  ),
});
