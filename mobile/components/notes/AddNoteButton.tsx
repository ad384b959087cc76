import { type ReactElement, useState } from 'react';
import { noteProblems, noteRoutes } from '@lending/core';
import { IconButton, Sheet, toast } from '@/components/base';
import { AmountField, DateField, SaveButton, SwitchRow, TextField } from '@/components/form';
import { useToday } from '@/hooks/useClock';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import { useMe, useMoney } from '@/hooks/useSession';
import { saveNote } from '@/store/offline/notes';
import type { ShownAccount } from '@/utils/unsynced';

export function AddNoteButton({ account }: { account: ShownAccount }): ReactElement | null {
  const [writing, setWriting] = useState(false);
  if (useMe().readOnly) return null;
  return (
    <>
      <IconButton icon="create-outline" label="Add a note" onPress={() => setWriting(true)} />
      {writing && <NoteSheet account={account} onClose={() => setWriting(false)} />}
    </>
  );
}

function NoteSheet({ account, onClose }: { account: ShownAccount; onClose: () => void }): ReactElement {
  const today = useToday();
  const { money } = useMoney();
  const [id] = useAttemptId();
  const [promised, setPromised] = useState(false);
  const [suggested] = useState(account.toCollect);
  const form = useRouteForm(noteRoutes.add, {
    params: { id: account.id },
    defaults: { text: '', promisedAmount: suggested },
    extra: { id, ...(!promised && { promisedAmount: null, promisedBy: null }) },
    check: (note) =>
      (note.promisedAmount ?? 0) > account.balance
        ? { promisedAmount: `This is more than the balance of ${money(account.balance)}` }
        : noteProblems(note, today),
    deliver: (body) => saveNote(account, noteRoutes.add.body.parse(body)),
    onSaved: (where) => {
      toast.success(where === 'queued' ? 'Note saved on this phone' : 'Note saved');
      onClose();
    },
  });
  const { control } = form;
  return (
    <Sheet title="Add a note" unsaved={form.unsaved} busy={form.busy} onClose={onClose}>
      <TextField control={control} name="text" label="Note" hint="The customer never sees it." multiline />
      {account.bookedOn && account.balance > 0 && (
        <SwitchRow label="They promised to pay" value={promised} onChange={setPromised} />
      )}
      {promised && (
        <>
          <AmountField control={control} name="promisedAmount" label="Amount promised" />
          <DateField control={control} name="promisedBy" label="Promised for" min={today} />
        </>
      )}
      <SaveButton form={form} label="Save note" />
    </Sheet>
  );
}
