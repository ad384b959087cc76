import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import type { StoreLocation } from '../db/open';

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A place for a new database: a SQLite file, or a database of its own on the server at TEST_DATABASE_URL. */
export async function scratchDatabase(
  serverUrl = process.env.TEST_DATABASE_URL,
): Promise<StoreLocation & { remove(): Promise<void> }> {
  const dataDir = mkdtempSync(join(tmpdir(), 'lending-'));
  const name = `test_${randomBytes(8).toString('hex')}`;
  if (serverUrl) await administer(serverUrl, `create database ${name}`);
  return {
    dataDir,
    databaseUrl: serverUrl && Object.assign(new URL(serverUrl), { pathname: name }).href,
    async remove() {
      rmSync(dataDir, { recursive: true, force: true });
      if (serverUrl) await administer(serverUrl, `drop database ${name} with (force)`);
    },
  };
}
