import type { IconName } from '@/components/base';
import type { Destination } from '@/hooks/useGo';
import type { Identity } from '@/store/sessionSlice';

/** Shown to whoever may open its screen. */
export interface MenuEntry {
  title: string;
  description: string;
  icon: IconName;
  to: Destination;
  /** For something that not every lender uses. */
  when?: (me: Identity) => boolean;
}

const keepsSavings = ({ organization }: Identity): boolean => organization.savingsOn;

export const ADD_ENTRIES: MenuEntry[] = [
  {
    title: 'Record payment',
    description: 'Choose who is paying',
    icon: 'cash-outline',
    to: ['Accounts'],
  },
  {
    title: 'Collect today',
    description: 'Everyone who is due, one tap each',
    icon: 'walk',
    to: ['CollectToday'],
  },
  {
    title: 'Pay in savings',
    description: 'Choose the member',
    icon: 'wallet',
    to: ['Members'],
    when: keepsSavings,
  },
  { title: 'New client', description: 'Register a person', icon: 'person-add', to: ['NewClient'] },
  {
    title: 'New application',
    description: 'A cash loan or a credit sale',
    icon: 'document-text',
    to: ['NewApplication'],
  },
  {
    title: 'Post a statement',
    description: 'From your wallet or bank',
    icon: 'receipt',
    to: ['ProviderStatement'],
  },
  {
    title: 'New batch',
    description: "A payroll list or a meeting's takings",
    icon: 'layers',
    to: ['NewBatch'],
  },
  { title: 'Import loans', description: 'Bring in a spreadsheet', icon: 'cloud-upload', to: ['Import'] },
];

export const MORE_SECTIONS: { heading: string; entries: MenuEntry[] }[] = [
  {
    heading: 'Daily work',
    entries: [
      {
        title: 'Applications',
        description: 'Waiting, approved and rejected',
        icon: 'document-text',
        to: ['Applications'],
      },
      {
        title: 'Needs attention',
        description: 'Money that needs a decision',
        icon: 'alert-circle',
        to: ['Attention'],
      },
      {
        title: 'Collections',
        description: 'Payments received, day by day',
        icon: 'cash-outline',
        to: ['Collections'],
      },
      {
        title: 'Members',
        description: 'Shares, deposits and savings',
        icon: 'people-circle',
        to: ['Members'],
        when: keepsSavings,
      },
      {
        title: 'Dividends',
        description: 'Interest and share-outs too',
        icon: 'gift',
        to: ['MemberReturns'],
        when: keepsSavings,
      },
      { title: 'Batches', description: 'Payroll lists and meetings', icon: 'layers', to: ['Batches'] },
      {
        title: 'Find a reference',
        description: 'See whether a transfer arrived',
        icon: 'search',
        to: ['FindReference'],
      },
      { title: 'Cash count', description: 'Cash to hand over', icon: 'calculator', to: ['CashCounts'] },
      {
        title: 'Offline payments',
        description: 'Cash waiting to be sent',
        icon: 'cloud-offline',
        to: ['Queue'],
      },
      {
        title: 'Collateral',
        description: 'Held, released and seized',
        icon: 'shield-checkmark',
        to: ['CollateralList'],
      },
    ],
  },
  {
    heading: 'Reports and books',
    entries: [
      { title: 'Reports', description: 'How the loans are doing', icon: 'stats-chart', to: ['Reports'] },
      { title: 'Earnings', description: 'By month and branch', icon: 'trending-up', to: ['Earnings'] },
      {
        title: 'Who is slipping',
        description: 'Due against collected, and arrears',
        icon: 'trending-down',
        to: ['Slipping'],
      },
      { title: 'Ageing', description: 'Days overdue, and provisions', icon: 'hourglass', to: ['Ageing'] },
      {
        title: 'The books',
        description: 'Profit, balance sheet and trial balance',
        icon: 'book',
        to: ['Books'],
      },
      {
        title: 'Capital and expenses',
        description: 'Your own money in and out',
        icon: 'wallet',
        to: ['BookEntries'],
      },
      { title: 'Exports', description: 'Your records as spreadsheets', icon: 'download', to: ['Exports'] },
      {
        title: 'Close the books',
        description: 'Keep past reports as they are',
        icon: 'lock-closed',
        to: ['CloseBooks'],
      },
      { title: 'Audit trail', description: 'Who did what, and when', icon: 'time', to: ['Audit'] },
    ],
  },
  {
    heading: 'Set-up',
    entries: [
      { title: 'Staff', description: 'People, roles and access', icon: 'people', to: ['Staff'] },
      {
        title: 'Officers and groups',
        description: 'Who looks after whom',
        icon: 'people-circle',
        to: ['Portfolios'],
      },
      { title: 'Branches', description: 'Where you lend', icon: 'business', to: ['Branches'] },
      { title: 'Loan types', description: 'The terms that you lend on', icon: 'options', to: ['LoanTypes'] },
      {
        title: 'Organization',
        description: 'Name, bank details and highest rate',
        icon: 'briefcase',
        to: ['Organization'],
      },
      {
        title: 'Savings',
        description: 'For a cooperative or a savings group',
        icon: 'wallet',
        to: ['SavingsSettings'],
      },
      {
        title: 'Pay codes',
        description: 'Where customers send mobile money',
        icon: 'keypad',
        to: ['PayCodes'],
      },
      {
        title: 'SMS messages',
        description: 'Wording, and overdue reminders',
        icon: 'chatbox-ellipses',
        to: ['Messages'],
      },
      {
        title: 'Agreement wording',
        description: 'The terms that clients sign',
        icon: 'reader',
        to: ['Wording'],
      },
      { title: 'Plan and billing', description: 'Checks included and used', icon: 'card', to: ['Plan'] },
      { title: 'System', description: 'Backups, SMS and providers', icon: 'pulse', to: ['System'] },
    ],
  },
  {
    heading: 'Your access',
    entries: [
      {
        title: 'My devices',
        description: 'Where you are signed in',
        icon: 'phone-portrait',
        to: ['Devices'],
      },
      { title: 'Change phone number', description: 'Where your codes go', icon: 'call', to: ['ChangePhone'] },
      { title: 'Change password', description: 'Choose a new one', icon: 'key', to: ['ChangePassword'] },
      {
        title: 'Authenticator app',
        description: 'Sign in without SMS',
        icon: 'qr-code',
        to: ['Authenticator'],
      },
    ],
  },
];
