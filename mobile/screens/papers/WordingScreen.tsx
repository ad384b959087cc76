import type { ReactElement } from 'react';
import { paperRoutes, type Wording } from '@lending/core';
import { Loaded, Notice, Page, toast } from '@/components/base';
import { SaveButton, TextField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';

const TITLE = 'Agreement wording';
const TALL = { minHeight: 200 };

function WordingForm({ wording }: { wording: Wording }): ReactElement {
  const go = useGo();
  const form = useRouteForm(paperRoutes.editWording, {
    defaults: wording,
    editing: { route: paperRoutes.editWording, record: wording },
    onSaved: () => {
      toast.success('Wording saved');
      go.back();
    },
  });
  return (
    <Page title={TITLE} footer={<SaveButton form={form} label="Save wording" needsConnection />}>
      <Notice
        tone="accent"
        message="Your terms are printed after the names, amounts and schedule, and before the signatures. A loan that has started keeps the wording it had."
      />
      <TextField control={form.control} name="cashLoan" label="Terms for cash loans" multiline style={TALL} />
      <TextField
        control={form.control}
        name="creditSale"
        label="Terms for credit sales"
        multiline
        style={TALL}
      />
    </Page>
  );
}

export function WordingScreen(): ReactElement {
  const wording = useRead(paperRoutes.wording, {});
  if (wording.data) return <WordingForm wording={wording.data} />;
  return (
    <Page title={TITLE}>
      <Loaded read={wording}>{() => null}</Loaded>
    </Page>
  );
}
