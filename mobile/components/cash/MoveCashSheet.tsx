import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { type RefusedCash, refusedCashRoutes } from '@lending/core';
import { AccountField } from '@/components/accounts/AccountField';
import { Sheet, toast } from '@/components/base';
import { SaveButton } from '@/components/form';
import { useAccountSearch } from '@/hooks/useAccountSearch';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useMoney } from '@/hooks/useSession';

export function MoveCashSheet({ cash, onClose }: { cash: RefusedCash; onClose: () => void }): ReactElement {
  const { money } = useMoney();
  const found = useAccountSearch(cash, cash.amount);
  const form = useRouteForm(refusedCashRoutes.move, {
    params: { id: cash.id },
    askBeforeLeaving: false,
    onSaved: () => {
      toast.success('Payment recorded');
      onClose();
    },
  });
  const chosenId = useWatch({ control: form.control, name: 'accountId' });
  return (
    <Sheet title={`Move ${money(cash.amount)}`} busy={form.busy} onClose={onClose}>
      <AccountField control={form.control} name="accountId" label="Move to" found={found} />
      <SaveButton
        form={form}
        label="Move the cash"
        disabled={!found.accounts.data?.some(({ id }) => id === chosenId)}
        needsConnection
      />
    </Sheet>
  );
}
