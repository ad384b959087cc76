import type { ReactElement } from 'react';
import { type Branch, branchRoutes } from '@lending/core';
import { HistoryCard } from '@/components/audit/HistoryCard';
import { Loaded, Page, toast } from '@/components/base';
import { SaveButton, SwitchField, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useHistory } from '@/hooks/useHistory';
import { useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import type { ScreenProps } from '@/navigation/screen';
import { send } from '@/store/send';

function BranchForm({ branch }: { branch?: Branch }): ReactElement {
  const go = useGo();
  const form = useRouteForm(branchRoutes.create, {
    defaults: { name: branch?.name ?? '', code: branch?.code ?? '', active: branch?.active ?? true },
    deliver: branch && ((body) => send(branchRoutes.edit, { params: { id: branch.id }, body })),
    onSaved({ name }) {
      toast.success(`${name} saved`);
      go.back();
    },
  });
  return (
    <>
      <TextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        control={form.control}
        name="code"
        label="Code"
        hint="A few letters, such as KLA."
        autoCapitalize="characters"
      />
      <SwitchField
        control={form.control}
        name="active"
        label="Active"
        hint="When off, it takes no new clients or loans. It still collects repayments."
      />
      <SaveButton form={form} label="Save" needsConnection />
    </>
  );
}

export function NewBranchScreen(): ReactElement {
  return (
    <Page title="New branch">
      <BranchForm />
    </Page>
  );
}

export function BranchScreen({ route: { params } }: ScreenProps<'Branch'>): ReactElement {
  const read = useRead(branchRoutes.get, { params: { id: params.id } });
  const history = useHistory(params.id);
  return (
    <Page title={read.data?.name ?? 'Branch'} reads={[read, history]}>
      <Loaded read={read}>
        {(branch) => (
          <>
            <BranchForm branch={branch} />
            <HistoryCard history={history} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
