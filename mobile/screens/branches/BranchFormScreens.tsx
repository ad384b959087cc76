import type { ReactElement, ReactNode } from 'react';
import { type Branch, branchRoutes } from '@lending/core';
import { HistoryCard } from '@/components/audit/HistoryCard';
import { Loaded, Page, toast } from '@/components/base';
import { SaveButton, SwitchField, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useHistory } from '@/hooks/useHistory';
import { type Reading, useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';
import type { ScreenProps } from '@/navigation/screen';

interface Props {
  branch?: Branch;
  reads?: Reading<unknown>[];
  children?: ReactNode;
}

function BranchForm({ branch, reads, children }: Props): ReactElement {
  const go = useGo();
  const form = useRouteForm(branchRoutes.create, {
    defaults: { name: branch?.name ?? '', code: branch?.code ?? '', active: branch?.active ?? true },
    editing: branch && { route: branchRoutes.edit, params: { id: branch.id }, record: branch },
    onSaved({ name }) {
      toast.success(`${name} saved`);
      go.back();
    },
  });
  return (
    <Page
      title={branch?.name ?? 'New branch'}
      reads={reads}
      footer={<SaveButton form={form} label="Save" needsConnection />}
    >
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
      {children}
    </Page>
  );
}

export function NewBranchScreen(): ReactElement {
  return <BranchForm />;
}

export function BranchScreen({ route: { params } }: ScreenProps<'Branch'>): ReactElement {
  const read = useRead(branchRoutes.get, { params: { id: params.id } });
  const history = useHistory(params.id);
  if (read.data) {
    return (
      <BranchForm branch={read.data} reads={[read, history]}>
        <HistoryCard history={history} />
      </BranchForm>
    );
  }
  return (
    <Page title="Branch">
      <Loaded read={read}>{() => null}</Loaded>
    </Page>
  );
}
