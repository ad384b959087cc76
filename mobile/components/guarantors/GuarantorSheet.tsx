import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  amountField,
  applicationRoutes,
  idField,
  type NewGuarantor,
  outsideGuarantorFields,
  phoneProblem,
} from '@lending/core';
import { Sheet } from '@/components/base';
import { ClientField } from '@/components/clients/ClientField';
import { AmountField, ChoiceField, PhoneField, SaveButton, SwitchField, TextField } from '@/components/form';
import { useUnguardedForm } from '@/hooks/useRouteForm';
import { useMe } from '@/hooks/useSession';

const shared = z.object({ amount: amountField, signed: z.boolean() });

/** Nothing is sent from here: the guarantor goes with the application. */
const guarantorForm = {
  ...applicationRoutes.create,
  body: z.discriminatedUnion('who', [
    shared.extend({ who: z.literal('client'), clientId: idField }),
    shared.extend({ who: z.literal('other'), ...outsideGuarantorFields.shape }),
  ]),
};

const WHO = [
  { value: 'client', label: 'A client' },
  { value: 'other', label: 'Someone else' },
];

interface Props {
  /** The borrower, and the clients who are already named. */
  except: string[];
  onAdd: (guarantor: NewGuarantor) => void;
  onClose: () => void;
}

export function GuarantorSheet({ except, onAdd, onClose }: Props): ReactElement {
  const { country } = useMe().organization;
  const [clientName, setClientName] = useState<string>();
  const form = useUnguardedForm<typeof guarantorForm, null>(guarantorForm, {
    defaults: { who: 'client', signed: false },
    check: (values) => ({
      phone: (values.who === 'other' && values.phone && phoneProblem(values.phone, country)) || undefined,
    }),
    deliver: async () => ({ ok: true, reply: null }),
    onSaved: (_, { who, ...guarantor }) => {
      onAdd(who === 'client' ? { ...guarantor, name: clientName } : guarantor);
      onClose();
    },
  });
  const { control } = form;
  const who = useWatch({ control, name: 'who' });
  return (
    <Sheet title="Add a guarantor" unsaved={form.unsaved} onClose={onClose}>
      <ChoiceField control={control} name="who" label="Who is it?" look="segments" options={WHO} />
      {who === 'client' ? (
        <ClientField
          control={control}
          name="clientId"
          label="Guarantor"
          except={except}
          onChoose={setClientName}
        />
      ) : (
        <>
          <TextField control={control} name="name" label="Full name" autoCapitalize="words" />
          <PhoneField
            control={control}
            name="phone"
            label="Phone"
            hint="They are texted when the loan starts"
          />
          <TextField
            control={control}
            name="nationalId"
            label="National ID"
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </>
      )}
      <AmountField control={control} name="amount" label="Amount guaranteed" />
      <SwitchField control={control} name="signed" label="They have signed" />
      <SaveButton form={form} label="Add to application" />
    </Sheet>
  );
}
