import type { ReactElement } from 'react';
import { accountRoutes, type Collateral, collateralRoutes } from '@lending/core';
import { Loaded, Sheet, toast } from '@/components/base';
import { SaveButton, TextField } from '@/components/form';
import { useList } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import { AccountChoice } from './AccountChoice';

export function MoveSheet({ item, onClose }: { item: Collateral; onClose: () => void }): ReactElement {
  const { id, clientId, accountId, accountNo } = item;
  const accounts = useList(accountRoutes.list, { query: { clientId, filter: 'open' } });
  const form = useRouteForm(collateralRoutes.move, {
    params: { id },
    seen: { accountId },
    onSaved: (moved) => {
      toast.success(moved.inUse ? `Moved to ${moved.accountNo}` : `Taken off ${accountNo}`);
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
            accounts={open.filter((account) => account.id !== accountId)}
          />
        )}
      </Loaded>
      <TextField control={form.control} name="reason" label="Reason" multiline />
      <SaveButton form={form} label="Move item" needsConnection />
    </Sheet>
  );
}
