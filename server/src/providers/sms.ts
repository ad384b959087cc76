/** Each is empty where the operator has not set it. */
export interface SmsAccount {
  username: string;
  password: string;
  from: string;
}

export interface KannelSettings extends SmsAccount {
  /** The whole address of Kannel's sendsms interface, ending in `/cgi-bin/sendsms`. */
  url: string;
}

export interface OutgoingSms {
  /** E.164. */
  to: string;
  text: string;
  urgent: boolean;
  /** How long the carrier may keep trying to deliver it. */
  validityMinutes?: number;
}

/** `reason` is safe to log and to show to staff. Sending again cannot mend a `failed`. */
export type SmsResult = { outcome: 'sent' } | { outcome: 'retry' | 'failed'; reason: string };

export interface SmsSender {
  /** Never rejects. */
  send(message: OutgoingSms): Promise<SmsResult>;
}
