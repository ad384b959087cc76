import { setTimeout as sleep } from 'node:timers/promises';
import { type PaymentChannel, type ProviderStatementResult, UNMATCHED_WHY } from '@lending/core';
import type { Author } from '../../../caller';
import { makeChange, todayOf } from '../../../change';
import type { Context } from '../../../context';
import { newId } from '../../../ids';
import { recordAudit } from '../../base/audit/record';
import { openTable, type TableFile } from '../../base/spreadsheets/table';
import { inLendersTurn } from '../../base/spreadsheets/turns';
import { openDirectory } from '../payers/directory';
import { STATEMENT_TABLE } from './columns';
import { decideLines, type Decision } from './decide';
import { differs, postLines } from './post';
import { readStatement } from './read';
import type { Recorded } from './repeats';

/** On SQLite every other payment waits behind these, and on PostgreSQL those of the same clients. */
const LINES_AT_A_TIME = 200;
/** After each, so that waiting requests get their turn. */
const PAUSE_MS = 2;
const LINES_SHOWN = 50;

interface Options {
  channel: PaymentChannel;
  dryRun: boolean;
  onProgress?(done: number, total: number): unknown;
}

function addUp(result: ProviderStatementResult, decision: Decision): void {
  result[decision.kind]++;
  if (decision.kind === 'repeated') return void (result.differing += Number(differs(decision)));
  const { row, paidOn, reference, amount, accountText, description, payer, payerName } = decision.line;
  result.total += amount;
  if (decision.kind === 'unmatched') result.unmatchedTotal += amount;
  if (result[decision.kind] > LINES_SHOWN) return;
  const text = accountText || description || payerName || payer;
  const outcome =
    decision.kind === 'matched'
      ? { clientName: decision.holdings.clientName, note: `By ${decision.payer.by}` }
      : { clientName: null, note: UNMATCHED_WHY[decision.why] };
  result.lines.push({ row, paidOn, reference, amount, text, ...outcome });
}

async function work(
  context: Context,
  author: Author,
  file: TableFile,
  { channel, dryRun, onProgress }: Options,
): Promise<ProviderStatementResult> {
  const { organization } = author;
  const table = await openTable(context, author, STATEMENT_TABLE, file);
  const reading = { organization, today: todayOf(context, author), headings: table.headings };
  const { lines, skipped, notes } = await readStatement(table, reading);
  const directory = await openDirectory(context.store.reader, organization);
  const result: ProviderStatementResult = {
    ...{ matched: 0, unmatched: 0, repeated: 0, differing: 0, total: 0, unmatchedTotal: 0, lines: [] },
    dryRun,
    skipped,
    notes,
    from: lines[0]?.paidOn ?? null,
    to: lines.at(-1)?.paidOn ?? null,
    columnChoice: table.columnChoice,
  };

  const planned = new Map<string, Recorded>();
  for (let done = 0; done < lines.length; done += LINES_AT_A_TIME) {
    // Once posting has begun, it goes on even if the caller leaves.
    if (dryRun || done === 0) file.signal?.throwIfAborted();
    const some = lines.slice(done, done + LINES_AT_A_TIME);
    const decisions = dryRun
      ? await decideLines(context.store.db, directory, channel, some, planned)
      : await makeChange(context, author, (change) => postLines(change, directory, channel, some), 'long');
    for (const decision of decisions) addUp(result, decision);
    await onProgress?.(done + some.length, lines.length);
    await sleep(PAUSE_MS);
  }

  const { matched, unmatched, repeated, total, from, to } = result;
  if (!dryRun && total > 0) {
    const counts = { matchedCount: matched, unmatchedCount: unmatched, repeatedCount: repeated };
    const after = { channel, firstPaidOn: from, lastPaidOn: to, ...counts, total };
    const event = { entity: 'provider_statement', entityId: newId(), action: 'posted', after };
    await makeChange(context, author, (change) => recordAudit(change, event));
  }
  return result;
}

export function postStatement(
  context: Context,
  author: Author,
  file: TableFile,
  options: Options,
): Promise<ProviderStatementResult> {
  return inLendersTurn(author.organization.id, () => work(context, author, file, options));
}
