import type { Ddl } from '../../ddl';
import { createAccessTables } from './access';
import { createCashTables } from './cash';
import { createCollateralTables } from './collateral';
import { createLendingTables } from './lending';
import { createMoneyTables } from './money';
import { createPayoutTables } from './payouts';
import { createPeopleTables } from './people';
import { createRecordTables } from './records';
import { createTransferTables } from './transfers';
import { createSearchIndex } from './search';
import { createCheckoutTables } from './checkout';

export async function firstRelease(ddl: Ddl): Promise<void> {
  await createPeopleTables(ddl);
  await createSearchIndex(ddl);
  await createAccessTables(ddl);
  await createLendingTables(ddl);
  await createCollateralTables(ddl);
  await createPayoutTables(ddl);
  await createMoneyTables(ddl);
  await createCashTables(ddl);
  await createTransferTables(ddl);
  await createCheckoutTables(ddl);
  await createRecordTables(ddl);
}
