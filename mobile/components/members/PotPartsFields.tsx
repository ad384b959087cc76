import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { isPotHidden, type paymentRoutes, type Pot, potNameOf, POTS } from '@lending/core';
import { Button } from '@/components/base';
import { AmountField } from '@/components/form';
import type { BodyOf } from '@/hooks/useRouteForm';
import { useMe } from '@/hooks/useSession';

interface Props {
  control: Control<BodyOf<typeof paymentRoutes.record>>;
  except?: Pot;
}

/** Further amounts on the same receipt, for a member's pots. */
export function PotPartsFields({ control, except }: Props): ReactElement | null {
  const { organization } = useMe();
  const [open, setOpen] = useState(false);
  const pots = POTS.filter((pot) => pot !== except && !isPotHidden(organization, pot));
  if (pots.length === 0) return null;
  if (!open) {
    const names = pots.map((pot) => potNameOf(organization, pot)).join(' or ');
    return (
      <Button
        small
        kind="outlined"
        icon="add"
        label={`Also pay into ${names}`}
        onPress={() => setOpen(true)}
      />
    );
  }
  return (
    <>
      {pots.map((pot) => (
        <AmountField
          key={pot}
          control={control}
          name={`pots.${pot}`}
          label={`Also into ${potNameOf(organization, pot)}`}
        />
      ))}
    </>
  );
}
