import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startLender } from '../testing/lender';

test('each record carries the field names that scripts rely on', async () => {
  const { admin, lend, pay } = await startLender();
  const account = await lend();
  const { clientId, applicationId } = account;
  const first = async (path) => (await admin.get(path)).items[0];
  const item = { clientId, type: 'other', description: 'Radio', estimatedValue: 1000 };
  const records = [
    [(await admin.get('/me')).organization, 'name currency planId timezone'],
    [await admin.get('/plan'), 'name includedChecksPerMonth extraCheckFee checkLimitPerMonth'],
    [await first('/branches'), 'orgId name code active'],
    [await first('/staff'), 'orgId authSubject name phone role branchIds active'],
    [await first('/clients'), 'orgId branchId fullName phone nationalId dob address employer createdAt'],
    [await first('/clients'), 'reminderSmsOn reminderChangedBy reminderChangedAt authSubject'],
    [await first('/applications'), 'clientId product itemDescription principal termMonths monthlyRatePct'],
    [await first('/applications'), 'status rejectReason createdBy decidedBy decidedAt'],
    [account, 'applicationId clientId branchId principal totalDue balance status disbursedAt'],
    [account, 'defaultReason defaultedAt defaultedBy'],
    [account.instalments[0], 'accountId seq dueDate amountDue amountPaid'],
    [
      await pay(account.id, 100),
      'accountId channel amount charge feesIncluded reference status gatewayRef createdAt recordedBy',
    ],
    [
      (await admin.get(`/applications/${applicationId}/disbursement`)).payouts[0],
      'accountId channel gross charge net status',
    ],
    [
      await admin.post('/collateral', item),
      'clientId accountId type description estimatedValue photoUri custody',
    ],
    [
      await admin.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'credit' }),
      'clientId kind score band result providerRef fee feePaid month createdAt',
    ],
    [await first(`/clients/${clientId}/sms`), 'clientId kind status createdAt'],
    [await first('/audit'), 'actorId entity entityId action reason at'],
  ];
  for (const [record, names] of records)
    expect(Object.keys(record)).toEqual(expect.arrayContaining(['id', ...names.split(' ')]));
});

test('authSubject names the login: every staff member has one, and a client from their first setup code', async () => {
  const { admin, branches, addClient } = await startLender();
  const me = await admin.get('/me');
  expect((await admin.get(`/staff/${me.id}`)).authSubject).toBe(me.authSubject);
  const details = { name: 'Peter Odongo', phone: '0772555010', role: 'officer', branchIds: [branches[0].id] };
  const hired = await admin.post('/staff', details);
  expect(hired).toMatchObject({ authSubject: expect.any(String), hasPassword: false });

  const client = await addClient();
  expect(client.authSubject).toBeNull();
  await admin.post(`/clients/${client.id}/setup-code`);
  const { authSubject } = await admin.get(`/clients/${client.id}`);
  expect((await admin.get('/clients')).items).toMatchObject([{ authSubject: expect.any(String) }]);
  expect(new Set([me.authSubject, hired.authSubject, authSubject]).size).toBe(3);
});
