import { accountNoOf, type Clearance, type Day, isRepaid, Refusal } from '@lending/core';
import type { Scope } from '../../../db/scope';
import type { Db, Row } from '../../../db/tables';
import { getAccountRow } from '../../books/accounts/queries';

/** A letter cannot be taken back, so none is given while the money behind it is in doubt. */
async function requireSettled(db: Db, account: Row<'accounts'>): Promise<void> {
  const entries = db.selectFrom('journal').where('accountNumber', '=', account.number);
  const verifying = await entries
    .innerJoin('payments', 'payments.id', 'journal.paymentId')
    .select('payments.id')
    .where('payments.status', '=', 'received_verifying')
    .executeTakeFirst();
  if (verifying)
    throw new Refusal(
      'conflict',
      'A payment is still being verified. The letter is ready once that is done.',
    );
  const { owed } = await db
    .selectFrom('postings')
    .select(({ fn }) => fn.sum<number | null>('amount').as('owed'))
    .where('clientId', '=', account.clientId)
    .where('book', '=', 'owed_by_clients')
    .executeTakeFirstOrThrow();
  if (owed && owed > 0)
    throw new Refusal(
      'conflict',
      'Money is still owed outside this account. The letter is ready once that is paid.',
    );
}

export async function getClearance(db: Db, scope: Scope, id: string, today: Day): Promise<Clearance> {
  const account = await getAccountRow(db, scope, id);
  if (!isRepaid(account) || !account.disbursedOn)
    throw new Refusal('conflict', 'A clearance letter is given once the account is repaid');
  await requireSettled(db, account);
  const { nationalId, serialNumber, repaidOn } = await db
    .selectFrom('applications')
    .innerJoin('clients', 'clients.id', 'applications.clientId')
    .select(['nationalId', 'serialNumber'])
    .select(({ selectFrom }) =>
      selectFrom('journal')
        .select(({ fn }) => fn.max('happenedOn').as('day'))
        .where('accountNumber', '=', account.number)
        .where('balanceChange', '<', 0)
        .as('repaidOn'),
    )
    .where('applications.id', '=', account.applicationId)
    .executeTakeFirstOrThrow();
  const { clientName, product, itemDescription, principal } = account;
  return {
    clientName,
    nationalId: nationalId ?? '',
    accountNo: accountNoOf(account.number),
    product,
    itemDescription,
    serialNumber,
    principal,
    startedOn: account.disbursedOn,
    repaidOn: repaidOn ?? account.bookedOn ?? today,
    issuedOn: today,
  };
}
