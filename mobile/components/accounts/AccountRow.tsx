import { memo, type ReactElement } from 'react';
import { type AccountFilter, formatDay, listedFigureOf } from '@lending/core';
import { CallButton, EntryCard, IconButton } from '@/components/base';
import { queuedBadge } from '@/components/offline/queuedLook';
import { useGo } from '@/hooks/useGo';
import { useMoney } from '@/hooks/useSession';
import type { ListedAccount } from '@/utils/unsynced';
import { dueWords, rowBadge, takesPayments } from './standing';

export const AccountRow = memo(function AccountRow({
  account,
  filter = 'open',
}: {
  account: ListedAccount;
  filter?: AccountFilter;
}): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const { id, clientName, accountNo, daysOverdue, nextDueDate, queued = [] } = account;
  const payable = takesPayments(account);
  const unsynced = queued.length > 0;
  const figure = listedFigureOf(filter);
  // A due list shows what falls due in it, which is not what is overdue.
  const alsoDue = figure.startsWith('due') && daysOverdue > 0 && nextDueDate;
  const late = daysOverdue > 0;
  return (
    <EntryCard
      title={clientName}
      amount={
        account.awaitingPayout ? undefined : amount(payable || unsynced ? account[figure] : account.totalDue)
      }
      amountTone={payable ? (late && !alsoDue ? 'bad' : 'accent') : 'neutral'}
      discTone={late ? 'bad' : 'accent'}
      note={
        alsoDue
          ? `Due ${formatDay(nextDueDate)}, and ${amount(account.overdueAmount)} overdue`
          : dueWords(account)
      }
      meta={
        unsynced || (payable && figure !== 'balance')
          ? `${accountNo} • Balance ${amount(account.balance)}`
          : accountNo
      }
      badge={unsynced ? queuedBadge(...queued) : rowBadge(account)}
      onPress={() => go.open('Account', { id })}
      actions={
        payable && (
          <>
            <IconButton
              disc
              icon="cash-outline"
              label={`Record payment for ${clientName}`}
              onPress={() => go.open('RecordPayment', { accountId: id })}
            />
            <CallButton disc name={clientName} phone={account.clientPhone} />
          </>
        )
      }
    />
  );
});
