import { join } from 'node:path';
import Database from 'better-sqlite3';
import { onTestFinished, vi } from 'vitest';
import { databaseFile } from '../db/folder';
import { endpoints } from '../features';
import type { Api, Json, Reply } from './api';
import { type Attempt, fresh } from './attempts';
import { makeEveryRecord } from './every-record';
import { expectationsFor, urlOf } from './every-route';
import { startLender } from './lender';

/** One writing route, on a lender whose records are as `makeEveryRecord` left them. */
export interface Write {
  attempt: Attempt;
  /** The OpenAPI schema of each field of its body. */
  fields: Record<string, Json>;
  /** Sends the route's first attempt as the customer or the administrator, with these fields changed. */
  send(changes?: object): Promise<Reply>;
  /** Puts the database back to before the first `send`. */
  undo(): Promise<unknown>;
  /** Every row of every table. */
  stored(): Record<string, string>;
}

export function tablesChanged(before: Record<string, string>, after: Record<string, string>): string[] {
  return Object.keys(after).filter((table) => before[table] !== after[table]);
}

// Checking a password or a session notes the time in these.
const NOT_RECORDS = ['sessions', 'lockouts'];

function readTables(database: Database.Database): Record<string, string> {
  const tables = database.prepare(
    `select name from pragma_table_list where type = 'table' and schema = 'main'`,
  );
  const names = (tables.pluck().all() as string[]).filter((name) => !NOT_RECORDS.includes(name));
  return Object.fromEntries(
    names.map((name) => [name, JSON.stringify(database.prepare(`select * from "${name}"`).raw().all())]),
  );
}

/** A field of a body may be wrapped, so as to allow null. */
export const propertiesOf = (schema: Json): Record<string, Json> =>
  schema?.properties ?? schema?.anyOf?.[0].properties ?? {};

/**
 * Runs `examine` on each signed-in writing route that `applies`, and returns the faults that it names.
 * The database is put back for each, which only SQLite can do quickly, so this always runs there.
 */
export async function examineEveryWrite(
  applies: (name: string, attempt: Attempt, fields: Write['fields']) => boolean,
  examine: (write: Write) => Promise<string[]>,
): Promise<string[]> {
  vi.stubEnv('TEST_DATABASE_URL', undefined);
  const lender = await startLender({ rateLimits: { other: 1e9, signIn: 1e9 } });
  const records = await makeEveryRecord(lender);
  const expectations = expectationsFor(records);
  const { paths } = await lender.nobody.get('/openapi.json');
  const customer = lender.customer(records.client.id);
  const { admin, manager, secondManager, officer, secondOfficer } = lender;
  for (const api of [customer, admin, manager, secondManager, officer, secondOfficer]) await api.get('/me');
  await lender.work();

  const file = databaseFile(lender.location.dataDir);
  const live = new Database(file);
  const copyOf = async (name: string): Promise<() => Promise<unknown>> => {
    const copy = join(lender.location.dataDir, name);
    await live.backup(copy);
    return async () => {
      const saved = new Database(copy);
      await saved.backup(file).finally(() => saved.close());
    };
  };
  const restart = await copyOf('start');
  onTestFinished(() => void live.close());

  const faults: string[] = [];
  for (const { route } of endpoints) {
    const { method, path, roles } = route;
    const name = `${method} ${path}`;
    const listed = expectations[name]?.[1];
    if (method === 'GET' || roles === 'public' || !listed) continue;
    const operation = paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
    const fields = propertiesOf(operation.requestBody?.content['application/json']?.schema);
    if (!applies(name, listed, fields)) continue;

    await restart();
    const attempt: Attempt & { by?: Api } = { ...listed, ...(await listed.given?.(lender)) };
    const url = await urlOf(path, attempt);
    const undo = await copyOf('scene');
    const api = attempt.by ?? (roles.includes('customer') ? customer : admin);
    const body = fields.id ? fresh(attempt.body) : attempt.body;
    const send: Write['send'] = (changes) =>
      api.request({ method, url, payload: changes ? { ...body, ...changes } : body });
    const found = await examine({ attempt, fields, send, undo, stored: () => readTables(live) });
    faults.push(...found.map((fault) => `${name} ${fault}`));
  }
  return faults;
}

export const describeReply = ({ status, body }: Reply): string =>
  `${status} ${JSON.stringify(body).slice(0, 150)}`;
