import {
  ADMINS,
  type BookEntryKind,
  type EntryFigure,
  MANAGERS,
  type ReportFilter,
  STAFF,
} from '@lending/core';
import { CollectionsScreen } from '@/screens/home/CollectionsScreen';
import { StaffHomeScreen } from '@/screens/home/StaffHomeScreen';
import { OrganizationScreen } from '@/screens/organization/OrganizationScreen';
import { CloseBooksScreen } from '@/screens/reports/CloseBooksScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { AgeingScreen } from '@/screens/reports/AgeingScreen';
import { BookEntriesScreen } from '@/screens/reports/BookEntriesScreen';
import { BooksScreen } from '@/screens/reports/BooksScreen';
import { ComingScreen } from '@/screens/reports/ComingScreen';
import { EarningsScreen } from '@/screens/reports/EarningsScreen';
import { ExportsScreen } from '@/screens/reports/ExportsScreen';
import { NewBookEntryScreen } from '@/screens/reports/NewBookEntryScreen';
import { ProvisionsScreen } from '@/screens/reports/ProvisionsScreen';
import { ReportEntriesScreen } from '@/screens/reports/ReportEntriesScreen';
import { ReportInstalmentsScreen } from '@/screens/reports/ReportInstalmentsScreen';
import { ReportLoansScreen } from '@/screens/reports/ReportLoansScreen';
import { SlippingScreen } from '@/screens/reports/SlippingScreen';
import type { ListParams } from '@/components/reports/ListTotal';
import type { ScreenTable } from '../screen';

declare module '../screen' {
  interface ScreenParams {
    StaffHome: undefined;
    Reports: undefined;
    Earnings: ReportFilter | undefined;
    Slipping: undefined;
    Coming: ReportFilter | undefined;
    Ageing: undefined;
    Provisions: undefined;
    ReportEntries: (ListParams & { from?: string; figure?: EntryFigure }) | undefined;
    ReportLoans:
      | (ListParams & {
          figure?: 'principal' | 'arrears';
          fromDays?: string;
          toDays?: string;
          defaulted?: string;
        })
      | undefined;
    ReportInstalments: (ListParams & { from?: string; figure?: 'due' | 'duePaid' | 'coming' }) | undefined;
    Books: undefined;
    BookEntries: undefined;
    NewBookEntry: { kind?: BookEntryKind } | undefined;
    Exports: undefined;
    CloseBooks: undefined;
    Organization: undefined;
  }
}

export const reportsScreens: ScreenTable = {
  StaffHome: { component: StaffHomeScreen, path: '', roles: STAFF },
  Collections: { component: CollectionsScreen, path: 'collections', roles: STAFF },
  Reports: { component: ReportsScreen, path: 'reports', roles: MANAGERS },
  Earnings: { component: EarningsScreen, path: 'reports/earnings', roles: MANAGERS },
  Slipping: { component: SlippingScreen, path: 'reports/slipping', roles: MANAGERS },
  Coming: { component: ComingScreen, path: 'reports/coming', roles: MANAGERS },
  Ageing: { component: AgeingScreen, path: 'reports/ageing', roles: MANAGERS },
  Provisions: { component: ProvisionsScreen, path: 'reports/provisions', roles: ADMINS },
  ReportEntries: { component: ReportEntriesScreen, path: 'reports/entries', roles: MANAGERS },
  ReportLoans: { component: ReportLoansScreen, path: 'reports/loans', roles: MANAGERS },
  ReportInstalments: { component: ReportInstalmentsScreen, path: 'reports/instalments', roles: MANAGERS },
  Books: { component: BooksScreen, path: 'books', roles: MANAGERS },
  BookEntries: { component: BookEntriesScreen, path: 'books/entries', roles: MANAGERS },
  NewBookEntry: { component: NewBookEntryScreen, path: 'books/entries/new', roles: ADMINS },
  Exports: { component: ExportsScreen, path: 'exports', roles: MANAGERS },
  CloseBooks: { component: CloseBooksScreen, path: 'close-books', roles: ADMINS },
  Organization: { component: OrganizationScreen, path: 'organization', roles: ADMINS },
};
