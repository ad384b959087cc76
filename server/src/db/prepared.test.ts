import { expect, onTestFinished, test } from 'vitest';
import { scratchDatabase } from '../testing/database';
import { openStore } from './open';
import { prepared } from './prepared';

async function storeWithSettings() {
  const location = await scratchDatabase();
  const store = await openStore(location);
  onTestFinished(() => store.close().then(location.remove));
  const rows = ['a', 'b', 'c'].map((key) => ({ key, value: key.toUpperCase() }));
  await store.transact((tx) => tx.insertInto('settings').values(rows).execute());
  return store;
}

test('each call binds its own values, and a new shape of input builds a new query', async () => {
  const { db } = await storeWithSettings();
  let builds = 0;
  const select = prepared((from, { keys, except }: { keys: string[]; except: string | null }) => {
    builds++;
    const query = from.selectFrom('settings').select('value').orderBy('key');
    return (except ? query.where('value', '!=', except) : query).where('key', 'in', keys);
  });
  const values = async (keys: string[], except: string | null) =>
    (await select(db, { keys, except })).map(({ value }) => value).join('');

  expect([await values(['a', 'b'], null), await values(['b', 'c'], null), builds]).toEqual(['AB', 'BC', 1]);
  expect([await values(['a', 'b'], 'A'), await values(['b', 'c'], 'C'), builds]).toEqual(['B', 'B', 2]);
  expect([await values(['a', 'b', 'c'], null), builds]).toEqual(['ABC', 3]);
});

test('a query that computes with a value fails, rather than keeping the first one', async () => {
  const { db } = await storeWithSettings();
  const select = prepared((from, start: string) =>
    from.selectFrom('settings').selectAll().where('key', 'like', `${start}%`),
  );
  await expect(select(db, 'a')).rejects.toThrow('cannot compute');
});
