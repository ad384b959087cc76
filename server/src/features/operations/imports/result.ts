import { type ImportResult, POTS } from '@lending/core';
import type { Book } from './columns';
import type { MatchedRow, Matches } from './matching';
import type { Reading } from './reading';
import { NO_POTS } from './roster';

/** What to say where a row differs from the client whom it joins. */
const KEPT_NOTES: [(row: MatchedRow) => unknown, string][] = [
  [
    ({ owner, client }) => owner.branchId !== client.branchId,
    "Some clients are already in another branch. Their loans go to the client's branch.",
  ],
  [
    ({ owner, client }) => owner.phone !== client.phone,
    'Some clients already have another phone number, which was kept.',
  ],
  [
    ({ owner, client }) => (client.nationalId && !owner.nationalIdKey) || (client.dob && !owner.dob),
    "Some clients were in already with no national ID or date of birth. Add it on the client's page.",
  ],
];
const BALANCE_NOTE = 'Some loans that are already in have another balance in this file. It was not used.';
const PAYMENT_NOTE =
  'Some loans owe less in this file than they do here. Record any missing payment on the account.';

export function emptyResult(
  { columnChoice }: Book,
  { branches, keepBalances }: Reading,
  dryRun: boolean,
): ImportResult {
  return {
    id: null,
    dryRun,
    accepted: 0,
    alreadyImported: 0,
    loans: 0,
    members: 0,
    incomplete: 0,
    totalBalance: 0,
    branches: branches.map(({ name }) => ({ name, accepted: 0, balance: 0 })),
    pots: { ...NO_POTS },
    differing: { rows: 0, kept: keepBalances, penalties: 0, waivers: 0 },
    asksBranch: false,
    notes: [],
    rejected: [],
    faults: [],
    columnChoice,
  };
}

export function addDifference({ differing }: ImportResult, difference = 0): void {
  if (difference === 0) return;
  differing.rows++;
  differing[difference > 0 ? 'penalties' : 'waivers'] += Math.abs(difference);
}

export function addUp(result: ImportResult, { branches }: Reading, matches: Matches): void {
  const note = (text: string): unknown => result.notes.includes(text) || result.notes.push(text);
  result.alreadyImported += matches.alreadyImported;
  for (const [loan, stored] of matches.repeats) {
    // Payments and penalties since the import are no reason to doubt a file that still says what it said then.
    if (loan.paidToDate === stored.openingPaid || loan.balance === stored.balance) continue;
    note(BALANCE_NOTE);
    if (loan.balance < stored.balance - stored.penaltiesDue) note(PAYMENT_NOTE);
  }
  for (const row of matches.fresh) {
    const { owner, client, loan, membership, isNewClient } = row;
    result.accepted++;
    if (isNewClient && !(client.nationalId && client.dob)) result.incomplete++;
    for (const [applies, text] of KEPT_NOTES) if (applies(row)) note(text);
    if (membership) {
      result.members++;
      for (const pot of POTS) result.pots[pot] += membership.pots[pot];
    }
    if (!loan) continue;
    const branch = result.branches[branches.findIndex(({ id }) => id === owner.branchId)];
    if (branch)
      Object.assign(branch, { accepted: branch.accepted + 1, balance: branch.balance + loan.balance });
    result.loans++;
    result.totalBalance += loan.balance;
    addDifference(result, loan.difference);
  }
}
