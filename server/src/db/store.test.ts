import { expect, test } from 'vitest';
import { automatic } from '../caller';
import { makeChange } from '../change';
import { recordAudit } from '../features/base/audit/record';
import { startLender } from '../testing/lender';
import { readSetting, writeSetting } from './settings';

test('a failed transaction undoes only itself, even when it arrives with others', async () => {
  const { store } = (await startLender()).demo.context;
  const write = (key, fail) =>
    store.transact(async (tx) => {
      await writeSetting(tx, key, 'kept');
      if (fail) throw new Error('refused');
    });
  const outcomes = await Promise.allSettled([write('a', false), write('b', true), write('c', false)]);
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await Promise.all(['a', 'b', 'c'].map((key) => readSetting(store.reader, key)))).toEqual([
    'kept',
    undefined,
    'kept',
  ]);
});

test('the database refuses to change or delete the audit trail', async () => {
  const { demo, organization } = await startLender();
  await makeChange(demo.context, automatic(organization), (change) =>
    recordAudit(change, { entity: 'organization', entityId: organization.id, action: 'edited' }),
  );
  const { transact } = demo.context.store;
  await expect(transact((tx) => tx.updateTable('audit').set({ action: 'x' }).execute())).rejects.toThrow(
    /cannot be changed/,
  );
  await expect(transact((tx) => tx.deleteFrom('audit').execute())).rejects.toThrow(/cannot be changed/);
});
