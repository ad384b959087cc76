import {
  accountNoOf,
  type Day,
  expectedOf,
  MAX_BATCH_LINES,
  type PaidInstalment,
  Refusal,
  type SheetLine,
  type SheetQuery,
  sum,
  toMajor,
} from '@lending/core';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { inScope } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { IS_RUNNING } from '../../books/loans/balance';
import type { Viewer } from '../../books/payments/queries';
import { addTo } from '../payers/directory';
import { takesDeposits } from '../payers/holdings';

/** A line for each running account, or one for a member: their loans and their monthly deposit together. */
export async function readSheet(
  db: Db,
  { organization, scope }: Viewer,
  { day, employer, groupId }: SheetQuery & { day: Day },
): Promise<SheetLine[]> {
  const running = db.selectFrom('accounts').where(IS_RUNNING).where('bookedOn', '<=', day);
  const isMember = takesDeposits(organization) ? sql<boolean>`"leftOn" is null` : sql<boolean>`1 = 0`;
  let chosen = db
    .selectFrom('clients')
    .leftJoin('members', (join) => join.onRef('members.clientId', '=', 'clients.id').on(isMember))
    .select(['clients.id as clientId', 'fullName as clientName', 'memberNo', 'monthlyDeposit'])
    .where(inScope(scope, 'clients'))
    .where(({ or, eb, exists }) =>
      or([
        eb('memberNo', 'is not', null),
        exists(
          running.select('accounts.id').whereRef('accounts.clientId', '=', db.dynamic.ref('clients.id')),
        ),
      ]),
    );
  if (employer) chosen = chosen.where(sql`lower(employer)`, '=', sql`lower(${employer})`);
  if (groupId) chosen = chosen.where('groupId', '=', groupId);
  const clients = await chosen
    .orderBy('searchName')
    .limit(MAX_BATCH_LINES + 1)
    .execute();
  if (clients.length === 0) return [];
  if (clients.length > MAX_BATCH_LINES) {
    throw new Refusal(
      'too_large',
      'A sheet has at most 2,000 lines. Choose an employer, a group or a branch.',
    );
  }

  const ids = clients.map(({ clientId }) => clientId);
  const owed = running.where('accounts.clientId', 'in', ids);
  const instalments = await owed
    .innerJoin('instalments', 'instalments.accountNumber', 'accounts.number')
    .select(['accountNumber', 'seq', 'dueDate', 'amountDue', 'amountPaid'])
    .whereRef('seq', '>=', 'oldestUnpaidSeq')
    .where((eb) => eb.or([eb('dueDate', '<=', day), eb('seq', '=', eb.ref('oldestUnpaidSeq'))]))
    .orderBy('seq')
    .execute();
  const instalmentsOf = new Map<number, PaidInstalment[]>();
  for (const instalment of instalments) addTo(instalmentsOf, instalment.accountNumber, instalment);
  const linesOf = new Map<string, Pick<SheetLine, 'accountId' | 'number' | 'amount'>[]>();
  const accounts = await owed.select(['id', 'number', 'clientId', 'penaltiesDue']).execute();
  for (const { id, number, clientId, penaltiesDue } of accounts.sort((a, b) => a.number - b.number)) {
    const amount = expectedOf({ penaltiesDue, instalments: instalmentsOf.get(number) ?? [] }, day);
    addTo(linesOf, clientId, { accountId: id, number: accountNoOf(number), amount });
  }

  return clients.flatMap(({ memberNo, monthlyDeposit, ...client }): SheetLine[] => {
    const loans = linesOf.get(client.clientId) ?? [];
    if (memberNo === null) return loans.map((loan) => ({ ...client, ...loan }));
    const amount = sum(loans.map((loan) => loan.amount)) + (monthlyDeposit ?? 0);
    return [{ ...client, accountId: null, number: memberNo, amount }];
  });
}

export function sheetCsv(lines: readonly SheetLine[], currency: string): string {
  const major = (amount: number): number => Number(toMajor(amount, currency));
  return stringify(
    [
      ['Account', 'Name', `Amount (${currency})`],
      ...lines.map(({ number, clientName, amount }) => [number, clientName, major(amount)]),
      ['Total', '', major(sum(lines.map(({ amount }) => amount)))],
    ],
    { bom: true, escape_formulas: true, record_delimiter: 'windows' },
  );
}
