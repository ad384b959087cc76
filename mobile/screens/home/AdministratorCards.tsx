import type { ReactElement } from 'react';
import { checklistRoutes, type ChecklistStep, SUBJECT_LABELS } from '@lending/core';
import { Button, Card, type IconName, MoneyRow, Notice } from '@/components/base';
import { type Destination, useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useSend } from '@/hooks/useSend';
import { useServerStatus } from '@/hooks/useServerStatus';

const STEPS: Record<ChecklistStep, { title: string; note: string; icon: IconName; to: Destination }> = {
  staff: { title: 'Add your staff', note: 'Lending takes two people', icon: 'people', to: ['NewStaff'] },
  sms: { title: 'Connect SMS', note: 'For codes and receipts', icon: 'chatbubble', to: ['System'] },
  payments: {
    title: 'Say how to pay',
    note: 'Your pay-bill or merchant code',
    icon: 'card',
    to: ['PayCodes'],
  },
  loanTypes: {
    title: 'Add loan types',
    note: 'Unless all are flat and monthly',
    icon: 'options',
    to: ['LoanTypes'],
  },
  import: { title: 'Import your loans', note: 'From your spreadsheet', icon: 'cloud-upload', to: ['Import'] },
};

function Checklist(): ReactElement | null {
  const go = useGo();
  const steps = useRead(checklistRoutes.get, {}, { pollMs: 0 }).data?.stepsLeft ?? [];
  const skipping = useSend(checklistRoutes.skip);
  if (steps.length === 0) return null;
  return (
    <Card rows title="Getting started">
      <Notice tone="bad" message={skipping.failure?.message} />
      {steps.map((step) => {
        const { to, ...row } = STEPS[step];
        const skip = (): unknown => skipping.send({ body: { step } });
        return (
          <MoneyRow
            key={step}
            {...row}
            discTone="accent"
            onPress={() => go.open(...to)}
            actions={
              <Button small kind="text" label="Skip" accessibleName={`Skip: ${row.title}`} onPress={skip} />
            }
          />
        );
      })}
    </Card>
  );
}

function SystemWarning(): ReactElement {
  const go = useGo();
  const bad = useServerStatus().data?.filter(({ state }) => state === 'bad') ?? [];
  return (
    <Notice
      title="The system needs attention"
      message={bad.map(({ subject }) => SUBJECT_LABELS[subject]).join(', ')}
      action={{ label: 'See why', onPress: () => go.open('System') }}
    />
  );
}

/** Each draws nothing when there is nothing to do. */
export function AdministratorCards(): ReactElement {
  return (
    <>
      <SystemWarning />
      <Checklist />
    </>
  );
}
