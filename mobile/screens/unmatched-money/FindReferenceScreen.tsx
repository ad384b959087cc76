import { type ReactElement, useState } from 'react';
import { formatDay, MANAGERS, UNMATCHED_OUTCOMES, unmatchedMoneyRoutes } from '@lending/core';
import { Card, EmptyState, EntryCard, Loaded, Page, SearchBox } from '@/components/base';
import { paymentBadge } from '@/components/payments/paymentLook';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useHasRole, useMoney } from '@/hooks/useSession';

export function FindReferenceScreen(): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const isManager = useHasRole(MANAGERS);
  const [search, setSearch] = useState('');
  const found = useRead(unmatchedMoneyRoutes.findReference, { query: { search } }, { skip: !search });
  const advice = (title: string, message: string): ReactElement => (
    <Card>
      <EmptyState icon="search" title={title} message={message} />
    </Card>
  );
  return (
    <Page title="Find a reference" reads={search ? [found] : []}>
      <SearchBox label="The whole reference" onSearch={setSearch} />
      {search ? (
        <Loaded read={found}>
          {({ payments, unmatched }) => (
            <>
              {payments.length + unmatched.length === 0 &&
                advice(
                  'Not in the books',
                  'Check each character. If it is right, it may be in a statement that has not been posted yet.',
                )}
              {payments.map((payment) => (
                <EntryCard
                  key={payment.id}
                  title={payment.clientName}
                  meta={[payment.receiptNo, payment.accountNo, formatDay(payment.paidOn)]
                    .filter(Boolean)
                    .join(' • ')}
                  amount={amount(payment.total)}
                  badge={paymentBadge(payment)}
                  onPress={() => go.open('Receipt', { id: payment.id })}
                />
              ))}
              {unmatched.map(({ id, outcome, paidOn, ...money }) => (
                <EntryCard
                  key={id}
                  icon="help-circle"
                  title={outcome ? UNMATCHED_OUTCOMES[outcome] : 'Arrived, not yet assigned'}
                  note={
                    outcome
                      ? null
                      : 'Record it on their account with this amount and reference, or ask a manager.'
                  }
                  meta={formatDay(paidOn)}
                  amount={amount(money.amount)}
                  onPress={isManager && !outcome ? () => go.open('UnmatchedMoney') : undefined}
                />
              ))}
            </>
          )}
        </Loaded>
      ) : (
        advice('Did it arrive?', "Type the code from the payer's message or bank slip.")
      )}
    </Page>
  );
}
