import { EVERYONE, MANAGERS, STAFF } from '@lending/core';
import { AccountScreen } from '@/screens/accounts/AccountScreen';
import { AccountsScreen } from '@/screens/accounts/AccountsScreen';
import { StatementScreen } from '@/screens/accounts/StatementScreen';
import { CashCountScreen } from '@/screens/cash/CashCountScreen';
import { CashHolderScreen } from '@/screens/cash/CashHolderScreen';
import { CashCountsScreen } from '@/screens/cash/CashCountsScreen';
import { RefusedCashScreen } from '@/screens/cash/RefusedCashScreen';
import { ChangeLoanScreen } from '@/screens/loan-changes/ChangeLoanScreen';
import { RescheduleScreen } from '@/screens/loan-changes/RescheduleScreen';
import { CorrectPaymentScreen } from '@/screens/payments/CorrectPaymentScreen';
import { ReceiptScreen } from '@/screens/payments/ReceiptScreen';
import { RecordPaymentScreen } from '@/screens/payments/RecordPaymentScreen';
import { RepeatedReferencesScreen } from '@/screens/payments/RepeatedReferencesScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Accounts: { filter?: string; branchId?: string; officerId?: string; groupId?: string } | undefined;
    Account: { id: string };
    Statement: { accountId: string };
    ChangeLoan: { accountId: string };
    Reschedule: { accountId: string };
    RecordPayment: { accountId: string; portion?: string };
    Receipt: { id: string };
    Collections: { branchId?: string; officerId?: string; groupId?: string; day?: string } | undefined;
    CorrectPayment: { id: string };
    CashCounts: undefined;
    CashCount: { id: string };
    /** A staff member's id. */
    CashHolder: { id: string };
    RefusedCash: undefined;
    RepeatedReferences: undefined;
  }
}

export const accountsScreens: ScreenTable = {
  Accounts: { component: AccountsScreen, path: 'accounts', roles: STAFF },
  Account: { component: AccountScreen, path: 'accounts/:id', roles: EVERYONE },
  Statement: { component: StatementScreen, path: 'accounts/:accountId/statement', roles: EVERYONE },
  RecordPayment: { component: RecordPaymentScreen, path: 'accounts/:accountId/record-payment', roles: STAFF },
  ChangeLoan: { component: ChangeLoanScreen, path: 'accounts/:accountId/change', roles: MANAGERS },
  Reschedule: { component: RescheduleScreen, path: 'accounts/:accountId/reschedule', roles: MANAGERS },
  Receipt: { component: ReceiptScreen, path: 'receipts/:id', roles: EVERYONE },
  CashCounts: { component: CashCountsScreen, path: 'cash-counts', roles: STAFF },
  CashCount: { component: CashCountScreen, path: 'cash-counts/:id', roles: STAFF },
  CashHolder: { component: CashHolderScreen, path: 'cash-holders/:id', roles: STAFF },
  CorrectPayment: { component: CorrectPaymentScreen, path: 'receipts/:id/correct', roles: MANAGERS },
  RefusedCash: { component: RefusedCashScreen, path: 'refused-cash', roles: MANAGERS },
  RepeatedReferences: { component: RepeatedReferencesScreen, path: 'repeated-references', roles: MANAGERS },
};
