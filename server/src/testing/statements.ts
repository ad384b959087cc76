import { randomUUID } from 'node:crypto';
import type { Api, Json, Reply } from './api';
import type { TestLender } from './lender';

/** Reference, amount, account text, then optionally the payer and the day. */
export type StatementLine = [string, number | string, string, string?, string?];

export function statementOf(lines: StatementLine[]): string {
  const rows = lines.map(([reference, amount, text, payer = '', day = '2027-01-15']) =>
    [day, reference, amount, text, payer].map((cell) => `"${cell}"`).join(),
  );
  return ['Date,Reference,Money in,Account text,Payer', ...rows].join('\n');
}

export function spreadsheetOf(content: string | Uint8Array<ArrayBuffer>, columns?: object): FormData {
  const form = new FormData();
  form.set('file', new Blob([content]), 'file.csv');
  if (columns) form.set('columns', JSON.stringify(columns));
  return form;
}

export function sendStatement(
  api: Api,
  content: Parameters<typeof spreadsheetOf>[0] | StatementLine[],
  {
    columns,
    channel = 'mobile_money',
    dryRun = false,
  }: { columns?: object; channel?: string; dryRun?: boolean } = {},
): Promise<Reply> {
  const payload = spreadsheetOf(Array.isArray(content) ? statementOf(content) : content, columns);
  return api.request({
    method: 'POST',
    url: `/provider-statements?channel=${channel}&dryRun=${dryRun}`,
    payload,
  });
}

/** A batch, unmatched money, a remembered text and a differing amount. */
export async function makeBulkRecords({ manager, officer }: TestLender, accountId: string): Promise<Json> {
  const lines = [{ id: randomUUID(), accountId, amount: 70 }];
  const body = { id: randomUUID(), channel: 'bank', reference: 'PRIVATE-BATCH', total: 70, lines };
  const batch = await officer.post('/payment-batches', body);
  const post = (reference: string, amount: number, text: string): Promise<Reply> =>
    sendStatement(manager, [[reference, amount, text, '', batch.paidOn]], { channel: 'bank' });
  const first = async (path: string): Promise<Json> => (await manager.get(path)).items[0];
  async function newKnownPayer(): Promise<string> {
    const reference = randomUUID();
    await post(reference, 30, `Private stall ${reference.replace(/\d/g, 'z')}`);
    const { id } = await first(`/unmatched-money?search=${reference}`);
    await manager.post(`/unmatched-money/${id}/assign`, { accountId, remember: true });
    return (await first('/known-payers')).id;
  }
  await newKnownPayer();
  await post('PRIVATE-BATCH', 80, '');
  await post('PRIVATE-2', 40, 'Private rent');
  const [unmatched, difference] = [await first('/unmatched-money'), await first('/amount-differences')];
  return { batch, unmatched, difference, newKnownPayer };
}
