import type { ReactElement } from 'react';
import { accountRoutes, type Collateral, collateralRoutes } from '@lending/core';
import { Loaded, Sheet, toast } from '@/components/base';
import { SaveButton, TextField } from '@/components/form';
import { useList } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { AccountChoice } from './AccountChoice';

interface Props {
  item: Collateral;
  from: Collateral['backs'][number];
  onClose: () => void;
}

export function MoveSheet({ item, from, onClose }: Props): ReactElement {
  const { id, clientId, backs } = item;
  const { accountId, accountNo } = from;
  const accounts = useList(accountRoutes.list, { query: { clientId, filter: 'open' } });
  const form = useRouteForm(collateralRoutes.move, {
    params: { id },
    extra: { fromAccountId: accountId ?? undefined },
    onSaved: (moved, body) => {
      const to = body.accountId && moved.backs.find((loan) => loan.accountId === body.accountId);
      toast.success(to ? `Moved to ${to.accountNo}` : `Taken off ${accountNo}`);
      onClose();
    },
  });
  return (
    <Sheet title={`Move from ${accountNo}`} unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <Loaded read={accounts}>
        {(open) => (
          <AccountChoice
            control={form.control}
            name="accountId"
            label="The account that it should back"
            accounts={open.filter((account) => !backs.some((loan) => loan.accountId === account.id))}
          />
        )}
      </Loaded>
      <TextField control={form.control} name="reason" label="Reason" multiline />
      <SaveButton form={form} label="Move item" needsConnection />
    </Sheet>
  );
}
