import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { listCashInHand } from '../../../features/operations/cash-counts/in-hand';
import { cashBreaches } from '../../../features/views/verify/cash-rules';
import { scratchLocation } from '../../../testing/served';
import { databaseFile } from '../../folder';
import { openStore } from '../../open';

/** The sample's officer took 150,000, 20,000 (reversed) and 1,085,000 in cash, as payments 2, 3 and 4. */
const countOf = (expected, counted) => `
  insert into "cashCounts" select 1, 'count', "orgId", "recordedBy", "recordedBy", ${expected}, ${counted}, null, "createdAt"
  from payments where number = 2;
  update payments set "cashCountId" = 'count' where number in (2, 3);`;

test.each([
  ['nothing counted', '', { recorded: 1_235_000, carried: 0 }],
  [
    'a short count',
    `${countOf(150_000, 15_000)} update payments set "reversalCountId" = 'count' where number = 3;`,
    { recorded: 1_085_000, carried: 135_000 },
  ],
  ['a count that a later reversal explains', countOf(170_000, 150_000), { recorded: 1_085_000, carried: 0 }],
])("the first release's cash is still expected: %s", async (_name, edits, expected) => {
  const location = await scratchLocation('sqlite');
  const sample = readFileSync(new URL('../../samples/version-1.sql', import.meta.url), 'utf8');
  new Database(databaseFile(location.dataDir)).exec(sample).exec(edits).close();
  const { db, close } = await openStore(location);
  onTestFinished(close);

  const { id: orgId } = await db.selectFrom('organizations').select('id').executeTakeFirstOrThrow();
  expect(await listCashInHand(db, { orgId, staffId: null })).toMatchObject([expected]);
  expect(await cashBreaches(db)).toEqual([]);
});
