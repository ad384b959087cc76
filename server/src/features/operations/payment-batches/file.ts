import {
  accountNoOf,
  MAX_BATCH_LINES,
  fieldRefusal,
  type paymentBatchRoutes,
  type RouteReply,
} from '@lending/core';
import type { Caller } from '../../../caller';
import type { Context } from '../../../context';
import { readAmount, readDigits } from '../../base/spreadsheets/cells';
import { openTable, type TableFile, type TableRow, type TableSpec } from '../../base/spreadsheets/table';
import { lookUp, type Named, openDirectory } from '../payers/directory';
import { readHoldings } from '../payers/holdings';
import { onlyPayer } from '../payers/match';
import { wholeWord } from '../payers/words';

const COLUMNS = {
  account: {
    name: 'Account',
    hint: 'An account number, an earlier loan number or a member number.',
    headings: ['Account no', 'A/C no', 'Acc no', 'Loan no'],
  },
  memberNo: { name: 'Member no', headings: ['Membership no'] },
  nationalId: { name: 'National ID', headings: ['NIN', 'ID no'] },
  phone: { name: 'Phone', headings: ['Mobile', 'Tel', 'Telephone'] },
  name: { name: 'Name', headings: ['Full name', 'Client name', 'Employee name', 'Member name', 'Employee'] },
  amount: {
    name: 'Amount',
    headings: ['Amount paid', 'Amount deducted', 'Deduction', 'Deducted', 'Paid', 'Repayment'],
    isAmount: true,
  },
} as const;
type Column = keyof typeof COLUMNS;

/** What each column's text may be taken for. A number in the wrong column is somebody else's. */
const MAY_BE = {
  account: ['account number', 'loan number', 'member number'],
  memberNo: ['member number'],
  nationalId: ['national ID'],
  phone: ['phone'],
} satisfies Partial<Record<Column, Named['by'][]>>;
const NAMING = Object.keys(MAY_BE) as (keyof typeof MAY_BE)[];

const BATCH_TABLE: TableSpec<Column> = {
  purpose: 'batch lines',
  columns: COLUMNS,
  required: [NAMING, 'amount'],
};

type Result = RouteReply<typeof paymentBatchRoutes.readSheet>;

/** Each row as a line of the collection sheet, or with why it cannot be one. A row that pays nothing is left out. */
export async function readBatchFile(context: Context, caller: Caller, file: TableFile): Promise<Result> {
  const { organization, scope } = caller;
  const { reader } = context.store;
  const table = await openTable(context, caller, BATCH_TABLE, file);
  if (table.rowCount > MAX_BATCH_LINES)
    throw fieldRefusal('file', 'A batch has at most 2,000 lines. Split this file.', 'too_large');
  const rows: TableRow<Column>[] = [];
  for await (const some of table.rows()) rows.push(...some.filter(({ saysTotal }) => !saysTotal));

  const read = rows.map((row) => ({
    ...row,
    clues: NAMING.filter((column) => row.cells[column]).map((column) => {
      const digits = readDigits(row.cells[column]);
      return { column, digits, word: wholeWord(digits.ok ? digits.value : '', organization.country) };
    }),
  }));
  const words = read.flatMap(({ clues }) => clues.map(({ word }) => word));
  const find = await lookUp(reader, await openDirectory(reader, organization), words);
  const matched = read.map((row) => {
    const named = row.clues.map(({ column, word }) =>
      find(word).filter(({ by }) => (MAY_BE[column] as string[]).includes(by)),
    );
    return { ...row, ...onlyPayer(named) };
  });
  const clientIds = matched.flatMap(({ payer }) => payer?.clientId ?? []);
  const holdingsOf = await readHoldings(reader, organization, clientIds);

  const result: Result = { items: [], rejected: [], columnChoice: table.columnChoice };
  for (const { row, cells, overflows, clues, payer, candidateIds } of matched) {
    const who = [cells.name, ...clues.map(({ column }) => cells[column])]
      .filter(Boolean)
      .join(', ')
      .slice(0, 100);
    const reject = (message: string): void =>
      void result.rejected.push({ row, message: `${who || 'No name'}: ${message}` });
    const amount = readAmount(cells.amount || '0', organization.currency);
    const [lost] = clues.flatMap(({ digits }) => (digits.ok ? [] : digits.message));
    const holdings = payer && holdingsOf.get(payer.clientId);
    if (overflows)
      reject('The row has more values than columns. Put quotation marks around any with a comma');
    else if (!amount.ok) reject(amount.message);
    else if (amount.value === 0) continue;
    else if (!payer && candidateIds.length > 1) reject('This could be more than one client');
    else if (!holdings || scope.branchIds?.includes(holdings.branchId) === false)
      reject(lost ?? 'No client of yours has this number');
    else {
      const { clientId, clientName, memberNo, accounts } = holdings;
      const account = accounts.find(({ id }) => id === payer.accountId);
      const number = account ? accountNoOf(account.number) : (memberNo ?? 'Oldest arrears first');
      result.items.push({ clientId, clientName, accountId: payer.accountId, number, amount: amount.value });
    }
  }
  return result;
}
