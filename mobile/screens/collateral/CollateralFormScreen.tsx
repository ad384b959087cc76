import { type ReactElement, useState } from 'react';
import { accountRoutes, COLLATERAL_TYPE_LABELS, COLLATERAL_TYPES, collateralRoutes } from '@lending/core';
import { Loaded, Notice, Page } from '@/components/base';
import { ClientList } from '@/components/clients/ClientList';
import { AccountChoice } from '@/components/collateral/AccountChoice';
import { PhotoField } from '@/components/collateral/PhotoField';
import { AmountField, ChoiceField, SaveButton, TextField } from '@/components/form';
import { type CollateralSubject, useCollateralForm } from '@/hooks/useCollateralForm';
import { useGo } from '@/hooks/useGo';
import { useList, useRead } from '@/hooks/useRead';
import type { ScreenProps } from '@/navigation/screen';

const TYPES = COLLATERAL_TYPES.map((value) => ({ value, label: COLLATERAL_TYPE_LABELS[value] }));

function CollateralForm(subject: CollateralSubject): ReactElement {
  const { clientId, item } = subject;
  const { form, photo, setPhoto } = useCollateralForm(subject);
  const [preparing, setPreparing] = useState(false);
  const { control } = form;
  const free = !item || item.custody === 'held';
  const { data: open = [] } = useList(
    accountRoutes.list,
    { query: { clientId, filter: 'open' } },
    { skip: !free },
  );
  const accounts = open.filter(({ id }) => !item?.backs.some((loan) => loan.accountId === id));
  return (
    <Page
      title={item ? 'Edit collateral' : 'New collateral'}
      footer={<SaveButton form={form} label="Save collateral" disabled={preparing} needsConnection />}
    >
      {item?.backs.some(({ accountId }) => !accountId) && (
        <Notice tone="accent" message="A change sends its application for approval again, in your name." />
      )}
      <ChoiceField control={control} name="type" label="Type" options={TYPES} />
      <TextField
        control={control}
        name="description"
        label="Description"
        hint="With any plate, serial or plot number"
      />
      <AmountField control={control} name="estimatedValue" label="Estimated value" />
      <PhotoField
        form={form}
        item={item}
        photo={photo}
        onChange={setPhoto}
        preparing={preparing}
        onPreparing={setPreparing}
      />
      {free && accounts.length > 0 && (
        <AccountChoice
          control={control}
          name="accountId"
          label={item?.inUse ? 'Also link it to' : 'Linked account'}
          hint="For a new loan, link it on the application instead."
          accounts={accounts}
        />
      )}
    </Page>
  );
}

export function NewCollateralScreen({ route: { params } }: ScreenProps<'NewCollateral'>): ReactElement {
  const go = useGo();
  if (params?.clientId) return <CollateralForm clientId={params.clientId} itemId={params.itemId} />;
  return (
    <ClientList
      title="Whose is it?"
      choosingFor="NewCollateral"
      onChoose={({ id }) => go.replace('NewCollateral', { clientId: id })}
    />
  );
}

export function EditCollateralScreen({ route: { params } }: ScreenProps<'EditCollateral'>): ReactElement {
  const item = useRead(collateralRoutes.get, { params });
  if (item.data) return <CollateralForm clientId={item.data.clientId} item={item.data} />;
  return (
    <Page title="Edit collateral">
      <Loaded read={item}>{() => null}</Loaded>
    </Page>
  );
}
