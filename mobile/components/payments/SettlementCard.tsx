import type { ReactElement } from 'react';
import {
  afterPaying,
  type Day,
  formatDay,
  payableOn,
  type Payoff,
  settlementsOf,
  sum,
  unpaidOf,
} from '@lending/core';
import { Card, Notice, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import type { ShownAccount } from '@/utils/unsynced';

/** Past this many, all but the last share one row. */
const MOST_ROWS = 4;

interface Props {
  account: ShownAccount;
  paying: number;
  paidOn: Day;
  payoff: Payoff | undefined;
}

/** What an amount would do. Draws nothing for one that the account cannot take. */
export function SettlementCard({ account, paying, paidOn, payoff }: Props): ReactElement | null {
  const { money, amount } = useMoney();
  if (!(paying > 0 && paying <= payableOn(account))) return null;
  const left = payableOn(account) - paying;
  if (account.recoverable) {
    return (
      <Card rows title="This is a recovery">
        <StatementRow label="Written off and still unpaid" value={money(left)} />
      </Card>
    );
  }
  if (payoff && paying === payoff.amount && left > 0) {
    const withdrawn = left - payoff.rebate;
    return (
      <Card rows title="This pays off the loan">
        <StatementRow dense label="Owed now" value={money(account.balance)} />
        {payoff.rebate > 0 && (
          <StatementRow dense label="Interest saved" note="For paying early" value={money(-payoff.rebate)} />
        )}
        {withdrawn > 0 && (
          <StatementRow
            dense
            label="Penalties withdrawn"
            note="Added after it was paid"
            value={money(-withdrawn)}
          />
        )}
        <StatementRow label="Balance after" note="This closes the account" value={money(0)} />
      </Card>
    );
  }
  const penalties = account.penaltiesDue - afterPaying(account, paying, paidOn).penaltiesDue;
  const settlements = settlementsOf(account.instalments, paying - penalties);
  const [first] = settlements;
  const folded = settlements.length > MOST_ROWS ? settlements.slice(0, -1) : [];
  return (
    <Card rows title="This pays">
      {payoff && paying > payoff.amount && (
        <Notice message={`Paying off takes only ${money(payoff.amount)}. Choose Pay off.`} />
      )}
      {penalties > 0 && <StatementRow dense label="Penalties" value={amount(penalties)} />}
      {first && folded.length > 0 && (
        <StatementRow
          dense
          label={`Instalments ${first.seq} to ${first.seq + folded.length - 1}`}
          note="Paid in full"
          tone="good"
          value={amount(sum(folded.map(({ share }) => share)))}
        />
      )}
      {settlements.slice(folded.length).map((settlement) => {
        const unpaid = unpaidOf(settlement);
        return (
          <StatementRow
            key={settlement.seq}
            dense
            label={`Instalment ${settlement.seq}, ${formatDay(settlement.dueDate)}`}
            note={unpaid === 0 ? 'Paid in full' : `${amount(unpaid)} left to pay`}
            tone={unpaid === 0 ? 'good' : 'warning'}
            value={amount(settlement.share)}
          />
        );
      })}
      <StatementRow
        label="Balance after"
        note={left === 0 ? 'This closes the account' : undefined}
        value={money(left)}
      />
    </Card>
  );
}
