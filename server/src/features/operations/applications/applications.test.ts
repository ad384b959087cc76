import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { startLender } from '../../../testing/lender';

const BANK = { bankName: 'Sample Bank', accountNumber: '0100 22', accountName: 'Grace Auma' };

async function start() {
  const lender = await startLender();
  const client = await lender.addClient();
  const terms = {
    clientId: client.id,
    product: 'cash_loan',
    principal: 1_000_000,
    termMonths: 4,
    monthlyRatePct: 5,
  };
  return { lender, ...lender, client, terms };
}

describe('applying', () => {
  test('terms outside the limits name their field and store nothing', async () => {
    const { officer, terms } = await start();
    const faults = {
      principal: [0, -1, 1.5, 10 ** 12 + 1, '5'],
      termMonths: [0, 61, 1.5],
      monthlyRatePct: [-1, 30.0001, 31, 2.12345],
      product: ['lease'],
    };
    for (const [field, values] of Object.entries(faults)) {
      for (const value of values) {
        const { status, body } = await officer.try.post('/applications', { ...terms, [field]: value });
        expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
      }
    }
    const sale = await officer.try.post('/applications', {
      ...terms,
      product: 'credit_sale',
      itemDescription: '  ',
    });
    expect(sale.body.fields).toEqual({ itemDescription: 'Describe the item being sold' });
    expect((await officer.get('/applications')).items).toEqual([]);
  });

  test('terms on the limits are submitted as given', async () => {
    const { officer, terms } = await start();
    for (const edge of [
      { principal: 1, termMonths: 1, monthlyRatePct: 0 },
      { principal: 10 ** 12, termMonths: 60, monthlyRatePct: 30 },
      { monthlyRatePct: 2.0833 },
    ]) {
      expect(await officer.post('/applications', { ...terms, ...edge })).toMatchObject({
        ...edge,
        status: 'submitted',
      });
    }
  });

  test('a client applies from their 18th birthday, and is found by a search', async () => {
    const { lender, officer, terms } = await start();
    await officer.post('/applications', terms);
    const { id: clientId } = await lender.addClient({ fullName: "Joy Ng'ang'a", dob: '2009-01-16' });
    expect((await officer.try.post('/applications', { ...terms, clientId })).body.message).toContain(
      'under 18',
    );
    expect((await officer.get(`/clients/${clientId}`)).applicationProblem).toContain('under 18');
    await lender.moveTo('2027-01-16');
    const { id } = await officer.post('/applications', { ...terms, clientId });
    expect((await officer.get('/applications?search=Nganga')).items).toMatchObject([{ id }]);
  });

  test('an approval that the first release gave to a minor is not paid out', async () => {
    const { lender, manager, client } = await start();
    const { id } = await lender.approve({ clientId: client.id });
    await lender.demo.context.store.transact((tx) =>
      tx.updateTable('clients').set({ dob: '2020-01-01' }).where('id', '=', client.id).execute(),
    );
    const payout = { id: randomUUID(), channel: 'bank', reference: 'OUT-1', charge: 0 };
    expect(await manager.try.post(`/applications/${id}/disburse`, payout)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('under 18') },
    });
  });

  test('retries make one application, and a changed retry is refused', async () => {
    const { officer, terms } = await start();
    const body = { ...terms, id: randomUUID() };
    await Promise.all([1, 2, 3, 4].map(() => officer.post('/applications', body)));
    expect((await officer.try.post('/applications', { ...body, principal: 9 })).body.code).toBe('id_reused');
    expect((await officer.get('/applications')).items).toMatchObject([{ id: body.id, principal: 1_000_000 }]);
  });

  test('a draft can be edited or discarded, and is approved only once submitted', async () => {
    const { officer, manager, terms } = await start();
    const draft = () => officer.post('/applications', { ...terms, draft: true });
    const [{ id }, spare] = [await draft(), await draft()];
    expect((await manager.try.post(`/applications/${id}/approve`)).body.message).toBe(
      'This application is still a draft',
    );
    expect(await officer.patch(`/applications/${id}`, { termMonths: 6 })).toMatchObject({
      status: 'draft',
      termMonths: 6,
    });
    await officer.post(`/applications/${id}/submit`);
    expect((await officer.get('/applications?status=draft')).items).toMatchObject([{ id: spare.id }]);
    expect((await officer.try.delete(`/applications/${id}`)).status).toBe(409);
    await officer.delete(`/applications/${spare.id}`);
    expect((await officer.get('/applications')).items).toMatchObject([{ id, status: 'submitted' }]);
  });

  test('another branch or organization finds nothing', async () => {
    const { lender, officer, secondOfficer, terms } = await start();
    const { id } = await officer.post('/applications', terms);
    const other = await lender.addOrganization();
    for (const stranger of [secondOfficer, other.admin]) {
      expect((await stranger.try.post('/applications', terms)).status).toBe(404);
      expect((await stranger.try.get(`/applications/${id}`)).status).toBe(404);
      expect((await stranger.try.patch(`/applications/${id}`, { principal: 1 })).status).toBe(404);
      expect((await stranger.get(`/applications?clientId=${terms.clientId}`)).items).toEqual([]);
    }
    expect((await other.admin.try.post(`/applications/${id}/approve`)).status).toBe(404);
  });
});

