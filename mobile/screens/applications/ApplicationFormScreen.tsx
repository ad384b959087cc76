import { memo, type ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import {
  type ApplicationReview,
  applicationRoutes,
  clientRoutes,
  PRODUCT_LABELS,
  PRODUCTS,
} from '@lending/core';
import { CollateralLinks } from '@/components/applications/CollateralLinks';
import { TypedSchedulePreview } from '@/components/applications/SchedulePreview';
import { Button, Loaded, Notice, Page } from '@/components/base';
import { ClientList } from '@/components/clients/ClientList';
import {
  AmountField,
  ChoiceField,
  RateField,
  SaveButton,
  SwitchRow,
  TextField,
  WholeNumberField,
} from '@/components/form';
import { type ApplicationValues, useApplicationForm } from '@/hooks/useApplicationForm';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

const PRODUCT_OPTIONS = PRODUCTS.map((value) => ({ value, label: PRODUCT_LABELS[value] }));

interface Props {
  clientId: string;
  clientName?: string;
  application?: ApplicationReview;
}

/** The first key in each field draws the form again, which these can sit out. */
const TermFields = memo(function TermFields({
  control,
  sale,
}: {
  control: Control<ApplicationValues>;
  sale: boolean;
}): ReactElement {
  return (
    <>
      <ChoiceField
        control={control}
        name="product"
        label="Product"
        look="segments"
        options={PRODUCT_OPTIONS}
      />
      {sale && <TextField control={control} name="itemDescription" label="Item description" />}
      <AmountField
        control={control}
        name="principal"
        label="Principal"
        hint={sale ? 'The price that is bought on credit' : 'The amount borrowed'}
      />
      <WholeNumberField control={control} name="termMonths" label="Term in months" />
      <RateField control={control} name="monthlyRatePct" label="Interest rate per month" />
      <TypedSchedulePreview control={control} />
    </>
  );
});

function ApplicationForm({ clientId, clientName, application }: Props): ReactElement {
  const { form, toBank, setToBank, saveDraft } = useApplicationForm(clientId, application);
  const { control } = form;
  const sale = useWatch({ control, name: 'product' }) === 'credit_sale';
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
      <TermFields control={control} sale={sale} />
      <CollateralLinks control={control} clientId={clientId} application={application} />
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

export function NewApplicationScreen({ route }: ScreenProps<'NewApplication'>): ReactElement {
  const go = useGo();
  const clientId = route.params?.clientId;
  const client = useRead(clientRoutes.get, { params: { id: clientId ?? '' } }, { skip: !clientId });
  const problem = client.data?.applicationProblem;
  if (clientId && problem) {
    const action = { label: 'Open client', onPress: () => go.replace('Client', { id: clientId }) };
    return (
      <Page title="New application" subtitle={client.data?.fullName}>
        <Notice message={problem} action={action} />
      </Page>
    );
  }
  if (clientId) return <ApplicationForm clientId={clientId} clientName={client.data?.fullName} />;
  return (
    <ClientList
      title="Who is applying?"
      choosingFor="NewApplication"
      onChoose={({ id }) => go.replace('NewApplication', { clientId: id })}
    />
  );
}

export function EditApplicationScreen({ route: { params } }: ScreenProps<'EditApplication'>): ReactElement {
  const application = useRead(applicationRoutes.get, { params });
  const { data } = application;
  if (data)
    return <ApplicationForm clientId={data.clientId} clientName={data.clientName} application={data} />;
  return (
    <Page title="Edit application">
      <Loaded read={application}>{() => null}</Loaded>
    </Page>
  );
}
