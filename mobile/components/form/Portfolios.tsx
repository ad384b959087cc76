import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { foldText, type Group, type PortfolioFilter, UNASSIGNED } from '@lending/core';
import { Button, type Option, Row, SearchBox, Sheet } from '@/components/base';
import { useField } from '@/hooks/useField';
import { usePortfolios } from '@/hooks/usePortfolios';
import { Choices } from './Choices';
import { FieldCard, type FieldProps } from './FieldCard';

const SHOWN = 8;

type Chosen = string | null | undefined;

interface NameProps<C extends Chosen> {
  label: string;
  /** Choices such as "None", which come first and are never searched away. */
  fixed: Option<C>[];
  named: Group[];
  value: C | string;
  onChange: (value: C | string) => void;
  error?: string;
}

/** With many names, a search brings up the few that match. */
export function NameChoices<C extends Chosen>({
  label,
  fixed,
  named,
  value,
  onChange,
  error,
}: NameProps<C>): ReactElement {
  const [search, setSearch] = useState('');
  const matching = named.filter(({ name }) => foldText(name).includes(foldText(search))).slice(0, SHOWN);
  const offered = named.filter((one) => one.id === value || matching.includes(one));
  const options: Option<C | string>[] = [
    ...fixed,
    ...offered.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FieldCard label={label} error={error}>
      {named.length > SHOWN && <SearchBox label={`${label}: find by name`} onSearch={setSearch} />}
      <Choices label={label} options={options} chosen={[value]} onPress={onChange} />
    </FieldCard>
  );
}

export function NameField<V extends FieldValues>({
  control,
  name,
  ...choices
}: FieldProps<V> & Pick<NameProps<Chosen>, 'fixed' | 'named'>): ReactElement {
  const { field, fieldState } = useField({ control, name });
  return (
    <NameChoices
      {...choices}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

interface PickerProps {
  value: PortfolioFilter;
  onChange: (filter: PortfolioFilter) => void;
}

const ANY_OR_NONE = [
  { value: undefined, label: 'Any' },
  { value: UNASSIGNED, label: 'None' },
];

/** Draws nothing for a lender with no groups and no officers assigned. */
export function PortfolioPicker({
  value: { officerId, groupId },
  onChange,
}: PickerProps): ReactElement | null {
  const { officers, groups: all } = usePortfolios();
  const [choosing, setChoosing] = useState(false);
  const groups = all.filter(({ id, clientCount }) => clientCount > 0 || id === groupId);
  if (officers.length + groups.length === 0 && !officerId && !groupId) return null;

  const nameOf = (id: string | undefined, named: Group[], what: string): string | undefined =>
    id && (id === UNASSIGNED ? `No ${what}` : (named.find((one) => one.id === id)?.name ?? `One ${what}`));
  const chosen = [nameOf(officerId, officers, 'officer'), nameOf(groupId, groups, 'group')].filter(Boolean);
  const label = chosen.join(' • ') || 'All clients';
  const close = (): void => setChoosing(false);
  function choose(filter: PortfolioFilter): void {
    onChange({ officerId, groupId, ...filter });
    close();
  }
  return (
    <Row>
      <Button
        small
        kind={chosen.length > 0 ? 'filled' : 'outlined'}
        icon="funnel-outline"
        label={label}
        accessibleName={`${label}: choose an officer or a group`}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title="Which clients" onClose={close}>
          {(officers.length > 0 || officerId) && (
            <NameChoices
              label="Officer"
              fixed={ANY_OR_NONE}
              named={officers}
              value={officerId}
              onChange={(id) => choose({ officerId: id })}
            />
          )}
          {(groups.length > 0 || groupId) && (
            <NameChoices
              label="Group"
              fixed={ANY_OR_NONE}
              named={groups}
              value={groupId}
              onChange={(id) => choose({ groupId: id })}
            />
          )}
        </Sheet>
      )}
    </Row>
  );
}
