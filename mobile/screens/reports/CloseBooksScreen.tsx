import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { addDays, type Closing, closingRoutes, formatDay } from '@lending/core';
import { Card, Loaded, Notice, Page, StatementRow, Text, toast } from '@/components/base';
import { DateField, SaveButton, TextField } from '@/components/form';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { type Reading, useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';

const TITLE = 'Close the books';

export function CloseBooksScreen(): ReactElement {
  const read = useRead(closingRoutes.get, {});
  if (read.data) return <ClosingForm closing={read.data} read={read} />;
  return (
    <Page title={TITLE} reads={[read]}>
      <Loaded read={read}>{() => null}</Loaded>
    </Page>
  );
}

function ClosingForm({ closing, read }: { closing: Closing; read: Reading<Closing> }): ReactElement {
  const go = useGo();
  const today = useToday();
  const closedThrough = closing.through ?? '';
  const endOfLastMonth = addDays(`${today.slice(0, 7)}-01`, -1);
  const form = useRouteForm(closingRoutes.close, {
    defaults: { through: endOfLastMonth > closedThrough ? endOfLastMonth : closedThrough, reason: '' },
    seen: closing,
    onSaved: ({ through }) => {
      toast.success(through ? `The books are closed through ${formatDay(through)}` : 'Every day is open');
      go.back();
    },
  });
  const chosen = useWatch({ control: form.control, name: 'through' });
  const reopening = Boolean(chosen && chosen < closedThrough);
  const action = reopening ? 'Reopen these days' : 'Close the books';
  return (
    <Page title={TITLE} reads={[read]} footer={<SaveButton form={form} label={action} needsConnection />}>
      <Card rows>
        <StatementRow
          label="Closed so far"
          value={closedThrough ? `Through ${formatDay(closedThrough)}` : 'No days'}
        />
      </Card>
      <Text tone="neutral">
        Reports of closed days never change. A payment or a correction that belongs to one is counted on the
        first open day, and keeps its own date on the account.
      </Text>
      <DateField
        control={form.control}
        name="through"
        label="Last closed day"
        hint={closedThrough ? 'Choose an earlier day to reopen the days after it.' : undefined}
        max={addDays(today, -1)}
      />
      {reopening && chosen && (
        <>
          <Notice
            title={`This reopens ${formatDay(addDays(chosen, 1))} to ${formatDay(closedThrough)}`}
            message="Their reports can change again. The audit trail keeps who reopened them."
          />
          <TextField control={form.control} name="reason" label="Reason (optional)" multiline />
        </>
      )}
    </Page>
  );
}
