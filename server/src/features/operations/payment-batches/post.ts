import { createHash } from 'node:crypto';
import {
  controlTotalProblem,
  type Day,
  expectedOf,
  fieldRefusal,
  keyOf,
  type OwedLoan,
  type PostBatchBody,
  receiptNoOf,
  Refusal,
  sum,
} from '@lending/core';
import type { Caller } from '../../../caller';
import type { Change } from '../../../change';
import { recordAudit } from '../../base/audit/record';
import { findIdUse, idReused } from '../../base/ids/id-use';
import { type Holdings, readPayers, takesMoneyOf } from '../payers/holdings';
import { lockShares, payShares, type Spread } from '../payers/shares';
import { lockReferences, replaceUnmatchedCopy } from '../payments/arrivals';
import { readLiveUses } from '../payments/references';
import { paymentRefusal } from '../payments/refusal';

type Line = PostBatchBody['lines'][number];

/** Names the line, for a person and for the form. */
function atLine(index: number, name: string, refusal: Refusal): Refusal {
  const message = `Line ${index + 1}${name && `, ${name}`}: ${refusal.message}`;
  return new Refusal(refusal.code, message, { fields: { [`lines.${index}.amount`]: message } });
}

/** A member's line pays what is due on their loans, bar those with a line of their own, and the rest is deposited. */
function spreadOf(line: Line, holdings: Holdings, named: Set<string | undefined>, paidOn: Day): Spread {
  const { clientId, memberNo } = holdings;
  const toDeposits = memberNo !== null;
  const own = holdings.accounts.filter(({ id }) => id === line.accountId);
  const payable = holdings.accounts.filter(takesMoneyOf(paidOn));
  // A named account that takes no payment is left for its own refusal.
  if (line.accountId && !(toDeposits && own.every((account) => payable.includes(account))))
    return { clientId, accounts: own, toDeposits: false };
  const accounts = payable.filter(({ id }) => id === line.accountId || !toDeposits || !named.has(id));
  if (accounts.length === 0 && !toDeposits)
    throw new Refusal('conflict', 'This client has no account that takes a payment on this day');
  const most = toDeposits ? (loan: OwedLoan): number => expectedOf(loan, paidOn) : undefined;
  return { clientId, accounts, toDeposits, most };
}

async function claimTransfer(change: Change, body: PostBatchBody, paidOn: Day): Promise<string> {
  const { channel, total: amount, lines } = body;
  const referenceKey = keyOf(body.reference ?? '');
  await lockReferences(change, [referenceKey]);
  const uses = await readLiveUses(change.tx, { referenceKey, orgId: change.organization.id });
  const use = uses.find((payment) => payment.channel === channel);
  if (use) {
    throw fieldRefusal(
      'reference',
      `This reference is already on receipt ${receiptNoOf(use.number)}`,
      'duplicate',
    );
  }
  await replaceUnmatchedCopy(change, { id: lines[0]?.id, channel, referenceKey, amount, paidOn });
  return referenceKey;
}

/** Whole or not at all. A repeat changes nothing. */
export async function postBatch(change: Change, caller: Caller, body: PostBatchBody): Promise<void> {
  const { tx, organization, now, today } = change;
  const { id, channel, total, lines, paidOn = today } = body;
  const reference = body.reference ?? '';
  const payerOf = await readPayers(tx, caller, lines);
  const payers = lines.map((line, index) => {
    try {
      return { line, holdings: payerOf(line) };
    } catch (error) {
      throw error instanceof Refusal ? atLine(index, '', error) : error;
    }
  });

  const digest = createHash('sha256')
    .update(JSON.stringify([caller.id, body]))
    .digest('base64url');
  await lockReferences(change, [id]);
  const first = await tx
    .selectFrom('paymentBatches')
    .select('digest')
    .where('id', '=', id)
    .executeTakeFirst();
  if (first?.digest === digest) return;
  if (first) throw idReused();

  const listed = sum(lines.map(({ amount }) => amount));
  const problem = controlTotalProblem(listed, total, organization.currency);
  if (problem)
    throw new Refusal('invalid', problem, { fields: { total: problem }, difference: listed - total });
  if (paidOn > today) throw fieldRefusal('paidOn', 'The date cannot be in the future');
  const referenceKey = channel === 'cash' ? null : await claimTransfer(change, body, paidOn);

  const named = new Set(lines.map(({ accountId }) => accountId));
  const money = { channel, reference, referenceKey, paidOn, batchId: id, recordedBy: caller.id };
  for (const [index, { line, holdings }] of payers.entries()) {
    try {
      if (await findIdUse(tx, line.id)) throw idReused();
      const shares = await lockShares(change, spreadOf(line, holdings, named, paidOn), line.amount);
      for (const { payee, ...share } of shares) {
        const refusal = await paymentRefusal(change, payee, { ...share, paidOn });
        // Cash can be handed back, but a transfer has already arrived, so its excess is held.
        if (refusal && (channel === 'cash' || refusal.code !== 'overpayment')) throw refusal;
      }
      await payShares(change, shares, { ...money, id: line.id, lineId: line.id, source: 'batch' });
    } catch (error) {
      throw error instanceof Refusal ? atLine(index, holdings.clientName, error) : error;
    }
  }

  const batch = { channel, reference, paidOn, amount: total, lineCount: lines.length };
  await tx
    .insertInto('paymentBatches')
    .values({ ...batch, id, orgId: organization.id, digest, recordedBy: caller.id, createdAt: now })
    .execute();
  await recordAudit(change, { entity: 'payment_batch', entityId: id, action: 'posted', after: batch });
}
