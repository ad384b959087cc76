import type { Ddl } from '../../../ddl';
import { fillAccounts, recordAccountMoves, recordClientMoves, splitInstalments } from './accounts';
import { openBook } from './book';
import { replayLedger } from './ledger';
import { replayRefunds, replayRefusedCash } from './loose-money';
import { replayPayouts } from './payouts';
import { proveJournal } from './proof';

/** Writes the journal that the first release's records stand for, and drops the ledger that it replaces. */
export async function replayIntoJournal(ddl: Ddl): Promise<void> {
  const book = await openBook(ddl);
  await splitInstalments(book);
  await replayPayouts(book);
  await replayLedger(book);
  await replayRefunds(book);
  await replayRefusedCash(book);
  await fillAccounts(book);
  await recordClientMoves(book);
  await recordAccountMoves(book);
  await proveJournal(ddl);

  await ddl.run('drop table ledger');
  if (ddl.engine === 'postgres') {
    await ddl.run('drop function ledger_refuse');
    await ddl.run(`select setval(pg_get_serial_sequence('journal', 'number'), max(number)) from journal`);
  }
}
