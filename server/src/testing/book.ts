import { randomUUID } from 'node:crypto';
import type { Json } from './api';
import type { TestLender } from './lender';

/** A small book with a part-paid loan, a reversal, a paid fee, a paid-off credit sale and a default. */
export async function fillBook(lender: TestLender): Promise<{ loan: Json; payment: Json; check: Json }> {
  const { manager, officer } = lender;
  const { id: clientId } = await lender.addClient({ fullName: "Nakato N'Ségujja" });
  const loan = await lender.lend({ clientId });
  const check = await officer.post(`/clients/${clientId}/checks`, { id: randomUUID(), kind: 'credit' });
  const { quoteId, total } = await officer.post('/checkout/quote', { accountId: loan.id, amount: 300_000 });
  const payment = await officer.post('/checkout/confirm', { id: randomUUID(), quoteId, total });
  await lender.work();
  const [prompt] = await lender.standIn('/prompts');
  await lender.standIn(`/prompts/${prompt.id}`, { outcome: 'approve' });
  await lender.moveTo('2027-01-16');

  await lender.pay(loan.id, 150_000);
  const mistake = await lender.pay(loan.id, 20_000);
  await manager.post(`/payments/${mistake.id}/reverse`, { reason: 'Typed on the wrong account' });

  const sale = await lender.lend({
    product: 'credit_sale',
    itemDescription: 'Solar lamp',
    monthlyRatePct: 2.125,
  });
  await lender.pay(sale.id, sale.balance);
  const defaulted = await lender.lend();
  await officer.post(`/accounts/${defaulted.id}/default`, { reason: 'Has left the district' });
  return { loan, payment, check };
}

/** Each book's debits less credits through a day. A book with nothing in it is left out. */
export async function netsOf({ manager }: TestLender, to?: string): Promise<Record<string, number>> {
  const { items } = await manager.get(`/reports/trial-balance${to ? `?to=${to}` : ''}`);
  const nets = items.map(({ book, debit, credit }: Json) => [book, debit - credit]);
  return Object.fromEntries(nets.filter(([, net]: Json) => net !== 0));
}
