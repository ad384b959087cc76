import { Readable } from 'node:stream';
import {
  type ExportFormat,
  exportNameOf,
  EXPORTS,
  type ExportSubject,
  type ReportRange,
  SLIPPING_BY,
} from '@lending/core';
import type { Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import { recordAudit } from '../../base/audit/record';
import { askedFor } from '../reports/asked';
import { namesOf } from '../reports/names';
import { clientsSheet } from './clients';
import { writeCsv } from './csv';
import { journalSheet, transactionsSheet } from './entries';
import { loansSheet } from './loans';
import type { Sheet } from './sheet';
import type { Source } from './source';
import { writeXlsx } from './xlsx';

const SHEETS: Record<ExportSubject, (source: Source) => Sheet> = {
  loans: loansSheet,
  transactions: transactionsSheet,
  clients: clientsSheet,
  journal: journalSheet,
};

/** Audited before a row is read. The rows are then read only as fast as the caller takes them. */
export async function startExport(
  context: Context,
  caller: Caller,
  { subject, format }: { subject: ExportSubject; format: ExportFormat },
  query: ReportRange,
): Promise<{ name: string; content: Readable }> {
  const { db, reader } = context.store;
  const { organization } = caller;
  const asked = await askedFor(context, caller, query);
  const names = new Map(
    await Promise.all(SLIPPING_BY.map(async (kind) => [kind, await namesOf(db, asked.scope, kind)] as const)),
  );
  const nameOf: Source['nameOf'] = (kind, id) => (id && names.get(kind)?.get(id)) ?? null;
  const name = exportNameOf(subject, format, {
    ...asked.range,
    branchName: nameOf('branch', query.branchId ?? null) ?? undefined,
  });
  await makeChange(context, caller, (change) =>
    recordAudit(change, {
      entity: 'organization',
      entityId: organization.id,
      action: 'exported',
      after: { file: name, ...asked.scope.portfolio },
    }),
  );

  const sheet = SHEETS[subject]({ ...asked, db: reader, organization, nameOf });
  const { currency } = organization;
  const chunks =
    format === 'csv'
      ? writeCsv(sheet, currency)
      : writeXlsx(sheet, { title: EXPORTS[subject].label, currency });
  return { name, content: Readable.from(chunks, { objectMode: false }) };
}
