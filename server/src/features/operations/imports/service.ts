import { setTimeout as sleep } from 'node:timers/promises';
import type { Branch, ImportResult } from '@lending/core';
import type { Author } from '../../../caller';
import { makeChange, todayOf } from '../../../change';
import type { Context } from '../../../context';
import { wholeOrganization } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { newId } from '../../../ids';
import { dateOrderIn } from '../../base/spreadsheets/dates';
import { openTable, type TableFile } from '../../base/spreadsheets/table';
import { inLendersTurn } from '../../base/spreadsheets/turns';
import { typeTermsIn } from '../../books/loans/terms';
import { requireActiveBranch } from '../../people/clients/guards';
import { findAssumptions } from './assumptions';
import { readBatches } from './batches';
import { type Book, tableSpecOf } from './columns';
import { presentRejections, type Rejection } from './faults';
import { type Matches, matchRows } from './matching';
import type { Reading } from './reading';
import { lockImports } from './records';
import { addDifference, addUp, emptyResult } from './result';
import { Roster } from './roster';
import type { ImportRow } from './rows';
import { storeRows } from './store-rows';
import { requireOwnUnits } from './units';

/** On SQLite a payment waits behind a whole batch. */
const ROWS_PER_BATCH = { sqlite: 100, postgres: 400 };
/** After each batch, so that waiting requests, and a server beside the command, get their turn. */
const PAUSE_MS = 3;

interface ImportOptions {
  dryRun: boolean;
  id?: string;
  keepBalances?: boolean;
  branchId?: string;
  onProgress?(done: number, total: number): unknown;
}

/** What a row may name. */
async function readNamed(db: Db, orgId: string): Promise<Pick<Reading, 'branches' | 'staff' | 'loanTypes'>> {
  const [branches, staff, types] = await Promise.all([
    db.selectFrom('branches').selectAll().where('orgId', '=', orgId).orderBy('name').execute(),
    db.selectFrom('staff').selectAll().where('orgId', '=', orgId).execute(),
    db.selectFrom('loanTypes').selectAll().where('orgId', '=', orgId).orderBy('active', 'desc').execute(),
  ]);
  return {
    branches,
    staff: staff.filter(({ active }) => active),
    loanTypes: types.map((type) => ({ ...type, ...typeTermsIn(type) })),
  };
}

async function startReading(
  context: Context,
  author: Author,
  book: Book,
  { branchId, keepBalances, dryRun }: ImportOptions,
): Promise<[Reading, ImportResult]> {
  const { organization } = author;
  const { db } = context.store;
  requireOwnUnits(book);
  if (branchId) await requireActiveBranch(db, wholeOrganization(organization.id), branchId);
  const named = await readNamed(db, organization.id);
  const active = named.branches.filter((branch) => branch.active);
  const isUsual = ({ id }: Branch): boolean => id === branchId || active.length === 1;
  const dateOrder = dateOrderIn(organization.country);
  const { dateOrderInDoubt, lacksBranch, notes } = await findAssumptions(book, dateOrder);
  const reading = {
    ...named,
    organization,
    today: todayOf(context, author),
    headings: book.headings,
    usualBranch: active.find(isUsual),
    dateOrder,
    dateOrderInDoubt,
    keepBalances: keepBalances ?? book.headings.totalPayable !== undefined,
  };
  return [
    reading,
    { ...emptyResult(book, reading, dryRun), notes, asksBranch: lacksBranch && active.length > 1 },
  ];
}

async function importBook(
  context: Context,
  author: Author,
  book: Book,
  options: ImportOptions & Pick<TableFile, 'signal'>,
): Promise<ImportResult> {
  const { dryRun, id = newId() } = options;
  const { db, engine } = context.store;
  const [reading, result] = await startReading(context, author, book, options);
  const planned = new Roster();
  const store = (rows: ImportRow[]): Promise<Matches> =>
    makeChange(
      context,
      author,
      async (change) => {
        await lockImports(change);
        const matches = await matchRows(change.tx, reading, rows, new Roster());
        await storeRows(change, id, matches.fresh);
        return matches;
      },
      'long',
    );

  const rejected: (Rejection & { difference?: number })[] = [];
  for await (const [rows, done] of readBatches(book, reading, rejected, ROWS_PER_BATCH[engine])) {
    if (dryRun) options.signal?.throwIfAborted();
    const matches = await (dryRun ? matchRows(db, reading, rows, planned) : store(rows));
    addUp(result, reading, matches);
    rejected.push(...matches.rejected);
    await options.onProgress?.(done, book.rowCount);
    await sleep(PAUSE_MS);
  }
  if (!reading.keepBalances) for (const { difference } of rejected) addDifference(result, difference);
  return {
    ...result,
    ...presentRejections(rejected),
    id: dryRun || result.accepted === 0 ? null : id,
    branches: result.branches.filter(({ accepted }) => accepted > 0),
  };
}

/** The file's `signal` drops the work, unless rows are already being saved. */
export function importFile(
  context: Context,
  author: Author,
  file: TableFile,
  options: ImportOptions,
): Promise<ImportResult> {
  return inLendersTurn(author.organization.id, async () => {
    const book = await openTable(context, author, tableSpecOf(author.organization), file);
    return importBook(context, author, book, { ...options, signal: file.signal });
  });
}
