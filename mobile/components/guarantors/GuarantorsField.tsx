import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { MAX_GUARANTORS } from '@lending/core';
import { Button, DividedRows, IconButton, MoneyRow } from '@/components/base';
import { FieldCard } from '@/components/form';
import type { ApplicationValues } from '@/hooks/useApplicationForm';
import { useField } from '@/hooks/useField';
import { useMoney } from '@/hooks/useSession';
import { GuarantorSheet } from './GuarantorSheet';

export function GuarantorsField({
  control,
  clientId,
}: {
  control: Control<ApplicationValues>;
  clientId: string;
}): ReactElement {
  const { amount } = useMoney();
  const { field, fieldState } = useField({ control, name: 'guarantors' });
  const [adding, setAdding] = useState(false);
  const named = field.value ?? [];
  return (
    <FieldCard label="Guarantors (optional)" error={fieldState.error?.message}>
      {named.length > 0 && (
        <DividedRows>
          {named.map((guarantor, index) => (
            <MoneyRow
              key={index}
              title={guarantor.name ?? ''}
              note={guarantor.signed ? 'Signed' : null}
              amount={amount(guarantor.amount)}
              actions={
                <IconButton
                  icon="close"
                  label={`Remove ${guarantor.name}`}
                  onPress={() => field.onChange(named.filter((other) => other !== guarantor))}
                />
              }
            />
          ))}
        </DividedRows>
      )}
      {named.length < MAX_GUARANTORS && (
        <Button small kind="text" icon="add" label="Add guarantor" onPress={() => setAdding(true)} />
      )}
      {adding && (
        <GuarantorSheet
          except={[clientId, ...named.flatMap((guarantor) => guarantor.clientId ?? [])]}
          onAdd={(guarantor) => field.onChange([...named, guarantor])}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldCard>
  );
}
