import { readdirSync, readFileSync } from 'node:fs';
import { posix } from 'node:path';
import { expect, test } from 'vitest';

const folderOf = (path) => path.split('/').slice(0, 2).join('/');
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

const sources = readdirSync(import.meta.dirname, { recursive: true })
  .map((path) => path.replaceAll('\\', '/'))
  .filter((path) => /\/.*(?<!\.test)\.ts$/.test(path))
  .map((path) => {
    const text = readFileSync(`${import.meta.dirname}/${path}`, 'utf8');
    return {
      folder: folderOf(path),
      imports: captures(text, /from '(\.\.?\/[^']+)'/g).map((to) =>
        folderOf(posix.join(posix.dirname(path), to)),
      ),
      writes: captures(
        text,
        /(?:(?:insertInto|updateTable|deleteFrom)\(|(?:insert|update)Many\(\s*[\w.]+,)\s*'(\w+)/g,
      ),
      readsAudit: /(?:selectFrom|Join)\(\s*'audit\b/.test(text),
    };
  });

const foldersThat = (fits) => [...new Set(sources.filter(fits).map(({ folder }) => folder))];

test('no folders import each other in a circle', () => {
  const importsOf = (from) =>
    sources.filter(({ folder }) => folder === from).flatMap(({ imports }) => imports);
  const circleFrom = (start) => {
    const paths = new Map([[start, [start]]]);
    for (const [folder, path] of paths) {
      for (const next of importsOf(folder)) {
        if (next === start && folder !== start) return [[...path, start].join(' > ')];
        if (!paths.has(next)) paths.set(next, [...path, next]);
      }
    }
    return [];
  };
  expect(importsOf('operations/payouts')).toContain('books/loans');
  expect(foldersThat(() => true).flatMap(circleFrom)).toEqual([]);
});

test('each table has one folder that writes it, and views write nothing', () => {
  const tables = [...new Set(sources.flatMap(({ writes }) => writes))];
  const writers = tables.map((table) => [table, ...foldersThat(({ writes }) => writes.includes(table))]);
  expect(writers).toContainEqual(['instalments', 'books/loans']);
  const faulty = writers.filter(([, first, second]) => second || first.startsWith('views/'));
  expect(faulty.map((names) => names.join(' '))).toEqual([]);
});

test('only its own pages read the audit trail', () => {
  expect(foldersThat(({ readsAudit }) => readsAudit).filter((folder) => !folder.endsWith('/audit'))).toEqual(
    [],
  );
});
