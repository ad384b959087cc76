import { fieldRefusal, formatMoney, type Guarantor, potNameOf, Refusal, sum } from '@lending/core';
import type { Change } from '../../../change';
import { wholeOrganization } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { queueSms } from '../../base/sms/outbox';
import { readGuarantors } from '../../books/guarantors/queries';
import { readBorrowingLimit } from '../../books/savings/borrowing';
import { readCovers, replaceCover } from '../../books/savings/cover';
import { findMember, lockMember, type Member } from '../../books/savings/members';
import { readPots } from '../../books/savings/pots';

// The rules of a loan type with a `savingsMultiple`. The borrower is locked throughout.

type Loan = Pick<
  Row<'applications'>,
  'id' | 'clientId' | 'principal' | 'savingsMultiple' | 'settlesAccountId'
>;
type Pledger = Omit<Guarantor, 'id'>;

const money = ({ organization }: Change, amount: number): string =>
  formatMoney(amount, organization.currency);

async function findPresentMember(
  { tx, organization }: Change,
  clientId: string | null,
): Promise<Member | undefined> {
  const member = clientId ? await findMember(tx, wholeOrganization(organization.id), clientId) : undefined;
  return member?.leftOn ? undefined : member;
}

async function requireWithinLimit(change: Change, loan: Loan, multiple: number): Promise<Member> {
  const { id, clientId, principal, settlesAccountId } = loan;
  const borrower = await findPresentMember(change, clientId);
  if (!borrower) throw fieldRefusal('loanTypeId', 'This loan type is only for members', 'conflict');
  const { deposits } = await readPots(change.tx, clientId);
  const limit = await readBorrowingLimit(change.tx, { clientId, deposits }, multiple, [id, settlesAccountId]);
  if (principal <= limit) return borrower;
  const rule = `${multiple} times their ${potNameOf(change.organization, 'deposits')}, less the principal they owe`;
  throw fieldRefusal(
    'principal',
    `This member may borrow at most ${money(change, limit)}: ${rule}`,
    'conflict',
  );
}

/** What a member could lock for this loan. That includes what they hold for it already, or for the loan that it settles. */
async function readRoom(tx: Db, { id, settlesAccountId }: Loan, clientId: string): Promise<number> {
  const { balance, setAside, verifying, locked, free } = (await readPots(tx, clientId)).deposits;
  const covers = await tx
    .selectFrom('covers')
    .select(['applicationId', 'held'])
    .where('clientId', '=', clientId)
    .where('held', '>', 0)
    .execute();
  const settled = await tx
    .selectFrom('accounts')
    .select('applicationId')
    .where('id', '=', settlesAccountId)
    .executeTakeFirst();
  const others = covers.filter(({ applicationId }) => ![id, settled?.applicationId].includes(applicationId));
  const keptBack = Math.max(balance - setAside - verifying - locked, 0) - free;
  return Math.max(balance - setAside - verifying - keptBack - sum(others.map(({ held }) => held)), 0);
}

/** Who would lock how much, the borrower first. Those who have declined are left out. */
async function planCover(
  change: Change,
  loan: Loan,
  guarantors: readonly Pledger[],
): Promise<{ clientId: string; amount: number }[]> {
  const { tx, organization } = change;
  const deposits = potNameOf(organization, 'deposits');
  const parts = [
    { clientId: loan.clientId, amount: Math.min(loan.principal, await readRoom(tx, loan, loan.clientId)) },
  ];
  for (const { clientId, name, amount } of guarantors.filter(({ answer }) => answer !== 'declined')) {
    const member = await findPresentMember(change, clientId);
    if (!member)
      throw fieldRefusal('guarantors', `${name} is not a member, so cannot guarantee this loan`, 'conflict');
    if ((await readRoom(tx, loan, member.clientId)) < amount)
      throw fieldRefusal(
        'guarantors',
        `${name} does not have ${money(change, amount)} free in ${deposits}`,
        'conflict',
      );
    parts.push({ clientId: member.clientId, amount });
  }
  const short = loan.principal - sum(parts.map(({ amount }) => amount));
  if (short <= 0) return parts;
  const message = `The member's free ${deposits} and the pledges leave ${money(change, short)} uncovered. Add guarantors for it`;
  throw fieldRefusal('guarantors', message, 'conflict');
}

/** On submitting: refuses what could not be approved even if every guarantor agreed, and asks those who have yet to. */
export async function offerCover(change: Change, loan: Loan, guarantors: readonly Pledger[]): Promise<void> {
  if (loan.savingsMultiple === null) return;
  const { clientName } = await requireWithinLimit(change, loan, loan.savingsMultiple);
  await planCover(change, loan, guarantors);
  for (const { phone, clientId, amount } of guarantors.filter(({ answer }) => !answer)) {
    const text = `${clientName} asks you to guarantee ${money(change, amount)} of a loan of ${money(change, loan.principal)}. Agree or decline in the app, or at your branch.`;
    await queueSms(change, { kind: 'receipt', phone, clientId, text });
  }
}

/** On approving, just before the status changes and locks it. */
export async function bindCover(change: Change, loan: Loan): Promise<void> {
  if (loan.savingsMultiple === null) return;
  const { tx, organization } = change;
  const borrower = await requireWithinLimit(change, loan, loan.savingsMultiple);
  const guarantors = await readGuarantors(tx, loan.id);
  const members = [borrower];
  for (const clientId of guarantors.flatMap((guarantor) => guarantor.clientId ?? []).sort()) {
    if (await findPresentMember(change, clientId))
      members.push(await lockMember(tx, wholeOrganization(organization.id), clientId));
  }
  const parts = await planCover(change, loan, guarantors);
  const silent = guarantors.find(({ answer }) => !answer);
  if (silent) throw new Refusal('conflict', `${silent.name} has not yet agreed to guarantee this loan`);
  await replaceCover(tx, loan.id, parts);
  for (const { phone, clientId } of members) {
    const amount = parts.find((part) => part.clientId === clientId)?.amount;
    if (!amount) continue;
    const whose = clientId === loan.clientId ? 'your' : `${borrower.clientName}'s`;
    const text = `${money(change, amount)} of your ${potNameOf(organization, 'deposits')} is locked for ${whose} loan of ${money(change, loan.principal)}. It is freed as the loan is repaid. If you did not agree to this, contact us now.`;
    await queueSms(change, { kind: 'receipt', phone, clientId, text });
  }
}

/** On paying out. Since approval the member may have withdrawn what was not locked, or borrowed again. */
export async function requireCoverStands(change: Change, loan: Loan): Promise<void> {
  if (loan.savingsMultiple === null) return;
  await requireWithinLimit(change, loan, loan.savingsMultiple);
  for (const { clientId, amount } of await readCovers(change.tx, loan.id)) {
    if ((await readRoom(change.tx, loan, clientId)) < amount)
      throw new Refusal(
        'conflict',
        'The deposits that covered this loan no longer do. Edit the application.',
      );
  }
}
