import { STAFF } from '@lending/core';
import { AddMenuScreen } from '@/screens/menu/AddMenuScreen';
import { MoreScreen } from '@/screens/menu/MoreScreen';
import type { ScreenTable } from '../screen';
import { accessScreens } from './access';
import { accountsScreens } from './accounts';
import { bulkScreens } from './bulk';
import { checkoutScreens } from './checkout';
import { clientsScreens } from './clients';
import { importsScreens } from './imports';
import { loanTypesScreens } from './loan-types';
import { membersScreens } from './members';
import { offlineScreens } from './offline';
import { memberReturnScreens } from './member-returns';
import { papersScreens } from './papers';
import { payoutsScreens } from './payouts';
import { reportsScreens } from './reports';
import { roundsScreens } from './rounds';

export const screenTable: ScreenTable = {
  Add: { component: AddMenuScreen, path: 'add', roles: STAFF },
  More: { component: MoreScreen, path: 'more', roles: STAFF },
  ...accessScreens,
  ...accountsScreens,
  ...bulkScreens,
  ...checkoutScreens,
  ...clientsScreens,
  ...importsScreens,
  ...loanTypesScreens,
  ...membersScreens,
  ...offlineScreens,
  ...memberReturnScreens,
  ...papersScreens,
  ...payoutsScreens,
  ...reportsScreens,
  ...roundsScreens,
};
