import { createHash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ordered by time, which keeps indexes compact. */
export function newId(): string {
  return v7();
}

/** 256 random bits. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** The form in which a random secret is stored. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}
