import type { Change } from '../../../change';
import { auditPerson, findLoginOf, type Person, textPerson } from './logins';
import { endSessions } from './sessions';

export interface PhoneChange {
  from: string;
  to: string;
  keepSessionId?: string;
}

/** Goes with every change of anyone's number. The old number is told, and the person's other sessions end. */
export async function announcePhoneChange(
  change: Change,
  person: Person,
  { from, to, keepSessionId }: PhoneChange,
): Promise<void> {
  await auditPerson(change, person, 'phone_changed', { before: { phone: from }, after: { phone: to } });
  await textPerson(change, person, {
    phone: from,
    text: `Your phone number with us was changed to one ending ${to.slice(-3)}. If you did not ask for this, tell us at once.`,
  });
  const login = await findLoginOf(change.tx, person);
  if (login) await endSessions(change.tx, login.id, keepSessionId);
}
