import { ADMINS, EVERYONE, STAFF } from '@lending/core';
import { MemberRequestsScreen } from '@/screens/members/MemberRequestsScreen';
import { MemberScreen } from '@/screens/members/MemberScreen';
import { MembersScreen } from '@/screens/members/MembersScreen';
import { PayInScreen } from '@/screens/members/PayInScreen';
import { PotCheckoutScreen } from '@/screens/members/PotCheckoutScreen';
import { PotScreen } from '@/screens/members/PotScreen';
import { PotWithdrawalScreen } from '@/screens/members/PotWithdrawalScreen';
import { SavingsSettingsScreen } from '@/screens/members/SavingsSettingsScreen';
import { LeaveScreen, WithdrawScreen } from '@/screens/members/WithdrawScreens';
import type { ScreenTable } from '../screen';

type PotParams = { clientId: string; pot: string };

declare module '../screen' {
  interface ScreenParams {
    SavingsSettings: undefined;
    Members: undefined;
    Member: { clientId: string };
    Leave: { clientId: string };
    Pot: PotParams;
    PayIn: PotParams;
    /** With an `amount` in minor units, it opens on the total. */
    PotCheckout: PotParams & { amount?: string; wallet?: string };
    Withdraw: PotParams;
    MemberRequests: { clientId?: string; kind?: 'withdrawals' | 'transfers' } | undefined;
    PotWithdrawal: { id: string };
  }
}

export const membersScreens: ScreenTable = {
  SavingsSettings: { component: SavingsSettingsScreen, path: 'savings-settings', roles: ADMINS },
  Members: { component: MembersScreen, path: 'members', roles: STAFF },
  Member: { component: MemberScreen, path: 'members/:clientId', roles: STAFF },
  Leave: { component: LeaveScreen, path: 'members/:clientId/leave', roles: STAFF },
  Pot: { component: PotScreen, path: 'members/:clientId/pots/:pot', roles: EVERYONE },
  PayIn: { component: PayInScreen, path: 'members/:clientId/pots/:pot/pay', roles: STAFF },
  PotCheckout: {
    component: PotCheckoutScreen,
    path: 'members/:clientId/pots/:pot/checkout',
    roles: EVERYONE,
  },
  Withdraw: { component: WithdrawScreen, path: 'members/:clientId/pots/:pot/withdraw', roles: EVERYONE },
  MemberRequests: { component: MemberRequestsScreen, path: 'requests', roles: STAFF },
  PotWithdrawal: { component: PotWithdrawalScreen, path: 'requests/:id', roles: STAFF },
};
