import { keyOf, POTS, searchTextOf } from '@lending/core';
import type { Db } from '../../../db/tables';
import { newId } from '../../../ids';
import { totalIn } from '../../books/savings/opening';
import { branchProblem } from '../../people/clients/guards';
import type { Fault, Rejection } from './faults';
import type { Loan } from './loan-row';
import type { Membership } from './person-row';
import type { Reading } from './reading';
import { callRoster, type KnownClient, NO_POTS, type Roster } from './roster';
import { type ImportRow, nameKeyOf } from './rows';
import {
  findImported,
  madeInApp,
  otherTerms,
  readStoredLoans,
  readTakenNumbers,
  type StoredLoan,
  withNamesake,
} from './stored-loans';

/** Its `loan` and `membership` are null where they are in already. */
export interface MatchedRow extends ImportRow {
  owner: KnownClient;
  isNewClient: boolean;
  isNewMember: boolean;
}

export interface Matches {
  fresh: MatchedRow[];
  alreadyImported: number;
  /** The loans that were in already, beside what the file says of them. */
  repeats: [Loan, StoredLoan][];
  rejected: Rejection[];
}

/** A mistyped ID must not put a loan on the record of a stranger, or of a relative with the same surname. */
function isSamePerson(a: Pick<KnownClient, 'fullName' | 'dob'>, b: typeof a): boolean {
  const [ours, theirs] = [searchTextOf(a.fullName).split(' '), searchTextOf(b.fullName).split(' ')];
  const shared = ours.filter((word) => theirs.includes(word)).length;
  return shared >= (a.dob && a.dob === b.dob ? 1 : Math.min(ours.length, theirs.length));
}

/** By national ID, by member number, or else by name and phone together. Null for someone new. */
function findOwner(row: ImportRow, roster: Roster): KnownClient | Fault | null {
  const { client, nationalIdKey, membership } = row;
  const [byId] = roster.withId(nationalIdKey);
  if (byId && !isSamePerson(byId, client))
    return {
      column: 'nationalId',
      cause: `This ID belongs to ${byId.fullName}.`,
      kind: 'This ID belongs to someone else.',
    };
  const byNumber = membership?.memberNo ? roster.withMemberNo(membership.memberNo) : undefined;
  if (byNumber) {
    const hasOtherId = nationalIdKey && byNumber.nationalIdKey && nationalIdKey !== byNumber.nationalIdKey;
    if ((byId ?? byNumber) === byNumber && !hasOtherId && isSamePerson(byNumber, client)) return byNumber;
    return {
      column: 'memberNo',
      cause: `This number belongs to ${byNumber.fullName}.`,
      kind: 'This number belongs to someone else.',
    };
  }
  if (byId) return byId;
  const [alike, another] = roster.like(row);
  return another
    ? { column: 'nationalId', cause: 'Several clients have this name and phone. Give the national ID.' }
    : (alike ?? null);
}

/** Whether the row adds anything to a membership, or why it cannot. */
function addsMembership({ memberNo, pots }: Membership, { member }: KnownClient): boolean | Fault {
  if (!member) return true;
  if (memberNo && member.memberNo && keyOf(memberNo) !== keyOf(member.memberNo))
    return {
      column: 'memberNo',
      cause: `This client is already member ${member.memberNo}.`,
      kind: 'This client already has another number.',
    };
  const differing = POTS.find((pot) => pots[pot] !== member.opening[pot]);
  if (!differing || totalIn(pots) === 0) return false;
  const refuse = (cause: string): Fault => ({ column: differing, cause });
  if (totalIn(member.opening) > 0)
    return refuse(
      'This member has other opening balances, from an earlier row or import. Nothing was changed.',
    );
  if (member.hasLeft) return refuse('This member has left.');
  return member.hasMoved
    ? refuse(
        'Money has been recorded for this member in the app, and an opening balance could count it twice.',
      )
    : true;
}

interface Stored {
  roster: Roster;
  loansOf(clients: KnownClient[]): StoredLoan[];
  namesakesOf(row: ImportRow): KnownClient[];
  taken: Set<string | null>;
}

