import { type Goods, paidPctOf, sum } from '@lending/core';
import type { Db, Row } from '../../../db/tables';
import { changeRefusal, readChanges } from '../../books/loans/changes';
import { paidOf } from '../../books/loans/instalments';
import { cancelRefusal } from '../payouts/cancel';

type Account = Row<'accounts'>;

export async function penaltiesPaidOn(db: Db, { number }: Account): Promise<number> {
  const postings = await db
    .selectFrom('journal')
    .innerJoin('postings', 'postings.entryNumber', 'journal.number')
    .select('postings.amount')
    .where('accountNumber', '=', number)
    .where('book', '=', 'penalties')
    .execute();
  return 0 - sum(postings.map(({ amount }) => amount));
}

async function readRepossession(db: Db, { number, repossessedOn }: Account): Promise<Goods['repossession']> {
  if (!repossessedOn) return null;
  const record = (await readChanges(db, number)).findLast(({ kind }) => kind === 'repossession');
  const { condition } = JSON.parse(record?.asked ?? '{}') as { condition: string };
  return { day: repossessedOn, condition };
}

export async function readForSale(db: Db, account: Account): Promise<Goods['forSale']> {
  const { applicationId, clientId } = account;
  const sold = await db
    .selectFrom('accounts')
    .innerJoin('payments', 'payments.accountId', 'accounts.id')
    .innerJoin('goodsSales', 'goodsSales.paymentId', 'payments.id')
    .select(['collateralId', 'accounts.id as accountId'])
    .where('accounts.clientId', '=', clientId)
    .where('reversedAt', 'is', null)
    .execute();
  const seized = await db
    .selectFrom('pledges')
    .innerJoin('collateral', 'collateral.id', 'pledges.collateralId')
    .select(['collateralId', 'description'])
    .where('pledges.applicationId', '=', applicationId)
    .where('custody', '=', 'seized')
    .orderBy('description')
    .execute();
  const unsold = seized.filter(
    (item) => !sold.some(({ collateralId }) => collateralId === item.collateralId),
  );
  if (!account.repossessedOn || sold.some((sale) => sale.accountId === account.id && !sale.collateralId))
    return unsold;
  const { itemDescription } = await db
    .selectFrom('applications')
    .select('itemDescription')
    .where('id', '=', applicationId)
    .executeTakeFirstOrThrow();
  return [{ collateralId: null, description: itemDescription ?? 'The goods' }, ...unsold];
}

export async function readGoods(db: Db, account: Account): Promise<Goods> {
  const { deposit, totalDue, bookedOn } = account;
  const towardPrice = bookedOn ? deposit + paidOf(account) : 0;
  return {
    paid: towardPrice + (await penaltiesPaidOn(db, account)),
    deposit,
    fullPrice: deposit + totalDue,
    paidPct: paidPctOf(towardPrice, deposit + totalDue),
    repossession: await readRepossession(db, account),
    cancellable: !changeRefusal(account) && !(await cancelRefusal(db, account)),
    forSale: await readForSale(db, account),
  };
}
