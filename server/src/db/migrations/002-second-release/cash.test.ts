import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { listCashInHand } from '../../../features/operations/cash-counts/in-hand';
import { cashBreaches } from '../../../features/views/verify/cash-rules';
import { firstReleaseDatabase } from '../../../testing/first-release';
import { migrate } from '../../migrate';
import { connect } from '../../open';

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
  const store = connect(await firstReleaseDatabase('version-1.sql'));
  onTestFinished(store.close);
  const { db } = store;
  for (const edit of edits.split(';').filter((text) => text.trim())) await sql.raw(edit).execute(db);
  await migrate(store);

  const { id: orgId } = await db.selectFrom('organizations').select('id').executeTakeFirstOrThrow();
  expect(await listCashInHand(db, { orgId, staffId: null })).toMatchObject([expected]);
  expect(await cashBreaches(db)).toEqual([]);
});
