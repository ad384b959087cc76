/** Every way the server can say no, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid: 400,

  not_signed_in: 401,
  incorrect_details: 401,

  forbidden: 403,
  password_required: 403,
  authenticator_required: 403,
  own_application: 403,

  not_found: 404,

  conflict: 409,
  changed: 409,
  choose_login: 409,
  duplicate: 409,
  id_reused: 409,
  overpayment: 409,
  refused_cash: 409,
  quote_changed: 409,
  prompt_open: 409,
  check_limit: 409,
  not_connected: 409,

  too_large: 413,

  update_required: 426,

  locked: 429,
  too_fast: 429,

  internal: 500,
  unavailable: 503,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

export interface RefusalDetails {
  /** A message for each field at fault, keyed by its path in the request. */
  fields?: Record<string, string>;
  /** With `changed`: the present value of each field that is no longer as it was seen. */
  current?: Record<string, unknown>;
  retryAt?: string;
  retryAfterSeconds?: number;
  [extra: string]: unknown;
}

export interface RefusalBody extends RefusalDetails {
  code: RefusalCode;
  message: string;
}

/** An expected "no". Its message is shown to the user as it stands. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly details: RefusalDetails = {},
  ) {
    super(message);
  }

  get status(): number {
    return REFUSAL_STATUS[this.code];
  }

  get body(): RefusalBody {
    return { ...this.details, code: this.code, message: this.message };
  }
}

export function fieldRefusal(field: string, message: string, code: RefusalCode = 'invalid'): Refusal {
  return new Refusal(code, message, { fields: { [field]: message } });
}

/** For several fields at once. The first one's message stands for them all. */
export function fieldsRefusal(problems: Partial<Record<string, string>>): Refusal {
  const faults = Object.entries(problems).filter(
    (entry): entry is [string, string] => entry[1] !== undefined,
  );
  return new Refusal('invalid', faults[0]?.[1] ?? 'Check the fields', { fields: Object.fromEntries(faults) });
}

/** A record outside the caller's scope reads exactly like one that does not exist. */
export function found<T>(record: T | undefined | null, name: string): T {
  if (record === undefined || record === null) throw new Refusal('not_found', `${name} not found`);
  return record;
}
