import type { Payment } from '@lending/core';
import type { Db } from '../../../db/tables';

/** The number that a prompt went to, where the customer chose one that is not their own. */
export async function otherWalletOf(
  db: Db,
  { id, accountId, clientId }: Payment,
): Promise<string | undefined> {
  const quote = await db
    .selectFrom('checkoutQuotes')
    .select('chosenPhone')
    .where((eb) => eb.and(accountId ? { accountId } : { memberId: clientId }))
    .where('paymentId', '=', id)
    .executeTakeFirst();
  return quote?.chosenPhone ?? undefined;
}
