import type { Change } from '../../../change';
import type { Row } from '../../../db/tables';
import { resubmitForNewPhone } from '../applications/steps';
import { outdatePayouts } from '../payouts/outdated';
import { auditPerson, findLoginOf, type Person, textPerson } from '../../people/access/logins';
import { endSessions } from '../../people/access/sessions';

/** The one way that anyone's number changes. The old number is told, and the person's other sessions end. */
export async function changePhone(
  change: Change,
  person: Person,
  { from, to, keepSessionId }: { from: string; to: string; keepSessionId?: string },
): Promise<void> {
  if (from === to) return;
  const { tx } = change;
  const table = person.kind === 'staff' ? 'staff' : 'clients';
  await tx.updateTable(table).set({ phone: to }).where('id', '=', person.id).execute();
  await auditPerson(change, person, 'phone_changed', { before: { phone: from }, after: { phone: to } });
  await textPerson(change, person, {
    phone: from,
    text: `Your phone number with us was changed to one ending ${to.slice(-3)}. If you did not ask for this, tell us at once.`,
  });
  const login = await findLoginOf(tx, person);
  if (login) await endSessions(tx, login.id, keepSessionId);
  if (person.kind === 'staff') return;
  await resubmitForNewPhone(change, person.id);
  await outdatePayouts(change, { clientId: person.id }, "The client's phone number changed");
}

/** Call it with the client locked, and with the number in E.164. */
export function changeClientPhone(
  change: Change,
  client: Pick<Row<'clients'>, 'id' | 'phone'>,
  to: string,
  keepSessionId?: string,
): Promise<void> {
  return changePhone(change, { kind: 'client', id: client.id }, { from: client.phone, to, keepSessionId });
}
