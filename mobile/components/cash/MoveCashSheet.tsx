import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { accountRoutes, type RefusedCash, refusedCashRoutes } from '@lending/core';
import { Loaded, Notice, Sheet, toast } from '@/components/base';
import { takesPayments } from '@/components/accounts/standing';
import { ChoiceField, InputBox, SaveButton } from '@/components/form';
import { useList } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMoney } from '@/hooks/useSession';

const CHOICES_SHOWN = 5;

/** Offers the same client's accounts until someone else is searched for. */
export function MoveCashSheet({ cash, onClose }: { cash: RefusedCash; onClose: () => void }): ReactElement {
  const { money, amount } = useMoney();
  const [search, setSearch] = useState(cash.clientId ? '' : cash.clientName);
  const whose = search.trim() ? { search } : { clientId: cash.clientId ?? undefined };
  const accounts = useList(accountRoutes.list, { query: { ...whose, filter: 'open', limit: CHOICES_SHOWN } });
  const form = useRouteForm(refusedCashRoutes.move, {
    params: { id: cash.id },
    askBeforeLeaving: false,
    onSaved: () => {
      toast.success('Payment recorded');
      onClose();
    },
  });
  const chosenId = useWatch({ control: form.control, name: 'accountId' });
  const options = (accounts.data ?? [])
    .filter((account) => takesPayments(account) && account.balance >= cash.amount)
    .map(({ id, clientName, accountNo, balance }) => ({
      value: id,
      label: `${clientName}, ${accountNo}, balance ${amount(balance)}`,
    }));
  return (
    <Sheet title={`Move ${money(cash.amount)}`} busy={form.busy} onClose={onClose}>
      <InputBox
        label="Name, phone or account number"
        value={search}
        onChangeText={setSearch}
        maxLength={100}
      />
      <Loaded read={accounts}>
        {() =>
          options.length > 0 ? (
            <ChoiceField control={form.control} name="accountId" label="Move to" options={options} />
          ) : (
            <Notice
              tone="neutral"
              message="No account found that owes this much. Search for the one that was meant."
            />
          )
        }
      </Loaded>
      <SaveButton
        form={form}
        label="Move the cash"
        disabled={!options.some(({ value }) => value === chosenId)}
        needsConnection
      />
    </Sheet>
  );
}
