import type { ReactElement } from 'react';
import { formatDay, settlementsOf, unpaidOf } from '@lending/core';
import { Card, StatementRow } from '@/components/base';
import { useMoney } from '@/hooks/useSession';
import type { ShownAccount } from '@/utils/unsynced';

/** What an amount would do. Draws nothing for one that the account cannot take. */
export function SettlementCard({
  account,
  paying,
}: {
  account: ShownAccount;
  paying: number;
}): ReactElement | null {
  const { money, amount } = useMoney();
  if (!(paying > 0 && paying <= account.balance)) return null;
  const left = account.balance - paying;
  return (
    <Card rows title="This pays">
      {settlementsOf(account.instalments, paying).map((settlement) => {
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
