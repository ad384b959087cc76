import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { clientRoutes, formatPhone } from '@lending/core';
import { Loaded, Text } from '@/components/base';
import { Choices, type FieldProps, InputBox } from '@/components/form';
import { useField } from '@/hooks/useField';
import { useList } from '@/hooks/useRead';

const CHOICES_AT_A_TIME = 6;

type Props<V extends FieldValues> = FieldProps<V> & { except: string[]; onChoose?: (name: string) => void };

/** Finds a client by name, phone or ID. */
export function ClientField<V extends FieldValues>({
  control,
  name,
  label,
  except,
  onChoose,
}: Props<V>): ReactElement {
  const { field, fieldState } = useField({ control, name });
  const [search, setSearch] = useState('');
  const searching = search.trim() !== '';
  const clients = useList(
    clientRoutes.list,
    { query: { search, limit: CHOICES_AT_A_TIME } },
    { skip: !searching },
  );
  const found = (clients.data ?? []).filter(({ id }) => !except.includes(id));

  function type(text: string): void {
    setSearch(text);
    if (field.value) field.onChange(null);
  }

  function choose(id: string): void {
    field.onChange(id);
    onChoose?.(found.find((client) => client.id === id)?.fullName ?? '');
  }

  const options = found.map(({ id, fullName, phone }) => ({
    value: id,
    label: `${fullName} • ${formatPhone(phone)}`,
  }));
  const results = (): ReactElement =>
    options.length > 0 ? (
      <Choices label={label} options={options} chosen={[field.value]} onPress={choose} />
    ) : (
      <Text variant="caption">No other client matches.</Text>
    );
  return (
    <InputBox
      label="Name, phone or ID"
      value={search}
      onChangeText={type}
      maxLength={100}
      error={fieldState.error && 'Find the client, and choose them'}
      below={searching && <Loaded read={clients}>{results}</Loaded>}
    />
  );
}
