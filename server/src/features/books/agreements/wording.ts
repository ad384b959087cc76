import type { Wording } from '@lending/core';
import type { Db } from '../../../db/tables';

/** Printed until a lender writes its own. Loans that started under it keep it, so it is never edited. */
const FIRST_WORDING: Wording = {
  cashLoan:
    'The borrower agrees to repay the total above, in the amounts and on the days in the schedule. ' +
    'Any collateral and guarantors named here stand behind this loan until it is repaid.',
  creditSale:
    'The buyer agrees to pay the total above, in the amounts and on the days in the schedule. ' +
    'Any collateral and guarantors named here stand behind this sale until it is paid for.',
};

/** Null while the first wording is in force. */
export async function latestWordingNumber(db: Db, orgId: string): Promise<number | null> {
  const latest = await db
    .selectFrom('wordings')
    .select('number')
    .where('orgId', '=', orgId)
    .orderBy('number', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest?.number ?? null;
}

export async function readWording(db: Db, number: number | null): Promise<Wording> {
  if (number === null) return FIRST_WORDING;
  return db
    .selectFrom('wordings')
    .select(['cashLoan', 'creditSale'])
    .where('number', '=', number)
    .executeTakeFirstOrThrow();
}

export async function addWording(tx: Db, orgId: string, wording: Wording): Promise<void> {
  await tx
    .insertInto('wordings')
    .values({ ...wording, orgId })
    .execute();
}
