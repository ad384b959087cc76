import { currencyDigits, formatMoney, type Organization } from '@lending/core';
import type { Context } from '../../../context';
import { createCheckProvider } from '../../../providers/checks';
import type { Gateway } from '../../../providers/gateway';
import { createGsmaGateway } from '../../../providers/gsma/gateway';
import { isProved } from '../../base/transfers/sending';
import { type Rehearsal, tryCheck, tryPayment, tryPayout } from './money-trials';
import { settingsToTry } from './service';
import { faulted, passed, type Trial, verdict } from './trial';

export interface TrialOptions {
  /** A settings file to try in place of what is stored. */
  fileText?: string;
  phone?: string;
  /** Without this, no money moves and no check is run. It needs a phone. */
  spend?: Pick<Rehearsal, 'amount' | 'waitMs'> & { nationalId: string };
}

const SAMPLE_MAJOR_UNITS = 10_000;

async function* tryCharges(
  gateway: Gateway,
  { currency }: Organization,
  phone: string,
): AsyncGenerator<Trial> {
  const amount = SAMPLE_MAJOR_UNITS * 10 ** currencyDigits(currency);
  for (const direction of ['collection', 'payout'] as const) {
    const quote = await gateway.quote({ direction, amount, party: { channel: 'mobile_money', phone } });
    const subject = `Charge on a ${direction} of ${formatMoney(amount, currency)}`;
    if (quote.outcome === 'unavailable') yield faulted(subject, quote.reason);
    else yield passed(subject, 'charge' in quote ? formatMoney(quote.charge, currency) : quote.message);
  }
}

async function tellOfProof({ store }: Context, { baseUrl }: Gateway, orgId: string): Promise<Trial> {
  const outcome = (await isProved(store.db, { orgId, baseUrl }))
    ? 'refused when last tried'
    : 'not tried, so one whose answer is lost waits for a manager; --move-money tries it';
  return passed('Repeated payout', outcome);
}

async function trySms({ sms }: Context, { name }: Organization, phone?: string): Promise<Trial> {
  if (!sms) return verdict('SMS', undefined);
  if (!phone) return passed('SMS', 'not tried; add --phone to send a message');
  const result = await sms.send({ to: phone, text: `${name}: this is a test message.`, urgent: false });
  return result.outcome === 'sent'
    ? passed('SMS', `accepted for ${phone}; see that it arrives`)
    : faulted('SMS', result.reason);
}

/** Yields each result as it comes, because a prompt waits for the person who is reading. */
export async function* tryProviders(
  context: Context,
  organization: Organization,
  { fileText, phone, spend }: TrialOptions,
): AsyncGenerator<Trial> {
  const settings = await settingsToTry(context, organization, fileText);
  const gateway = settings.gateway && createGsmaGateway(settings.gateway, organization.currency);
  const checks = settings.checks && createCheckProvider(settings.checks);
  const rehearsal = phone && spend ? { context, organization, phone, ...spend } : null;

  yield verdict('Gateway', await gateway?.diagnose());
  if (gateway && rehearsal) {
    yield* tryPayment(gateway, rehearsal);
    if (settings.gateway?.walletPayout) yield* tryPayout(gateway, rehearsal);
  } else if (gateway) {
    if (phone) yield* tryCharges(gateway, organization, phone);
    yield await tellOfProof(context, gateway, organization.id);
  }
  yield verdict('Checks', await checks?.diagnose());
  if (checks && rehearsal) yield await tryCheck(checks, rehearsal, rehearsal.nationalId);
  yield await trySms(context, organization, phone);
}
