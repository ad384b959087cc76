import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { type ApplicationReview, applicationRoutes, clientRoutes, type LoanType } from '@lending/core';
import { CollateralLinks } from '@/components/applications/CollateralLinks';
import { LoanTypeField } from '@/components/applications/LoanTypeField';
import { TermFields } from '@/components/applications/TermFields';
import { TopUpField } from '@/components/applications/TopUpField';
import { Button, Loaded, Notice, Page } from '@/components/base';
import { ClientList } from '@/components/clients/ClientList';
import { SaveButton, SwitchRow, TextField } from '@/components/form';
import { type ApplicationSource, useApplicationForm } from '@/hooks/useApplicationForm';
import { GuarantorsField } from '@/components/guarantors/GuarantorsField';
import { useGo } from '@/hooks/useGo';
import { useLoanTypes } from '@/hooks/useLoanTypes';
import { type Reading, useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

const NO_TYPES: LoanType[] = [];

function ApplicationForm({
  clientName,
  ...source
}: ApplicationSource & { clientName?: string }): ReactElement {
  const { clientId, application, types } = source;
  const { form, type, toBank, setToBank, saveDraft } = useApplicationForm(source);
  const { control, setValue, getValues } = form;
  const product = useWatch({ control, name: 'product' });
  const sale = (type?.product ?? product) === 'credit_sale';
  const unsent = !application || application.status === 'draft';
  return (
    <Page
      title={application ? 'Edit application' : 'New application'}
      subtitle={clientName}
      footer={<SaveButton form={form} label="Submit application" needsConnection />}
    >
      <Notice
        tone="accent"
        message={
          unsent
            ? null
            : 'This sends it for approval again, in your name. You cannot then approve it yourself.'
        }
      />
      <LoanTypeField control={control} setValue={setValue} types={types} type={type} />
      <TermFields control={control} setValue={setValue} getValues={getValues} type={type} />
      {!sale && <TopUpField control={control} clientId={clientId} />}
      <CollateralLinks control={control} clientId={clientId} />
      <GuarantorsField control={control} clientId={clientId} />
      {!sale && (
        <SwitchRow
          label="Add a bank account"
          hint="Without one, the loan goes to the client's mobile money."
          value={toBank}
          onChange={setToBank}
        />
      )}
      {!sale && toBank && (
        <>
          <TextField control={control} name="bankAccount.bankName" label="Bank" autoCapitalize="words" />
          <TextField
            control={control}
            name="bankAccount.accountNumber"
            label="Account number"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="bankAccount.accountName"
            label="Name on the account"
            autoCapitalize="words"
          />
        </>
      )}
      {unsent && (
        <Button
          kind="outlined"
          label="Save as draft"
          disabled={form.busy}
          needsConnection
          onPress={saveDraft}
        />
      )}
    </Page>
  );
}

/** Starts from a saved application, once that and its type have been read. */
function FormFrom({ read, again }: { read: Reading<ApplicationReview>; again?: boolean }): ReactElement {
  const types = useLoanTypes();
  const { data } = read;
  if (data && (types.data || !data.loanTypeId)) {
    return (
      <ApplicationForm
        clientId={data.clientId}
        clientName={data.clientName}
        types={types.data ?? NO_TYPES}
        {...(again ? { like: data } : { application: data })}
      />
    );
  }
  return (
    <Page title={again ? 'New application' : 'Edit application'}>
      <Loaded<unknown> read={data ? types : read}>{() => null}</Loaded>
    </Page>
  );
}

export function NewApplicationScreen({ route }: ScreenProps<'NewApplication'>): ReactElement {
  const go = useGo();
  const clientId = route.params?.clientId;
  const client = useRead(clientRoutes.get, { params: { id: clientId ?? '' } }, { skip: !clientId });
  const types = useLoanTypes().data ?? NO_TYPES;
  const problem = client.data?.applicationProblem;
  if (clientId && problem) {
    const action = { label: 'Open client', onPress: () => go.replace('Client', { id: clientId }) };
    return (
      <Page title="New application" subtitle={client.data?.fullName}>
        <Notice message={problem} action={action} />
      </Page>
    );
  }
  if (clientId)
    return (
      <ApplicationForm
        clientId={clientId}
        clientName={client.data?.fullName}
        settles={route.params?.settles}
        types={types}
      />
    );
  return (
    <ClientList
      title="Who is applying?"
      choosingFor="NewApplication"
      onChoose={({ id }) => go.replace('NewApplication', { clientId: id })}
    />
  );
}

export function EditApplicationScreen({ route: { params } }: ScreenProps<'EditApplication'>): ReactElement {
  return <FormFrom read={useRead(applicationRoutes.get, { params })} />;
}

export function LendAgainScreen({ route: { params } }: ScreenProps<'LendAgain'>): ReactElement {
  return <FormFrom again read={useRead(applicationRoutes.get, { params })} />;
}
