import type { ReactElement } from 'react';
import { type ClientDetail, clientRoutes, MANAGERS } from '@lending/core';
import { Loaded, Notice, Page } from '@/components/base';
import { BranchField, DateField, PhoneField, SaveButton, TextField } from '@/components/form';
import { AssignmentFields } from '@/components/portfolios/AssignmentFields';
import { useClientForm } from '@/hooks/useClientForm';
import { useToday } from '@/hooks/useClock';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { useHasRole } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/screen';

function phoneHint(client: ClientDetail | undefined, manager: boolean): string {
  if (!client?.phoneProtected) return 'Codes, receipts and mobile money loans go to this number.';
  return manager
    ? 'If you change it, the old number is told, and a loan not yet paid out must be approved again.'
    : 'Only a manager can change this number.';
}

interface Props {
  client?: ClientDetail;
  onAdded?: (id: string) => void;
}

function ClientForm({ client, onAdded }: Props): ReactElement {
  const form = useClientForm(client, onAdded);
  const { control } = form;
  const today = useToday();
  const manager = useHasRole(MANAGERS);
  const moveHint = manager ? 'Their accounts move with them.' : 'Only a manager can move a client.';
  return (
    <Page
      title={client ? 'Edit client' : 'New client'}
      footer={<SaveButton form={form} label="Save client" needsConnection />}
    >
      {client?.applications.items.some(({ status }) => status === 'approved') && (
        <Notice
          tone="accent"
          message="Another name, national ID or date of birth sends their approved application back for approval."
        />
      )}
      <TextField
        control={control}
        name="fullName"
        label="Full name"
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
      />
      <PhoneField
        control={control}
        name="phone"
        label="Phone"
        hint={phoneHint(client, manager)}
        disabled={client?.phoneProtected && !manager}
      />
      <TextField
        control={control}
        name="nationalId"
        label="National ID"
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <DateField control={control} name="dob" label="Date of birth" max={today} />
      <BranchField
        setValue={form.setValue}
        control={control}
        name="branchId"
        label="Branch"
        hint={client && moveHint}
        disabled={client && !manager}
      />
      <AssignmentFields control={control} />
      <TextField control={control} name="address" label="Address (optional)" autoComplete="off" />
      <TextField
        control={control}
        name="employer"
        label="Employer or business (optional)"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="email"
        label="E-mail (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
    </Page>
  );
}

export function NewClientScreen({ route: { params } }: ScreenProps<'NewClient'>): ReactElement {
  const go = useGo();
  function onAdded(clientId: string): void {
    const then = params?.then;
    if (then === 'NewApplication' || then === 'NewCollateral') go.backTo(then, { clientId });
    else go.replace('Client', { id: clientId });
  }
  return <ClientForm onAdded={onAdded} />;
}

export function EditClientScreen({ route: { params } }: ScreenProps<'EditClient'>): ReactElement {
  const client = useRead(clientRoutes.get, { params });
  if (client.data) return <ClientForm client={client.data} />;
  return (
    <Page title="Edit client">
      <Loaded read={client}>{() => null}</Loaded>
    </Page>
  );
}
