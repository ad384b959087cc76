import {
  type AccountFilter,
  arrearsRangeOf,
  type DayRange,
  dueRangeOf,
  listedFigureOf,
} from './account-filters';
import type { PaidInstalment } from './allocation';
import type { AccountSummary, AccountTotals } from './api/accounts';
import { NATIONAL_ID_END_LENGTH } from './api/auth';
import type { PackedAccount, PackedMember } from './api/offline-copy';
import { type PortfolioFilter, UNASSIGNED } from './api/portfolios';
import { standingOf } from './arrears';
import { addDays, type Day } from './calendar';
import { unpackDues } from './dues';
import { accountStatusLabel } from './labels';
import { sum } from './money';
import { accountNoOf, parseAccountNo, serialOf } from './numbering';
import type { PotAmounts } from './savings';
import { readSearch, type SearchWord } from './search';
import { searchTextOf } from './text';

/** The order of the values in a `PackedAccount`. */
const FIELDS = [
  'number',
  'id',
  'clientName',
  'clientPhone',
  'nationalIdEnd',
  'branchId',
  'product',
  'status',
  'principal',
  'termMonths',
  'monthlyRatePct',
  'balance',
  'disbursedOn',
  'bookedOn',
  'oldestUnpaidDue',
  'loanNo',
  'totalDue',
  'penaltiesDue',
  'lastEntry',
  'dues',
  'refusedCash',
  'frequency',
  'officerKey',
  'groupKey',
  'promise',
] as const;

type Position = Exclude<keyof typeof FIELDS, keyof (readonly unknown[])>;
type CopiedFields = { [P in Position as (typeof FIELDS)[P]]: PackedAccount[P] };

/** What a phone knows of an account without a connection. */
export type CopiedAccount = CopiedFields & { searchName: string };

/** The end of an officer's or a group's id. Two whole ids would take a quarter of each account's room. */
export function copyKeyOf(id: string): string {
  return id.slice(-8);
}

export type CopyFilter = PortfolioFilter & { branchId?: string };

export function fitsFilter(account: CopiedAccount, { branchId, officerId, groupId }: CopyFilter): boolean {
  const fits = (wanted: string | undefined, key: string | null): boolean =>
    !wanted || copyKeyOf(wanted) === (key ?? UNASSIGNED);
  return (
    (!branchId || account.branchId === branchId) &&
    fits(officerId, account.officerKey) &&
    fits(groupId, account.groupKey)
  );
}

export function packAccount(account: CopiedFields): PackedAccount {
  return FIELDS.map((field) => account[field]) as PackedAccount;
}

export function unpackAccount(packed: readonly [...PackedAccount, ...unknown[]]): CopiedAccount {
  const fields = Object.fromEntries(FIELDS.map((field, index) => [field, packed[index]])) as CopiedFields;
  return { ...fields, searchName: searchTextOf(fields.clientName) };
}

/** What a phone knows of a member without a connection. */
export type CopiedMember = Record<'id' | 'clientName' | 'phone' | 'memberNo', string> & PotAmounts;

export function packMember({
  id,
  clientName,
  phone,
  memberNo,
  shares,
  deposits,
  savings,
}: CopiedMember): PackedMember {
  return [id, clientName, phone, memberNo, shares, deposits, savings];
}

export function unpackMember(packed: readonly [...PackedMember, ...unknown[]]): CopiedMember {
  const [id, clientName, phone, memberNo, shares, deposits, savings] = packed;
  return { id, clientName, phone, memberNo, shares, deposits, savings };
}

/** Those that are not yet paid in full. */
export function instalmentsOwed({
  dues,
  oldestUnpaidDue,
  balance,
  penaltiesDue,
}: CopiedAccount): PaidInstalment[] {
  return dues && oldestUnpaidDue ? unpackDues(dues, oldestUnpaidDue, balance - penaltiesDue) : [];
}

