import { randomUUID } from 'node:crypto';
import type { Api, Json } from './api';
import type { TestLender } from './lender';

export interface Attempt {
  /** Fills `:id` in the path. */
  id?: string | (() => Promise<string>);
  query?: Record<string, string>;
  body?: object;
  /** Sets the scene in which the call succeeds. It may return what to change in the attempt, and who calls. */
  given?: (lender: TestLender) => Promise<(Attempt & { by?: Api }) | void>;
  /** Its `:id` names nobody's record, so everyone who may call it gets an answer of their own. */
  ownerless?: true;
  /** Why this edit or decision needs no `seen`. */
  unseen?: string;
  /** Why a repeat of this write may have an effect of its own. */
  repeats?: string;
}

/** Who may call a route: customer, officer, manager, administrator, or the public. Written apart from the routes' own roles, on purpose. */
type Allowed = 'public' | 'c' | 'coma' | 'oma' | 'ma' | 'a';

export type Expectations = Record<string, [Allowed, ...Attempt[]]>;

export const of = ({ id }: Json, body?: object): Attempt => ({ id, body });
export const fresh = (body = {}): object => ({ id: randomUUID(), ...body });
/** For a step that is taken once, on a record whose figures cannot change. The repeat test proves the once. */
export const once = (attempt: Attempt): Attempt => ({ ...attempt, unseen: 'Taken once, on fixed figures' });
/** For a call that stores nothing that anyone reads as a record, such as a quote. */
export const asksOnly = (attempt: Attempt): Attempt => ({
  ...attempt,
  unseen: 'Only asks',
  repeats: 'Only asks',
});
export const inBranch = ({ branchId }: Json): Attempt => ({ query: { branchId } });
export const ofClient = ({ client }: Json): Attempt => ({ query: { clientId: client.id } });
export const searches = ({ client, account }: Json): Attempt[] =>
  ['private', client.phone, 'PRIVATE123', account.accountNo].map((search) => ({ query: { search } }));

export const reason = { reason: 'A good reason' };
export const note = { note: 'A good reason' };
export const reference = { reference: 'FT-1' };
export const code = { challengeId: 'none', code: '123456' };
export const person = { phone: '0701999777', name: 'New Person' };
export const cash = { channel: 'cash', amount: 10 };
