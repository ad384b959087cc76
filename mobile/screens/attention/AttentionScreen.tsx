import type { ReactElement } from 'react';
import { type Attention, attentionRoutes } from '@lending/core';
import { Card, EmptyState, EntryCard, type IconName, Loaded, Page } from '@/components/base';
import { type Destination, useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';

interface Kind {
  count: Exclude<keyof Attention, 'total'>;
  title: string;
  note: string;
  icon: IconName;
  to: Destination;
}

/** Money that someone is waiting for comes first. */
const KINDS: Kind[] = [
  {
    count: 'potWithdrawals',
    title: 'Withdrawals to approve',
    note: 'Members are waiting for their money',
    icon: 'arrow-up-circle',
    to: ['MemberRequests'],
  },
  {
    count: 'potTransfers',
    title: 'Transfers to approve',
    note: 'Shares, or savings to repay a loan',
    icon: 'swap-horizontal',
    to: ['MemberRequests', { kind: 'transfers' }],
  },
  {
    count: 'declaredReturns',
    title: 'Dividends to post',
    note: 'Declared, and waiting for a second person',
    icon: 'gift',
    to: ['MemberReturns'],
  },
  {
    count: 'stuckPayouts',
    title: 'Payouts to check',
    note: 'Failed, slow or not as asked',
    icon: 'paper-plane',
    to: ['StuckPayouts'],
  },
  {
    count: 'strayPayouts',
    title: 'Payouts to put right',
    note: 'Money to get back, or to send again',
    icon: 'swap-horizontal',
    to: ['StrayPayouts'],
  },
  {
    count: 'refusedCash',
    title: 'Refused cash',
    note: 'Taken offline, not yet on an account',
    icon: 'cash-outline',
    to: ['RefusedCash'],
  },
  {
    count: 'unmatchedMoney',
    title: 'Unmatched money',
    note: 'In a statement, not yet on an account',
    icon: 'help-circle',
    to: ['UnmatchedMoney'],
  },
  {
    count: 'heldMoney',
    title: 'Held money',
    note: 'Paid too much: refund it or apply it',
    icon: 'wallet',
    to: ['HeldMoney'],
  },
  {
    count: 'stuckPayments',
    title: 'Payments to check',
    note: 'Unverified after 48 hours, or not as asked',
    icon: 'hourglass',
    to: ['StuckPayments'],
  },
  {
    count: 'repeatedReferences',
    title: 'Repeated references',
    note: 'One transfer may count twice',
    icon: 'copy',
    to: ['RepeatedReferences'],
  },
  {
    count: 'amountDifferences',
    title: 'Different amounts',
    note: 'A statement and the books disagree',
    icon: 'git-compare',
    to: ['AmountDifferences'],
  },
  {
    count: 'repeatedIds',
    title: 'Repeated IDs',
    note: 'One person may be two clients',
    icon: 'id-card',
    to: ['RepeatedIds'],
  },
  {
    count: 'failedSms',
    title: 'Failed SMS',
    note: 'Messages that did not go',
    icon: 'chatbubble-ellipses',
    to: ['FailedSms'],
  },
];

export function AttentionScreen(): ReactElement {
  const go = useGo();
  const attention = useRead(attentionRoutes.get, {});
  return (
    <Page title="Needs attention" reads={[attention]}>
      <Loaded read={attention}>
        {(counts) =>
          counts.total === 0 ? (
            <Card>
              <EmptyState
                icon="checkmark-circle"
                title="Nothing needs attention"
                message="Failed payouts, held money, refused cash and failed SMS will appear here."
              />
            </Card>
          ) : (
            KINDS.filter(({ count }) => counts[count] > 0).map(({ count, to, ...row }) => (
              <EntryCard
                key={count}
                {...row}
                discTone="warning"
                badge={{ label: `${counts[count]} waiting`, tone: 'warning' }}
                onPress={() => go.open(...to)}
              />
            ))
          )
        }
      </Loaded>
    </Page>
  );
}
