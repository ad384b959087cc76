import { z } from 'zod';
import { prepareSmsText, type SmsText } from '@lending/core';
import { basicAuthorization, bodyOf, describeReply, exchange, type Outgoing, type Reply } from './http';
import type { OutgoingSms, SmsAccount, SmsResult, SmsSender } from './sms';
import { PLACEHOLDER, type Placeholder, type ReplyPattern, type SmsDescription } from './sms-description';

type Values = Record<Placeholder, string>;

const TIMEOUT_MS = 10_000;
/** Senders cut a longer message without a word. */
const MAX_PARTS = 10;
// A space or a comma in the number can start another recipient.
const E164 = /^\+[1-9]\d{5,14}$/;

function valuesFor({ username, password, from }: SmsAccount, message: OutgoingSms, body: SmsText): Values {
  const { to, urgent, validityMinutes } = message;
  return {
    to,
    toDigits: to.slice(1),
    // Through UTF-8 and back, which replaces half of a character that no encoding can carry.
    text: Buffer.from(body.text).toString(),
    from,
    username,
    password,
    basic: basicAuthorization(username, password),
    coding: body.alphabet === 'gsm' ? '0' : '2',
    priority: urgent ? '3' : '0',
    validityMinutes: validityMinutes === undefined ? '' : String(Math.max(1, Math.floor(validityMinutes))),
  };
}

/** In one pass, so a message that itself says "{password}" stays as written. */
function fill(template: string, values: Values, encode: (value: string) => string = String): string {
  return template.replace(PLACEHOLDER, (_, name: Placeholder) => encode(values[name]));
}

/** Leaves out those that come out empty. */
function fillFields(fields: Record<string, string>, values: Values): Record<string, string> {
  const filled = Object.entries(fields).map(([name, template]) => [name, fill(template, values)]);
  return Object.fromEntries(filled.filter(([, value]) => value !== ''));
}

function contentOf(
  { form, json, plain }: SmsDescription,
  values: Values,
): [type: string, body: string] | null {
  if (plain) return ['text/plain; charset=UTF-8', values.text];
  if (form)
    return ['application/x-www-form-urlencoded', String(new URLSearchParams(fillFields(form, values)))];
  if (json === undefined) return null;
  return [
    'application/json',
    JSON.stringify(json, (_, part) => (typeof part === 'string' ? fill(part, values) : part)),
  ];
}

function requestOf(description: SmsDescription, values: Values): Outgoing {
  const [type, body] = contentOf(description, values) ?? [];
  const headers = { ...(type && { 'Content-Type': type }), ...fillFields(description.headers, values) };
  return { method: description.method, headers, body };
}

function fieldOf(reply: Reply, path: string): unknown {
  return path.split('.').reduce((part, key) => Object(part)[key], bodyOf(reply, z.unknown()));
}

function fits(reply: Reply, { status, contains = '', fields = {} }: ReplyPattern): boolean {
  return (
    (status ? status.includes(reply.status) : reply.status >= 200 && reply.status < 300) &&
    reply.text.includes(contains) &&
    Object.entries(fields).every(([path, values]) =>
      values.map(String).includes(String(fieldOf(reply, path))),
    )
  );
}

/** The reply's own text is never passed on, because it may repeat a secret or the message. */
function resultOf({ success, refused, reasons = [] }: SmsDescription, reply: Reply): SmsResult {
  if (fits(reply, success)) return { outcome: 'sent' };
  const reason = reasons.find((pattern) => fits(reply, pattern))?.reason;
  // A wrong password or an empty account is the operator's to mend, and the message should still go once they have.
  return refused.some((pattern) => fits(reply, pattern))
    ? { outcome: 'failed', reason: reason ?? 'The SMS sender refused this message or number' }
    : {
        outcome: 'retry',
        reason: reason ?? `The SMS sender did not take the message: ${describeReply(reply)}`,
      };
}

export function createSmsSender(description: SmsDescription, account: SmsAccount): SmsSender {
  return {
    async send(message: OutgoingSms): Promise<SmsResult> {
      const body = prepareSmsText(message.text);
      if (!E164.test(message.to)) return { outcome: 'failed', reason: 'The phone number is not valid' };
      if (body.text.trim() === '') return { outcome: 'failed', reason: 'The message is empty' };
      if (body.parts > MAX_PARTS) return { outcome: 'failed', reason: 'The message is too long for SMS' };
      const values = valuesFor(account, message, body);
      const url = fill(description.url, values, encodeURIComponent);
      return resultOf(description, await exchange(url, requestOf(description, values), TIMEOUT_MS));
    },
  };
}
