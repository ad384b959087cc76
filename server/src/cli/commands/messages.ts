import { Command } from 'commander';
import type { Context } from '../../context';
import { SECURITY_SMS_JOB } from '../../features/base/sms/outbox';
import { withContext } from '../environment';
import { dataOption } from '../options';

const SHOWN = 50;

/** The newest unsent messages after `afterNumber`, oldest first. Security codes are never crowded out by the rest. */
async function readWaiting(
  { store, clock }: Context,
  afterNumber = 0,
): Promise<{ number: number; line: string }[]> {
  const now = clock.now().toISOString();
  const rows = await store.db
    .selectFrom('sms')
    .select(['number', 'phone', 'text', 'createdAt'])
    .where('nextAttemptAt', 'is not', null)
    .where('number', '>', afterNumber)
    .where((eb) => eb('expiresAt', 'is', null).or('expiresAt', '>', now))
    .orderBy('priority')
    .orderBy('number', 'desc')
    .limit(SHOWN)
    .execute();
  return rows
    .sort((a, b) => a.number - b.number)
    .map(({ number, phone, text, createdAt }) => ({ number, line: `${createdAt}  To ${phone}  ${text}` }));
}

/** For an operator at a terminal, on a server with no SMS sender. Piped output is a log, and gets no codes. */
export function showMessagesAsTheyWait(context: Context): void {
  if (context.sms || !process.stdout.isTTY) return;
  let shownUpTo = 0;
  async function showNew(): Promise<void> {
    for (const { number, line } of await readWaiting(context, shownUpTo)) {
      if (number > shownUpTo) console.log(line);
      shownUpTo = Math.max(shownUpTo, number);
    }
  }
  context.wake.on(SECURITY_SMS_JOB, () => {
    showNew().catch((error: unknown) => context.log.error({ err: error }, 'could not show waiting messages'));
  });
}

export const messagesCommand = new Command('messages')
  .description('show the SMS that are waiting to be sent, security codes included')
  .addOption(dataOption())
  .action(({ data }: { data: string }) =>
    withContext(data, async (context) => {
      const waiting = await readWaiting(context);
      console.log(waiting.map(({ line }) => line).join('\n') || 'No messages are waiting.');
      if (waiting.length === SHOWN) console.log(`Only the newest ${SHOWN} are shown.`);
    }),
  );
