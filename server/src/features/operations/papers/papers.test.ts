import { randomUUID } from 'node:crypto';
import { addDays } from '@lending/core';
import { expect, test } from 'vitest';
import { TERMS, uploadOf } from '../../../testing/every-record';
import { startLender } from '../../../testing/lender';

const UNCLE = { name: 'Moses Opio', phone: '0772 555 010', nationalId: 'cm 7001-x', amount: 300_000 };

test('guarantors are named, texted when the loan starts, and listed on both sides', async () => {
  const lender = await startLender();
  const { officer, secondOfficer, manager, demo } = lender;
  const { id: clientId } = await lender.addClient({ fullName: 'Grace Auma' });
  const friend = await lender.addClient({ branchId: lender.branches[1].id });
  const guarantors = [{ clientId: friend.id, amount: 500_000 }, UNCLE];
  const apply = (api, named) => api.try.post('/applications', { ...TERMS, clientId, guarantors: named });
  expect((await apply(officer, guarantors)).status).toBe(404);
  for (const [named, words] of [
    [[{ clientId, amount: 1 }], 'their own loan'],
    [[UNCLE, { ...UNCLE, nationalId: 'CM7001X' }], 'named twice'],
    [[{ ...UNCLE, nationalId: friend.nationalId }], "is a client's"],
    [[{ ...UNCLE, phone: '12' }], 'Moses Opio: '],
  ] as const)
    expect((await apply(officer, named)).body.fields.guarantors).toContain(words);

  const textsTo = (to) => demo.standIn.messages().filter((message) => message.to === to);
  await lender.approve({ clientId, guarantors: [UNCLE] });
  const account = await lender.lend({ clientId, guarantors });
  expect(textsTo('+256772555010')).toMatchObject([
    {
      text: expect.stringContaining(
        `Grace Auma's account ${account.accountNo} of UGX 1,000,000 has started. You guarantee UGX 300,000`,
      ),
    },
  ]);
  expect(textsTo(friend.phone)).toHaveLength(1);
  expect((await officer.get(`/accounts/${account.id}/guarantors`)).items).toMatchObject([
    { name: friend.fullName, phone: friend.phone },
    { name: 'Moses Opio', phone: '+256772555010' },
  ]);

  const guarantees = async (api, { id }) => (await api.get(`/clients/${id}`)).guarantees;
  expect(await guarantees(manager, friend)).toMatchObject([
    { borrowerName: 'Grace Auma', standing: 'running' },
  ]);
  expect(await guarantees(secondOfficer, friend)).toMatchObject([{ borrowerName: null, amount: 500_000 }]);
  const uncle = await lender.addClient({ nationalId: 'CM7001X' });
  expect(await guarantees(officer, uncle)).toMatchObject([{ standing: 'running' }, { standing: 'applied' }]);
  await lender.pay(account.id, account.balance);
  expect(await guarantees(manager, friend)).toEqual([]);
});

test('a change of guarantors needs a new approval, and a change of terms new signatures', async () => {
  const lender = await startLender();
  const { admin } = lender;
  const signed = { ...UNCLE, signed: true };
  const { id, clientId } = await lender.approve({ guarantors: [signed] });
  const path = `/applications/${id}`;
  expect((await admin.try.post('/applications', { ...TERMS, id, clientId })).body.code).toBe('id_reused');
  expect((await admin.patch(path, { guarantors: [signed] })).status).toBe('approved');
  expect((await admin.patch(path, { guarantors: [{ ...signed, amount: 1 }] })).status).toBe('submitted');
  expect((await admin.get(path)).guarantors).toMatchObject([{ amount: 1, answer: 'signed' }]);
  await admin.patch(path, { principal: 2_000_000 });
  expect((await admin.get(path)).guarantors).toMatchObject([{ amount: 1, answer: null }]);
});

