import type { Instant, Json } from './columns';

export interface AccessTables {
  logins: {
    id: string;
    orgId: string;
    staffId: string | null;
    clientId: string | null;
    passwordHash: string | null;
    setupCodeHash: string | null;
    setupCodeExpiresAt: Instant | null;
  };
  authenticators: {
    loginId: string;
    /** Base32. */
    secret: string;
    /** False until its owner has typed one of its codes. */
    confirmed: boolean;
    /** The 30-second step of the last code that was used. */
    lastStep: number;
    /** Of the recovery codes that are left. */
    recoveryHashes: Json;
  };
  lockouts: {
    /** A login's id, or a stand-in for a phone number or e-mail that has none. */
    subject: string;
    failures: number;
    lockedUntil: Instant | null;
    createdAt: Instant;
  };
  challenges: {
    idHash: string;
    purpose: 'sign_in' | 'set_password' | 'change_phone';
    /** Where its codes go. */
    phone: string;
    /** Each login that it may open, with a digest of what that login's secrets were at the time. */
    stamps: Json;
    codeHash: string;
    codesSent: number;
    sentAt: Instant;
    createdAt: Instant;
  };
  sessions: {
    id: string;
    tokenHash: string;
    loginId: string;
    device: string;
    keepSignedIn: boolean;
    createdAt: Instant;
    lastSeenAt: Instant;
    passwordEnteredAt: Instant;
    expiresAt: Instant;
  };
}
