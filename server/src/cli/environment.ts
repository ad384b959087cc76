import { EventEmitter } from 'node:events';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import type { CopyCommand } from '../backup/copy';
import { type BackupSource, postgresSource, sqliteSource } from '../backup/sources';
import { systemClock } from '../clock';
import type { Context } from '../context';
import { backupFolder, databaseFile } from '../db/folder';
import { openStore } from '../db/open';
import type { PostgresAccess } from '../db/postgres-tools';
import type { Store } from '../db/store';
import type { HttpSettings } from '../http/app';
import { DEFAULT_RATE_LIMITS, LOWEST_RATE_LIMITS, type RateLimits } from '../http/rate-limits';
import { createKannelSender } from '../providers/kannel';
import type { SmsSender } from '../providers/sms';
import { readSmsDescription } from '../providers/sms-description';
import { createSmsSender } from '../providers/sms-sender';
import { openLog } from './log';

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an address that starts with http:// or https://',
});
const wholeNumber = z
  .string()
  .regex(/^\d{1,9}$/, 'must be a whole number')
  .transform(Number);

const rateLimit = (kind: keyof RateLimits): z.ZodType<number> =>
  wholeNumber
    .refine((limit) => limit >= LOWEST_RATE_LIMITS[kind], `must be at least ${LOWEST_RATE_LIMITS[kind]}`)
    .default(DEFAULT_RATE_LIMITS[kind]);
const addressList = z
  .string()
  .transform((text) => text.split(',').map((address) => address.trim()))
  .refine(
    (list) => z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])).safeParse(list).success,
    "must list the proxy's addresses or ranges, like 127.0.0.1,10.0.0.0/8",
  );

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  BACKUP_COMMAND: z.string().optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUP_KEEP: wholeNumber.default(14),
  PUBLIC_URL: webAddress.optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  TRUST_PROXY: addressList.optional(),
  RATE_LIMIT: rateLimit('other'),
  SIGN_IN_RATE_LIMIT: rateLimit('signIn'),
  SMS_SENDER_FILE: z.string().optional(),
  SMS_URL: webAddress.optional(),
  SMS_USERNAME: z.string().default(''),
  SMS_PASSWORD: z.string().default(''),
  SMS_FROM: z.string().default(''),
});

export function readEnvironment(): z.output<typeof environmentSchema> {
  // A line such as `SMS_URL=` in a settings file leaves it unset.
  const given = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = environmentSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '));
}

export function readHttpLimits(): Pick<HttpSettings, 'trustProxy' | 'rateLimits'> {
  const { TRUST_PROXY, RATE_LIMIT, SIGN_IN_RATE_LIMIT } = readEnvironment();
  return { trustProxy: TRUST_PROXY, rateLimits: { signIn: SIGN_IN_RATE_LIMIT, other: RATE_LIMIT } };
}

export function backupFolderOf(dataDir: string): string {
  return readEnvironment().BACKUP_DIR ?? backupFolder(dataDir);
}

export function readCopyCommand(): CopyCommand | undefined {
  const command = readEnvironment().BACKUP_COMMAND;
  return command ? { command, env: process.env } : undefined;
}

async function openSmsSender(): Promise<SmsSender | null> {
  const { SMS_SENDER_FILE: file, SMS_URL: url, SMS_USERNAME, SMS_PASSWORD, SMS_FROM } = readEnvironment();
  const account = { username: SMS_USERNAME, password: SMS_PASSWORD, from: SMS_FROM };
  if (file && url) throw new Error('Set SMS_SENDER_FILE or SMS_URL, not both');
  if (!file) return url ? createKannelSender({ url, ...account }) : null;
  return createSmsSender(readSmsDescription(new TextDecoder().decode(await readFile(file))), account);
}

/** Null on SQLite. */
export function readPostgresAccess(): PostgresAccess | null {
  const databaseUrl = readEnvironment().DATABASE_URL;
  return databaseUrl ? { databaseUrl, env: process.env } : null;
}

export function backupSourceOf(store: Store, dataDir: string): BackupSource {
  const postgres = readPostgresAccess();
  return postgres ? postgresSource(store.db, postgres) : sqliteSource(databaseFile(dataDir));
}

export async function openContext(dataDir: string): Promise<Context> {
  const settings = readEnvironment();
  const sms = await openSmsSender();
  return {
    store: await openStore({ dataDir, databaseUrl: settings.DATABASE_URL }),
    clock: systemClock,
    log: openLog(settings.LOG_LEVEL),
    sms,
    dataDir,
    publicUrl: settings.PUBLIC_URL?.replace(/\/$/, '') ?? null,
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
