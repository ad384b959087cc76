import { EventEmitter } from 'node:events';
import { pino } from 'pino';
import { z } from 'zod';
import { systemClock } from '../clock';
import type { Context } from '../context';
import { openStore } from '../db/open';
import { createKannelSender } from '../providers/kannel';

const environmentSchema = z.object({
  DATABASE_URL: z.string().optional(),
  PUBLIC_URL: z.url().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  SMS_URL: z.url().optional(),
  SMS_USERNAME: z.string().default(''),
  SMS_PASSWORD: z.string().default(''),
  SMS_FROM: z.string().default(''),
});

export function readEnvironment(): z.output<typeof environmentSchema> {
  const result = environmentSchema.safeParse(process.env);
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));
}

export async function openContext(dataDir: string): Promise<Context> {
  const settings = readEnvironment();
  const { SMS_URL: url, SMS_USERNAME: username, SMS_PASSWORD: password, SMS_FROM: from } = settings;
  return {
    store: await openStore({ dataDir, databaseUrl: settings.DATABASE_URL }),
    clock: systemClock,
    log: pino({ level: settings.LOG_LEVEL }),
    sms: url ? createKannelSender({ url, username, password, from }) : null,
    publicUrl: settings.PUBLIC_URL?.replace(/\/$/, '') ?? null,
    standInUrl: null,
    wake: new EventEmitter(),
  };
}

/** For a command that does one thing and ends. */
export async function withContext(dataDir: string, work: (context: Context) => Promise<void>): Promise<void> {
  const context = await openContext(dataDir);
  try {
    await work(context);
  } finally {
    await context.store.close();
  }
}
