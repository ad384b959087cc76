import { type Account, type Day, identifyInstalments } from '@lending/core';
import type { Db } from '../../../db/tables';
import { readHistory } from '../../base/audit/history';
import { readLoanLife } from './changes';
import { unpaidFees } from './check-fees';
import { readInstalments } from '../loans/instalments';
import { loanTermsOf } from '../loans/terms';
import { presentPayment, selectPayments, type Viewer } from '../payments/queries';
import { getAccountRow, presentAccount } from './queries';

export async function getAccount(
  db: Db,
  viewer: Viewer,
  id: string,
  today: Day,
  latestPayments?: number,
): Promise<Account> {
  const { scope } = viewer;
  const row = await getAccountRow(db, scope, id);
  const instalments = await readInstalments(db, row.number);
  const payments = await selectPayments(db, scope)
    .where('payments.accountId', '=', id)
    .orderBy('payments.number', 'desc')
    .$call((all) => (latestPayments ? all.limit(latestPayments) : all))
    .execute();
  return {
    terms: loanTermsOf(row),
    serialNumber: row.serialNumber,
    ...presentAccount(scope, row, instalments, today),
    ...(await readLoanLife(db, viewer, row, { instalments, today })),
    instalments: identifyInstalments(row.id, instalments),
    payments: payments.map((payment) => presentPayment(viewer, payment)),
    unpaidFees: await unpaidFees(db, row.clientId),
    history: scope.clientId ? [] : await readHistory(db, 'account', id),
  };
}
