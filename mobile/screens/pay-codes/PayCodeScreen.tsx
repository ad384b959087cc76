import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWatch } from 'react-hook-form';
import omit from 'lodash/omit';
import { PAY_CODE_LABELS, type PayCode, payCodeRoutes } from '@lending/core';
import { Button, Card, EmptyState, Loaded, Page, Row, Text, toast } from '@/components/base';
import {
  AmountField,
  ChoiceField,
  RateField,
  SaveButton,
  SwitchField,
  SwitchRow,
  TextField,
} from '@/components/form';
import { useGo } from '@/hooks/useGo';
import { useRead } from '@/hooks/useRead';
import { type BodyOf, type RouteForm, useRouteForm } from '@/hooks/useRouteForm';
import type { ScreenProps } from '@/navigation/screen';

type Values = BodyOf<typeof payCodeRoutes.create>;

const KINDS = Object.entries(PAY_CODE_LABELS).map(([value, label]) => ({ value, label }));
const BLANK: Values = { name: '', kind: 'pay_bill', code: '', charges: [], active: true };

/** Rows are added and removed at the end, so each keeps its place and what was typed in it. */
function ChargeRows({ form: { control, setValue } }: { form: RouteForm<Values> }): ReactElement {
  const rows = useWatch({ control, name: 'charges' }) ?? [];
  const [asked, askForPct] = useState(false);
  const hasPct = rows.some(({ pct }) => pct);
  const setRows = (next: typeof rows): void => setValue('charges', next, { shouldDirty: true });
  return (
    <>
      <Card title="Charges (optional)">
        <Text variant="caption">
          Copy what the network charges the payer, lowest amounts first. If it is free, add one row with a
          charge of 0.
        </Text>
      </Card>
      {rows.map((_, index) => (
        <ChargeRow key={index} control={control} index={index} withPct={asked || hasPct} />
      ))}
      {rows.length > 0 && !hasPct && (
        <SwitchRow label="Some charges are a percentage" value={asked} onChange={askForPct} />
      )}
      <Button
        kind="outlined"
        icon="add"
        label="Add a row"
        onPress={() => setRows([...rows, { upTo: 0, flat: 0, pct: 0 }])}
      />
      {rows.length > 0 && (
        <Button
          kind="text"
          tone="bad"
          label="Remove the last row"
          onPress={() => setRows(rows.slice(0, -1))}
        />
      )}
    </>
  );
}

function ChargeRow({
  control,
  index,
  withPct,
}: Pick<RouteForm<Values>, 'control'> & { index: number; withPct: boolean }): ReactElement {
  const row = `Row ${index + 1}`;
  return (
    <Row style={styles.row}>
      <View style={styles.cell}>
        <AmountField
          control={control}
          name={`charges.${index}.upTo`}
          label={`${row}: up to`}
          end={undefined}
          selectTextOnFocus
        />
      </View>
      <View style={styles.cell}>
        <AmountField
          control={control}
          name={`charges.${index}.flat`}
          label={`${row}: charge`}
          end={undefined}
          selectTextOnFocus
        />
      </View>
      {withPct && (
        <View style={styles.cell}>
          <RateField
            control={control}
            name={`charges.${index}.pct`}
            label={`${row}: plus`}
            selectTextOnFocus
          />
        </View>
      )}
    </Row>
  );
}

function PayCodeForm({ code }: { code?: PayCode }): ReactElement {
  const go = useGo();
  const form = useRouteForm(payCodeRoutes.create, {
    defaults: code ? omit(code, 'id') : BLANK,
    editing: code && { route: payCodeRoutes.edit, params: { id: code.id }, record: code },
    onSaved: () => {
      toast.success('Code saved');
      go.back();
    },
  });
  const { control } = form;
  return (
    <Page
      title={code ? 'Edit code' : 'New code'}
      footer={<SaveButton form={form} label="Save code" needsConnection />}
    >
      <TextField
        control={control}
        name="name"
        label="Network"
        hint="As your customers call it."
        autoCorrect={false}
      />
      <ChoiceField control={control} name="kind" label="Kind" look="segments" options={KINDS} />
      <TextField
        control={control}
        name="code"
        label="Code"
        hint="Check it twice: customers send money to it."
        autoCorrect={false}
        autoComplete="off"
      />
      {code && <SwitchField control={control} name="active" label="Show to customers" />}
      <ChargeRows form={form} />
    </Page>
  );
}

export function PayCodeScreen({ route: { params } }: ScreenProps<'PayCode'>): ReactElement {
  const ways = useRead(payCodeRoutes.list, {}, { skip: !params?.id });
  const code = ways.data?.codes.find(({ id }) => id === params?.id);
  if (code || !params?.id) return <PayCodeForm code={code} />;
  return (
    <Page title="Edit code">
      <Loaded read={ways}>
        {() => <EmptyState icon="keypad" title="Code not found" message="Go back and choose another." />}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' }, cell: { flex: 1, minWidth: 150 } });
