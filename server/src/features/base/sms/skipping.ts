import type { Db, Row } from '../../../db/tables';

type Message = Row<'sms'>;

export const SKIP_REASONS = {
  switchedOff: 'Reminders are switched off',
  paid: 'It was paid before the reminder went',
};

export function skipped(reason: string): Pick<Message, 'status' | 'nextAttemptAt' | 'failureReason'> {
  return { status: 'skipped', nextAttemptAt: null, failureReason: reason };
}

/** Logs as skipped the reminders that were switched off or paid while they waited, and returns the rest. */
export async function skipUnwanted(tx: Db, messages: Message[]): Promise<Message[]> {
  const reminders = messages.filter(({ kind }) => kind === 'reminder');
  if (reminders.length === 0) return messages;
  const accounts = await tx
    .selectFrom('accounts')
    .innerJoin('clients', 'clients.id', 'accounts.clientId')
    .select(['accounts.number', 'accounts.oldestUnpaidDue', 'clients.reminderSmsOn'])
    .where(
      'accounts.number',
      'in',
      reminders.map(({ accountNumber }) => accountNumber as number),
    )
    .execute();

  function reasonToSkip({ accountNumber, dueDate }: Message): string | null {
    const account = accounts.find(({ number }) => number === accountNumber);
    if (!account?.reminderSmsOn) return SKIP_REASONS.switchedOff;
    return account.oldestUnpaidDue && dueDate && account.oldestUnpaidDue <= dueDate
      ? null
      : SKIP_REASONS.paid;
  }

  for (const reason of Object.values(SKIP_REASONS)) {
    const numbers = reminders.filter((row) => reasonToSkip(row) === reason).map(({ number }) => number);
    if (numbers.length > 0)
      await tx.updateTable('sms').set(skipped(reason)).where('number', 'in', numbers).execute();
  }
  return messages.filter((row) => row.kind !== 'reminder' || !reasonToSkip(row));
}
