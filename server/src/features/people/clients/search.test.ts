import { afterAll, beforeAll, expect, test } from 'vitest';
import { openLender, startLender, type TestLender } from '../../../testing/lender';

let lender: TestLender;
beforeAll(async () => {
  lender = await openLender();
  await lender.addClient({
    fullName: 'Renée Achieng Okello',
    phone: '0772 123456',
    nationalId: 'cf 8801 77xkab',
  });
  await lender.addClient({ fullName: 'Peter O’Brien', phone: '0701 555999', nationalId: '4410-22' });
  await lender.addClient({ fullName: '100% "Fresh" Fish_Co\\', phone: '0752 888444', nationalId: 'B7' });
  await lender.addClient({
    fullName: 'Mary Okello',
    phone: '0783 666222',
    nationalId: 'Z9',
    branchId: lender.branches[1].id,
  });
});
afterAll(() => lender.close());

async function search(api: TestLender['admin'], text: string, more = '') {
  const { items } = await api.get(`/clients?search=${encodeURIComponent(text)}${more}`);
  return items.map(({ fullName }: { fullName: string }) => fullName.split(' ')[0]);
}

test.each([
  ...['renee', ' RENÉE  ', 'okello renee', 'Okello, Renée', 'chien', 'ac', 'okello n'].map((text) => [
    text,
    'Renée',
  ]),
  ...[
    '0772 123456',
    '256772123456',
    '+256 772-123-456',
    '+256 0772 123456',
    '00256772',
    '(0772) 12',
    '3456',
  ].map((text) => [text, 'Renée']),
  ...['CF880177XKAB', 'cf 8801 77', 'xkab', 'okello 0772'].map((text) => [text, 'Renée']),
  ...["o'brien", 'O’B', 'obrien', '4410-22', '441022', '44.10/22'].map((text) => [text, 'Peter']),
  ...['"fresh"', '00%', 'h_c', 'co\\'].map((text) => [text, '100%']),
])('%j finds only %s', async (text, name) => {
  expect(await search(lender.admin, text)).toEqual([name]);
});

test.each(['nobody', 'r_nee', 're%ee', "' or 1=1 --", 'renee OR peter', '%', '_', '"', '0123456', '-,'])(
  '%j finds nobody',
  async (text) => {
    expect(await search(lender.admin, text)).toEqual([]);
  },
);

test('a search stays within the branch filter, the officer’s branches and the organization', async () => {
  expect(await search(lender.admin, 'okello')).toEqual(['Mary', 'Renée']);
  expect(await search(lender.admin, 'okello', `&branchId=${lender.branches[1].id}`)).toEqual(['Mary']);
  expect(await search(lender.officer, 'okello')).toEqual(['Renée']);
  expect(await search((await lender.addOrganization()).admin, 'okello')).toEqual([]);
});

test('a term with over a thousand matches pages through all of them, in order', async () => {
  const big = await startLender();
  await big.addClient({ fullName: 'Someone Else' });
  for (let batch = 0; batch < 101; batch++)
    await Promise.all(Array.from({ length: 10 }, () => big.addClient()));
  const names: string[] = [];
  for (let cursor = ''; ;) {
    const page = await big.officer.get(`/clients?search=client&limit=200${cursor}`);
    names.push(...page.items.map(({ fullName }: { fullName: string }) => fullName));
    if (!page.nextCursor) break;
    cursor = `&cursor=${page.nextCursor}`;
  }
  expect(names).toHaveLength(1010);
  expect(names).toEqual([...new Set(names)].sort());
}, 120_000);
