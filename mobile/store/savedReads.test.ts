import { readsToForget, readsToSave, SAVED_READS_BYTES, UNSAVED_READS_KEPT } from './savedReads';

function read(at, text, call = {}) {
  return { originalArgs: { method: 'GET', ...call }, data: { reply: { text } }, fulfilledTimeStamp: at };
}

test('keeps the newest reads within the budget, counted in stored bytes', () => {
  const cache = Object.fromEntries(
    Array.from({ length: 40 }, (_, at) => [`r${at}`, read(at, 'ሀ"'.repeat(10_000))]),
  );
  const kept = readsToSave(cache);
  expect(Object.keys(kept)).toEqual(Array.from({ length: 12 }, (_, age) => `r${39 - age}`));
  expect(Buffer.byteLength(JSON.stringify(JSON.stringify(kept)))).toBeLessThan(SAVED_READS_BYTES);
});

test('leaves out searches, quotes and a read too large to be worth its room', () => {
  const kept = readsToSave({
    small: read(1, 'a'),
    huge: read(2, 'a'.repeat(400_000)),
    search: read(3, 'a', { query: { search: 'CM9001' } }),
    quote: read(4, 'a', { method: 'POST' }),
  });
  expect(Object.keys(kept)).toEqual(['small']);
});

test('saves the first ten pages of a long list', () => {
  const numbers = Array.from({ length: 70 }, (_, page) => page);
  const pages = numbers.map((reply) => ({ reply }));
  const { list } = readsToSave({ list: { ...read(1, ''), data: { pages, pageParams: numbers } } });
  expect(list.data).toEqual({ pages: pages.slice(0, 10), pageParams: numbers.slice(0, 10) });
});

test('forgets the oldest reads, but none that is saved', () => {
  const searches = Array.from({ length: UNSAVED_READS_KEPT + 3 }, (_, at) => [
    `s${at}`,
    { ...read(at, 'a', { query: { search: `s${at}` } }), startedTimeStamp: at + 1 },
  ]);
  const cache = { saved: read(0, 'a'), ...Object.fromEntries(searches) };
  expect(readsToForget(cache).map(({ query }) => query.search)).toEqual(['s2', 's1', 's0']);
});
