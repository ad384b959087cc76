import type { Organization, Role } from '@lending/core';
import type { Scope } from './db/scope';

export interface Actor {
  kind: 'staff' | 'customer' | 'gateway' | 'system';
  id: string | null;
}

/** On whose behalf something is done. */
export interface Author {
  organization: Organization;
  actor: Actor;
  /** True where the request's session found no message reworded, which spares each SMS a read. */
  hasStandardWordings?: boolean;
}

/** A signed-in person. */
export interface Caller extends Author {
  /** The staff member's or the client's id. */
  id: string;
  /** A staff member's name, where it came with their session. */
  staffName?: string | null;
  role: Role;
  readOnly: boolean;
  /** Present for a manager who must add an authenticator app before anything else. */
  needsAuthenticator?: true;
  scope: Scope;
  loginId: string;
  sessionId: string;
  passwordEnteredAt: string;
}

export function automatic(organization: Organization, kind: 'gateway' | 'system' = 'system'): Author {
  return { organization, actor: { kind, id: null } };
}
