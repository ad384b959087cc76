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
}

/** A signed-in person. */
export interface Caller extends Author {
  /** The staff member's or the client's id. */
  id: string;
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