test("the review shows the client's earlier loans, their worst lateness and what else is waiting", async () => {
  const lender = await startLender();
  const { officer, manager } = lender;
  const first = await lender.lend();
  const { clientId, instalments } = first;
  const [{ dueDate }, second] = instalments;
  await lender.moveTo(addDays(dueDate, 20));
  await officer.post(`/accounts/${first.id}/default`, { reason: 'Not answering' });
  const mistake = await lender.pay(first.id, 300_000, { paidOn: dueDate });
  await manager.post(`/payments/${mistake.id}/reverse`, { reason: 'Never paid' });
  await lender.pay(first.id, 300_000, { paidOn: addDays(dueDate, 12) });
  const other = await officer.post('/applications', { ...TERMS, clientId });
  const { id } = await officer.post('/applications', { ...TERMS, clientId });
  const past = async () => (await manager.get(`/applications/${id}`)).past;
  expect(await past()).toMatchObject({
    loanCount: 1,
    worstDaysLate: 12,
    defaults: 1,
    writeOffs: 0,
    loans: [{ id: first.id, worstDaysLate: 12 }],
    openApplications: [{ id: other.id }],
  });
  await lender.moveTo(addDays(second.dueDate, 15));
  expect((await past()).worstDaysLate).toBe(15);
});

test('an agreement keeps what it said when the loan started, and a clearance letter follows repayment', async () => {
  const lender = await startLender();
  const { admin, officer } = lender;
  const { id: clientId } = await lender.addClient({ fullName: 'Grace Auma' });
  const customer = lender.customer(clientId);
  const agreementOf = (api, id) => api.try.get(`/applications/${id}/agreement`);
  const waiting = await officer.post('/applications', { ...TERMS, clientId });
  expect((await agreementOf(customer, waiting.id)).status).toBe(409);

  await admin.patch('/agreement-wording', { cashLoan: ' 1. Pay  on time.\r\n\r\n2.\tKeep receipts. ' });
  const item = await officer.post('/collateral', {
    clientId,
    type: 'other',
    description: 'Radio',
    estimatedValue: 9,
  });
  const account = await lender.lend({ clientId, collateralIds: [item.id], guarantors: [UNCLE] });
  await admin.patch('/agreement-wording', { cashLoan: 'Harsher terms.' });
  await admin.patch(`/clients/${clientId}`, { fullName: 'Grace Okello' });
  await admin.patch(`/collateral/${item.id}`, { estimatedValue: 1 });
  expect((await agreementOf(customer, account.applicationId)).body).toMatchObject({
    wording: '1. Pay on time.\n\n2. Keep receipts.',
    borrower: { name: 'Grace Auma' },
    guarantors: [{ name: 'Moses Opio', nationalId: null, amount: 300_000 }],
    collateral: [{ estimatedValue: 9 }],
    started: true,
    totalDue: 1_200_000,
    yearlyRatePct: 92.6,
    instalments: account.instalments.map(({ dueDate }) => ({ dueDate, amountDue: 300_000 })),
  });
  const approved = await lender.approve({ clientId });
  expect((await agreementOf(officer, approved.id)).body).toMatchObject({
    wording: 'Harsher terms.',
    started: false,
  });

  const clearance = () => customer.try.get(`/accounts/${account.id}/clearance`);
  expect((await clearance()).status).toBe(409);
  const { quoteId, total } = await customer.post('/checkout/quote', {
    accountId: account.id,
    amount: 1_200_000,
  });
  await customer.post('/checkout/confirm', { id: randomUUID(), quoteId, total });
  const { standIn } = lender.demo;
  const prompt = standIn.prompts().at(-1)!.id;
  await standIn.answerPrompt(prompt, 'accept_unsettled');
  expect((await clearance()).body.message).toContain('being verified');
  await standIn.answerPrompt(prompt, 'settle');
  expect((await clearance()).body).toMatchObject({
    accountNo: account.accountNo,
    repaidOn: account.disbursedOn,
  });
});

test('a photo is attached once, must be a picture, and is deleted only by a manager', async () => {
  const lender = await startLender();
  const { officer, manager } = lender;
  const url = `/applications/${(await lender.approve()).id}/attachments`;
  const attach = (payload) =>
    officer.request({ method: 'POST', url: `${url}?kind=signed_agreement`, payload });
  const { body: photo } = await attach(uploadOf());
  await attach(uploadOf());
  expect((await attach(uploadOf('%PDF-1.7'))).status).toBe(400);
  expect((await officer.get(url)).items).toEqual([photo]);
  await manager.post(`/attachments/${photo.id}/remove`, { reason: 'Wrong client' });
  expect((await officer.try.get(`/attachments/${photo.id}`)).status).toBe(404);
});
