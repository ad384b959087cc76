import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Accounts: { filter?: string; branchId?: string } | undefined;
    Account: { id: string };
    Statement: { accountId: string };
    RecordPayment: { accountId: string };
    Receipt: { id: string };
    Collections: { branchId?: string; day?: string } | undefined;
    CashCounts: undefined;
  }
}

export const accountsScreens: ScreenTable = {};
