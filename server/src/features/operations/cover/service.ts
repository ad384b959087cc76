import {
  accountNoOf,
  type Cover,
  type CoverDecision,
  formatMoney,
  type Posting,
  potNameOf,
  Refusal,
} from '@lending/core';
import type { Change } from '../../../change';
import { type Scope, wholeOrganization } from '../../../db/scope';
import type { Row } from '../../../db/tables';
import { requireAsSeen } from '../../../seen';
import { differences, recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { queueSms } from '../../base/sms/outbox';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { grantRebate, markPaidOff } from '../../books/loans/ending';
import { catchUpPenalties } from '../../books/loans/penalties';
import { repay } from '../../books/loans/repayments';
import { type CoverRow, editCover, readCovers } from '../../books/savings/cover';
import { type LockedMember, lockMember } from '../../books/savings/members';
import { takeCovering } from '../../books/savings/pots';
import { hasOtherManager } from '../../people/staff/managers';
import { readCover } from './queries';

interface Party {
  cover: CoverRow;
  member: LockedMember;
}

async function lockParties({ tx }: Change, account: LockedAccount): Promise<Party[]> {
  const parties: Party[] = [];
  for (const cover of await readCovers(tx, account.applicationId))
    parties.push({ cover, member: await lockMember(tx, wholeOrganization(account.orgId), cover.clientId) });
  return parties;
}

async function readFrozenCover(
  change: Change,
  account: LockedAccount,
  { seen }: CoverDecision,
): Promise<Cover> {
  const cover = await readCover(change.tx, account, change.today);
  if (!cover.frozen) throw new Refusal('conflict', 'This account is not in default');
  if (account.frozenOn) throw new Refusal('conflict', 'A top-up is on its way to settle this account');
  requireAsSeen(cover, seen);
  return cover;
}

/** Audits it on the member's own page, and texts them. `words` is given their money and the account, each by name. */
async function tell(
  change: Change,
  account: LockedAccount,
  { phone, clientId }: LockedMember,
  { action, reason, amount }: { action: string; reason: string; amount: number },
  words: (money: string, loan: string) => string,
): Promise<void> {
  const { organization } = change;
  const accountNo = accountNoOf(account.number);
  const money = `${formatMoney(amount, organization.currency)} of your ${potNameOf(organization, 'deposits')}`;
  const loan =
    clientId === account.clientId
      ? `your account ${accountNo}`
      : `${account.clientName}'s account ${accountNo}, which you guaranteed`;
  await queueSms(change, { kind: 'receipt', phone, clientId, text: words(money, loan) });
  await recordAudit(change, {
    entity: 'client',
    entityId: clientId,
    action,
    reason,
    after: { account: accountNo, amount },
  });
}

async function isRepeat({ tx }: Change, taking: Row<'coverTakings'>): Promise<boolean> {
  const first = await tx
    .selectFrom('coverTakings')
    .selectAll()
    .where('id', '=', taking.id)
    .executeTakeFirst();
  if (first ? differences(first, taking) : await findIdUse(tx, taking.id)) throw idReused();
  return first !== undefined;
}

export async function takeCover(
  change: Change,
  scope: Scope,
  accountId: string,
  { id, ...decision }: CoverDecision & { id: string },
): Promise<Cover> {
  const { tx, today } = change;
  const locked = await lockAccount(tx, scope, accountId);
  const { reason } = decision;
  if (await isRepeat(change, { id, accountId, reason })) return readCover(tx, locked, today);
  const parties = await lockParties(change, locked);
  const account = await catchUpPenalties(change, locked);
  const { takeable, items } = await readFrozenCover(change, account, decision);
  if (takeable === 0) throw new Refusal('conflict', 'There are no deposits left to take for this account');
  const { defaultedBy, orgId } = account;
  if (defaultedBy && defaultedBy === change.actor.id && (await hasOtherManager(tx, orgId, [defaultedBy])))
    throw new Refusal('forbidden', 'You marked this default, so another manager must take the deposits');

  await tx.insertInto('coverTakings').values({ id, accountId, reason }).execute();
  const postings: Posting[] = [];
  for (const { cover, member } of parties) {
    const amount = items.find(({ clientId }) => clientId === cover.clientId)?.takeable;
    if (!amount) continue;
    const held = Math.max(cover.held - amount, 0);
    await editCover(tx, account.orgId, cover, { held, frozen: held, taken: cover.taken + amount });
    postings.push(await takeCovering(change, cover.clientId, amount));
    const event = { action: 'deposits_taken', reason, amount };
    await tell(
      change,
      account,
      member,
      event,
      (money, loan) => `We took ${money} to pay ${loan}. It was in default.`,
    );
  }
  const payment = { amount: takeable, paidOn: today, payoffOn: today };
  const owing = account.writtenOffOn ? account : await grantRebate(change, account, payment);
  const repaid = await repay(change, owing, {
    kind: 'pot_applied',
    amount: takeable,
    sourceId: id,
    postings,
  });
  const after = owing === account ? repaid.account : await markPaidOff(tx, repaid.account);
  await recordAudit(change, {
    entity: 'account',
    entityId: accountId,
    action: 'deposits_taken',
    reason,
    before: { balance: account.balance },
    after: { balance: after.balance, amount: takeable },
  });
  return readCover(tx, after, today);
}

export async function releaseCover(
  change: Change,
  scope: Scope,
  accountId: string,
  decision: CoverDecision,
): Promise<Cover> {
  const { tx, today } = change;
  const account = await lockAccount(tx, scope, accountId);
  const parties = await lockParties(change, account);
  await readFrozenCover(change, account, decision);
  if (parties.every(({ cover }) => cover.held === 0))
    throw new Refusal('conflict', 'Nothing is locked for this account');
  const event = { action: 'deposits_released', reason: decision.reason };
  for (const { cover, member } of parties) {
    await editCover(tx, account.orgId, cover, { held: 0, frozen: null, released: true });
    if (cover.held === 0) continue;
    await tell(
      change,
      account,
      member,
      { ...event, amount: cover.held },
      (money, loan) => `${money} is no longer locked for ${loan}.`,
    );
  }
  await recordAudit(change, { ...event, entity: 'account', entityId: accountId });
  return readCover(tx, account, today);
}
