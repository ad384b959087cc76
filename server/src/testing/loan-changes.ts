import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { findBreaches } from '../features/views/verify/service';
import type { Json } from './api';
import { startLender } from './lender';

export const PENALTY = { pct: 5, graceDays: 3 };

/** A lender on 10 March 2027, with shortcuts for changing its loans. */
export async function startChanging() {
  const lender = await startLender({ now: '2027-03-10T05:00:00Z' });
  const { admin, manager } = lender;
  const read = ({ id }: Json): Promise<Json> => manager.get(`/accounts/${id}`);
  const why = { reason: 'Agreed at the branch' };
  const tryChange = ({ id }: Json, action: string, body = {}) =>
    manager.try.post(`/accounts/${id}/${action}`, { id: randomUUID(), ...why, ...body });

  async function change(account: Json, action: string, body = {}): Promise<Json> {
    const reply = await tryChange(account, action, body);
    expect(reply.status, JSON.stringify(reply.body)).toBe(200);
    return reply.body;
  }

  return {
    lender,
    read,
    change,
    tryChange,
    /** On a type of its own. Unless changed: 200,000 at 7.5% flat, which is four instalments of 65,000. */
    async lendOn(type = {}, terms = {}): Promise<Json> {
      const usual = { product: 'cash_loan', frequency: 'monthly', method: 'flat', monthlyRatePct: 7.5 };
      const { id: loanTypeId } = await admin.post('/loan-types', {
        name: `Type ${randomUUID()}`,
        ...usual,
        ...type,
      });
      const unset = { product: undefined, termMonths: undefined, monthlyRatePct: undefined };
      return {
        ...(await lender.lend({ ...unset, loanTypeId, principal: 200_000, instalmentCount: 4, ...terms })),
        loanTypeId,
      };
    },
    async writeOff(account: Json): Promise<Json> {
      await manager.post(`/accounts/${account.id}/default`, why);
      return change(account, 'write-off');
    },
    /** Undoes the newest change that stands. */
    async undo(account: Json) {
      const { id } = (await read(account)).changes.find(({ undoneOn }: Json) => !undoneOn);
      return manager.try.post(`/loan-changes/${id}/undo`, why);
    },
    /** By someone who recorded none of the payments. */
    reverse: ({ id }: Json) => admin.try.post(`/payments/${id}/reverse`, why),
    /** Sends the customer a prompt. `answer` gives the provider's word on it. */
    async prompt(account: Json, choice = {}) {
      const customer = lender.customer(account.clientId);
      const quote = await customer.post('/checkout/quote', { accountId: account.id, ...choice });
      const { id } = await customer.post('/checkout/confirm', {
        id: randomUUID(),
        quoteId: quote.quoteId,
        total: quote.total,
      });
      const sent = lender.demo.standIn.prompts(account.clientPhone).at(-1);
      const answer = (outcome: string) => lender.standIn(`/prompts/${sent?.id}`, { outcome });
      return { id, quote, answer };
    },
    /** Each line as its words or kind, what it took off, and the balance left. */
    async statement({ id }: Json) {
      const { lines } = await manager.get(`/accounts/${id}/statement`);
      return lines.map(({ words, kind, amount, balance }: Json) => [words ?? kind, amount, balance]);
    },
    async texts({ clientPhone }: Json): Promise<string> {
      await lender.work();
      return lender.demo.standIn
        .messages(clientPhone)
        .map(({ text }) => text)
        .join('\n');
    },
    async expectSound() {
      expect(await findBreaches(lender.demo.context)).toEqual([]);
    },
  };
}

export type Changing = Awaited<ReturnType<typeof startChanging>>;
