import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { accountRoutes, loanChangeRoutes } from '@lending/core';
import { ChoiceField } from '@/components/form';
import type { ApplicationValues } from '@/hooks/useApplicationForm';
import { useList, useRead } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';

/** Shown only for a client who has a running account. */
export function TopUpField({
  control,
  clientId,
}: {
  control: Control<ApplicationValues>;
  clientId: string;
}): ReactElement | null {
  const { money } = useMoney();
  const chosen = useWatch({ control, name: 'settlesAccountId' });
  const accounts = useList(accountRoutes.list, { query: { clientId, limit: 200 } }).data ?? [];
  const payoff = useRead(
    loanChangeRoutes.payoff,
    { params: { id: chosen ?? '' }, query: {} },
    { skip: !chosen },
  ).data;
  const offered = accounts.filter(
    ({ id, balance, awaitingPayout }) => id === chosen || (balance > 0 && !awaitingPayout),
  );
  if (offered.length === 0) return null;
  return (
    <ChoiceField
      control={control}
      name="settlesAccountId"
      label="Top up: settle an earlier loan from this one"
      hint={
        chosen && payoff ? `${money(payoff.amount)} ends it today, and comes out of the payout` : undefined
      }
      options={[
        { value: null, label: 'No' },
        ...offered.map(({ id, accountNo }) => ({ value: id, label: `Settle ${accountNo}` })),
      ]}
    />
  );
}
