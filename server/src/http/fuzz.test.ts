import { expect, test } from 'vitest';
import { findBreaches } from '../features/views/verify/service';
import { makeEveryRecord } from '../testing/every-record';
import { expectationsFor, urlOf } from '../testing/every-route';
import { startLender } from '../testing/lender';

const ODD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\u202e😀ǅ\u0301',
  '%_\\\'"*()',
  '"a" OR',
  '__proto__',
  'x'.repeat(3000),
  '-1',
  '1e400',
  '9'.repeat(30),
  '0000-00-00',
  '9999-12-31',
  '2027-02-30',
];
const ODD_NUMBERS = [0, -1, 0.5, 2 ** 31, 10 ** 12, Number.MAX_SAFE_INTEGER, 1e308];
const WRONG_TYPES = [null, true, 7, 'text', [], [null], ['\0'], {}, { a: { b: 1 } }];

/** The odd values worth trying for a field, and for each field inside it. */
function oddValuesFor(schema) {
  const options = schema.anyOf ?? [schema];
  const types = options.flatMap(({ type }) => type);
  const nested = options.flatMap(({ properties = {} }) => {
    const usual = Object.fromEntries(Object.keys(properties).map((key) => [key, 'text']));
    return Object.entries(properties).flatMap(([key, inner]) =>
      oddValuesFor(inner).map((value) => ({ ...usual, [key]: value })),
    );
  });
  const numeric = types.includes('integer') || types.includes('number');
  return [
    ...WRONG_TYPES,
    ...(types.includes('string') ? ODD_TEXT : []),
    ...(numeric ? ODD_NUMBERS : []),
    ...nested,
  ];
}

function* variantsOf(operation, attempt) {
  for (const { name, in: place } of operation.parameters ?? []) {
    for (const text of ODD_TEXT.map((odd) => odd.toWellFormed())) {
      if (place === 'query') yield { ...attempt, query: { ...attempt.query, [name]: text } };
      else if (name === 'id') yield { ...attempt, id: text };
    }
  }
  const schema = operation.requestBody?.content['application/json']?.schema;
  if (!schema) return;
  for (const raw of ['null', '[]', '"text"', '{', '['.repeat(20_000) + ']'.repeat(20_000)])
    yield { ...attempt, raw };
  for (const [key, field] of Object.entries(schema.properties ?? schema.anyOf?.[0].properties ?? {})) {
    for (const value of oddValuesFor(field)) {
      // A repeated id would be answered before the odd value is looked at.
      yield {
        ...attempt,
        body: { ...attempt.body, ...(attempt.body?.id && { id: crypto.randomUUID() }), [key]: value },
      };
    }
  }
}

test(
  'no request made from the OpenAPI document with odd values is a server error',
  { timeout: 600_000 },
  async () => {
    const lender = await startLender({ rateLimits: { other: 1e9, signIn: 1e9 } });
    const records = await makeEveryRecord(lender);
    const expectations = expectationsFor({ ...records, ownSession: 'none' });
    const { paths } = await lender.nobody.get('/openapi.json');
    const faults = [];
    let sent = 0;

    for (const [name, [allowed, attempt]] of Object.entries(expectations)) {
      const [method, path] = name.split(' ');
      const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
      const login = allowed === 'c' ? ['clientId', records.client.id] : ['staffId', lender.staffIds.admin];
      const api = lender.signIn(...login);
      for (const variant of variantsOf(operation, attempt)) {
        const json =
          variant.raw ?? (variant.body instanceof FormData ? undefined : JSON.stringify(variant.body));
        const headers = json ? { 'content-type': 'application/json' } : {};
        const { status } = await api.request({
          method,
          url: await urlOf(path, variant),
          payload: json ?? variant.body,
          headers,
        });
        if (status >= 500) faults.push(`${name} ${JSON.stringify(variant).slice(0, 300)}`);
        sent++;
      }
    }
    expect(faults).toEqual([]);
    expect(sent).toBeGreaterThan(4000);
    await lender.work();
    expect(await findBreaches(lender.demo.context)).toEqual([]);
  },
);
