import { type ReactElement, useEffect } from 'react';
import { type Control } from 'react-hook-form';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { type Application, type Collateral, collateralRoutes } from '@lending/core';
import { Button, Loaded, Text } from '@/components/base';
import { Choices, FieldCard } from '@/components/form';
import type { ApplicationValues } from '@/hooks/useApplicationForm';
import { useField } from '@/hooks/useField';
import { useGo } from '@/hooks/useGo';
import { useList } from '@/hooks/useRead';
import { useAttemptId } from '@/hooks/useSend';
import { useMoney } from '@/hooks/useSession';

interface Props {
  control: Control<ApplicationValues>;
  clientId: string;
  application?: Application;
}

/** Offers the client's items that are held and back nothing else. One added from here comes back chosen. */
export function CollateralLinks({ control, clientId, application }: Props): ReactElement {
  const go = useGo();
  const { amount } = useMoney();
  const collateral = useList(collateralRoutes.list, { query: { clientId, limit: 200 } });
  const { field, fieldState } = useField({ control, name: 'collateralIds' });
  const chosen = field.value ?? [];
  const isOffered = (item: Collateral): boolean =>
    chosen.includes(item.id) ||
    (item.custody === 'held' && (!item.inUse || item.applicationId === application?.id));
  const options = (collateral.data ?? [])
    .filter(isOffered)
    .map((item) => ({ value: item.id, label: `${item.description} • ${amount(item.estimatedValue)}` }));
  const [itemId, renewItemId] = useAttemptId();
  useEffect(() => {
    if (!options.some(({ value }) => value === itemId)) return;
    renewItemId();
    field.onChange(union(chosen, [itemId]));
  });
  return (
    <FieldCard label="Collateral (optional)" error={fieldState.error?.message}>
      <Loaded read={collateral}>
        {() =>
          options.length === 0 ? (
            <Text variant="caption">This client has no collateral free to link.</Text>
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
      <Button
        small
        kind="text"
        icon="add"
        label="Add collateral"
        onPress={() => go.open('NewCollateral', { clientId, itemId })}
      />
    </FieldCard>
  );
}
