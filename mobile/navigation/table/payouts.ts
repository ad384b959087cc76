import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Disburse: { applicationId: string };
    Withdrawals: undefined;
    Withdrawal: { id: string };
    Profile: undefined;
    Attention: undefined;
  }
}

export const payoutsScreens: ScreenTable = {};
