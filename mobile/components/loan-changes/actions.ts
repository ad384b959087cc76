import type { ComponentType } from 'react';
import { type Account, canRollOver, type Day, type Goods, unpaidInterestOf } from '@lending/core';
import type { IconName } from '@/components/base';
import type { useGo } from '@/hooks/useGo';
import { PenaltySheet, WaiverSheet } from './AmountSheets';
import { CancelSheet, RepossessSheet, ReturnSheet, SaleSheet } from './GoodsSheets';
import { type ChangeSheetProps, RollOverSheet, UndoSheet, WriteOffSheet } from './ReasonSheets';

/** A line of the manager's menu. It opens a sheet or another screen. */
export type LoanAction = {
  title: string;
  description: string;
  icon: IconName;
  applies: (account: Account, today: Day, goods: Goods) => boolean;
} & (
  | { Sheet: ComponentType<ChangeSheetProps & { goods: Goods }> }
  | { open: (go: ReturnType<typeof useGo>, account: Account) => void }
);

/** Paid out, still owing, and not being settled by a top-up. */
export const isChangeable = ({ payoff }: Account): boolean => payoff !== undefined;

const hasGoods: LoanAction['applies'] = (account, _today, { repossession }) =>
  isChangeable(account) && account.product === 'credit_sale' && !repossession;

export const LOAN_ACTIONS: LoanAction[] = [
  {
    title: 'Pay off',
    description: 'Take one payment that ends the loan today',
    icon: 'checkmark-done',
    applies: isChangeable,
    open: (go, { id }) => go.replace('RecordPayment', { accountId: id, portion: 'payoff' }),
  },
  {
    title: 'Top up',
    description: 'Apply for a larger loan that settles this one',
    icon: 'trending-up',
    applies: isChangeable,
    open: (go, { id, clientId }) => go.replace('NewApplication', { clientId, settles: id }),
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
    title: 'Goods returned',
    description: 'End the sale, and give back what was paid',
    icon: 'return-down-back',
    applies: hasGoods,
    Sheet: ReturnSheet,
  },
  {
    title: 'Repossess',
    description: 'Take the goods back for what is unpaid',
    icon: 'cube',
    applies: hasGoods,
    Sheet: RepossessSheet,
  },
  {
    title: 'Record a sale',
    description: 'Of repossessed goods or seized collateral',
    icon: 'pricetag',
    applies: (account, _today, { forSale }) =>
      forSale.length > 0 && (isChangeable(account) || Boolean(account.recoverable)),
    Sheet: SaleSheet,
  },
  {
    title: 'Cancel',
    description: 'It was recorded by mistake',
    icon: 'trash',
    applies: (_account, _today, { cancellable }) => cancellable,
    Sheet: CancelSheet,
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
