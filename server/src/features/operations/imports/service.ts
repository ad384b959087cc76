import { setTimeout as sleep } from 'node:timers/promises';
import type { Branch, ImportResult } from '@lending/core';
import type { Author } from '../../../caller';
import { makeChange, todayOf } from '../../../change';
import type { Context } from '../../../context';
import { inLendersTurn } from '../../base/spreadsheets/turns';
import { findAssumptions } from './assumptions';
import { readBatches } from './batches';
import { type Book, openBook } from './book';
import { dateOrderIn } from '../../base/spreadsheets/dates';
import type { LoanRow } from './loan-row';
import { type KnownClient, type Matches, matchLoans } from './matching';
import { storeLoans } from './store-loans';
import { requireOwnUnits } from './units';

/** On SQLite a payment waits behind a whole batch. */
const LOANS_PER_BATCH = { sqlite: 100, postgres: 400 };
/** After each batch, so that waiting requests, and a server beside the command, get their turn. */
const PAUSE_MS = 3;
/** What to say where a row differs from the client whom it joins. */
const KEPT_NOTES = [
  ['branchId', "Some clients are already in another branch. Their loans go to the client's branch."],
  ['phone', 'Some clients already have another phone number, which was kept.'],
] as const;
const BALANCE_NOTE =
  'Some loans that are already in have another balance in this file. It was not used: record any missing payment on the account.';

interface ImportOptions {
  dryRun: boolean;
  /** Drops the work, unless loans are already being saved. */
  signal?: AbortSignal;
  onProgress?(done: number, total: number): unknown;
}

function addUp(
  result: ImportResult,
  branches: Branch[],
  { fresh, alreadyImported, balancesDiffer, rejected }: Matches,
): void {
  result.alreadyImported += alreadyImported;
  result.rejected.push(...rejected);
  if (balancesDiffer && !result.notes.includes(BALANCE_NOTE)) result.notes.push(BALANCE_NOTE);
  for (const { owner, client, balance } of fresh) {
    const branch = result.branches[branches.findIndex(({ id }) => id === owner.branchId)];
    if (branch) Object.assign(branch, { accepted: branch.accepted + 1, balance: branch.balance + balance });
    result.accepted++;
    result.totalBalance += balance;
    for (const [field, note] of KEPT_NOTES) {
      if (owner[field] !== client[field] && !result.notes.includes(note)) result.notes.push(note);
    }
  }
}

async function importBook(
  context: Context,
  author: Author,
  book: Book,
  options: ImportOptions,
): Promise<ImportResult> {
  const { organization } = author;
  requireOwnUnits(book.header, organization.currency);
  const { db, engine } = context.store;
  const branches = await db
    .selectFrom('branches')
    .selectAll()
    .where('orgId', '=', organization.id)
    .orderBy('name')
    .execute();
  const dateOrder = dateOrderIn(organization.country);
  const { dateOrderInDoubt, notes } = await findAssumptions(book, dateOrder);
  const today = todayOf(context, author);
  const reading = {
    organization,
    today,
    branches,
    dateOrder,
    dateOrderInDoubt,
  };
  const result: ImportResult = {
    dryRun: options.dryRun,
    accepted: 0,
    alreadyImported: 0,
    totalBalance: 0,
    branches: branches.map(({ name }) => ({ name, accepted: 0, balance: 0 })),
    notes,
    rejected: [],
  };
  const planned = new Map<string, KnownClient>();

  async function plan(loans: LoanRow[]): Promise<Matches> {
    const matches = await matchLoans(db, organization, loans, planned);
    for (const { nationalIdKey, owner } of matches.fresh) planned.set(nationalIdKey, owner);
    return matches;
  }
  const store = (loans: LoanRow[]): Promise<Matches> =>
    makeChange(context, author, async (change) => {
      const matches = await matchLoans(change.tx, organization, loans, planned);
      await storeLoans(change, matches.fresh);
      return matches;
    });

  for await (const [loans, done] of readBatches(book, reading, result.rejected, LOANS_PER_BATCH[engine])) {
    if (options.dryRun) options.signal?.throwIfAborted();
    addUp(result, branches, await (options.dryRun ? plan(loans) : store(loans)));
    await options.onProgress?.(done, book.rowCount);
    await sleep(PAUSE_MS);
  }
  result.rejected.sort((a, b) => a.row - b.row);
  return { ...result, branches: result.branches.filter(({ accepted }) => accepted > 0) };
}

export function importLoans(
  context: Context,
  author: Author,
  file: Buffer,
  options: ImportOptions,
): Promise<ImportResult> {
  return inLendersTurn(author.organization.id, async () =>
    importBook(context, author, await openBook(file, options.signal), options),
  );
}
