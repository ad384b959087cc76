import type { Particulars } from '@lending/core';
import type { Change } from '../../../change';
import type { Db, Row } from '../../../db/tables';
import { tellGuarantorsOfStart } from '../guarantors/messages';
import { readGuarantors } from '../guarantors/queries';
import { latestWordingNumber } from './wording';

type Loan = Pick<Row<'accounts'>, 'applicationId' | 'clientId'>;

/** As they stand now. */
export async function readParticulars(
  db: Db,
  lenderName: string,
  { applicationId, clientId }: Loan,
): Promise<Particulars> {
  const client = await db
    .selectFrom('clients')
    .selectAll()
    .where('id', '=', clientId)
    .executeTakeFirstOrThrow();
  const collateral = await db
    .selectFrom('pledges')
    .innerJoin('collateral', 'collateral.id', 'pledges.collateralId')
    .select(['type', 'description', 'estimatedValue'])
    .where('applicationId', '=', applicationId)
    .orderBy('collateral.number')
    .execute();
  const guarantors = (await readGuarantors(db, applicationId))
    .filter(({ answer }) => answer !== 'declined')
    .map(({ name, phone, nationalId, amount }) => ({ name, phone, nationalId, amount }));
  const { fullName: name, phone, nationalId, address } = client;
  return {
    lenderName,
    borrower: { name, phone, nationalId: nationalId ?? '', address },
    guarantors,
    collateral,
  };
}

/** The loan has started: fixes what its agreement says, and tells its guarantors. */
export async function concludeAgreement(
  change: Change,
  account: Row<'accounts'> & { clientName: string },
): Promise<void> {
  const { tx, organization } = change;
  const fixed = {
    particulars: JSON.stringify(await readParticulars(tx, organization.name, account)),
    wordingNumber: await latestWordingNumber(tx, organization.id),
  };
  // An account whose payout came back starts a second time.
  await tx
    .insertInto('agreements')
    .values({ accountId: account.id, ...fixed })
    .onConflict((conflict) => conflict.column('accountId').doUpdateSet(fixed))
    .execute();
  await tellGuarantorsOfStart(change, account, await readGuarantors(tx, account.applicationId));
}
