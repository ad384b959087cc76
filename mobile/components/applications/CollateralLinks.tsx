import { type ReactElement, useEffect, useRef } from 'react';
import { type Control } from 'react-hook-form';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { type Collateral, collateralRoutes } from '@lending/core';
import { Button, Loaded, Text } from '@/components/base';
import { Choices, FieldCard } from '@/components/form';
import type { ApplicationValues } from '@/hooks/useApplicationForm';
import { useField } from '@/hooks/useField';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useMoney } from '@/hooks/useSession';
import { newId } from '@/services/ids';

interface Props {
  control: Control<ApplicationValues>;
  clientId: string;
}

/** Offers the client's items that are held. One added from here comes back chosen. */
export function CollateralLinks({ control, clientId }: Props): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const collateral = useList(collateralRoutes.list, { query: { clientId, limit: 200 } });
  const { field, fieldState } = useField({ control, name: 'collateralIds' });
  const chosen = field.value ?? [];
  const isOffered = (item: Collateral): boolean => chosen.includes(item.id) || item.custody === 'held';
  const options = (collateral.data ?? []).filter(isOffered).map((item) => ({
    value: item.id,
    label: `${item.description} • ${amount(item.estimatedValue)}${item.inUse ? ` • backs ${amount(item.totalBacked)}` : ''}`,
  }));
  const awaited = useRef(new Set<string>());
  useEffect(() => {
    const arrived = options.map(({ value }) => value).filter((id) => awaited.current.delete(id));
    if (arrived.length > 0) field.onChange(union(chosen, arrived));
  });

  function add(): void {
    const itemId = newId();
    awaited.current.add(itemId);
    go.open('NewCollateral', { clientId, itemId });
  }

  return (
    <FieldCard label="Collateral (optional)" error={fieldState.error?.message}>
      <Loaded read={collateral}>
        {() =>
          options.length === 0 ? (
            <Text variant="caption">This client has no collateral to link.</Text>
          ) : (
            <Choices
              multiple
              label="Collateral"
              options={options}
              chosen={chosen}
              onPress={(id) => field.onChange(xor(chosen, [id]))}
            />
          )
        }
      </Loaded>
      <Button small kind="text" icon="add" label="Add collateral" onPress={add} />
    </FieldCard>
  );
}