describe('deciding', () => {
  test('only another manager approves, which freezes the destination', async () => {
    const { officer, manager, secondManager, staffIds, client, terms } = await start();
    const { id, ...own } = await manager.post('/applications', { ...terms, bankAccount: BANK });
    expect(own).toMatchObject({
      canApprove: false,
      approvalNote: 'Another manager must approve',
      walletPhone: null,
    });
    expect(await manager.try.post(`/applications/${id}/approve`)).toMatchObject({
      status: 403,
      body: { message: 'Another manager must approve' },
    });
    expect((await officer.try.post(`/applications/${id}/approve`)).status).toBe(403);
    expect((await secondManager.get(`/applications/${id}`)).canApprove).toBe(true);
    expect(await secondManager.post(`/applications/${id}/approve`)).toMatchObject({
      status: 'approved',
      decidedBy: staffIds.secondManager,
      walletPhone: client.phone,
      bankAccount: BANK,
    });
  });

  test('of two decisions at once, one stands', async () => {
    const { officer, manager, secondManager, terms } = await start();
    const { id } = await officer.post('/applications', terms);
    const replies = await Promise.all([
      manager.try.post(`/applications/${id}/approve`),
      secondManager.try.post(`/applications/${id}/approve`),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('a rejection needs a reason, and can be corrected and resubmitted', async () => {
    const { officer, manager, terms } = await start();
    const { id } = await officer.post('/applications', terms);
    expect((await manager.try.post(`/applications/${id}/reject`, { reason: ' ' })).status).toBe(400);
    expect(await manager.post(`/applications/${id}/reject`, { reason: 'Too much' })).toMatchObject({
      status: 'rejected',
      rejectReason: 'Too much',
    });
    expect(await officer.patch(`/applications/${id}`, { principal: 500_000 })).toMatchObject({
      status: 'submitted',
      rejectReason: null,
      decidedBy: null,
    });
  });

  test('nobody approves terms that changed after they read them', async () => {
    const { officer, manager, terms } = await start();
    const { id, revision } = await officer.post('/applications', terms);
    await officer.patch(`/applications/${id}`, { principal: 9_000_000 });
    expect((await manager.try.post(`/applications/${id}/approve`, { revision })).status).toBe(409);
  });

  test('a new destination undoes the approval, and whoever set it cannot approve', async () => {
    const { lender, manager, staffIds } = await start();
    const { id } = await lender.approve({ bankAccount: BANK });
    expect((await manager.patch(`/applications/${id}`, { bankAccount: BANK })).status).toBe('approved');
    const edited = await manager.patch(`/applications/${id}`, {
      bankAccount: { ...BANK, accountNumber: '777' },
    });
    expect(edited).toMatchObject({ status: 'submitted', createdBy: staffIds.manager, decidedBy: null });
    expect((await manager.try.post(`/applications/${id}/approve`)).status).toBe(403);
    expect((await manager.get(`/audit?entityId=${id}`)).items[0]).toMatchObject({
      action: 'resubmitted',
      before: { bankAccountNumber: '0100 22' },
      after: { bankAccountNumber: '777' },
    });
  });

  test("an officer's hand lets a manager approve their own application only where there is no other", async () => {
    const { officer, admin, staffIds, terms } = await start();
    const { id, needsResubmitting } = await admin.post('/applications', terms);
    const path = `/applications/${id}`;
    expect(needsResubmitting).toBe(false);
    expect((await officer.try.post(`${path}/submit`)).status).toBe(403);
    await officer.patch(path, { termMonths: 5 });
    await officer.patch(path, { termMonths: 4 });
    expect((await admin.try.post(`${path}/approve`)).body.code).toBe('own_application');

    await admin.patch(`/staff/${staffIds.manager}`, { active: false });
    await admin.patch(`/staff/${staffIds.secondManager}`, { readOnly: true });
    const sole = await admin.post('/applications', terms);
    expect(sole.needsResubmitting).toBe(true);
    await officer.post(`/applications/${sole.id}/submit`);
    expect((await admin.post(`/applications/${sole.id}/approve`)).status).toBe('approved');
  });

  test('until it is disbursed, a manager rejects an approved application and its creator withdraws it', async () => {
    const { lender, officer, manager, terms } = await start();
    const reason = { reason: 'Walked away' };
    const { id } = await lender.approve();
    expect((await officer.try.post(`/applications/${id}/withdraw`, reason)).status).toBe(409);
    expect(await manager.post(`/applications/${id}/reject`, reason)).toMatchObject({
      status: 'rejected',
      withdrawn: false,
    });
    const own = await officer.post('/applications', terms);
    await manager.post(`/applications/${own.id}/approve`);
    expect(await officer.post(`/applications/${own.id}/withdraw`, reason)).toMatchObject({
      status: 'rejected',
      withdrawn: true,
    });
    const { applicationId } = await lender.lend();
    expect((await manager.try.post(`/applications/${applicationId}/reject`, reason)).status).toBe(409);
  });

  test('a disbursed application names its account and is final', async () => {
    const { lender, manager, terms } = await start();
    const account = await lender.lend({ clientId: terms.clientId });
    const path = `/applications/${account.applicationId}`;
    expect(await manager.get(path)).toMatchObject({
      status: 'disbursed',
      accountId: account.id,
      otherBalance: 0,
    });
    expect((await manager.try.patch(path, { principal: 1 })).status).toBe(409);
    await lender.moveTo('2027-02-16');
    const next = await manager.post('/applications', terms);
    expect(await manager.get(`/applications/${next.id}`)).toMatchObject({
      otherBalance: 1_200_000,
      otherAccountsOverdue: 1,
    });
  });
});
