import type { Ddl } from '../../ddl';
import { addReadOnlyFlag } from './auditors';
import { createAuthenticators } from './authenticators';
import { createChecklist } from './checklist';
import { recordCashMovements } from './cash';
import { keepWhatWasApproved } from './approvals';
import { createCollectionTables } from './collections';
import { extendGatewayTables } from './gateways';
import { holdEarlierServers, shutOutEarlierServers } from './earlier-servers';
import { createImportTables } from './imports';
import { createJournalTables } from './journal';
import { createLoanChangeTables } from './loan-changes';
import { addLoanTerms } from './loan-terms';
import { createNumberRuns } from './number-runs';
import { extendPayouts } from './payouts';
import { createCoverAndReturns } from './member-returns';
import { createPaperTables } from './papers';
import { replayIntoJournal } from './replay';
import { createSavingsTables } from './savings';
import { createRoundTables } from './rounds';
import { createReportTables } from './reports';
import { rekeyTypedText } from './typed-keys';

/** In order: a step may rely on the tables of those before it. */
const STEPS: ((ddl: Ddl) => Promise<void>)[] = [
  rekeyTypedText,
  keepWhatWasApproved,
  createJournalTables,
  replayIntoJournal,
  recordCashMovements,
  extendGatewayTables,
  createNumberRuns,
  addLoanTerms,
  createRoundTables,
  createLoanChangeTables,
  createSavingsTables,
  extendPayouts,
  createCollectionTables,
  addReadOnlyFlag,
  createPaperTables,
  createAuthenticators,
  createReportTables,
  createCoverAndReturns,
  createChecklist,
  createImportTables,
];

export async function secondRelease(ddl: Ddl): Promise<void> {
  await holdEarlierServers(ddl);
  for (const step of STEPS) await step(ddl);
  await shutOutEarlierServers(ddl);
}
