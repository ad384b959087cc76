import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import type { QueryResult } from 'kysely';
import type { RunSql } from './sqlite-dialect';
import { createRunner } from './sqlite-runner';

/** A long read passes over its pages once, so a larger cache would only hold memory. */
const CACHE_KB = 2000;

const THREAD = `
  const { parentPort, workerData } = require('node:worker_threads');
  const Database = require(workerData.driver);
  const database = new Database(workerData.file, { readonly: true });
  database.pragma('temp_store = MEMORY');
  database.pragma('cache_size = -${CACHE_KB}');
  const run = (${createRunner.toString()})(database);
  parentPort.on('message', ({ sql, parameters }) => {
    try {
      parentPort.postMessage({ result: run(sql, parameters) });
    } catch (error) {
      parentPort.postMessage({ failure: { message: error.message, code: error.code } });
    }
  });
`;

interface Answer {
  result: QueryResult<unknown>;
  failure?: { message: string; code?: string };
}

/** A read-only connection on a thread of its own, started at first use. It answers one query at a time. */
export function openReaderThread(file: string): { run: RunSql; close(): Promise<void> } {
  let thread: Worker | undefined;
  const start = (): Worker => {
    const driver = createRequire(import.meta.url).resolve('better-sqlite3');
    return new Worker(THREAD, {
      eval: true,
      execArgv: [],
      resourceLimits: { maxYoungGenerationSizeMb: 4 },
      workerData: { driver, file },
    }).once('exit', () => {
      thread = undefined;
    });
  };

  return {
    async run(sql, parameters) {
      thread ??= start();
      thread.postMessage({ sql, parameters });
      const [{ result, failure }] = (await once(thread, 'message')) as [Answer];
      if (failure) throw Object.assign(new Error(), failure);
      return result;
    },
    close: async () => void (await thread?.terminate()),
  };
}
