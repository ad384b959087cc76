import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@lending/core';
import { expect } from 'vitest';
import { shiftedBy } from '../clock';
import { findBreaches } from '../features/views/verify/service';
import type { GatewaySettings } from '../providers/gateway';
import type { Script } from '../standin/script';
import type { Api, Json } from './api';
import { startLender } from './lender';

/** A client who owes 1,200,000 in four instalments of 300,000, at a gateway that charges 3,000. */
export async function startCheckout({ currency = 'UGX', terms = {} } = {}) {
  const lender = await startLender({ currency });
  const client = await lender.addClient();
  const account = await lender.lend({ ...terms, clientId: client.id });
  const customer = lender.customer(client.id);
  const script = (changes: Script) => lender.demo.standIn.script(changes);
  await script({ collectionCharge: 3_000 });

  const prompts = () => lender.demo.standIn.prompts();
  const texts = () => lender.demo.standIn.messages(client.phone).map(({ text }) => text);
  const quote = (fields = {}, who: Api = customer) =>
    who.post('/checkout/quote', { accountId: account.id, ...fields });
  const confirm = ({ quoteId, total }: Json, who: Api = customer, id: string = randomUUID()) =>
    who.try.post('/checkout/confirm', { id, quoteId, total });
  const read = ({ id }: Json) => lender.manager.get(`/payments/${id}`);

  return {
    lender,
    client,
    account,
    customer,
    script,
    prompts,
    texts,
    quote,
    confirm,
    read,
    statusOf: async (payment: Json) => (await read(payment)).status,

    /** Quotes and confirms, and gives the payment. */
    async checkOut(fields = {}, who: Api = customer) {
      const { status, body } = await confirm(await quote(fields, who), who);
      expect(status, JSON.stringify(body)).toBe(200);
      return body;
    },
    /** Answers the newest prompt, unless another is named. */
    answer: (outcome: string, prompt = prompts().at(-1)) =>
      lender.standIn(`/prompts/${prompt?.id}`, { outcome }),
    wait: (minutes: number) => lender.moveTo(shiftedBy(lender.demo.clock.now(), minutes * MINUTE_MS)),
    /** Each costs the client 5,000. */
    runCheck: (kind = 'credit') =>
      lender.officer.post(`/clients/${client.id}/checks`, { id: randomUUID(), kind }),
    auditOf: async ({ id }: Json): Promise<string[]> =>
      (await lender.manager.get(`/audit?entityId=${id}`)).items.map(({ action }: Json) => action),

    async setGateway(changes: Partial<GatewaySettings> | null) {
      const gatewaySettings =
        changes && JSON.stringify({ ...lender.demo.standIn.settings.gateway, ...changes });
      await lender.demo.context.store.transact((tx) =>
        tx
          .updateTable('organizations')
          .set({ gatewaySettings })
          .where('id', '=', lender.organization.id)
          .execute(),
      );
    },

    /** How every story must end. */
    async expectBooks(expected: { balance: number; receipts: number }) {
      await lender.work();
      const { balance } = await lender.manager.get(`/accounts/${account.id}`);
      const receipts = texts().filter((text) => text.includes('Receipt R')).length;
      expect({ balance, receipts }).toEqual(expected);
      expect(await findBreaches(lender.demo.context)).toEqual([]);
    },
  };
}

export const UNPAID = { balance: 1_200_000, receipts: 0 };
export const PAID_ONCE = { balance: 900_000, receipts: 1 };
