import { type ReactElement, type ReactNode, useState } from 'react';
import { searchTextOf, type SheetLine } from '@lending/core';
import { Button, Card, Page, SearchBox, Stack, Text } from '@/components/base';
import { AmountField, ChoiceField, DateField, SaveButton, TextField } from '@/components/form';
import { CHANNEL_OPTIONS } from '@/components/payments/paymentLook';
import { useBatchForm } from '@/hooks/useBatchForm';
import { useToday } from '@/hooks/useClock';
import { useMoney } from '@/hooks/useSession';
import { countOf } from '@/utils/plural';

const LINES_AT_A_TIME = 30;

interface Props {
  lines: SheetLine[];
  /** A file's rows that could not become lines. */
  rejected?: { row: number; message: string }[];
  children?: ReactNode;
}

export function CollectionSheetPage({ lines, rejected = [], children }: Props): ReactElement {
  const today = useToday();
  const { money } = useMoney();
  const { form, amounts, listed, lineCount, difference } = useBatchForm(lines);
  const { control } = form;
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(LINES_AT_A_TIME);
  const found = lines
    .map(({ clientName, number }, index) => ({ label: `${clientName} • ${number}`, index }))
    .filter(({ label }) => !search || searchTextOf(label).includes(searchTextOf(search)));

  const footer = (
    <Stack gap="sm">
      <Text variant="label" center tone={difference ? 'bad' : undefined}>
        {difference ?? `${countOf(lineCount, 'line')} listed: ${money(listed)}`}
      </Text>
      <SaveButton form={form} label="Post the batch" needsConnection />
    </Stack>
  );
  return (
    <Page title="Collection sheet" footer={footer}>
      {rejected.length > 0 && (
        <Card title={`${countOf(rejected.length, 'row')} left out`}>
          {rejected.slice(0, shown).map(({ row, message }) => (
            <Text key={row} variant="caption" tone="bad">
              Row {row}. {message}
            </Text>
          ))}
        </Card>
      )}
      <AmountField
        control={control}
        name="total"
        label="Total received"
        hint="From the slip, or the cash counted. The lines must add up to it"
      />
      <ChoiceField
        control={control}
        name="channel"
        label="Paid by"
        look="segments"
        options={CHANNEL_OPTIONS}
      />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        hint="Optional for cash"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField control={control} name="paidOn" label="Date paid" max={today} />
      <Text variant="caption">Empty the amount of anyone who did not pay.</Text>
      {lines.length > LINES_AT_A_TIME && <SearchBox label="Find a line" onSearch={setSearch} />}
      {found.slice(0, shown).map(({ label, index }) => (
        <AmountField
          key={index}
          control={amounts}
          name={`amounts.${index}`}
          label={label}
          selectTextOnFocus
        />
      ))}
      {Math.max(found.length, rejected.length) > shown && (
        <Button kind="text" label="Show more" onPress={() => setShown(shown + LINES_AT_A_TIME)} />
      )}
      {children}
    </Page>
  );
}
