import { type Cover, type Day, sum, takingOf } from '@lending/core';
import type { Db, Row } from '../../../db/tables';
import { readPayoff } from '../../books/loans/ending';
import { isFrozen } from '../../books/savings/cover';
import { readPots } from '../../books/savings/pots';

export async function readCover(db: Db, account: Row<'accounts'>, today: Day): Promise<Cover> {
  const rows = await db
    .selectFrom('covers')
    .innerJoin('clients', 'clients.id', 'covers.clientId')
    .select(['clientId', 'fullName as name', 'amount', 'held', 'taken', 'released'])
    .where('applicationId', '=', account.applicationId)
    .orderBy('searchName')
    .orderBy('clients.number')
    .execute();
  const frozen = isFrozen({ accountStatus: account.status, closedAs: account.closedAs });
  const parts = [];
  for (const { held, released, ...row } of account.cancelledAt ? [] : rows) {
    const { deposits } = await readPots(db, row.clientId);
    const own = row.clientId === account.clientId;
    const locked = Math.min(held, deposits.locked);
    // A guarantor answers for their pledge, and the borrower with all that they have free.
    parts.push({ ...row, own, locked, reach: locked + (own && !released ? deposits.free : 0) });
  }
  const [own, pledges] = [parts.filter((part) => part.own), parts.filter((part) => !part.own)];
  const running = frozen && !account.writtenOffOn && parts.length > 0;
  const owed = running ? (await readPayoff(db, account, today)).amount : account.recoverable;
  const taking = takingOf(
    owed,
    sum(own.map(({ reach }) => reach)),
    pledges.map(({ reach }) => reach),
  );
  const items = [
    ...own.map((part) => ({ ...part, takeable: taking.own })),
    ...pledges.map((part, index) => ({ ...part, takeable: taking.pledges[index] ?? 0 })),
  ];
  return { frozen, takeable: sum(items.map(({ takeable }) => takeable)), items };
}
