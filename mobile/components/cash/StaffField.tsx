import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { foldText, staffRoutes } from '@lending/core';
import { SearchBox } from '@/components/base';
import { Choices, FieldCard, type FieldProps } from '@/components/form';
import { useField } from '@/hooks/useField';
import { useList } from '@/hooks/useRead';
import { useMe } from '@/hooks/useSession';

const SHOWN = 8;

/** A manager picks someone who works here. With many, a search brings up the few that match. */
export function StaffField<V extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<V>): ReactElement {
  const me = useMe();
  const { field, fieldState } = useField({ control, name });
  const [search, setSearch] = useState('');
  const staff = useList(staffRoutes.list, { query: { limit: 200 } }).data ?? [];
  const others = staff.filter(({ id, active }) => active && id !== me.id);
  const matching = others
    .filter((person) => foldText(person.name).includes(foldText(search)))
    .slice(0, SHOWN);
  const offered = others.filter((person) => person.id === field.value || matching.includes(person));
  const options = [
    { value: me.id, label: 'Me' },
    ...offered.map((person) => ({ value: person.id, label: person.name })),
  ];
  return (
    <FieldCard label={label} hint={hint} error={fieldState.error?.message}>
      {others.length > SHOWN && <SearchBox label="Find by name" onSearch={setSearch} />}
      <Choices label={label} options={options} chosen={[field.value]} onPress={field.onChange} />
    </FieldCard>
  );
}
