import { expect, it } from 'vitest';
import { listen, openRig } from '../testing/rig';
import { pathUnderBase } from './client';
import { minorUnits } from './messages';

it.each([
  ['/transactions/R1', '/transactions/R1'],
  ['transactions/R1', '/transactions/R1'],
  ['/v1.2/mm/transactions/R1', '/transactions/R1'],
  ['https://pay.example/v1.2/mm/errors/9', '/errors/9'],
  ['https://other.example/v1.2/mm/transactions/R1', null],
  ['//other.example/v1.2/mm/transactions/R1', null],
  ['http://pay.example/v1.2/mm/transactions/R1', null],
  ['https://pay.example/v1.2/mmx/transactions/R1', null],
  ['/../../admin', null],
  ['/%2e%2e/admin', null],
  ['https://', null],
])('reads the link %s as %s', (link, path) => {
  expect(pathUnderBase(link, 'https://pay.example/v1.2/mm')).toBe(path);
});

it('finds the outcome another way when a link leads elsewhere', async () => {
  const { standIn, payout, count, exchanges } = await openRig();
  await standIn.script({ loseNextReply: true, links: 'elsewhere' });
  expect((await payout().advance()).state).toBe('completed');
  expect(exchanges.some(({ reply }) => reply?.includes('/elsewhere/'))).toBe(true);
  expect(count('/elsewhere')).toBe(0);
});

it('follows no redirect', async () => {
  const paths = [];
  const baseUrl = await listen(({ url }, _body, response) => {
    paths.push(url);
    response.writeHead(307, { location: '/moved' }).end();
  });
  const { payout } = await openRig({ settings: { baseUrl } });
  expect((await payout().advance()).state).toBe('pending');
  expect(paths).toEqual([expect.stringContaining('/responses/')]);
});

it.each([
  ['308000.00', 'UGX', 308_000],
  ['5.000', 'KES', 500],
  ['0.5', 'KES', 50],
  ['1.10', 'UGX', null],
  ['5.', 'KES', null],
  ['-5', 'KES', null],
  ['1,000', 'UGX', null],
  ['999999999999999999', 'UGX', null],
])('reads the amount %s %s as %s', (amount, currency, minor) => {
  expect(minorUnits(amount, currency)).toBe(minor);
});
