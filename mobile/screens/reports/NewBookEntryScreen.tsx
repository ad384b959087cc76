import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { BOOK_ENTRY_KINDS, BOOK_WORDS, bookEntryRoutes, entryLabelOf, MONEY_BOOKS } from '@lending/core';
import { Page, toast } from '@/components/base';
import { AmountField, ChoiceField, DateField, SaveButton, TextField } from '@/components/form';
import { BOOK_ENTRY_WORDS } from '@/components/reports/bookEntryWords';
import { useBranches } from '@/hooks/useBranches';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import type { ScreenProps } from '@/navigation/screen';

const KINDS = BOOK_ENTRY_KINDS.map((value) => ({ value, label: entryLabelOf(value) }));
const PLACES = MONEY_BOOKS.map((value) => ({ value, label: BOOK_WORDS[value].label }));

export function NewBookEntryScreen({ route: { params } }: ScreenProps<'NewBookEntry'>): ReactElement {
  const go = useGo();
  const today = useToday();
  const [id] = useAttemptId();
  const { data: branches = [] } = useBranches();
  const firstKind = BOOK_ENTRY_KINDS.find((kind) => kind === params?.kind) ?? 'expense';
  const form = useRouteForm(bookEntryRoutes.record, {
    defaults: {
      kind: firstKind,
      channel: 'cash',
      toChannel: 'bank',
      branchId: null,
      happenedOn: today,
      note: '',
    },
    extra: { id },
    onSaved: ({ kind }) => {
      toast.success(`${entryLabelOf(kind)} recorded`);
      go.back();
    },
  });
  const { control } = form;
  const kind = useWatch({ control, name: 'kind' }) ?? firstKind;
  const words = BOOK_ENTRY_WORDS[kind];
  return (
    <Page title="Record an entry" footer={<SaveButton form={form} label="Save entry" needsConnection />}>
      <ChoiceField control={control} name="kind" label="What it is" hint={words.hint} options={KINDS} />
      <AmountField control={control} name="amount" label="Amount" />
      <ChoiceField control={control} name="channel" label={words.channel} look="segments" options={PLACES} />
      {kind === 'transfer' && (
        <ChoiceField control={control} name="toChannel" label="To" look="segments" options={PLACES} />
      )}
      <TextField
        control={control}
        name="note"
        label={kind === 'expense' ? 'What it was for' : 'Note (optional)'}
      />
      <DateField control={control} name="happenedOn" label="Date" max={today} />
      {branches.length > 1 && (
        <ChoiceField
          control={control}
          name="branchId"
          label="Branch"
          options={[
            { value: null, label: 'No one branch' },
            ...branches
              .filter(({ active }) => active)
              .map((branch) => ({ value: branch.id, label: branch.name })),
          ]}
        />
      )}
    </Page>
  );
}
