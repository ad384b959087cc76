import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { type AccountSummary, formatDay } from '@lending/core';
import { ChoiceField } from '@/components/form';
import type { FieldProps } from '@/components/form/FieldCard';
import { useMoney } from '@/hooks/useSession';

/** Each account with what was lent and when, since a client's numbers look alike. */
export function AccountChoice<V extends FieldValues>({
  accounts,
  ...props
}: FieldProps<V> & { accounts: AccountSummary[] }): ReactElement {
  const { amount } = useMoney();
  const options = accounts.map(({ id, accountNo, principal, itemDescription, disbursedOn }) => ({
    value: id,
    label: [accountNo, itemDescription, amount(principal), disbursedOn && formatDay(disbursedOn)]
      .filter(Boolean)
      .join(' • '),
  }));
  return <ChoiceField {...props} options={[{ value: null, label: 'None' }, ...options]} />;
}
