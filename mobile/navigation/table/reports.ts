import { ADMINS, MANAGERS, STAFF } from '@lending/core';
import { CollectionsScreen } from '@/screens/home/CollectionsScreen';
import { StaffHomeScreen } from '@/screens/home/StaffHomeScreen';
import { OrganizationScreen } from '@/screens/organization/OrganizationScreen';
import { CloseBooksScreen } from '@/screens/reports/CloseBooksScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    StaffHome: undefined;
    Reports: undefined;
    CloseBooks: undefined;
    Organization: undefined;
  }
}

export const reportsScreens: ScreenTable = {
  StaffHome: { component: StaffHomeScreen, path: '', roles: STAFF },
  Collections: { component: CollectionsScreen, path: 'collections', roles: STAFF },
  Reports: { component: ReportsScreen, path: 'reports', roles: MANAGERS },
  CloseBooks: { component: CloseBooksScreen, path: 'close-books', roles: ADMINS },
  Organization: { component: OrganizationScreen, path: 'organization', roles: ADMINS },
};
