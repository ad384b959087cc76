import { readsToSave, SAVED_READS_BYTES } from './savedReads';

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
