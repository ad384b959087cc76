import { hash } from '@node-rs/argon2';

// The library's default algorithm is argon2id.
const COST = { memoryCost: 46 * 1024, timeCost: 1, parallelism: 1 };

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), COST);
}
