import { prepareSmsText, type SmsText } from './gsm-alphabet';
import { describeReply, exchange, type Reply } from './http';
import type { OutgoingSms, SmsResult, SmsSender, SmsSettings } from './sms';

const TIMEOUT_MS = 10_000;
/** Kannel cuts a longer message without a word. Operators set its `max-messages` to match. */
const MAX_PARTS = 10;
// Kannel reads a space in the number as the start of another recipient.
const E164 = /^\+[1-9]\d{5,14}$/;

function headersFor(settings: SmsSettings, message: OutgoingSms, body: SmsText): Record<string, string> {
  return {
    'Content-Type': 'text/plain; charset=UTF-8',
    'X-Kannel-Username': settings.username,
    'X-Kannel-Password': settings.password,
    'X-Kannel-From': settings.from,
    'X-Kannel-To': message.to,
    'X-Kannel-Coding': body.alphabet === 'gsm' ? '0' : '2',
    'X-Kannel-Priority': message.urgent ? '3' : '0',
    ...(message.validityMinutes !== undefined && {
      'X-Kannel-Validity': String(Math.max(1, Math.floor(message.validityMinutes))),
    }),
  };
}

function resultOf(reply: Reply): SmsResult {
  if (reply.status === 202) return { outcome: 'sent' };
  if (reply.status === 400)
    return { outcome: 'failed', reason: 'The SMS sender refused this message or number' };
  // A wrong password or address is the operator's to mend, and the message should still go once they have.
  if (reply.status === 403)
    return { outcome: 'retry', reason: 'The SMS sender refused our username or password' };
  return { outcome: 'retry', reason: `The SMS sender did not take the message: ${describeReply(reply)}` };
}

/** Speaks the POST form of Kannel's sendsms, which keeps the password and the text out of addresses. */
export function createKannelSender(settings: SmsSettings): SmsSender {
  return {
    async send(message: OutgoingSms): Promise<SmsResult> {
      const body = prepareSmsText(message.text);
      if (!E164.test(message.to)) return { outcome: 'failed', reason: 'The phone number is not valid' };
      if (body.text.trim() === '') return { outcome: 'failed', reason: 'The message is empty' };
      if (body.parts > MAX_PARTS) return { outcome: 'failed', reason: 'The message is too long for SMS' };
      const init = { method: 'POST', headers: headersFor(settings, message, body), body: body.text };
      return resultOf(await exchange(settings.url, init, TIMEOUT_MS));
    },
  };
}
