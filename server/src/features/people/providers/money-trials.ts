import { setTimeout as sleep } from 'node:timers/promises';
import { formatMoney, type Organization } from '@lending/core';
import type { Context } from '../../../context';
import { newId } from '../../../ids';
import type { CheckProvider } from '../../../providers/checks';
import type { Gateway, Transfer, TransferReport } from '../../../providers/gateway';
import { saveProof } from '../../base/transfers/sending';
import { faulted, passed, type Trial } from './trial';

/** A trial with real money, between the lender's account and the operator's own wallet. It enters no books. */
export interface Rehearsal {
  context: Context;
  organization: Organization;
  phone: string;
  amount: number;
  /** How long each step may take. */
  waitMs: number;
}

const LONGEST_PAUSE_MS = 3000;

/** Asks until the answer will do or the time is up, and gives the last answer. */
async function askUntil<T>(
  waitMs: number,
  ask: () => Promise<T>,
  willDo: (answer: T) => boolean,
): Promise<T> {
  const endMs = performance.now() + waitMs;
  for (let pauseMs = 200; ; pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS)) {
    const answer = await ask();
    if (willDo(answer) || performance.now() > endMs) return answer;
    await sleep(pauseMs);
  }
}

function follow(
  gateway: Gateway,
  { waitMs }: Rehearsal,
  transfer: Transfer,
  first: TransferReport,
  waiting: TransferReport['state'][],
): Promise<TransferReport> {
  let last = first;
  const hasMoved = ({ state }: TransferReport): boolean => !waiting.includes(state);
  if (hasMoved(first)) return Promise.resolve(first);
  return askUntil(waitMs, async () => (last = await gateway.recheck(transfer, last.tracking)), hasMoved);
}

function troubleIn(report: TransferReport, { id }: Transfer): string {
  if (report.state === 'failed') return `${report.message} (${report.code})`;
  return `${'detail' in report ? report.detail : `It is still ${report.state}`}. Our reference is ${id}`;
}

/** The transfer, or why it could not be priced. */
async function price(
  gateway: Gateway,
  rehearsal: Rehearsal,
  direction: Transfer['direction'],
): Promise<Transfer | string> {
  const { phone, amount, context } = rehearsal;
  const movement = { direction, party: { channel: 'mobile_money', phone } } as const;
  const quote = await gateway.quote({ ...movement, amount });
  if (quote.outcome !== 'quoted') return 'message' in quote ? quote.message : quote.reason;
  const { charge } = quote;
  const moved = direction === 'collection' ? amount + charge : amount - charge;
  return { ...movement, id: newId(), amount: moved, charge, createdAt: context.clock.now() };
}

function completion(
  subject: string,
  { organization }: Rehearsal,
  transfer: Transfer,
  report: TransferReport,
): Trial {
  if (report.state !== 'completed') return faulted(subject, troubleIn(report, transfer));
  const money = (amount: number): string => formatMoney(amount, organization.currency);
  const { fee = transfer.charge } = report;
  if (fee !== transfer.charge)
    return faulted(subject, `The provider's fee was ${money(fee)}, not ${money(transfer.charge)}`);
  const way = transfer.direction === 'collection' ? 'left' : 'reached';
  return passed(
    subject,
    `completed as ${report.reference}; see that exactly ${money(transfer.amount)} ${way} the wallet`,
  );
}

async function tryReversal(
  gateway: Gateway,
  { context, waitMs }: Rehearsal,
  reference: string,
): Promise<Trial> {
  const refusal = await gateway.reverse(reference);
  if (refusal) return faulted('Reversal', refusal);
  async function isListed(): Promise<boolean> {
    const sweep = await gateway.sweepReversals(context.clock.now(), context.clock.now());
    return (
      sweep.outcome === 'swept' && sweep.reversals.some((found) => found.originalReference === reference)
    );
  }
  return (await askUntil(waitMs, isListed, Boolean))
    ? passed('Reversal', "found in the account's transactions")
    : faulted('Reversal', "It was taken, but is not in the account's transactions");
}

export async function* tryPayment(gateway: Gateway, rehearsal: Rehearsal): AsyncGenerator<Trial> {
  const transfer = await price(gateway, rehearsal, 'collection');
  if (typeof transfer === 'string') return yield faulted('Prompt', transfer);
  const sent = await gateway.send(transfer, { repeat: false });
  if (sent.state === 'pending' && sent.tracking.accepted)
    yield passed('Prompt', `sent; approve it on ${rehearsal.phone}`);
  const approved = await follow(gateway, rehearsal, transfer, sent, ['pending']);
  if (approved.state !== 'verifying' && approved.state !== 'completed') {
    return yield faulted('Prompt', troubleIn(approved, transfer));
  }
  yield passed('Prompt', 'approved');
  const settled = await follow(gateway, rehearsal, transfer, approved, ['pending', 'verifying']);
  yield completion('Settlement', rehearsal, transfer, settled);
  yield await tryReversal(gateway, rehearsal, approved.reference);
}

/** Also sends the payout a second time under the same id, and records whether the gateway refused. */
export async function* tryPayout(gateway: Gateway, rehearsal: Rehearsal): AsyncGenerator<Trial> {
  const { context, organization } = rehearsal;
  const transfer = await price(gateway, rehearsal, 'payout');
  if (typeof transfer === 'string') return yield faulted('Payout', transfer);
  const sent = await gateway.send(transfer, { repeat: false });
  const ended = await follow(gateway, rehearsal, transfer, sent, ['pending', 'verifying']);
  yield completion('Payout', rehearsal, transfer, ended);
  if (ended.state !== 'completed') return;

  const refused = await gateway.refusesRepeat(transfer, ended.tracking);
  const provedAt = refused ? context.clock.now().toISOString() : null;
  await context.store.transact((tx) =>
    saveProof(tx, { orgId: organization.id, baseUrl: gateway.baseUrl }, provedAt),
  );
  yield refused
    ? passed('Repeated payout', 'refused, so one whose answer is lost will be sent again')
    : faulted(
        'Repeated payout',
        'It was not refused, and may have been paid. One whose answer is lost will wait for a manager',
      );
}

export async function tryCheck(
  checks: CheckProvider,
  { phone }: Rehearsal,
  nationalId: string,
): Promise<Trial> {
  const subject = {
    id: newId(),
    kind: 'id',
    fullName: 'Test Person',
    nationalId,
    dob: '1990-01-01',
    phone,
  } as const;
  const first = await checks.run(subject);
  if (first.result === 'error') return faulted('ID check', first.reason);
  if (first.result === 'limit_reached') return faulted('ID check', "The provider's allowance is used up");
  const again = await checks.run(subject);
  return 'providerRef' in again && again.providerRef === first.providerRef
    ? passed('ID check', `answered "${first.result}", and the same when repeated`)
    : faulted(
        'ID check',
        'A repeated id did not get the first answer, so a lost reply would be billed twice',
      );
}
