import { destination, type LevelWithSilent, type Logger, pino, stdTimeFunctions } from 'pino';

const BACKLOG_BYTES = 1024 * 1024;

/** One JSON object per line on standard output. */
export function openLog(level: LevelWithSilent): Logger {
  // A log on a full disk loses lines. Unheard, the error would end the server.
  const output = destination({ sync: true, maxLength: BACKLOG_BYTES }).on('error', () => {});
  const formatters = { level: (label: string) => ({ level: label }) };
  // PostgreSQL's detail quotes the row at fault, which may hold a client's data.
  const redact = { paths: ['err.detail'], remove: true };
  return pino({ level, formatters, redact, timestamp: stdTimeFunctions.isoTime }, output);
}
