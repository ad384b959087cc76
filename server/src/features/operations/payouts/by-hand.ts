import {
  type Day,
  dayIn,
  type Deductions,
  type DisburseRequest,
  fieldRefusal,
  formatDay,
  keyOf,
  type PayoutChannel,
  payoutFigures,
  type PayoutQuote,
} from '@lending/core';
import type { Author, Caller } from '../../../caller';
import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { moveCash } from '../../books/cash/movements';
import { postStrayPayout } from '../../books/journal/stray-payouts';
import type { LockedAccount } from '../../books/loans/balance';
import { startAccount } from '../../books/loans/opening';
import { receiveDeposit } from '../../books/payments/deposits';
import { getStaff } from '../../people/staff/queries';
import { checkReference } from '../payments/references';
import { handedOverText, textClient } from './messages';
import { chargeChanged } from './quote';
import { completePayout, savePayout } from './steps';
import { strayOf } from './strays';

// What people did with no gateway: cash, a transfer made outside the app, or goods handed over.

export function appliedOn({ organization }: Author, { createdAt }: Row<'applications'>): Day {
  return dayIn(new Date(createdAt), organization.timezone);
}

export function startDayOf(
  change: Change,
  application: Row<'applications'>,
  { disbursedOn = change.today }: DisburseRequest,
): Day {
  const earliest = appliedOn(change, application);
  if (disbursedOn > change.today) throw fieldRefusal('disbursedOn', 'The date cannot be in the future');
  if (disbursedOn < earliest && disbursedOn < change.today)
    throw fieldRefusal('disbursedOn', `The date cannot be before the application, on ${formatDay(earliest)}`);
  return disbursedOn;
}

export async function holderOf(
  { tx }: Change,
  caller: Caller,
  { handedOverBy = caller.id }: Pick<DisburseRequest, 'handedOverBy'>,
): Promise<string> {
  const { id, name, active } = await getStaff(tx, caller.scope, handedOverBy);
  if (!active) throw fieldRefusal('handedOverBy', `${name} no longer works here`);
  return id;
}

export async function handOver(
  change: Change,
  caller: Caller,
  account: LockedAccount,
  request: DisburseRequest,
  day: Day,
): Promise<void> {
  const { depositChannel: channel = 'cash' } = request;
  const reference = request.depositReference ?? '';
  if (account.deposit > 0 && channel !== 'cash' && !keyOf(reference)) {
    throw fieldRefusal('depositReference', 'Enter the reference from the slip or message');
  }
  const started = await startAccount(change, account, null, day);
  const deposit =
    account.deposit > 0
      ? await receiveDeposit(change, started, {
          ...(channel !== 'cash' &&
            (await checkReference(change, account, {
              channel,
              reference,
              amount: account.deposit,
              paidOn: day,
            }))),
          channel,
          reference,
          paidOn: day,
          recordedBy: await holderOf(change, caller, request),
        })
      : null;
  await textClient(change, started, handedOverText(change, started, deposit));
}

/** Money that arrived after a cancellation becomes the loan by being recorded by hand, and must not go out twice in the books. */
async function takeInLateArrival(
  change: Change,
  account: LockedAccount,
  channel: PayoutChannel,
): Promise<void> {
  if ((await strayOf(change.tx, account.orgId, account.applicationId)) <= 0) return;
  const late = await change.tx
    .selectFrom('payouts')
    .selectAll()
    .where((eb) => eb.and({ applicationId: account.applicationId, status: 'failed', channel }))
    .execute();
  for (const payout of late) await postStrayPayout(change, payout, account.branchId, 'back');
}

function figuresOf(
  deductions: Deductions,
  { channel, net, charge, confirmBy }: DisburseRequest,
): PayoutQuote {
  if (confirmBy === 'customer')
    throw fieldRefusal('confirmBy', 'The customer cannot confirm a payout that was already made');
  if (channel === 'cash' && charge) throw fieldRefusal('charge', 'Cash has no charge');
  const paid = channel === 'cash' ? 0 : (charge ?? (net === undefined ? undefined : deductions.gross - net));
  if (paid === undefined) throw fieldRefusal('charge', 'Enter the charge, or 0 if there was none');
  const figures = payoutFigures(deductions, paid);
  if (figures.net <= 0) throw fieldRefusal('charge', 'The charge leaves nothing to receive');
  if (paid < 0 || figures.net !== (net ?? figures.net)) {
    throw fieldRefusal('net', 'The amount received must be the loan less its deductions');
  }
  return figures;
}

export async function payByHand(
  change: Change,
  caller: Caller,
  account: LockedAccount,
  request: DisburseRequest,
  { channel, day, deductions }: { channel: PayoutChannel; day: Day; deductions: Deductions },
): Promise<void> {
  const { id, reference } = request;
  if (deductions.refinanced > 0) {
    if (day !== change.today)
      throw fieldRefusal(
        'disbursedOn',
        "A top-up settles the earlier loan at today's figure, so it is dated today",
      );
    const quote = payoutFigures(deductions, request.charge ?? 0);
    const chargeKnown = channel === 'cash' || request.charge !== undefined;
    if (chargeKnown && quote.net !== (request.net ?? quote.net)) throw chargeChanged(change, quote);
  }
  const figures = figuresOf(deductions, request);
  const handedOverBy = channel === 'cash' ? await holderOf(change, caller, request) : null;
  await takeInLateArrival(change, account, channel);
  const payout = await savePayout(change, account, {
    ...figures,
    id,
    channel,
    reference,
    handedOverBy,
    source: 'outside',
    confirmBy: 'staff',
  });
  if (handedOverBy)
    await moveCash(change, { staffId: handedOverBy, kind: 'loan', amount: -figures.net, sourceId: id });
  await completePayout(change, account, payout, {}, day);
}
