import type { ComponentType } from 'react';
import { type Account, canRollOver, type Day, unpaidInterestOf } from '@lending/core';
import type { IconName } from '@/components/base';
import type { useGo } from '@/hooks/useGo';
import { PenaltySheet, WaiverSheet } from './AmountSheets';
import { type ChangeSheetProps, RollOverSheet, UndoSheet, WriteOffSheet } from './ReasonSheets';

/** A line of the manager's menu. It opens a sheet or another screen. */
export type LoanAction = {
  title: string;
  description: string;
  icon: IconName;
  applies: (account: Account, today: Day) => boolean;
} & (
  | { Sheet: ComponentType<ChangeSheetProps> }
  | { open: (go: ReturnType<typeof useGo>, account: Account) => void }
);

/** Paid out, still owing, and not being settled by a top-up. */
export const isChangeable = ({ payoff }: Account): boolean => payoff !== undefined;

export const LOAN_ACTIONS: LoanAction[] = [
  {
    title: 'Pay off',
    description: 'Take one payment that ends the loan today',
    icon: 'checkmark-done',
    applies: isChangeable,
    open: (go, { id }) => go.replace('RecordPayment', { accountId: id, portion: 'payoff' }),
  },
  {
    title: 'Reschedule',
    description: 'Give what is unpaid new terms from today',
    icon: 'calendar',
    applies: (account) => isChangeable(account) && account.principalBalance > 0,
    open: (go, { id }) => go.replace('Reschedule', { accountId: id }),
  },
  {
    title: 'Roll over',
    description: 'One more period, at the same rate',
    icon: 'repeat',
    applies: (account, today) =>
      isChangeable(account) && account.principalBalance > 0 && canRollOver(account.instalments, today),
    Sheet: RollOverSheet,
  },
  {
    title: 'Waive',
    description: 'Give up penalties or interest',
    icon: 'remove-circle',
    applies: (account) => isChangeable(account) && account.penaltiesDue + unpaidInterestOf(account) > 0,
    Sheet: WaiverSheet,
  },
  {
    title: 'Add a penalty',
    description: 'The customer sees your reason',
    icon: 'add-circle',
    applies: isChangeable,
    Sheet: PenaltySheet,
  },
  {
    title: 'Write off',
    description: 'Stop expecting this money',
    icon: 'close-circle',
    applies: (account) => isChangeable(account) && account.status === 'defaulted',
    Sheet: WriteOffSheet,
  },
  {
    title: 'Undo the last change',
    description: 'Put the loan back as it was',
    icon: 'arrow-undo',
    applies: ({ changes = [] }) => changes.some(({ undoable }) => undoable),
    Sheet: UndoSheet,
  },
];
