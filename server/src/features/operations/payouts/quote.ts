import {
  type Deductions,
  fieldRefusal,
  formatMoney,
  type PayoutChannel,
  payoutFigures,
  type PayoutQuote,
  Refusal,
} from '@lending/core';
import type { Author, Caller } from '../../../caller';
import { makeChange } from '../../../change';
import type { Context } from '../../../context';
import type { Row } from '../../../db/tables';
import type { BankDestination, Wallet } from '../../../providers/gateway';
import { bankAccountOf, lockApplication } from '../applications/queries';
import { findGateway, quoteCharge } from '../../base/transfers/gateways';
import { readDeductions } from './top-up';

export type Party = Wallet | BankDestination;
type Frozen = Pick<Row<'applications'>, 'walletPhone' | 'bankName' | 'bankAccountNumber' | 'bankAccountName'>;

/** Where approval said that the money may go. A number that the client has since given up may be a stranger's by now. */
export function partyOf(frozen: Frozen, channel: PayoutChannel, clientPhone: string): Party {
  if (channel === 'bank') {
    const bankAccount = bankAccountOf(frozen);
    if (bankAccount) return { channel, ...bankAccount };
    throw fieldRefusal(
      'channel',
      'The application has no bank account. Add one and have it approved again, or use mobile money.',
    );
  }
  if (frozen.walletPhone === clientPhone) return { channel: 'mobile_money', phone: clientPhone };
  throw new Refusal(
    'conflict',
    'The phone number has changed since this loan was approved. A manager must cancel the payout and have it approved again.',
  );
}

export async function quoteTo(
  context: Context,
  { organization }: Author,
  party: Party,
  deductions: Deductions,
): Promise<PayoutQuote> {
  const gateway = await findGateway(context, organization.id);
  if (!gateway) {
    throw new Refusal(
      'not_connected',
      'Payouts are not connected. The money has to be sent outside the app and recorded.',
    );
  }
  return payoutFigures(
    deductions,
    await quoteCharge(context, gateway, { direction: 'payout', party, amount: deductions.gross }),
  );
}

export function chargeChanged({ organization }: Author, quote: PayoutQuote): Refusal {
  const [charge, net] = [quote.charge, quote.net].map((amount) => formatMoney(amount, organization.currency));
  const settling =
    quote.refinanced > 0
      ? `Settling the earlier loan takes ${formatMoney(quote.refinanced, organization.currency)}. `
      : '';
  const charged = quote.charge > 0 || !settling ? `The charge is now ${charge}, so the` : 'So the';
  const message = `${settling}${charged} amount received is ${net}. Nothing was sent.`;
  return new Refusal('quote_changed', message, { ...quote, quote });
}

export function requireApproved({ status }: Row<'applications'>): void {
  if (status !== 'approved' && status !== 'disbursed') {
    throw new Refusal('conflict', 'Only an approved application can be disbursed');
  }
}

export async function quotePayout(
  context: Context,
  caller: Caller,
  applicationId: string,
  channel: PayoutChannel,
): Promise<PayoutQuote> {
  const application = await lockApplication(context.store.db, caller.scope, applicationId);
  requireApproved(application);
  if (application.product === 'credit_sale')
    throw new Refusal('conflict', 'No money is sent for a credit sale');
  const deductions = await makeChange(context, caller, (change) => readDeductions(change, application));
  if (channel === 'cash') return payoutFigures(deductions, 0);
  return quoteTo(context, caller, partyOf(application, channel, application.clientPhone), deductions);
}
