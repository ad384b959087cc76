import { currencyDigits, formatMoney, type Organization } from '@lending/core';
import type { Context } from '../../../context';
import { findGateway } from '../../base/transfers/gateways';
import { checkProviderOf } from './connections';

interface Trial {
  subject: string;
  /** False only for a fault. A provider that is not connected is none. */
  ok: boolean;
  outcome: string;
}

const SAMPLE_MAJOR_UNITS = 10_000;

function verdict(subject: string, problem: string | null | undefined): Trial {
  if (problem === undefined) return { subject, ok: true, outcome: 'not connected' };
  return { subject, ok: problem === null, outcome: problem ?? 'works' };
}

async function tryGateway(
  context: Context,
  { id, currency }: Organization,
  phone?: string,
): Promise<Trial[]> {
  const gateway = await findGateway(context, id);
  const trials = [verdict('Gateway', await gateway?.diagnose())];
  if (!gateway || !phone) return trials;
  const amount = SAMPLE_MAJOR_UNITS * 10 ** currencyDigits(currency);
  for (const direction of ['collection', 'payout'] as const) {
    const quote = await gateway.quote({ direction, amount, party: { channel: 'mobile_money', phone } });
    const subject = `Charge on a ${direction} of ${formatMoney(amount, currency)}`;
    if (quote.outcome === 'unavailable') trials.push(verdict(subject, quote.reason));
    else
      trials.push({
        subject,
        ok: true,
        outcome: 'charge' in quote ? formatMoney(quote.charge, currency) : quote.message,
      });
  }
  return trials;
}

async function trySms({ sms }: Context, { name }: Organization, phone?: string): Promise<Trial> {
  if (!sms) return verdict('SMS', undefined);
  if (!phone) return { subject: 'SMS', ok: true, outcome: 'not tried; add --phone to send a message' };
  const result = await sms.send({ to: phone, text: `${name}: this is a test message.`, urgent: false });
  return result.outcome === 'sent'
    ? { subject: 'SMS', ok: true, outcome: `accepted for ${phone}; see that it arrives` }
    : verdict('SMS', result.reason);
}

/** Moves no money and runs no check. Given a phone, it also asks for charges and sends one SMS there. */
export async function tryProviders(
  context: Context,
  organization: Organization,
  phone?: string,
): Promise<Trial[]> {
  const checks = await checkProviderOf(context, organization);
  return [
    ...(await tryGateway(context, organization, phone)),
    verdict('Checks', await checks?.diagnose()),
    await trySms(context, organization, phone),
  ];
}
