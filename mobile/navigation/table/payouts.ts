import { CUSTOMERS, MANAGERS, STAFF } from '@lending/core';
import { AttentionScreen } from '@/screens/attention/AttentionScreen';
import { DisburseScreen } from '@/screens/payouts/DisburseScreen';
import { StrayPayoutsScreen } from '@/screens/payouts/StrayPayout';
import { StuckPayoutsScreen } from '@/screens/payouts/StuckPayoutsScreen';
import { WithdrawalScreen } from '@/screens/payouts/WithdrawalScreen';
import { WithdrawalsScreen } from '@/screens/payouts/WithdrawalsScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { ClientSmsScreen } from '@/screens/sms/ClientSmsScreen';
import { FailedSmsScreen } from '@/screens/sms/FailedSmsScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    Disburse: { applicationId: string };
    StuckPayouts: undefined;
    StrayPayouts: undefined;
    Withdrawals: undefined;
    Withdrawal: { id: string };
    Profile: undefined;
    EditProfile: undefined;
    Attention: undefined;
    ClientSms: { clientId: string };
    FailedSms: undefined;
  }
}

export const payoutsScreens: ScreenTable = {
  Disburse: { component: DisburseScreen, path: 'applications/:applicationId/disburse', roles: MANAGERS },
  StuckPayouts: { component: StuckPayoutsScreen, path: 'stuck-payouts', roles: MANAGERS },
  StrayPayouts: { component: StrayPayoutsScreen, path: 'stray-payouts', roles: MANAGERS },
  Withdrawals: { component: WithdrawalsScreen, path: 'withdrawals', roles: CUSTOMERS },
  Withdrawal: { component: WithdrawalScreen, path: 'withdrawals/:id', roles: CUSTOMERS },
  Profile: { component: ProfileScreen, path: 'profile', roles: CUSTOMERS },
  EditProfile: { component: EditProfileScreen, path: 'profile/edit', roles: CUSTOMERS },
  Attention: { component: AttentionScreen, path: 'attention', roles: MANAGERS },
  ClientSms: { component: ClientSmsScreen, path: 'clients/:clientId/sms', roles: STAFF },
  FailedSms: { component: FailedSmsScreen, path: 'failed-sms', roles: MANAGERS },
};
