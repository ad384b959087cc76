import { type ReactElement, useEffect } from 'react';
import { type FieldValues, type PathValue, type UseFormSetValue } from 'react-hook-form';
import { FilterPills, Loaded } from '@/components/base';
import { useBranches } from '@/hooks/useBranches';
import { useField } from '@/hooks/useField';
import { useMe } from '@/hooks/useSession';
import { ChoiceField } from './ChoiceField';
import { FieldCard, type FieldProps } from './FieldCard';

const NONE_ACTIVE = 'No branch is active. A manager can switch one on under More, then Branches.';
const NONE_GIVEN = 'You have no branch yet. Ask a manager to give you one.';

/** Offers the active branches. Where there is only one, it chooses itself, and is shown only to someone who has others. */
export function BranchField<V extends FieldValues>({
  setValue,
  ...props
}: FieldProps<V> & { multiple?: boolean; setValue: UseFormSetValue<V> }): ReactElement | null {
  const branches = useBranches();
  const {
    field: { value },
  } = useField({ control: props.control, name: props.name });
  const held: unknown[] = [value].flat();
  const offered = branches.data?.filter(({ id, active }) => active || held.includes(id)) ?? [];
  const { name: path, multiple } = props;
  const only = !held.some(Boolean) && offered.length === 1 ? offered[0]?.id : undefined;
  // At every render, because the form applies its defaults after its fields have mounted.
  useEffect(() => {
    // Not through the field, or leaving an untouched form would ask about unsaved changes.
    if (only) setValue(path, (multiple ? [only] : only) as PathValue<V, typeof path>);
  });
  if (!branches.data) {
    return (
      <FieldCard label={props.label}>
        <Loaded read={branches}>{() => null}</Loaded>
      </FieldCard>
    );
  }
  if (branches.data.length === 1 && offered.length === 1) return null;
  const whyNone = branches.data.length === 0 ? NONE_GIVEN : NONE_ACTIVE;
  return (
    <ChoiceField
      {...props}
      hint={offered.length === 0 ? whyNone : props.hint}
      options={offered.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
}

interface FilterProps {
  value: string | undefined;
  onChange: (branchId: string | undefined) => void;
}

/** Draws nothing for someone with one branch. It lets go of a branch that is no longer theirs. */
export function BranchFilter({ value, onChange }: FilterProps): ReactElement | null {
  const { data: branches = [] } = useBranches();
  const { role, branchIds } = useMe();
  const lost = role === 'officer' && value !== undefined && !branchIds.includes(value);
  useEffect(() => {
    if (lost) onChange(undefined);
  });
  if (branches.length < 2) return null;
  const options = [
    { value: undefined, label: 'All branches' },
    ...branches.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return <FilterPills label="Branch" options={options} value={value} onChange={onChange} />;
}
