import { randomUUID } from 'node:crypto';
import { type PotAmounts, potsIn } from '@lending/core';
import type { Json } from './api';
import type { Team } from './lender';

/** Cash, recorded by the first officer. */
export function payInto(
  { officer }: Team,
  clientId: string,
  pot: string,
  amount: number,
  fields?: object,
): Promise<Json> {
  return officer.post(`/clients/${clientId}/pots/${pot}/payments`, {
    id: randomUUID(),
    channel: 'cash',
    amount,
    ...fields,
  });
}

/** Turns savings on, and makes a member with this much in their pots. Returns the client's id. */
export async function addMember(
  team: Team,
  pots: Partial<PotAmounts> = {},
  clientId?: string,
): Promise<string> {
  await team.admin.patch('/organization', { savingsOn: true });
  const id: string = clientId ?? (await team.addClient()).id;
  await team.officer.post(`/clients/${id}/membership`);
  for (const pot of potsIn(pots)) await payInto(team, id, pot, pots[pot] ?? 0);
  return id;
}