/** What the copy does not hold is blank. */
export function summarizeCopied(account: CopiedAccount, today: Day): AccountSummary {
  const { number, nationalIdEnd, searchName, oldestUnpaidDue, dues, officerKey, groupKey, promise, ...held } =
    account;
  const state = { status: account.status, cancelled: false, awaitingPayout: !account.bookedOn };
  return {
    ...held,
    ...state,
    ...standingOf(instalmentsOwed(account), today, account.penaltiesDue),
    accountNo: accountNoOf(number),
    statusLabel: accountStatusLabel(state),
    refusedCash: account.refusedCash || undefined,
    principalBalance: 0,
    closedAs: null,
    applicationId: '',
    clientId: '',
    itemDescription: null,
    defaultReason: null,
    defaultedAt: null,
    defaultedBy: null,
    disbursedAt: null,
  };
}

function matcherOf({ spellings, nameOnly }: SearchWord): (account: CopiedAccount) => boolean {
  const inPhone = spellings.filter((text) => /^\+?\d+$/.test(text));
  // A national ID typed whole can only be recognized by its end.
  const idEnds = spellings
    .filter((text) => !nameOnly && (text.length <= NATIONAL_ID_END_LENGTH || /^[^+]*\d/.test(text)))
    .map((text) => text.slice(-NATIONAL_ID_END_LENGTH).toUpperCase());
  return ({ searchName, clientPhone, nationalIdEnd }) =>
    spellings.some((text) => searchName.includes(text)) ||
    inPhone.some((text) => clientPhone.includes(text)) ||
    idEnds.some((text) => nationalIdEnd.includes(text));
}

function searchFor(search: string, country: string): (account: CopiedAccount) => boolean {
  const words = readSearch(search, country).map(matcherOf);
  const number = parseAccountNo(search) ?? parseAccountNo(`A${search}`);
  const loanNos: (string | null)[] = [search, search.toUpperCase()];
  return (account) =>
    words.every((matches) => matches(account)) ||
    serialOf(account.number) === number ||
    loanNos.includes(account.loanNo);
}

/** Each row costs a schedule, so a page is little more than a screenful. */
export const COPY_PAGE_SIZE = 20;

export interface CopySelection extends CopyFilter {
  filter: AccountFilter;
  search: string;
  limit: number;
}

interface CopyPage<T> {
  items: T[];
  hasMore: boolean;
  totals: AccountTotals | null;
}

/** The accounts whose day falls in the range, soonest first. */
function inRange<T>(newestFirst: T[], { from = '', to }: DayRange, dayOf: (account: T) => Day | null): T[] {
  return newestFirst
    .map((account) => ({ account, day: dayOf(account) }))
    .filter(({ day }) => day !== null && day >= from && day <= to)
    .reverse()
    .sort((a, b) => Date.parse(a.day ?? '') - Date.parse(b.day ?? ''))
    .map(({ account }) => account);
}

/**
 * The list that the server would give, in its order. `summarize` builds a schedule, which is the slow part,
 * so it is called only for accounts that can be in the list. It may lower a balance but never raise one.
 */
export function listCopied<T extends AccountSummary>(
  newestFirst: readonly CopiedAccount[],
  { filter, search, limit, ...whose }: CopySelection,
  { today, country, summarize }: { today: Day; country: string; summarize: (account: CopiedAccount) => T },
): CopyPage<T> {
  const matches = searchFor(search, country);
  const found = newestFirst.filter((account) => fitsFilter(account, whose) && matches(account));
  if (filter === 'open') {
    return { items: found.slice(0, limit).map(summarize), hasMore: found.length > limit, totals: null };
  }

  const due = dueRangeOf(filter, today);
  const range = due ?? arrearsRangeOf(filter, today);
  const candidates = found
    .filter(({ status, oldestUnpaidDue }) =>
      range ? oldestUnpaidDue && oldestUnpaidDue <= range.to : status === filter,
    )
    .map(summarize);
  const listed = range
    ? inRange(candidates, range, (account) =>
        due ? account.nextDueDate : addDays(today, -account.daysOverdue),
      )
    : candidates;
  const figure = listedFigureOf(filter);
  return {
    items: listed.slice(0, limit),
    hasMore: listed.length > limit,
    totals: search.trim()
      ? null
      : { count: listed.length, amount: sum(listed.map((account) => account[figure])) },
  };
}
