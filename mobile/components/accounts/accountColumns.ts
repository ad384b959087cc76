import { formatPhone } from '@lending/core';
import type { Column } from '@/utils/table';
import type { ListedAccount } from '@/utils/unsynced';
import { accountBadge, rowBadge } from './standing';

export const ACCOUNT_COLUMNS: Column<ListedAccount>[] = [
  { title: 'Client', width: 1.7, value: ({ clientName }) => clientName },
  { title: 'Account', width: 0.8, value: ({ accountNo }) => accountNo },
  { title: 'Phone', width: 1.3, value: ({ clientPhone }) => formatPhone(clientPhone) },
  {
    title: 'Status',
    width: 1.3,
    value: (account) =>
      account.queued?.length ? 'Not synced' : (rowBadge(account) ?? accountBadge(account)).label,
  },
  { title: 'Next due', kind: 'day', value: ({ nextDueDate }) => nextDueDate },
  { title: 'Due today', kind: 'money', value: ({ dueToday }) => dueToday },
  { title: 'Days late', kind: 'count', width: 0.9, value: ({ daysOverdue }) => daysOverdue },
  { title: 'Overdue', kind: 'money', value: ({ overdueAmount }) => overdueAmount },
  {
    title: 'Balance',
    kind: 'money',
    value: ({ balance, awaitingPayout }) => (awaitingPayout ? null : balance),
  },
];
