import isEqual from 'lodash/isEqual';
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { type AuditEntry, formatDay, formatPhone, skippedDaysWords } from '@lending/core';
import { ROLE_LABELS } from './roles';

const plain = (name: string): string => upperFirst(lowerCase(name));

/** Actions that make a sentence by themselves. Any other follows its record's name, as in "Payment reversed". */
const WHOLE_TITLES: Record<string, string> = {
  signed_in: 'Signed in',
  signed_out: 'Signed out',
  locked: 'Sign-in locked after 5 wrong tries',
  sessions_ended: 'Signed out everywhere',
  setup_code_issued: 'Setup code given',
  password_set: 'Password chosen',
  password_changed: 'Password changed',
  authenticator_added: 'Authenticator app added',
  authenticator_removed: 'Authenticator app removed',
  recovery_code_used: 'Recovery code used',
  recovery_codes_renewed: 'Recovery codes renewed',
  phone_changed: 'Phone number changed',
  role_changed: 'Role changed',
  reminders_switched_on: 'Reminder SMS switched on',
  reminders_switched_off: 'Reminder SMS switched off',
  defaulted: 'Marked as defaulted',
  penalty: 'Penalty added',
  waiver: 'Waiver given',
  payoff: 'Paid off early',
  reschedule: 'Rescheduled',
  rollover: 'Rolled over',
  write_off: 'Written off',
  default_cleared: 'Default cleared',
  disbursement_cancelled: 'Disbursement cancelled',
  disbursement_reversed: 'Disbursement reversed',
  repeated_reference_accepted: 'Repeated reference accepted',
  repeated_id_accepted: 'Repeated national ID accepted',
  requested: 'Payment requested',
  unlinked: 'Collateral taken off its account',
  made_member: 'Made a member',
  membership_edited: 'Membership edited',
  membership_ended: 'Membership ended',
  guarantee_agreed: 'A guarantor agreed',
  guarantee_declined: 'A guarantor declined',
  guarantee_signed: "A guarantor's signature was recorded",
  deposits_taken: 'Deposits taken for a defaulted loan',
  deposits_released: 'Locked deposits released',
  wording_changed: 'Agreement wording changed',
  exported: 'Records exported',
  books_closed: 'Books closed',
  books_reopened: 'Books reopened',
  providers_set: 'Provider settings changed',
  counted: 'Cash counted',
  message_reworded: 'SMS reworded',
  refused: 'Offline cash refused',
};

export function titleOf({ entity, action }: Pick<AuditEntry, 'entity' | 'action'>): string {
  return (
    WHOLE_TITLES[action] ?? `${entity === 'staff' ? 'Staff member' : plain(entity)} ${lowerCase(action)}`
  );
}

export function authorOf({ actorKind, actorName }: AuditEntry): string {
  return actorName ?? (actorKind === 'gateway' ? 'Payment provider' : 'Automatic');
}

const FIELD_LABELS: Record<string, string> = {
  branchId: 'Branch',
  branchIds: 'Branches',
  dob: 'Date of birth',
  email: 'E-mail',
  feeAmount: 'Fee',
  feeFlat: 'Fixed fee',
  feePct: 'Fee %',
  feesIncluded: 'Check fees',
  firstDueOn: 'First due',
  instalmentCount: 'Payments',
  maxMonthlyRatePct: 'Highest monthly rate %',
  maxRatePct: 'Highest rate %',
  minRatePct: 'Lowest rate %',
  monthlyRatePct: 'Monthly rate %',
  memberNo: 'Member number',
  nationalId: 'National ID',
  penaltyPct: 'Late penalty %',
  providerRef: 'Provider reference',
  reminderSmsOn: 'Reminder SMS',
  skipWeekdays: 'No payment on',
  termMonths: 'Months',
  termRatePct: 'Rate for the term %',
  toChannel: 'To',
  timezone: 'Time zone',
};

const VALUE_LABELS: Record<string, string> = {
  ...ROLE_LABELS,
  received_verifying: 'Received – being verified',
};
const CODED_FIELDS =
  /^(status|role|channel|toChannel|product|custody|type|kind|result|source|frequency|method|confirmBy|pot)$/;
const PLAIN_NUMBERS = /^(termMonths|.*Pct|.*Instalments|.*Days|savingsMultiple|score|.*PerMonth|.*[cC]ount)$/;
const OTHER_IDS = /^(?!branch|national).*(Ids?|By)$/;

interface Wording {
  money: (minor: number) => string;
  formatInstant: (instant: string) => string;
  branchName: (id: string) => string;
}

function valueInWords(field: string, value: unknown, { money, formatInstant, branchName }: Wording): string {
  if (value === null || value === undefined || value === '' || isEqual(value, [])) return 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return PLAIN_NUMBERS.test(field) ? String(value) : money(value);
  if (field.startsWith('branchId')) return [value].flat().map(String).map(branchName).join(', ');
  if (typeof value !== 'string') return 'Set';
  if (field === 'skipWeekdays') return skippedDaysWords(JSON.parse(value) as number[]);
  if (CODED_FIELDS.test(field)) return VALUE_LABELS[value] ?? plain(value);
  if (/phone$/i.test(field)) return formatPhone(value);
  if (field.endsWith('At')) return formatInstant(value);
  return /^(dob|.*On)$/.test(field) ? formatDay(value) : value;
}

/** One line for each value, such as "Balance: UGX 1,200,000 → UGX 900,000". */
export function changesOf({ before, after }: AuditEntry, wording: Wording): string[] {
  return Object.keys({ ...after, ...before }).flatMap((field) => {
    const sides = [before, after].flatMap((values) => (values && field in values ? [values[field]] : []));
    const saysNothing = sides.length === 1 && (sides[0] === 0 || sides[0] === null);
    if (saysNothing || OTHER_IDS.test(field)) return [];
    const words = [...new Set(sides.map((value) => valueInWords(field, value, wording)))];
    return `${FIELD_LABELS[field] ?? plain(field)}: ${words.join(' → ')}`;
  });
}
