import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { MAX_PROVISION_BANDS, provisionRoutes, type Provisions } from '@lending/core';
import { Button, Loaded, Page, Stack, Text, toast } from '@/components/base';
import { RateField, SaveButton, WholeNumberField } from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { type Reading, useRead } from '@/hooks/useRead';
import { useRouteForm } from '@/hooks/useRouteForm';

const TITLE = 'Bands and rates';

export function ProvisionsScreen(): ReactElement {
  const read = useRead(provisionRoutes.get, {});
  if (read.data) return <BandsForm provisions={read.data} read={read} />;
  return (
    <Page title={TITLE} reads={[read]}>
      <Loaded read={read}>{() => null}</Loaded>
    </Page>
  );
}

function BandsForm({
  provisions,
  read,
}: {
  provisions: Provisions;
  read: Reading<Provisions>;
}): ReactElement {
  const go = useGo();
  const form = useRouteForm(provisionRoutes.set, {
    defaults: provisions,
    seen: provisions,
    onSaved: () => {
      toast.success('Bands and rates saved');
      go.back();
    },
  });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'bands' });
  function addBand(): void {
    const { fromDays, ratePct } = form.getValues('bands').at(-1) ?? { fromDays: 0, ratePct: 0 };
    append({ fromDays: fromDays + 30, ratePct });
  }
  return (
    <Page title={TITLE} reads={[read]} footer={<SaveButton form={form} label="Save" needsConnection />}>
      <Text tone="neutral">
        Each band lasts until the next begins, and the first begins with loans that are not overdue. Days that
        are closed keep the bands and rates that they had.
      </Text>
      {fields.map(({ id }, index) => (
        <Stack key={id} gap="sm">
          {index > 0 && (
            <WholeNumberField
              control={form.control}
              name={`bands.${index}.fromDays`}
              label={`Band ${index + 1}: from days overdue`}
            />
          )}
          <RateField
            control={form.control}
            name={`bands.${index}.ratePct`}
            label={`Band ${index + 1}: provision`}
          />
          {index > 0 && (
            <Button
              small
              kind="text"
              tone="bad"
              label={`Remove band ${index + 1}`}
              onPress={() => remove(index)}
            />
          )}
        </Stack>
      ))}
      {fields.length < MAX_PROVISION_BANDS && (
        <Button kind="outlined" icon="add" label="Add a band" onPress={addBand} />
      )}
    </Page>
  );
}
