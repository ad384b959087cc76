import {
  amountOrZeroField,
  type Branch,
  clientFields,
  type Day,
  foldText,
  isPotHidden,
  memberNoField,
  normalizeNationalId,
  type Parsed,
  type Pot,
  searchTextOf,
  textField,
} from '@lending/core';
import { bad, good, readDigits } from '../../base/spreadsheets/cells';
import type { PotAmounts } from '../../books/savings/opening';
import { branchProblem } from '../../people/clients/guards';
import type { ImportedClient } from '../../people/clients/register';
import { type Officer, seesBranch } from '../../people/portfolios/queries';
import type { RowReader } from './reading';
import { bySchema, checked, isFiller, readPhone } from './values';

const groupField = textField('the group', { max: 100 });

export type Person = ImportedClient & { officerId: string | null };

export interface Membership {
  /** Null in a file that has no member numbers, where each takes the next. */
  memberNo: string | null;
  pots: PotAmounts;
  asAt: Day;
  joinedOn: Day;
  monthlyDeposit: number;
}

function branchNamed(text: string, branches: Branch[]): Parsed<string> {
  const wanted = foldText(text);
  const [branch, other] = branches.filter(
    ({ name, code }) => foldText(name) === wanted || foldText(code) === wanted,
  );
  if (other) return bad('Two branches have this name or code');
  if (!branch) return bad('No branch has this name or code. Add the branch first');
  const problem = branchProblem(branch);
  return problem ? bad(problem) : good(branch.id);
}

function readBranch(row: RowReader): string | undefined {
  const { branches, usualBranch } = row.reading;
  if (row.cells.branch) return row.need('branch', (text) => branchNamed(text, branches));
  return (
    usualBranch?.id ?? row.fault('branch', 'This is empty. Fill it in, or choose a branch for such rows.')
  );
}

/** By the whole name, or by a part of it that only one of them has. */
function officerNamed(text: string, staff: Officer[], branchId: string | undefined): Parsed<string> {
  const words = searchTextOf(text).split(' ');
  const alike = staff.filter(({ name }) =>
    words.every((word) => searchTextOf(name).split(' ').includes(word)),
  );
  const whole = alike.filter(({ name }) => searchTextOf(name).split(' ').length === words.length);
  const [officer, other] = whole.length > 0 ? whole : alike;
  if (other) return bad('Several staff members have this name. Write it in full');
  if (!officer) return bad('No active staff member has this name. Add them first');
  return branchId && !seesBranch(officer, branchId)
    ? bad(`${officer.name} does not work in this branch`)
    : good(officer.id);
}

const unlessFiller =
  (read: (text: string) => Parsed<string>) =>
  (text: string): Parsed<string> =>
    isFiller(text) ? good('') : read(text);

/** To be used only where the row has no fault. */
export function readPerson(row: RowReader): Person {
  const { organization, staff } = row.reading;
  const { shape } = clientFields;
  const readId = (text: string): Parsed<string> => checked(readDigits(text), shape.nationalId);
  const details = {
    fullName: row.need('fullName', (text) => bySchema(shape.fullName, text.normalize())) ?? '',
    phone: row.need('phone', (text) => readPhone(text, organization.country)) ?? '',
    nationalId: normalizeNationalId(row.maybe('nationalId', unlessFiller(readId)) ?? ''),
    dob: row.maybe('dob', unlessFiller(row.pastDate)) ?? '',
    address: row.need('address', (text) => bySchema(shape.address, text)) ?? '',
    employer: row.need('employer', (text) => bySchema(shape.employer, text)) ?? '',
  };
  const branchId = readBranch(row);
  const officerId = row.maybe(
    'officer',
    unlessFiller((text) => officerNamed(text, staff, branchId)),
  );
  return { ...details, branchId: branchId ?? '', officerId: officerId || null };
}

export function readGroup(row: RowReader): string {
  const read = unlessFiller((text) => bySchema(groupField, text));
  return row.maybe('group', read) ?? '';
}

/** To be used only where the row has no fault. */
export function readMembership(row: RowReader): Membership {
  const { organization, headings, today } = row.reading;
  const amount = (text: string): Parsed<number> => checked(row.amount(text), amountOrZeroField);
  function balanceOf(pot: Pot): number {
    const balance = row.maybe(pot, amount) ?? 0;
    if (balance > 0 && isPotHidden(organization, pot))
      row.fault(pot, 'This pot is switched off. Give it a name under Savings first.');
    return balance;
  }
  const memberNo =
    headings.memberNo && row.need('memberNo', (text) => checked(readDigits(text), memberNoField));
  const pots = {
    shares: balanceOf('shares'),
    deposits: balanceOf('deposits'),
    savings: balanceOf('savings'),
  };
  const asAt = row.maybe('asAt', row.pastDate) ?? today;
  return {
    memberNo: memberNo || null,
    pots,
    asAt,
    joinedOn: row.maybe('joinedOn', row.pastDate) ?? asAt,
    monthlyDeposit: row.maybe('monthlyDeposit', amount) ?? 0,
  };
}
