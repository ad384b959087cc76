import { type Me, utcOffsetMinutes } from '@lending/core';
import type { Caller } from '../../caller';
import type { Context } from '../../context';

export async function readMe({ store, clock }: Context, caller: Caller): Promise<Me> {
  const { id, role, organization, scope } = caller;
  const person = await (role === 'customer'
    ? store.db
        .selectFrom('clients')
        .select(['fullName as name', 'phone', 'email'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow()
    : store.db
        .selectFrom('staff')
        .select(['name', 'phone', 'email'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow());
  const now = clock.now();
  return {
    ...person,
    id,
    role,
    branchIds: [...(scope.branchIds ?? [])],
    organization,
    serverTime: now.toISOString(),
    utcOffsetMinutes: utcOffsetMinutes(now, organization.timezone),
  };
}
