import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';
import { findBreaches } from '../../views/verify/service';

const GRACE = { fullName: 'Grace Auma', phone: '0772 123456', nationalId: 'CF880177XKAB', dob: '1988-01-07' };

async function start() {
  const lender = await startLender();
  return { lender, ...lender, grace: { ...GRACE, branchId: lender.branches[0].id } };
}

describe('registering', () => {
  test('what is typed untidily is stored clean, and families may share a phone', async () => {
    const { officer, grace } = await start();
    const typed = {
      fullName: '  Grace   Auma ',
      phone: '256772123456',
      nationalId: ' cf8801 77xkab',
      email: ' Grace@Example.COM',
    };
    expect(await officer.post('/clients', { ...grace, ...typed })).toMatchObject({
      ...GRACE,
      phone: '+256772123456',
      email: 'grace@example.com',
      address: '',
      reminderSmsOn: true,
      reminderChangedBy: null,
    });
    await officer.post('/clients', { ...grace, nationalId: 'CM1' });
    expect((await officer.get('/clients')).items).toHaveLength(2);
  });

  test('bad input names its field and stores nothing', async () => {
    const { officer, grace } = await start();
    const faults = [
      { fullName: ' ' },
      { fullName: 'x'.repeat(201) },
      { phone: '0772 12' },
      { nationalId: '' },
      { dob: '2027-01-16' },
      { dob: '1990-02-30' },
      { email: 'grace' },
    ];
    for (const fault of faults) {
      const { status, body } = await officer.try.post('/clients', { ...grace, ...fault });
      expect([status, Object.keys(body.fields)]).toEqual([400, Object.keys(fault)]);
    }
    expect((await officer.get('/clients')).items).toEqual([]);
  });

  test('a national ID is used once in an organization, and its holder is named only to those who may see them', async () => {
    const { lender, officer, secondOfficer, branches, grace } = await start();
    const racing = await Promise.all([1, 2, 3].map(() => officer.try.post('/clients', grace)));
    expect(racing.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    const near = await officer.try.post('/clients', { ...grace, nationalId: 'cf880177 xkab' });
    expect(near.body.fields.nationalId).toBe('This national ID is already registered to Grace Auma');
    const far = await secondOfficer.try.post('/clients', { ...grace, branchId: branches[1].id });
    expect(far.body.message).toBe('This national ID is already registered, ask a manager');
    expect((await (await lender.addOrganization()).addClient(GRACE)).nationalId).toBe(GRACE.nationalId);
  });

  test('a retry returns the first client, but not to someone who may not see them', async () => {
    const { officer, secondOfficer, branches, grace } = await start();
    const body = { ...grace, id: randomUUID() };
    const first = await officer.post('/clients', body);
    expect(await officer.post('/clients', body)).toEqual(first);
    expect((await officer.try.post('/clients', { ...body, phone: '0772 999999' })).body.code).toBe(
      'id_reused',
    );
    expect((await secondOfficer.try.post('/clients', { ...body, branchId: branches[1].id })).body.code).toBe(
      'id_reused',
    );
  });

  test("another branch's clients are not found, and a customer may not look", async () => {
    const { lender, secondOfficer, grace } = await start();
    const { id } = await lender.addClient();
    expect((await secondOfficer.try.post('/clients', grace)).status).toBe(404);
    for (const stranger of [secondOfficer, (await lender.addOrganization()).admin]) {
      expect((await stranger.try.get(`/clients/${id}`)).status).toBe(404);
      expect((await stranger.try.patch(`/clients/${id}`, { address: 'Elsewhere' })).status).toBe(404);
    }
    expect((await lender.customer(id).try.get(`/clients/${id}`)).status).toBe(403);
  });

  test('an inactive branch takes no new business, and goes on collecting', async () => {
    const { lender, admin, manager, officer, branches, grace } = await start();
    const account = await lender.lend();
    const terms = {
      clientId: account.clientId,
      product: 'cash_loan',
      principal: 5000,
      termMonths: 1,
      monthlyRatePct: 0,
    };
    const waiting = await officer.post('/applications', terms);
    const outsider = await lender.addClient({ branchId: branches[1].id });
    await admin.patch(`/branches/${branches[0].id}`, { active: false });
    for (const { status, body } of [
      await officer.try.post('/clients', grace),
      await officer.try.post('/applications', terms),
      await manager.try.post(`/applications/${waiting.id}/approve`),
      await manager.try.patch(`/clients/${outsider.id}`, { branchId: branches[0].id }),
    ]) {
      expect([status, body.message]).toEqual([409, 'Kampala is not active, so it takes no new business']);
    }
    expect((await lender.pay(account.id, 1000)).status).toBe('received');
  });
});

describe('editing', () => {
  test('an edit keeps the other fields, is audited with before and after, and is searchable', async () => {
    const { lender, officer, manager } = await start();
    const client = await lender.addClient({ ...GRACE, email: 'grace@example.com' });
    const edited = await officer.patch(`/clients/${client.id}`, {
      fullName: 'Grace Tumwine',
      dob: GRACE.dob,
    });
    expect(edited).toEqual({ ...client, fullName: 'Grace Tumwine' });
    const [entry] = (await manager.get(`/audit?entityId=${client.id}`)).items;
    expect([entry.action, entry.before, entry.after]).toEqual([
      'edited',
      { fullName: 'Grace Auma' },
      { fullName: 'Grace Tumwine' },
    ]);
    expect((await officer.get('/clients?search=tumwine')).items).toHaveLength(1);
    expect((await officer.get('/clients?search=auma')).items).toEqual([]);
    expect((await officer.patch(`/clients/${client.id}`, { email: '' })).email).toBeNull();
  });

  test('a refused edit changes nothing', async () => {
    const { lender, officer, branches } = await start();
    await lender.addClient(GRACE);
    const client = await lender.addClient();
    for (const [fault, status] of [
      [{ nationalId: 'cf880177xkab' }, 409],
      [{ dob: '2030-01-01' }, 400],
      [{ branchId: branches[1].id }, 403],
    ] as const) {
      expect((await officer.try.patch(`/clients/${client.id}`, { address: 'New', ...fault })).status).toBe(
        status,
      );
    }
    expect(await officer.get(`/clients/${client.id}`)).toMatchObject(client);
  });

  test('the reminder choice records who set it and when', async () => {
    const { lender, officer, manager } = await start();
    const { id } = await lender.addClient();
    const off = await officer.patch(`/clients/${id}`, { reminderSmsOn: false });
    expect(off).toMatchObject({
      reminderSmsOn: false,
      reminderChangedBy: 'staff',
      reminderChangedAt: expect.stringMatching(/^2027-01-15T05/),
    });
    expect((await manager.get(`/audit?entityId=${id}`)).items[0]).toMatchObject({
      action: 'reminders_switched_off',
      actorId: lender.staffIds.officer,
    });
    await lender.customer(id).patch('/me', { reminderSmsOn: true });
    expect(await officer.get(`/clients/${id}`)).toMatchObject({
      reminderSmsOn: true,
      reminderChangedBy: 'customer',
    });
  });

  test('an officer may correct a phone number only until the client has an application or a login', async () => {
    const { lender, officer } = await start();
    const [borrower, customer] = [await lender.addClient(), await lender.addClient()];
    expect((await officer.patch(`/clients/${borrower.id}`, { phone: '0701 555999' })).phone).toBe(
      '+256701555999',
    );
    await lender.approve({ clientId: borrower.id });
    await officer.post(`/clients/${customer.id}/setup-code`);
    for (const { id } of [borrower, customer]) {
      expect((await officer.try.patch(`/clients/${id}`, { phone: '0752 888444' })).status).toBe(403);
    }
    expect((await officer.try.patch(`/clients/${borrower.id}`, { phone: '+256 701-555-999' })).status).toBe(
      200,
    );
  });

  test("a manager's change of phone tells the old number and needs another manager to approve again", async () => {
    const { lender, manager, secondManager } = await start();
    const client = await lender.addClient();
    const { id } = await lender.approve({ clientId: client.id });
    await manager.patch(`/clients/${client.id}`, { phone: '0752 888444' });
    await lender.work();
    expect(lender.demo.standIn.messages(client.phone).at(-1)?.text).toContain('was changed');
    expect(await manager.get(`/applications/${id}`)).toMatchObject({
      status: 'submitted',
      walletPhone: null,
      canApprove: false,
    });
    expect((await secondManager.post(`/applications/${id}/approve`)).walletPhone).toBe('+256752888444');
  });

  test('a change of phone needs a recent password', async () => {
    const { lender, manager } = await start();
    const { clientId } = await lender.approve();
    await lender.demo.context.store.transact((tx) =>
      tx.updateTable('sessions').set({ passwordEnteredAt: '2027-01-15T04:44:00.000Z' }).execute(),
    );
    expect((await manager.try.patch(`/clients/${clientId}`, { phone: '0752 888444' })).body.code).toBe(
      'password_required',
    );
    expect((await manager.try.patch(`/clients/${clientId}`, { address: 'Plot 9' })).status).toBe(200);
  });

  test('a moved client takes their records along, and past collections stay', async () => {
    const { lender, manager, officer, secondOfficer, branches } = await start();
    const { id, clientId, applicationId } = await lender.lend();
    const item = await officer.post('/collateral', {
      clientId,
      type: 'other',
      description: 'Sewing machine',
      estimatedValue: 1,
    });
    await lender.pay(id, 1000);
    await manager.patch(`/clients/${clientId}`, { branchId: branches[1].id });
    for (const path of [
      `/clients/${clientId}`,
      `/accounts/${id}`,
      `/applications/${applicationId}`,
      `/collateral/${item.id}`,
    ]) {
      expect([(await officer.try.get(path)).status, (await secondOfficer.try.get(path)).status]).toEqual([
        404, 200,
      ]);
    }
    expect((await officer.get('/accounts')).items).toEqual([]);
    const reports = await Promise.all(
      branches.map((branch) => manager.get(`/reports/portfolio?branchId=${branch.id}`)),
    );
    expect(reports).toMatchObject([
      { collected: 1000, outstanding: 0 },
      { collected: 0, outstanding: 1_199_000 },
    ]);
    expect(await findBreaches(lender.demo.context)).toEqual([]);
  });
});
