import { readFileSync } from 'node:fs';
import Database from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { countRepeatedReferences } from '../../../features/operations/payments/references';
import { identityOf } from '../../../features/people/clients/keys';
import { listRepeatedIds } from '../../../features/people/clients/repeated-ids';
import { scratchLocation } from '../../../testing/served';
import { databaseFile } from '../../folder';
import { openStore } from '../../open';
import { wholeOrganization } from '../../scope';
import { clientMatches } from '../../search';

test("the first release's IDs and references that now collide are all kept, and listed", async () => {
  const location = await scratchLocation('sqlite');
  new Database(databaseFile(location.dataDir))
    .exec(readFileSync(new URL('../../samples/version-1.sql', import.meta.url), 'utf8'))
    .exec(
      `update clients set "nationalId" = 'CM9-0000/002.AB' where number = 3;
      update payments set "referenceKey" = 'MP2703.1' where number = 2;
      update payments set "referenceKey" = 'MP27031' where number = 4;
      update organizations set name = char(8206) || 'Hill Top'`,
    )
    .close();
  const store = await openStore(location);
  onTestFinished(store.close);
  const { db } = store;
  const { id, name } = await db.selectFrom('organizations').selectAll().executeTakeFirstOrThrow();
  const scope = wholeOrganization(id);

  expect(name).toBe('Hill Top');
  expect((await listRepeatedIds(db, scope, { limit: 10 })).items).toMatchObject([
    { first: { nationalId: 'CM90000002AB' }, client: { nationalId: 'CM9-0000/002.AB' } },
  ]);
  expect(await countRepeatedReferences(db, scope)).toBe(1);

  const clients = db.selectFrom('clients').selectAll();
  const search = async (text) => clients.where((await clientMatches(store, text, 'UG')).condition).execute();
  expect(await search('cm90000002ab')).toHaveLength(2);
  const [checked] = await search('nsegujja');
  expect(await db.selectFrom('checks').select('identity').execute()).toEqual([
    { identity: identityOf(checked) },
  ]);
});
