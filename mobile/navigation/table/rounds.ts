import { ADMINS, MANAGERS, STAFF } from '@lending/core';
import { MessagesScreen } from '@/screens/messages/MessagesScreen';
import { SmsWordingScreen } from '@/screens/messages/SmsWordingScreen';
import { PayCodeScreen } from '@/screens/pay-codes/PayCodeScreen';
import { PayCodesScreen } from '@/screens/pay-codes/PayCodesScreen';
import { PortfoliosScreen } from '@/screens/portfolios/PortfoliosScreen';
import { ReassignScreen } from '@/screens/portfolios/ReassignScreen';
import { CollectTodayScreen } from '@/screens/round/CollectTodayScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    CollectToday: undefined;
    Portfolios: undefined;
    Reassign: { officerId?: string; groupId?: string } | undefined;
    PayCodes: undefined;
    PayCode: { id?: string } | undefined;
    Messages: undefined;
    SmsWording: { kind?: string } | undefined;
  }
}

export const roundsScreens: ScreenTable = {
  CollectToday: { component: CollectTodayScreen, path: 'collect', roles: STAFF },
  Portfolios: { component: PortfoliosScreen, path: 'portfolios', roles: MANAGERS },
  Reassign: { component: ReassignScreen, path: 'portfolios/assign', roles: MANAGERS },
  PayCodes: { component: PayCodesScreen, path: 'pay-codes', roles: ADMINS },
  PayCode: { component: PayCodeScreen, path: 'pay-codes/edit', roles: ADMINS },
  Messages: { component: MessagesScreen, path: 'messages', roles: ADMINS },
  SmsWording: { component: SmsWordingScreen, path: 'messages/wording', roles: ADMINS },
};
