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
  const statement: StatementLine[] = [
    ['PRIVATE-BATCH', 80, ''],
    ['PRIVATE-1', 30, 'Private stall'],
    ['PRIVATE-2', 40, 'Private rent'],
  ];
  const { paidOn } = batch;
  const dated = statement.map(([reference, amount, text]): StatementLine => [
    reference,
    amount,
    text,
    '',
    paidOn,
  ]);
  await sendStatement(manager, dated, { channel: 'bank' });
  const [assigned, unmatched] = (await manager.get('/unmatched-money')).items;
  await manager.post(`/unmatched-money/${assigned.id}/assign`, { accountId, remember: true });
  const first = async (path: string): Promise<Json> => (await manager.get(path)).items[0];
  return {
    batch,
    unmatched,
    knownPayer: await first('/known-payers'),
    difference: await first('/amount-differences'),
  };
}
