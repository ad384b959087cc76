import {
  fieldRefusal,
  formatMoney,
  hasRole,
  MANAGERS,
  type Pot,
  potNameOf,
  type PotTransfer,
  type PotTransferBody,
  Refusal,
} from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { type Scope, wholeOrganization } from '../../../db/scope';
import { differences, recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { queueSms } from '../../base/sms/outbox';
import { postEntry } from '../../books/journal/post';
import { lockAccount, type LockedAccount } from '../../books/loans/balance';
import { changeRefusal } from '../../books/loans/changes';
import { catchUpPenalties } from '../../books/loans/penalties';
import { repay } from '../../books/loans/repayments';
import { type LockedMember, lockMember } from '../../books/savings/members';
import { payIn, readPots, setAside, takeOut } from '../../books/savings/pots';
import { requireNotPhoneChanger } from '../../people/clients/guards';
import { paymentRefusal } from '../payments/refusal';
import { getTransfer, IS_WAITING } from './transfer-queries';

type Asked = Pick<PotTransfer, 'clientId' | 'pot' | 'amount'> &
  Partial<Pick<PotTransfer, 'toClientId' | 'accountId'>>;

const money = ({ organization }: Change, amount: number): string =>
  formatMoney(amount, organization.currency);

const wordsOf = (change: Change, { amount, pot, to }: PotTransfer): string =>
  `${money(change, amount)} from your ${potNameOf(change.organization, pot)} to ${to}`;

function text(change: Change, { phone, clientId }: LockedMember, words: string): Promise<void> {
  return queueSms(change, { kind: 'receipt', phone, clientId, text: words });
}

async function potText(change: Change, { clientId }: LockedMember, pot: Pot): Promise<string> {
  const { balance } = (await readPots(change.tx, clientId))[pot];
  return `${potNameOf(change.organization, pot)}: ${money(change, balance)}.`;
}

async function lockReceiver(
  change: Change,
  scope: Scope,
  { clientId, toClientId }: Asked,
): Promise<LockedMember> {
  if (!toClientId || toClientId === clientId) throw fieldRefusal('toClientId', 'Choose another member');
  const receiver = await lockMember(change.tx, scope, toClientId);
  if (receiver.leftOn)
    throw fieldRefusal('toClientId', `${receiver.clientName} is no longer a member`, 'conflict');
  return receiver;
}

async function lockLoan(
  change: Change,
  scope: Scope,
  { clientId, accountId, amount }: Asked,
): Promise<LockedAccount> {
  if (!accountId) throw fieldRefusal('accountId', 'Choose the loan to repay');
  const account = await catchUpPenalties(
    change,
    await lockAccount(change.tx, { ...scope, clientId }, accountId),
  );
  const refusal =
    changeRefusal(account) ?? (await paymentRefusal(change, account, { amount, paidOn: change.today }));
  if (refusal) throw refusal;
  return account;
}

async function end(
  change: Change,
  transfer: PotTransfer,
  status: 'done' | 'declined',
  reason?: string,
): Promise<PotTransfer> {
  const { id, clientId, amount, pot, to } = transfer;
  await change.tx.updateTable('potTransfers').set({ status }).where('id', '=', id).execute();
  const action = status === 'done' ? 'made' : 'declined';
  await recordAudit(change, {
    entity: 'pot_transfer',
    entityId: id,
    parentId: clientId,
    action,
    reason,
    after: { pot, amount, to },
  });
  return { ...transfer, status };
}

async function carryOut(change: Change, member: LockedMember, transfer: PotTransfer): Promise<PotTransfer> {
  const { id: sourceId, clientId, pot, amount } = transfer;
  const scope = wholeOrganization(member.orgId);
  const taken = await takeOut(change, { clientId, pot }, amount, 'setAside');
  const moved = `We moved ${wordsOf(change, transfer)}. ${await potText(change, member, pot)}`;
  if (pot === 'shares') {
    const receiver = await lockReceiver(change, scope, transfer);
    const postings = [taken, await payIn(change, { clientId: receiver.clientId, pot }, amount)];
    await postEntry(change, {
      kind: 'share_transfer',
      branchId: member.branchId,
      clientId,
      sourceId,
      amount,
      postings,
    });
    await text(change, member, moved);
    await text(
      change,
      receiver,
      `${member.clientName} transferred ${money(change, amount)} to you. ${await potText(change, receiver, pot)}`,
    );
  } else {
    const loan = await lockLoan(change, scope, transfer);
    const { account } = await repay(change, loan, {
      kind: 'pot_applied',
      amount,
      sourceId,
      postings: [taken],
    });
    await text(change, member, `${moved} Loan balance ${money(change, account.balance)}.`);
  }
  return end(change, transfer, 'done');
}

export async function askTransfer(
  change: Change,
  caller: Caller,
  { id: clientId, pot }: { id: string; pot: Pot },
  { id, amount, ...to }: PotTransferBody,
): Promise<PotTransfer> {
  const { tx, organization, now } = change;
  const member = await lockMember(tx, caller.scope, clientId);
  const { toClientId = null, accountId = null } = to;
  const asked = { clientId, pot, amount, toClientId, accountId };
  if (await findIdUse(tx, id)) {
    const first = await tx.selectFrom('potTransfers').selectAll().where('id', '=', id).executeTakeFirst();
    if (!first || differences(first, asked)) throw idReused();
    return getTransfer(tx, caller.scope, id);
  }
  const byMember = caller.role === 'customer';
  if (pot === 'shares' ? accountId : toClientId) {
    throw fieldRefusal(
      'pot',
      "Shares go only to another member, and other pots only to the member's own loan",
    );
  }
  if (pot === 'shares' && byMember) throw new Refusal('forbidden', 'Ask at your branch to transfer shares');
  await (pot === 'shares' ? lockReceiver : lockLoan)(change, caller.scope, asked);
  await setAside(change, asked, amount);
  await tx
    .insertInto('potTransfers')
    .values({
      ...asked,
      id,
      orgId: organization.id,
      status: 'waiting',
      askedBy: byMember ? null : caller.id,
      createdAt: now,
    })
    .execute();
  const transfer = await getTransfer(tx, caller.scope, id);
  if (byMember && pot === 'savings') return carryOut(change, member, transfer);
  const after = { pot, amount, to: transfer.to };
  await recordAudit(change, {
    entity: 'pot_transfer',
    entityId: id,
    parentId: clientId,
    action: 'asked_for',
    after,
  });
  await text(
    change,
    member,
    `A transfer of ${wordsOf(change, transfer)} was asked for. If you did not ask, contact us now.`,
  );
  return transfer;
}

async function lockTransfer({ tx }: Change, scope: Scope, id: string): Promise<[LockedMember, PotTransfer]> {
  const member = await lockMember(tx, scope, (await getTransfer(tx, scope, id)).clientId);
  return [member, await getTransfer(tx, scope, id)];
}

export async function approveTransfer(change: Change, caller: Caller, id: string): Promise<PotTransfer> {
  const [member, transfer] = await lockTransfer(change, caller.scope, id);
  if (transfer.status === 'done') return transfer;
  if (transfer.status === 'declined') throw new Refusal('conflict', 'This transfer was declined');
  if (transfer.askedBy === caller.id) {
    throw new Refusal('forbidden', 'You asked for this transfer, so another manager must approve it');
  }
  await requireNotPhoneChanger(change.tx, member.clientId, caller.id);
  return carryOut(change, member, transfer);
}

async function drop(
  change: Change,
  [member, transfer]: [LockedMember, PotTransfer],
  reason: string,
): Promise<PotTransfer> {
  await setAside(change, transfer, -transfer.amount);
  await text(change, member, `The transfer of ${wordsOf(change, transfer)} was not made.`);
  return end(change, transfer, 'declined', reason);
}

export async function declineTransfer(
  change: Change,
  caller: Caller,
  id: string,
  reason: string,
): Promise<PotTransfer> {
  const [member, transfer] = await lockTransfer(change, caller.scope, id);
  if (!hasRole(caller.role, MANAGERS) && transfer.askedBy !== caller.id) {
    throw new Refusal('forbidden', 'Only a manager can decline a transfer that someone else asked for');
  }
  if (transfer.status === 'done') throw new Refusal('conflict', 'This transfer has already been made');
  return transfer.status === 'declined' ? transfer : drop(change, [member, transfer], reason);
}

export async function dropWaitingTransfers(change: Change, reason: string): Promise<void> {
  const scope = wholeOrganization(change.organization.id);
  const waiting = change.tx
    .selectFrom('potTransfers')
    .select('id')
    .where('orgId', '=', scope.orgId)
    .where(IS_WAITING);
  for (const { id } of await waiting.execute())
    await drop(change, await lockTransfer(change, scope, id), reason);
}
