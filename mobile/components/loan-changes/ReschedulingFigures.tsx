import type { ReactElement } from 'react';
import { type Account, formatDay, paymentsWords, type Rescheduling, unpaidInterestOf } from '@lending/core';
import { Card, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import { BeforeAndAfter } from './BeforeAndAfter';

interface Props {
  account: Account;
  plan: Rescheduling | undefined;
}

export function ReschedulingFigures({ account, plan }: Props): ReactElement {
  const { money } = useMoney();
  if (!plan?.ok) return <BeforeAndAfter before={account.balance} after={undefined} />;
  const dropped = unpaidInterestOf(account) - (account.payoff?.earnedInterest ?? 0);
  const { instalments, newInterest, balanceAfter } = plan;
  const [first, last] = [instalments[0], instalments.at(-1)];
  const several = instalments.length > 1;
  return (
    <>
      <BeforeAndAfter before={account.balance} after={balanceAfter}>
        {dropped > 0 && (
          <StatementRow
            dense
            label="Old interest dropped"
            note="For the time after today"
            value={money(-dropped)}
          />
        )}
        <StatementRow
          dense
          label="New interest"
          note={`On the ${money(account.principalBalance)} still lent`}
          value={money(newInterest)}
        />
      </BeforeAndAfter>
      {first && last && (
        <Card rows title={paymentsWords(instalments.length, account.terms.frequency)}>
          <StatementRow
            dense
            label={several ? 'First' : 'To pay'}
            note={formatDay(first.dueDate)}
            value={money(first.amountDue)}
          />
          {several && (
            <StatementRow dense label="Last" note={formatDay(last.dueDate)} value={money(last.amountDue)} />
          )}
          {account.penaltiesDue > 0 && (
            <StatementRow dense label="Penalties" note="Still due now" value={money(account.penaltiesDue)} />
          )}
        </Card>
      )}
    </>
  );
}
