import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { countRepeatedReferences } from '../../../features/operations/payments/references';
import { identityOf } from '../../../features/people/clients/keys';
import { listRepeatedIds } from '../../../features/people/clients/repeated-ids';
import { firstReleaseDatabase } from '../../../testing/first-release';
import { migrate } from '../../migrate';
import { connect } from '../../open';
import { wholeOrganization } from '../../scope';
import { clientMatches } from '../../search';

test("the first release's IDs and references that now collide are all kept, and listed", async () => {
  const store = connect(await firstReleaseDatabase('version-1.sql'));
  onTestFinished(store.close);
  await store.transact(async (tx) => {
    await tx.updateTable('clients').set({ nationalId: 'CM9-0000/002.AB' }).where('number', '=', 3).execute();
    await tx.updateTable('payments').set({ referenceKey: 'MP2703.1' }).where('number', '=', 2).execute();
    await tx.updateTable('payments').set({ referenceKey: 'MP27031' }).where('number', '=', 4).execute();
    await tx.updateTable('organizations').set({ name: '\u200eHill Top' }).execute();
  });
  await migrate(store);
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

test("a first-release check matches nobody where its client's identity was edited after it", async () => {
  const store = connect(await firstReleaseDatabase('version-1.sql'));
  onTestFinished(store.close);
  await store.transact((tx) =>
    sql`insert into audit ("orgId", "actorKind", entity, "entityId", action, "after", at)
      select "orgId", 'staff', 'client', "clientId", 'edited', '{"dob":"1991-04-12"}', '2027-02-01T00:00:00.000Z'
      from checks`.execute(tx),
  );
  await migrate(store);
  expect(await store.db.selectFrom('checks').select('identity').execute()).toEqual([{ identity: '' }]);
});
