import { type ReactElement, useDeferredValue } from 'react';
import { useWatch } from 'react-hook-form';
import { type Account, accountRoutes, addDays, loanChangeRoutes } from '@lending/core';
import { EmptyState, Loaded, Page, toast } from '@/components/base';
import { DateField, RateField, SaveButton, TextField, WholeNumberField } from '@/components/form';
import { isChangeable } from '@/components/loan-changes/actions';
import { ReschedulingFigures } from '@/components/loan-changes/ReschedulingFigures';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useRescheduling } from '@/hooks/useRescheduling';
import { useRouteForm } from '@/hooks/useRouteForm';
import { useAttemptId } from '@/hooks/useSend';
import type { ScreenProps } from '@/navigation/screen';

const TITLE = 'Reschedule';

export function RescheduleScreen({ route: { params } }: ScreenProps<'Reschedule'>): ReactElement {
  const read = useRead(accountRoutes.get, { params: { id: params.accountId }, query: {} });
  if (read.data && isChangeable(read.data)) return <ReschedulePage account={read.data} />;
  return (
    <Page title={TITLE} reads={[read]}>
      <Loaded read={read}>
        {({ statusLabel }) => (
          <EmptyState icon="calendar" title="Nothing to reschedule" message={statusLabel} />
        )}
      </Loaded>
    </Page>
  );
}

function ReschedulePage({ account }: { account: Account }): ReactElement {
  const go = useGo();
  const today = useToday();
  const [id] = useAttemptId();
  const price = useRescheduling(account);
  const form = useRouteForm(loanChangeRoutes.reschedule, {
    params: { id: account.id },
    defaults: { monthlyRatePct: account.rescheduledRatePct ?? account.monthlyRatePct, reason: '' },
    seen: { balance: account.balance },
    extra: (values) => {
      const plan = price(values);
      return {
        id,
        firstDueOn: values.firstDueOn || null,
        balanceAfter: plan?.ok ? plan.balanceAfter : undefined,
      };
    },
    check: (values) => {
      const plan = price(values);
      return plan?.ok === false ? { [plan.field]: plan.message } : undefined;
    },
    onSaved: () => {
      toast.success('New schedule saved');
      go.backTo('Account', { id: account.id });
    },
  });
  const { control } = form;
  const typed = useDeferredValue(useWatch({ control }));
  return (
    <Page
      title={TITLE}
      subtitle={`${account.accountNo} • ${account.clientName}`}
      footer={<SaveButton form={form} label="Save new schedule" needsConnection />}
    >
      <WholeNumberField
        control={control}
        name="instalmentCount"
        label={`Number of ${account.terms.frequency} payments`}
      />
      <RateField control={control} name="monthlyRatePct" label="Monthly rate" />
      <DateField
        control={control}
        name="firstDueOn"
        label="First payment (optional)"
        min={addDays(today, 1)}
      />
      <ReschedulingFigures account={account} plan={price(typed)} />
      <TextField control={control} name="reason" label="Reason" multiline />
    </Page>
  );
}
