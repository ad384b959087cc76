import { MANAGERS, STAFF } from '@lending/core';
import { BatchesScreen } from '@/screens/payment-batches/BatchesScreen';
import { BatchScreen } from '@/screens/payment-batches/BatchScreen';
import { NewBatchScreen } from '@/screens/payment-batches/NewBatchScreen';
import { AmountDifferencesScreen } from '@/screens/provider-statements/AmountDifferencesScreen';
import { ProviderStatementScreen } from '@/screens/provider-statements/ProviderStatementScreen';
import { FindReferenceScreen } from '@/screens/unmatched-money/FindReferenceScreen';
import { KnownPayersScreen } from '@/screens/unmatched-money/KnownPayersScreen';
import { UnmatchedMoneyScreen } from '@/screens/unmatched-money/UnmatchedMoneyScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    ProviderStatement: undefined;
    AmountDifferences: undefined;
    UnmatchedMoney: undefined;
    KnownPayers: undefined;
    FindReference: undefined;
    Batches: undefined;
    NewBatch: undefined;
    Batch: { id: string };
  }
}

export const bulkScreens: ScreenTable = {
  ProviderStatement: { component: ProviderStatementScreen, path: 'provider-statement', roles: MANAGERS },
  AmountDifferences: { component: AmountDifferencesScreen, path: 'amount-differences', roles: MANAGERS },
  UnmatchedMoney: { component: UnmatchedMoneyScreen, path: 'unmatched-money', roles: MANAGERS },
  KnownPayers: { component: KnownPayersScreen, path: 'remembered-payers', roles: MANAGERS },
  FindReference: { component: FindReferenceScreen, path: 'find-reference', roles: STAFF },
  Batches: { component: BatchesScreen, path: 'batches', roles: STAFF },
  NewBatch: { component: NewBatchScreen, path: 'new-batch', roles: STAFF },
  Batch: { component: BatchScreen, path: 'batches/:id', roles: STAFF },
};
