import { CUSTOMERS, EVERYONE, MANAGERS } from '@lending/core';
import { CheckoutScreen } from '@/screens/checkout/CheckoutScreen';
import { PaymentsScreen } from '@/screens/checkout/PaymentsScreen';
import { PaymentStatusScreen } from '@/screens/checkout/PaymentStatusScreen';
import { StuckPaymentsScreen } from '@/screens/checkout/StuckPaymentsScreen';
import { CustomerHomeScreen } from '@/screens/customer-home/CustomerHomeScreen';
import { HeldMoneyScreen } from '@/screens/held-money/HeldMoneyScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    CustomerHome: undefined;
    Payments: undefined;
    /** `amount` is in minor units. Without it, checkout offers what is due. `wallet` is a number other than the client's. */
    Checkout: { accountId: string; amount?: string; wallet?: string };
    PaymentStatus: { id: string };
    HeldMoney: undefined;
    StuckPayments: undefined;
  }
}

export const checkoutScreens: ScreenTable = {
  CustomerHome: { component: CustomerHomeScreen, path: '', roles: CUSTOMERS },
  Payments: { component: PaymentsScreen, path: 'payments', roles: CUSTOMERS },
  Checkout: { component: CheckoutScreen, path: 'accounts/:accountId/checkout', roles: EVERYONE },
  PaymentStatus: { component: PaymentStatusScreen, path: 'payments/:id', roles: EVERYONE },
  HeldMoney: { component: HeldMoneyScreen, path: 'held-money', roles: MANAGERS },
  StuckPayments: { component: StuckPaymentsScreen, path: 'stuck-payments', roles: MANAGERS },
};
