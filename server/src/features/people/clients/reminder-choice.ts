import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { recordAudit } from '../../base/audit/record';

/** Saves the choice with who made it and when. `client` comes from `lockClient`; it is returned as it now is. */
export async function setReminderChoice(
  change: Change,
  client: Row<'clients'>,
  reminderSmsOn: boolean,
): Promise<Row<'clients'>> {
  if (client.reminderSmsOn === reminderSmsOn) return client;
  const edits = {
    reminderSmsOn,
    reminderChangedBy: change.actor.kind === 'customer' ? 'customer' : 'staff',
    reminderChangedAt: change.now,
  } as const;
  await change.tx.updateTable('clients').set(edits).where('id', '=', client.id).execute();
  await recordAudit(change, {
    entity: 'client',
    entityId: client.id,
    action: reminderSmsOn ? 'reminders_switched_on' : 'reminders_switched_off',
    before: { reminderSmsOn: client.reminderSmsOn },
    after: { reminderSmsOn },
  });
  return { ...client, ...edits };
}
