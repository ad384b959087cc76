import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    CustomerHome: undefined;
    Payments: undefined;
    Checkout: { accountId: string; requestId?: string };
    PaymentStatus: { id: string };
  }
}

export const checkoutScreens: ScreenTable = {};
