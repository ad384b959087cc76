import type { KannelSettings, SmsSender } from './sms';
import type { SmsDescription } from './sms-description';
import { createSmsSender } from './sms-sender';

const NOT_ROUTABLE = { status: [403], contains: 'Not routable' };

/** The POST form of sendsms, which keeps the password and the text out of addresses. */
const SENDSMS: Omit<SmsDescription, 'url'> = {
  method: 'POST',
  headers: {
    'X-Kannel-Username': '{username}',
    'X-Kannel-Password': '{password}',
    'X-Kannel-From': '{from}',
    'X-Kannel-To': '{to}',
    'X-Kannel-Coding': '{coding}',
    'X-Kannel-Priority': '{priority}',
    'X-Kannel-Validity': '{validityMinutes}',
  },
  plain: '{text}',
  success: { status: [202] },
  refused: [NOT_ROUTABLE, { status: [400], contains: 'denied by' }, { status: [400], contains: 'misformed' }],
  reasons: [
    { ...NOT_ROUTABLE, reason: 'The SMS sender has no route to this number' },
    { status: [403], reason: 'The SMS sender refused our username or password' },
    {
      status: [400],
      contains: 'Sender missing',
      reason: 'The SMS sender needs a name to send from: set SMS_FROM',
    },
  ],
};

export function createKannelSender({ url, ...account }: KannelSettings): SmsSender {
  return createSmsSender({ ...SENDSMS, url }, account);
}
