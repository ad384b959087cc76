import {
  accountNoOf,
  CHANNEL_LABELS,
  type Day,
  type EntryKind,
  isPotHidden,
  type Membership,
  type Organization,
  type Page,
  type PageQuery,
  potNameOf,
  type PotLine,
  POTS,
  receiptNoOf,
  startOfMonth,
  sum,
} from '@lending/core';
import { sql } from 'kysely';
import { mapPage, readPage } from '../../../db/paging';
import { type Scope, wholeOrganization } from '../../../db/scope';
import type { Db } from '../../../db/tables';
import { readGuarantees } from '../guarantors/queries';
import { readCanBorrow } from './borrowing';
import { findMember, type Member } from './members';
import { owedBy, type PotRef, readPots } from './pots';

async function depositedThisMonth(db: Db, clientId: string, today: Day): Promise<number> {
  const payments = await db
    .selectFrom('payments')
    .select('deposits')
    .where('clientId', '=', clientId)
    .where('status', 'in', ['received', 'received_verifying'])
    .where('paidOn', '>=', startOfMonth(today))
    .execute();
  return sum(payments.map(({ deposits }) => deposits));
}

export async function presentMembership(
  db: Db,
  {
    organization,
    today,
    scope = wholeOrganization(organization.id),
  }: { organization: Organization; today: Day; scope?: Scope },
  member: Member,
): Promise<Membership> {
  const { clientId, monthlyDeposit, leftOn } = member;
  const pots = await readPots(db, clientId);
  const expected = leftOn || isPotHidden(organization, 'deposits') ? 0 : monthlyDeposit;
  return {
    ...member,
    depositDue: expected && Math.max(expected - (await depositedThisMonth(db, clientId, today)), 0),
    shares: pots.shares.balance,
    deposits: pots.deposits.balance,
    savings: pots.savings.balance,
    locked: sum(POTS.map((pot) => pots[pot].locked)),
    owed: await owedBy(db, clientId),
    canBorrow: leftOn ? null : await readCanBorrow(db, { ...member, deposits: pots.deposits }),
    guarantees: await readGuarantees(db, scope, { id: clientId, nationalIdKey: null }, today),
    pots: POTS.filter((pot) => !isPotHidden(organization, pot) || pots[pot].balance > 0).map((pot) => ({
      ...pots[pot],
      pot,
      name: potNameOf(organization, pot),
      takesPayments: !leftOn && !isPotHidden(organization, pot),
    })),
  };
}

/** Null for a client who is not a member, and wherever savings are off. */
export async function findMembership(
  db: Db,
  reader: { organization: Organization; scope: Scope; today: Day },
  clientId: string,
): Promise<Membership | null> {
  const member = reader.organization.savingsOn && (await findMember(db, reader.scope, clientId));
  return member ? presentMembership(db, reader, member) : null;
}

/** How each kind of entry that touches a pot reads on its statement. */
const LINE_LABELS: Partial<Record<EntryKind, string>> = {
  pot_opening: 'Opening balance',
  pot_opening_undone: 'Opening balance undone',
  pot_payment: 'Paid in',
  pot_reversal: 'Reversal',
  pot_withdrawal: 'Withdrawal',
  pot_withdrawal_returned: 'Withdrawal returned',
  share_transfer: 'Transfer of shares',
  pot_applied: 'Paid to loan',
  recovery: 'Paid to loan',
  member_return: 'Dividend or interest',
  member_return_reversed: 'Dividend or interest reversed',
};

/** Lines follow the order recorded, so each balance is the one on its receipt, however it was dated. */
export async function listPotLines(
  db: Db,
  { clientId, pot }: PotRef,
  page: PageQuery,
): Promise<Page<PotLine>> {
  const movements = db
    .selectFrom('postings')
    .select(['entryNumber', sql<number>`-sum(amount)`.as('amount')])
    .select(sql<number>`-sum(sum(amount)) over (order by "entryNumber")`.as('balance'))
    .where('clientId', '=', clientId)
    .where('book', '=', pot)
    .groupBy('entryNumber');
  const lines = db
    .selectFrom(movements.as('moved'))
    .innerJoin('journal', 'journal.number', 'moved.entryNumber')
    .leftJoin('payments', 'payments.id', 'journal.paymentId')
    .selectAll('moved')
    .select(['kind', 'happenedOn', 'enteredOn', 'reverses', 'paymentId', 'accountNumber'])
    .select(['payments.number as paymentNumber', 'payments.channel']);
  return mapPage(await readPage(lines, page, { 'moved.entryNumber': 'int' }, 'desc'), (row) => ({
    ...row,
    id: String(row.entryNumber),
    // The member is told of a reversal on the day that it is made, whichever day it corrects.
    day:
      row.kind === 'pot_reversal' || row.kind === 'member_return_reversed' ? row.enteredOn : row.happenedOn,
    description: [
      row.kind === 'pot_payment' && row.channel
        ? CHANNEL_LABELS[row.channel]
        : (LINE_LABELS[row.kind] ?? 'Adjustment'),
      row.paymentNumber && receiptNoOf(row.paymentNumber),
      row.accountNumber && accountNoOf(row.accountNumber),
    ]
      .filter(Boolean)
      .join(' '),
  }));
}