/** The same loan where it is in already, null for a new one, or why it is neither. */
function matchLoan(
  row: ImportRow,
  loan: Loan,
  owner: KnownClient,
  stored: Stored,
  currency: string,
): StoredLoan | Fault | null {
  const own = stored.loansOf([owner, ...stored.roster.withId(row.nationalIdKey)]);
  const same = findImported(loan, own);
  if (same) return otherTerms(loan, same, currency) ?? same;
  if (loan.loanNo && stored.taken.has(loan.loanNo)) {
    const cause = 'was already imported for a client with another national ID, name or phone.';
    return { column: 'loanNo', cause: `${loan.loanNo} ${cause}`, kind: `This ${cause}` };
  }
  const theirs = row.nationalIdKey ? [] : stored.loansOf(stored.namesakesOf(row));
  return madeInApp(loan, [...own, ...theirs]) ?? withNamesake(loan, theirs);
}

async function readStored(db: Db, orgId: string, rows: ImportRow[], roster: Roster): Promise<Stored> {
  const clients = await callRoster(db, orgId, rows, roster);
  const loans = await readStoredLoans(
    db,
    clients.map(({ id }) => id),
  );
  const named = clients.map((client) => ({ client, nameKey: nameKeyOf(client.fullName) }));
  const loanNos = rows.flatMap(({ loan }) => loan?.loanNo || []);
  return {
    roster,
    loansOf: (some) => some.flatMap(({ id }) => loans.get(id) ?? []),
    namesakesOf: (row) => named.filter(({ nameKey }) => nameKey === row.nameKey).map(({ client }) => client),
    taken: await readTakenNumbers(db, orgId, loanNos),
  };
}

const isFault = (outcome: unknown): outcome is Fault =>
  typeof outcome === 'object' && outcome !== null && 'cause' in outcome;

function closedBranch({ branchId }: KnownClient, { branches }: Reading): Fault | null {
  const branch = branches.find(({ id }) => id === branchId);
  const problem = branch && branchProblem(branch);
  return problem ? { column: 'branch', cause: `This client is in another branch. ${problem}.` } : null;
}

/** Sorts rows into what is new, what is in already, and clashes. The roster learns of those who are new. */
export async function matchRows(
  db: Db,
  reading: Reading,
  rows: ImportRow[],
  roster: Roster,
): Promise<Matches> {
  const { id: orgId, currency } = reading.organization;
  const stored = await readStored(db, orgId, rows, roster);
  const matches: Matches = { fresh: [], alreadyImported: 0, repeats: [], rejected: [] };
  for (const row of rows) {
    const known = findOwner(row, roster);
    if (isFault(known)) {
      matches.rejected.push({ row: row.row, faults: [known] });
      continue;
    }
    const { fullName, dob, phone, branchId, officerId } = row.client;
    const details = { fullName, dob, phone, branchId, officerId, nationalIdKey: row.nationalIdKey };
    const owner = known ?? { ...details, id: newId(), groupId: null, member: null };
    const same = row.loan && matchLoan(row, row.loan, owner, stored, currency);
    const adds = row.membership && addsMembership(row.membership, owner);
    const [loan, membership] = [same ? null : row.loan, adds === true ? row.membership : null];
    const faults = [same, adds, (loan ?? membership) && closedBranch(owner, reading)].filter(isFault);
    if (faults.length > 0) {
      matches.rejected.push({ row: row.row, faults });
      continue;
    }
    if (row.loan && same && !isFault(same)) matches.repeats.push([row.loan, same]);
    if (!loan && !membership) {
      matches.alreadyImported++;
      continue;
    }
    matches.fresh.push({
      ...row,
      loan,
      membership,
      owner,
      isNewClient: !known,
      isNewMember: !!membership && !owner.member,
    });
    if (membership) {
      const member = owner.member ?? {
        memberNo: membership.memberNo,
        hasLeft: false,
        hasMoved: false,
        opening: NO_POTS,
      };
      owner.member = { ...member, opening: membership.pots };
    }
    roster.add(owner);
  }
  return matches;
}
