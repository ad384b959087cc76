import { readFileSync } from 'node:fs';
import Ajv from 'ajv';
import addFormats from 'ajv-formats';
import { expect, it } from 'vitest';
import { parse } from 'yaml';
import { GSMA_BASE_PATH } from '../../standin/gsma';
import { BANK, openRig, WALLET } from '../testing/rig';

const path = process.env.GSMA_OPENAPI;
if (!path) throw new Error("Set GSMA_OPENAPI to the path of GSMA's OpenAPI file. See docs/stand-in.md.");

// OpenAPI 3.0 writes an exclusive bound as a flag beside `minimum`, where JSON Schema wants the number itself.
const api = parse(readFileSync(path, 'utf8'), (_key, value) =>
  value?.exclusiveMinimum === true ? { ...value, exclusiveMinimum: value.minimum } : value,
);
const options = { strict: false, unicodeRegExp: false, allErrors: true };
const forBodies = addFormats(new Ajv(options)).addSchema({ components: api.components }, 'gsma');
const forText = addFormats(new Ajv({ ...options, coerceTypes: true }));

const resolve = (node) =>
  node.$ref
    ? node.$ref
        .split('/')
        .slice(1)
        .reduce((at, key) => at[key], api)
    : node;

function expectBody(carrier, body, label) {
  const { schema } = resolve(carrier).content['application/json'];
  forBodies.validate(JSON.parse(JSON.stringify(schema).replaceAll('"#/', '"gsma#/')), JSON.parse(body));
  expect(forBodies.errors, `${label} ${body}`).toBeNull();
}

function findOperation(method, pathname) {
  for (const [template, item] of Object.entries(api.paths)) {
    const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
    if (!match || !item[method]) continue;
    const parameters = [...(item.parameters ?? []), ...(item[method].parameters ?? [])];
    return { template, operation: { ...item[method], parameters }, pathValues: match.groups ?? {} };
  }
  throw new Error(`GSMA defines no ${method} ${pathname}`);
}

function expectParameters(operation, given, label) {
  const declared = operation.parameters.map(resolve);
  for (const [place, values] of Object.entries(given)) {
    for (const [name, value] of Object.entries(values)) {
      const parameter = declared.find(
        (one) => one.in === place && one.name.toLowerCase() === name.toLowerCase(),
      );
      expect(parameter, `${label} takes ${name}`).toBeDefined();
      forText.validate(parameter.schema, value);
      expect(forText.errors, `${label} ${name}`).toBeNull();
    }
  }
}

const ownHeaders = (headers) =>
  Object.fromEntries(Object.entries(headers).filter(([name]) => name.startsWith('x-')));

function expectValid({ method, path, headers, body, status, reply }) {
  const { pathname, searchParams } = new URL(path.slice(GSMA_BASE_PATH.length), 'https://provider.example');
  const { template, operation, pathValues } = findOperation(method.toLowerCase(), pathname);
  const label = `${method} ${template}`;
  const query = Object.fromEntries(searchParams);
  expectParameters(operation, { path: pathValues, query, header: ownHeaders(headers) }, label);
  if (body) expectBody(operation.requestBody, body, label);
  if (status) expectBody(operation.responses[status], reply, `${label} ${status}`);
  return `${label} ${status ?? 'lost'}`;
}

async function useEverything({ standIn, gateway, collection, payout, answer }) {
  for (const flow of ['synchronous', 'callback', 'polling']) {
    await standIn.script({ flow, pollLimit: 5 });
    await gateway.quote({ direction: 'collection', party: WALLET, amount: 305_050 });
    await gateway.quote({ direction: 'payout', party: BANK, amount: 100_000 });
    for (const outcomes of [['decline'], ['expire', 'approve'], ['accept_unsettled', 'settle', 'reverse']]) {
      const payment = collection();
      await payment.advance();
      await payment.advance();
      for (const outcome of outcomes) await answer(outcome).then(payment.recheck);
    }
    for (const script of [
      {},
      { nextPayout: 'failed' },
      { nextRequest: 'error_after' },
      { nextRequest: 'refused' },
    ]) {
      await standIn.script(script);
      await payout({ party: BANK }).advance();
    }
  }
  await standIn.script({ reportedFee: 1_500 });
  await payout().advance();
  await gateway.reverse(standIn.payouts().at(-1).id);
  await gateway.sweepReversals(new Date(), new Date());
  await standIn.script({ loseNextReply: true, hidePending: true, expireTokens: true });
  const payment = collection();
  await payment.advance();
  await payment.advance();
  await payout().advance();
  await standIn.script({ gatewayDown: true });
  await payment.advance();
}

it.each(['UGX', 'KES'])("requests, replies and callbacks in %s fit GSMA's OpenAPI file", async (currency) => {
  const rig = await openRig({ currency });
  await useEverything(rig);

  // The token address and error records appear only in GSMA's prose.
  const defined = rig.exchanges.filter(
    ({ path }) => path.startsWith(GSMA_BASE_PATH) && !path.includes('/errors/'),
  );
  expect([...new Set(defined.map(expectValid))]).toEqual(
    expect.arrayContaining([
      ...[201, 202, 400, 404, 500].map((status) => `POST /transactions/type/{transactionType} ${status}`),
      ...[200, 401, 404].map((status) => `GET /responses/{clientCorrelationId} ${status}`),
      'POST /transactions/{transactionReference}/reversals 201',
      'POST /quotations 201',
      'POST /quotations 202',
      'GET /quotations/{quotationReference} 200',
      'GET /requeststates/{serverCorrelationId} 200',
      'GET /transactions/{transactionReference} 200',
      'GET /accounts/{identifierType}/{identifier}/transactions 200',
    ]),
  );

  const { callbacks } = api.paths['/transactions/type/{transactionType}'].post;
  const events = rig.callbacks.map(({ method, headers, body }) => {
    const event = body.includes('errorCode') ? 'transactionsFailureEvent' : 'transactionsSuccessEvent';
    const operation = Object.values(callbacks[event])[0][method.toLowerCase()];
    expectParameters(operation, { header: ownHeaders(headers) }, event);
    expectBody(operation.requestBody, body, event);
    return event;
  });
  expect(new Set(events).size).toBe(2);
});

it('would notice a request that does not fit', () => {
  const body = JSON.stringify({
    amount: '5.',
    currency: 'UGX',
    debitParty: [{ key: 'msisdn', value: WALLET.phone }],
  });
  const request = {
    method: 'POST',
    path: `${GSMA_BASE_PATH}/transactions/type/merchantpay`,
    headers: {},
    body,
  };
  expect(() => expectValid(request)).toThrow();
  expect(expectValid({ ...request, body: body.replace('5.', '5') })).toContain('POST');
});
